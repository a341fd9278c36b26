import {createIosDevice} from '../fakes/native/ios_device';
import {RENEWED_IOS_BOOKMARK} from '../fakes/native/library_directory';

let device, libraryFiles;

beforeEach(async () => {
  device = createIosDevice({'Plan.md': 'plan'});
  libraryFiles = await device.openLibraryFiles();
});

it('returns the renewed bookmark in place of a stale one', async () => {
  device.state.isBookmarkStale = true;

  expect(await libraryFiles.openLibrary(device.library)).toEqual({
    bookmark: RENEWED_IOS_BOOKMARK,
  });
});

it('reports a bookmark that does not resolve as FolderAccess', async () => {
  await expect(
    libraryFiles.openLibrary({bookmark: 'b3RoZXI='}),
  ).rejects.toMatchObject({name: 'FolderAccess'});
});

it('deletes into the trash', async () => {
  await libraryFiles.deleteItem('Plan.md');

  expect(device.state.trashedPaths).toEqual(['Plan.md']);
});

it('calls a listener for each change until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = libraryFiles.watchLibrary(listener);

  device.emitChange();
  unsubscribe();
  device.emitChange();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('lists a file once while its placeholder still exists', async () => {
  device.files.setFile('.Plan.md.icloud', 'placeholder');

  expect(await libraryFiles.listDirectory('')).toMatchObject([
    {name: 'Plan.md', isDownloaded: true},
  ]);
});

describe('an iCloud placeholder', () => {
  beforeEach(() => {
    device.files.getItem('Plan.md').isDownloaded = false;
  });

  it('is listed under its own name as not downloaded', async () => {
    expect(await libraryFiles.listDirectory('')).toMatchObject([
      {name: 'Plan.md', isDownloaded: false},
    ]);
  });

  it('is downloaded by a read', async () => {
    await libraryFiles.readFile('Plan.md');

    expect(await libraryFiles.listDirectory('')).toMatchObject([
      {name: 'Plan.md', isDownloaded: true, size: 4},
    ]);
  });

  it('prevents the creation of a file with its name', async () => {
    await expect(
      libraryFiles.createFile('Plan.md', new Uint8Array()),
    ).rejects.toMatchObject({name: 'FileExists'});
  });
});
