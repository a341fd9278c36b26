import {PhotoAccessDenied} from '../../src/files/errors';
import {pressButton, TABLET_WINDOW} from '../support/interactions';
import {renderApp} from '../support/render_app';
import {PNG_BYTES} from '../support/sample_images';

async function choosePhotosWithoutAccess() {
  const app = await renderApp({
    files: {'Notes.md': ''},
    windowSize: TABLET_WINDOW,
  });
  app.imagePicker.pickPhoto.mockRejectedValue(new PhotoAccessDenied('refused'));
  app.imagePicker.pickFile.mockResolvedValue({
    fileName: 'map.png',
    bytes: PNG_BYTES,
  });
  await app.openSheet('Notes');
  await pressButton('Insert picture');
  await app.answerDialog('Photos');
  return app;
}

it('shows a permission message when photo access is denied', async () => {
  const app = await choosePhotosWithoutAccess();

  expect(app.dialogs.getOpenDialog().title).toBe(
    "Deckle can't access your photos",
  );
});

it('still inserts an image from Files', async () => {
  const app = await choosePhotosWithoutAccess();

  await app.answerDialog('Files');

  expect(app.libraryFiles.getFileBytes('assets/map.png')).toEqual(PNG_BYTES);
  expect(app.editorPage.getLastMessage('insertImage').markdown).toBe(
    '![map](assets/map.png)',
  );
});
