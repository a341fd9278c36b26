import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../support/console_output';
import {injectSqlFailures} from '../support/fault_injection';
import {advanceTime, performAction, pressButton} from '../support/interactions';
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

// Android unmounts the app when it recreates the activity, and keeps the runtime.
describe('an app that is unmounted during startup', () => {
  // Returns a function that lets the suspended reads finish.
  function suspendFlagReads(flagStorage, flagPrefix) {
    const {getItem} = flagStorage;
    let resumeReads;
    const resumption = new Promise(resolve => (resumeReads = resolve));
    flagStorage.getItem = async name => {
      if (name.startsWith(flagPrefix)) {
        await resumption;
      }
      return getItem(name);
    };
    return () => performAction(resumeReads);
  }

  it.each([
    ['before the library opens', 'libraryLocation'],
    ['while the stores load', 'libraryView'],
  ])('leaves no polling timer, %s', async (_stage, flagPrefix) => {
    const app = await renderApp({files: FILES});
    const resumeReads = suspendFlagReads(app.flagStorage, flagPrefix);
    await app.relaunchApp();
    screen.unmount();
    await resumeReads();

    await advanceTime(30000);

    expect(jest.getTimerCount()).toBe(0);
  });
});
