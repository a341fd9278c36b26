import {createAndroidDevice} from '../fakes/native/android_device';

const OLD_FILE = {bytes: new Uint8Array(Buffer.from('old'))};
const NEW_BYTES = new Uint8Array(Buffer.from('new'));

let device, libraryFiles;

async function readText(path) {
  return Buffer.from((await libraryFiles.readFile(path)).bytes).toString();
}

// Blocks the first step that `isMatch` accepts. Resolves, once that step is
// reached, to the function that releases it.
function blockStep(isMatch) {
  return new Promise(resolveReached => {
    device.setInterceptor(call => {
      if (isMatch(call)) {
        device.setInterceptor(null);
        return new Promise(resolveReached);
      }
    });
  });
}

function isTargetRenamed() {
  return !device.files.getItem('Plan.md');
}

beforeEach(async () => {
  device = createAndroidDevice({'Plan.md': 'old', 'Novel/One.md': 'one'});
  libraryFiles = await device.openLibraryFiles();
  device.calls.length = 0;
});

it('delays a read and a listing until an overlapping write ends', async () => {
  const blockedStep = blockStep(isTargetRenamed);
  const write = libraryFiles.replaceFile('Plan.md', NEW_BYTES, OLD_FILE);
  const releaseStep = await blockedStep;

  const text = readText('Plan.md');
  const listing = libraryFiles.listDirectory('');
  await readText('Novel/One.md');
  releaseStep();
  await write;

  expect(await text).toBe('new');
  expect(await listing).toMatchObject([{name: 'Novel'}, {name: 'Plan.md'}]);
});

it('repeats a read that a write overlapped', async () => {
  const blockedRead = blockStep(({method}) => method === 'readFile');
  const text = readText('Plan.md');
  const releaseRead = await blockedRead;
  const blockedWrite = blockStep(isTargetRenamed);
  libraryFiles.replaceFile('Plan.md', NEW_BYTES, OLD_FILE);
  const releaseWrite = await blockedWrite;

  releaseRead();
  await readText('Novel/One.md');
  releaseWrite();

  expect(await text).toBe('new');
});

it('reads, lists, saves and renames while one read is blocked', async () => {
  const blockedStep = blockStep(({method}) => method === 'readFile');
  libraryFiles.readFile('Novel/One.md');
  await blockedStep;

  await libraryFiles.replaceFile('Plan.md', NEW_BYTES, OLD_FILE);
  await libraryFiles.moveItem('Novel', 'Book');

  expect(await readText('Plan.md')).toBe('new');
  expect(await libraryFiles.listDirectory('Book')).toHaveLength(1);
});

it('reads again after a short read', async () => {
  device.state.shortReadCount = 1;

  expect(await readText('Plan.md')).toBe('old');
});

it('never returns part of a file', async () => {
  device.state.shortReadCount = Infinity;

  await expect(readText('Plan.md')).rejects.toThrow('listed size');
});

it('rolls back a move whose source was wrongly listed as empty', async () => {
  device.files.setDirectory('Archive');
  device.state.emptyListingCount = 1;

  await expect(libraryFiles.moveItem('Novel', 'Archive/Novel')).rejects.toThrow(
    'changed during the copy',
  );
  expect(device.files.listFilePaths()).toEqual(['Novel/One.md', 'Plan.md']);
});

it('reports a revoked permission as FolderAccess', async () => {
  device.state.grantedUris = [];

  await expect(readText('Plan.md')).rejects.toMatchObject({
    name: 'FolderAccess',
  });
});

it('releases the grants of earlier libraries', async () => {
  device.state.grantedUris.push('content://provider/tree/primary%3AOld');

  await libraryFiles.openLibrary(device.library);

  expect(device.state.grantedUris).toEqual([device.library.rootUri]);
});

it.each([...'"*<>?\\|:'])('refuses a new name with %s', async character => {
  await expect(
    libraryFiles.createFile(`Why${character}.md`, NEW_BYTES),
  ).rejects.toThrow(`character=${character}`);
});

it('does not replace a file whose name the provider would alter', async () => {
  device.files.setFile('Why?.md', 'old');

  await expect(
    libraryFiles.replaceFile('Why?.md', NEW_BYTES, OLD_FILE),
  ).rejects.toThrow('character=?');
  expect(device.files.getFileText('Why?.md')).toBe('old');
});

it('deletes only the named file when its name has a colon', async () => {
  device.files.setFile('Novel: notes.md', '');

  await libraryFiles.deleteItem('Novel: notes.md');

  expect(device.files.listFilePaths()).toEqual(['Novel/One.md', 'Plan.md']);
});

describe('native calls', () => {
  function countCalls() {
    return device.calls.filter(({method}) => method !== 'finishWrite').length;
  }

  it('are one for a listing', async () => {
    await libraryFiles.listDirectory('Novel');

    expect(countCalls()).toBe(1);
  });

  it('are two for a read, which enumerates no directory', async () => {
    await readText('Novel/One.md');

    expect(countCalls()).toBe(2);
    expect(device.state.listedEntryCount).toBe(0);
  });

  it('are sixteen for a save, two of them to the journal', async () => {
    await libraryFiles.replaceFile('Plan.md', NEW_BYTES, OLD_FILE);

    expect(countCalls()).toBe(16);
  });
});
