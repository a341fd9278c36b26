import {fireEvent, screen} from '@testing-library/react-native';
import {allowWarnings} from '../support/console_output';
import {injectSqlFailures} from '../support/fault_injection';
import {
  enterText,
  performAction,
  pressButton,
  pressControl,
} from '../support/interactions';
import {getAlertText, setGoal} from '../support/organizing';
import {renderApp} from '../support/render_app';

async function openDashboard(prepareServices) {
  const app = await renderApp({
    files: {'Essay.md': 'one two three four'},
    prepareServices,
  });
  await app.openSheet('Essay');
  await pressButton('Dashboard');
  return app;
}

async function setGoalWithDeadline() {
  jest.setSystemTime(new Date(2027, 0, 12, 9));
  await pressButton('Set a Goal');
  await enterText('Target', '104');
  await pressControl('switch', 'Deadline');
  await performAction(() =>
    fireEvent(screen.getByLabelText('Date'), 'change', new Date(2027, 0, 15)),
  );
  await pressButton('Save');
}

it('accepts a target with a thousands separator', async () => {
  await openDashboard();

  await setGoal({target: '2,000'});

  expect(screen.getByText('4 of 2,000 words')).toBeOnTheScreen();
});

it('stays open with a message for an invalid target', async () => {
  await openDashboard();

  await setGoal({target: '1.5'});

  expect(getAlertText()).toBe('Enter a whole number from 1 to 1,000,000');
});

it('previews the progress before saving', async () => {
  await openDashboard();
  await pressButton('Set a Goal');

  await enterText('Target', '16');

  expect(screen.getByText('25%')).toBeOnTheScreen();
  expect(screen.getByText('12 to go')).toBeOnTheScreen();
});

it('counts characters when asked to', async () => {
  await openDashboard();
  await pressButton('Set a Goal');
  await enterText('Target', '50');

  await pressControl('tab', 'Characters');
  await pressButton('Save');

  expect(screen.getByText('18 of 50 characters')).toBeOnTheScreen();
});

it('says how far the text is over the limit', async () => {
  await openDashboard();

  await setGoal({mode: 'At most', target: '3'});

  expect(screen.getByText('Not met · 1 over the limit')).toBeOnTheScreen();
});

it('shows the daily amount until the deadline', async () => {
  await openDashboard();

  await setGoalWithDeadline();

  expect(screen.getByText('At least · due Friday')).toBeOnTheScreen();
  expect(
    screen.getByText('Not met · 25 words a day to finish'),
  ).toBeOnTheScreen();
});

it('shows an unmet goal as overdue after the deadline', async () => {
  await openDashboard();
  await setGoalWithDeadline();
  await pressButton('Done');

  jest.setSystemTime(new Date(2027, 0, 16, 0, 1));
  await pressButton('Dashboard');

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

it('keeps the goal as it was on Cancel', async () => {
  await openDashboard();
  await setGoal({target: '10'});
  await pressButton('Goal');
  await enterText('Target', '20');

  await pressButton('Cancel');

  expect(screen.getByText('4 of 10 words')).toBeOnTheScreen();
});

it('removes the goal', async () => {
  await openDashboard();
  await setGoal({target: '10'});
  await pressButton('Goal');

  await pressButton('Remove Goal');

  expect(screen.getByRole('button', {name: 'Set a Goal'})).toBeOnTheScreen();
});

it('announces the goal with the card after a relaunch', async () => {
  const app = await openDashboard();
  await setGoal({target: '4'});

  await app.relaunchApp();

  expect(screen.getByHintText(/^Goal met: 4 of 4 words, /)).toBe(
    screen.getByRole('button', {name: 'Essay'}),
  );
});

it('keeps the form when the goal cannot be stored', async () => {
  allowWarnings();
  await openDashboard(services =>
    injectSqlFailures(services, {pattern: /INTO goals/}),
  );

  await setGoal({target: '10'});

  expect(getAlertText()).toBe("Couldn't save the goal");
  expect(screen.getByLabelText('Target')).toHaveDisplayValue('10');
});
