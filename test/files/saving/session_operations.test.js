import {openDatabase} from '../../../src/database/open_database';
import {
  readConflictCopy,
  resolveConflictCopy,
} from '../../../src/files/saving/conflict_copies';
import {editText} from '../../../src/files/saving/session_operations';
import {SessionRegistry} from '../../../src/files/saving/session_registry';
import {createMemoryLibraryFiles} from '../../fakes/memory_library_files';
import {createMemorySqlite} from '../../fakes/memory_sqlite';

const sqlite = createMemorySqlite();
let libraryFiles;
let registry;

beforeEach(async () => {
  libraryFiles = createMemoryLibraryFiles({'Plan.md': 'one', 'Copy.md': 'two'});
  registry = new SessionRegistry({
    libraryFiles,
    scope: {database: await openDatabase(sqlite), libraryId: 1},
    onFileChange: jest.fn(),
    onError: jest.fn(),
  });
});

afterEach(async () => {
  await registry.closeSessions();
  sqlite.releaseDatabases();
});

function appendExclamationMark(text) {
  return [{from: text.length, to: text.length, insert: '!'}];
}

// Another app writes the file after a save has read it.
function injectWriteConflict() {
  libraryFiles.setInterceptor(({method, path}) => {
    if (method === 'replaceFile') {
      libraryFiles.setFile(path, 'external');
    }
  });
}

describe('editText', () => {
  it('writes the changes to the file', async () => {
    await editText(registry.acquireSession('Plan.md'), appendExclamationMark);

    expect(libraryFiles.getFileText('Plan.md')).toBe('one!');
  });

  it('rejects when its write meets a WriteConflict', async () => {
    injectWriteConflict();

    await expect(
      editText(registry.acquireSession('Plan.md'), appendExclamationMark),
    ).rejects.toThrow('File is not current: path=Plan.md');
  });

  it('rejects when the session closes before the write', async () => {
    const session = registry.acquireSession('Plan.md');
    await session.synchronizeFile();
    await registry.closeSessions();

    await expect(editText(session, appendExclamationMark)).rejects.toThrow(
      'File is not current: path=Plan.md',
    );
  });
});

it('keeps a conflict copy when writing its text meets a WriteConflict', async () => {
  const sessions = {
    session: registry.acquireSession('Plan.md'),
    copySession: registry.acquireSession('Copy.md'),
  };
  const shownFiles = await readConflictCopy(sessions);
  injectWriteConflict();

  await expect(
    resolveConflictCopy(sessions, shownFiles, 'theirs'),
  ).rejects.toThrow('File is not current: path=Plan.md');
  expect(libraryFiles.getFileText('Copy.md')).toBe('two');
});
