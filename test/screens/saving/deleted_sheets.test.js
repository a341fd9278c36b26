import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../../support/console_output';
import {renderWithSheet} from '../../support/failures';
import {failFileCalls} from '../../support/fault_injection';
import {
  advanceTime,
  performAction,
  pressButton,
  setAppState,
  WIDE_TABLET_WINDOW,
} from '../../support/interactions';

const DAY_MS = 24 * 60 * 60 * 1000;
const PATH = 'Novel/Part/Plan.md';
const CONTENT = '\uFEFFone\r\ntwo\r\n';

async function waitForScan({libraryFiles}) {
  await performAction(libraryFiles.emitChange);
  await advanceTime(3000);
}

async function skipDays(dayCount) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  await setAppState('active');
}

// Another device deletes a group whose sheet has a version and a goal.
async function renderDeletedSheet() {
  const app = await renderWithSheet({
    files: {[PATH]: CONTENT, 'Notes.md': ''},
    sheetName: null,
    windowSize: WIDE_TABLET_WINDOW,
  });
  await app.queryDatabase(
    `INSERT INTO versions VALUES (1, 1, '${PATH}', 0, 'manual', 1, 'draft')`,
  );
  await app.queryDatabase(
    `INSERT INTO goals VALUES (1, '${PATH}', 'words', 'about', 100, NULL)`,
  );
  app.libraryFiles.removeItem('Novel');
  await waitForScan(app);
  await pressButton(/Recently Deleted/);
  return {
    ...app,
    listGoals: () => app.queryDatabase('SELECT target FROM goals'),
  };
}

async function removePermanently(app, answer = 'Remove for Good') {
  await pressButton('Plan');
  await pressButton('Remove for Good');
  await app.answerDialog(answer);
}

it('lists a sheet that another device deleted, with its days left', async () => {
  await renderDeletedSheet();

  expect(
    screen.getByText('30 days left · Deleted elsewhere · Novel › Part'),
  ).toBeOnTheScreen();
});

describe('restoring', () => {
  it('recreates the file with its groups, BOM and line endings', async () => {
    const app = await renderDeletedSheet();
    await pressButton('Plan');

    await pressButton('Restore');

    expect(app.getFileText(PATH)).toBe(CONTENT);
    expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
  });

  it('never overwrites a file that has taken the name', async () => {
    const app = await renderDeletedSheet();
    await pressButton('Plan');
    app.libraryFiles.setFile(PATH, 'other');

    await pressButton('Restore');

    expect(app.getFileText(PATH)).toBe('other');
    expect(app.getFileText('Novel/Part/Plan (restored).md')).toBe(CONTENT);
  });

  it('keeps the sheet in the list when the write fails', async () => {
    allowWarnings();
    const app = await renderDeletedSheet();
    await pressButton('Plan');
    failFileCalls(app, 'createFile');

    await pressButton('Restore');
    await pressButton('Close');

    expect(screen.getByRole('button', {name: 'Plan'})).toBeOnTheScreen();
  });
});

describe('a sheet that a sync tool puts back', () => {
  it('leaves the list and keeps its versions and goal', async () => {
    const app = await renderDeletedSheet();

    app.libraryFiles.setFile(PATH, 'newer');
    await waitForScan(app);

    expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
    expect(await app.listVersions()).toEqual([
      {reason: 'manual', text: 'draft'},
      {reason: 'interval', text: 'one\ntwo\n'},
    ]);
    expect(await app.listGoals()).toEqual([{target: 100}]);
  });
});

describe('permanent removal', () => {
  it('also removes the versions and the goal', async () => {
    const app = await renderDeletedSheet();

    await removePermanently(app);

    expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
    expect(await app.listVersions()).toEqual([]);
    expect(await app.listGoals()).toEqual([]);
  });

  it('does nothing on Cancel', async () => {
    const app = await renderDeletedSheet();

    await removePermanently(app, 'Cancel');

    expect(screen.getByRole('button', {name: 'Restore'})).toBeOnTheScreen();
    expect(await app.listVersions()).toHaveLength(1);
  });

  it('keeps the versions of a file that now has the path', async () => {
    const app = await renderDeletedSheet();
    app.libraryFiles.setFile(PATH, 'other');

    await removePermanently(app);

    expect(await app.listVersions()).toHaveLength(1);
  });

  it('empties the list with Remove All', async () => {
    const app = await renderDeletedSheet();

    await pressButton('Remove All');
    await app.answerDialog('Remove for Good');

    expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
  });
});

describe('expiry', () => {
  it('keeps a sheet on its 30th day', async () => {
    await renderDeletedSheet();

    await skipDays(29.5);

    expect(screen.getByText(/^1 day left/)).toBeOnTheScreen();
  });

  it('removes a sheet and its versions after 30 days', async () => {
    const app = await renderDeletedSheet();

    await skipDays(30.5);

    expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
    expect(await app.listVersions()).toEqual([]);
  });
});
