import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../support/console_output';
import {injectSqlFailures} from '../support/fault_injection';
import {pressButton} from '../support/interactions';
import {renderApp} from '../support/render_app';

const FILES = {'Plan.md': 'one'};

beforeEach(allowWarnings);

it('opens the library when its database row cannot be updated', async () => {
  const failure = {pattern: null};
  const app = await renderApp({
    files: FILES,
    prepareServices: services => injectSqlFailures(services, failure),
  });
  failure.pattern = /INTO libraries/;

  await app.relaunchApp();

  expect(screen.getByRole('button', {name: 'Plan'})).toBeOnTheScreen();
});

it('opens the library when its location cannot be stored', async () => {
  const app = await renderApp({files: FILES});
  jest.spyOn(app.flagStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await app.relaunchApp();

  expect(screen.getByRole('button', {name: 'Plan'})).toBeOnTheScreen();
});

describe('a database that cannot be read', () => {
  // The failure ends after the launch.
  async function failLaunch() {
    const failure = {pattern: null};
    const app = await renderApp({
      files: FILES,
      prepareServices: services => injectSqlFailures(services, failure),
    });
    failure.pattern = /FROM settings/;
    await app.relaunchApp();
    failure.pattern = null;
    return app;
  }

  it('is reported', async () => {
    await failLaunch();

    expect(
      screen.getByText("Deckle can't open its database"),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Try Again', []],
    ['Continue Without Them', ['deckle.sqlite']],
  ])('opens the library on %s', async (label, expectedRenamedFileNames) => {
    const app = await failLaunch();

    await pressButton(label);

    expect(screen.getByRole('button', {name: 'Plan'})).toBeOnTheScreen();
    expect(app.sqlite.renamedFileNames).toEqual(expectedRenamedFileNames);
  });
});
