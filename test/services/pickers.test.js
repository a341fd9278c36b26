import {Platform} from 'react-native';
import {installNativeFakes} from '../fakes/native/install';

let phone, directoryPicker, imagePicker, libraryFiles;

beforeEach(() => {
  phone = installNativeFakes({initialFiles: {'Plan.md': 'plan'}});
  ({directoryPicker, imagePicker, libraryFiles} =
    require('../../src/services/native_services').createNativeServices());
});

describe('pickDirectory', () => {
  it('returns a named directory that libraryFiles opens', async () => {
    const directory = await directoryPicker.pickDirectory();
    await libraryFiles.openLibrary(directory);

    expect(directory.name).toBe('Notes');
    expect(await libraryFiles.listDirectory('')).toMatchObject([
      {name: 'Plan.md'},
    ]);
  });

  it('returns null when the user cancels', async () => {
    phone.directoryResponse = null;

    expect(await directoryPicker.pickDirectory()).toBeNull();
  });

  it.each(['error', undefined])(
    'throws FolderAccess for bookmarkStatus %s',
    async bookmarkStatus => {
      phone.directoryResponse = {uri: phone.library.rootUri, bookmarkStatus};

      await expect(directoryPicker.pickDirectory()).rejects.toMatchObject({
        name: 'FolderAccess',
      });
    },
  );

  if (Platform.OS === 'android') {
    it('refuses a provider with opaque document IDs', async () => {
      phone.state.hasOpaqueIds = true;

      await expect(directoryPicker.pickDirectory()).rejects.toMatchObject({
        name: 'UnsupportedDirectory',
      });
    });

    it('leaves no file in a provider that cannot rename', async () => {
      phone.setInterceptor(({method}) => {
        if (method === 'rename') {
          throw new Error('Rename not supported');
        }
      });

      await expect(directoryPicker.pickDirectory()).rejects.toThrow('Rename');
      expect(phone.files.listFilePaths()).toEqual(['Plan.md']);
    });
  } else {
    it.each([
      ['file:///Documents/My%20Cafe%CC%81/', 'My Caf\u00e9'],
      ['file:///Mobile%20Documents/com~apple~CloudDocs/', 'iCloud Drive'],
    ])('names %s as the Files app does', async (uri, expectedName) => {
      phone.directoryResponse.uri = uri;

      expect((await directoryPicker.pickDirectory()).name).toBe(expectedName);
    });
  }
});

describe('pickPhoto', () => {
  it('returns the name and the bytes', async () => {
    phone.photoResponse = {assets: [{fileName: 'Sea.jpg', base64: '/9j/'}]};

    expect(await imagePicker.pickPhoto()).toEqual({
      fileName: 'Sea.jpg',
      bytes: Uint8Array.of(0xff, 0xd8, 0xff),
    });
  });

  it('returns null when the user cancels', async () => {
    expect(await imagePicker.pickPhoto()).toBeNull();
  });

  it.each([
    [{errorCode: 'permission'}, 'PhotoAccessDenied'],
    [{errorCode: 'others'}, 'Error'],
    [{assets: []}, 'Error'],
  ])('turns the response %j into %s', async (response, name) => {
    phone.photoResponse = response;

    await expect(imagePicker.pickPhoto()).rejects.toMatchObject({name});
  });
});

describe('pickFile', () => {
  const uri = 'file:///app/tmp/My%20map.png';

  it('reads the file at a percent-encoded URI', async () => {
    phone.appFiles.setFile('app/tmp/My map.png', Uint8Array.of(1, 2));
    phone.fileResponse = {uri, name: 'My map.png', size: null};

    expect(await imagePicker.pickFile()).toEqual({
      fileName: 'My map.png',
      bytes: Uint8Array.of(1, 2),
    });
  });

  it('returns null when the user cancels', async () => {
    expect(await imagePicker.pickFile()).toBeNull();
  });

  it('refuses a file past the limit without reading it', async () => {
    phone.fileResponse = {uri, name: 'My map.png', size: 25000001};

    await expect(imagePicker.pickFile()).rejects.toMatchObject({
      name: 'FileTooLarge',
      size: 25000001,
    });
  });
});
