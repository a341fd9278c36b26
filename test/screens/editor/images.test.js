import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {FileTooLarge} from '../../../src/files/errors';
import {
  performAction,
  pressButton,
  TABLET_WINDOW,
} from '../../support/interactions';
import {renderApp} from '../../support/render_app';
import {PNG_BYTES} from '../../support/sample_images';

async function openNotes(files = {}) {
  const app = await renderApp({
    files: {'Trip/Notes.md': '', ...files},
    windowSize: TABLET_WINDOW,
  });
  await app.openSheet('Notes');
  return app;
}

async function insertPhoto(app, pickedFile) {
  app.imagePicker.pickPhoto.mockImplementation(async () => pickedFile());
  await pressButton('Insert picture');
  await app.answerDialog('Photos');
}

describe('inserting', () => {
  it.each([
    [
      'my cat (1).png',
      'assets/my%20cat%20%281%29.png',
      'Trip/assets/my cat (1).png',
    ],
    [
      'mislabelled.jpg',
      'assets/mislabelled.png',
      'Trip/assets/mislabelled.png',
    ],
    ['a:b?.png', 'assets/a-b-.png', 'Trip/assets/a-b-.png'],
  ])(
    'copies %s beside the sheet and links it as %s',
    async (fileName, expectedUrl, expectedPath) => {
      const app = await openNotes();

      await insertPhoto(app, () => ({fileName, bytes: PNG_BYTES}));

      expect(app.editorPage.getLastMessage('insertImage').markdown).toContain(
        `(${expectedUrl})`,
      );
      expect(app.libraryFiles.getFileBytes(expectedPath)).toEqual(PNG_BYTES);
    },
  );

  it('numbers a name that is in use instead of overwriting', async () => {
    const app = await openNotes({'Trip/assets/Map.png': 'old'});

    await insertPhoto(app, () => ({fileName: 'map.png', bytes: PNG_BYTES}));

    expect(app.libraryFiles.getFileText('Trip/assets/Map.png')).toBe('old');
    expect(app.libraryFiles.getFileBytes('Trip/assets/map-2.png')).toEqual(
      PNG_BYTES,
    );
  });

  it('writes nothing when the picker is cancelled', async () => {
    const app = await openNotes();

    await insertPhoto(app, () => null);

    expect(app.libraryFiles.listFilePaths()).toEqual(['Trip/Notes.md']);
  });

  it('refuses an oversized image with its size and the limit', async () => {
    const app = await openNotes();

    await insertPhoto(app, () => {
      throw new FileTooLarge({path: 'big.png', size: 31e6, maxSize: 25e6});
    });

    expect(app.dialogs.getOpenDialog().message).toBe(
      'It is 31 MB, and the limit is 25 MB.',
    );
  });

  it('refuses a file that is not an image', async () => {
    const app = await openNotes();

    await insertPhoto(app, () => ({
      fileName: 'a.png',
      bytes: new Uint8Array([1, 2, 3]),
    }));

    expect(app.dialogs.getOpenDialog().title).toBe(
      "Deckle can't show this kind of picture",
    );
  });
});

describe('loading', () => {
  it.each([
    ['assets/map.png', 'loaded'],
    ['assets/gone.png', 'missing'],
    ['../../outside.png', 'missing'],
    ['https://example.invalid/a.png', 'remote'],
  ])('reports %s to the page as %s', async (source, expectedStatus) => {
    const app = await openNotes({'Trip/assets/map.png': PNG_BYTES});

    const {status} = await app.editorPage.sendDocumentRequest('loadImage', {
      source,
    });

    expect(status).toBe(expectedStatus);
  });
});

describe('resizing', () => {
  async function selectImage() {
    const app = await openNotes();
    const rectangle = {x: 20, y: 100, width: 200, height: 100};
    await performAction(() =>
      app.editorPage.sendMessage('imageSelectionChanged', {
        rectangle,
        maxWidth: 300,
      }),
    );
    return app;
  }

  it.each([
    ['bottomRight', 50, 0, 250],
    ['topLeft', 50, 0, 150],
    ['bottomLeft', 0, 20, 240],
    ['topRight', 900, 0, 300],
    ['topRight', -900, 0, 48],
  ])(
    'commits dragging %s by (%d, %d) as width %d',
    async (corner, translationX, translationY, width) => {
      const app = await selectImage();

      await performAction(() =>
        fireGestureHandler(getByGestureTestId(`${corner}ResizeHandle`), [
          {translationX: 0, translationY: 0},
          {translationX, translationY},
        ]),
      );

      expect(app.editorPage.getMessages('commitImageWidth')).toEqual([{width}]);
    },
  );

  it('resizes without a gesture', async () => {
    const app = await selectImage();

    await pressButton('Make picture smaller');

    expect(app.editorPage.getMessages('commitImageWidth')).toEqual([
      {width: 160},
    ]);
  });
});
