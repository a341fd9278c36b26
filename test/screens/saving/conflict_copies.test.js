import {screen} from '@testing-library/react-native';
import {allowWarnings} from '../../support/console_output';
import {renderWithSheet} from '../../support/failures';
import {failFileCalls} from '../../support/fault_injection';
import {pressButton} from '../../support/interactions';
import {readLibrary} from '../../support/organizing';

const SYNCTHING_NAME = 'Plan.sync-conflict-20270102-030405-AAAAAAA';
const COPY_PATH = `${SYNCTHING_NAME}.md`;

function renderCopy({name = SYNCTHING_NAME, content = 'two'} = {}) {
  return renderWithSheet({
    files: {'Plan.md': 'one', [`${name}.md`]: content},
    sheetName: name,
  });
}

it.each([SYNCTHING_NAME, 'Plan (conflicted copy 2027-01-02 030405)'])(
  'opens %s in the resolver against Plan',
  async name => {
    await renderCopy({name});

    expect(screen.getByLabelText(/^Mine:/)).toHaveTextContent('one');
    expect(screen.getByLabelText(/^Theirs:/)).toHaveTextContent('two');
  },
);

it('opens a copy without an original as an ordinary sheet', async () => {
  const app = await renderWithSheet({
    files: {[COPY_PATH]: 'two'},
    sheetName: SYNCTHING_NAME,
  });

  expect(app.editorPage.getText()).toBe('two');
});

it.each([
  ['Keep Mine', {'Plan.md': 'one'}],
  ['Keep Theirs', {'Plan.md': 'two'}],
  ['Keep Both', {'Plan.md': 'one', 'Plan (conflict).md': 'two'}],
])('%s replaces the copy with the chosen files', async (label, expected) => {
  const app = await renderCopy();

  await pressButton(label);

  expect(readLibrary(app)).toEqual(expected);
  expect(screen.queryByRole('button', {name: SYNCTHING_NAME})).toBeNull();
});

it('keeps the deleted copy as a version of the original', async () => {
  const app = await renderCopy();

  await pressButton('Keep Mine');

  expect(
    await app.queryDatabase(
      "SELECT sheet_path, reason FROM versions WHERE text = 'two'",
    ),
  ).toEqual([{sheet_path: 'Plan.md', reason: 'conflict'}]);
});

it('asks again when the copy has changed since it was shown', async () => {
  const app = await renderCopy();
  app.libraryFiles.setFile(COPY_PATH, 'three');

  await pressButton('Keep Mine');

  expect(app.getFileText(COPY_PATH)).toBe('three');
  expect(screen.getByLabelText(/^Theirs:/)).toHaveTextContent('three');
});

it('keeps the copy when the original cannot be written', async () => {
  allowWarnings();
  const app = await renderCopy();
  failFileCalls(app, 'replaceFile');

  await pressButton('Keep Theirs');

  expect(readLibrary(app)).toEqual({'Plan.md': 'one', [COPY_PATH]: 'two'});
});

it('opens a copy that is not valid text read-only', async () => {
  allowWarnings();
  await renderCopy({content: Uint8Array.of(0xef)});

  expect(screen.getByRole('alert')).toHaveTextContent(/isn't UTF-8/);
});
