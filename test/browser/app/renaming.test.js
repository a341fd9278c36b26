import {setUpPreviewSuite} from '../../support/preview_suite';

const openApp = setUpPreviewSuite();

it('undoes the typing, and not the link rewrite, after a rename', async () => {
  const app = await openApp({files: {'Old.md': '[[Old]] text'}});
  await app.openSheet('Old');
  await app.sheetText.press('Control+End');
  await app.sheetText.pressSequentially('!');
  await app.selectMoreItem('File');
  await app.tapControl('menuitem', 'Rename');
  await app.page.getByRole('textbox', {name: 'Name'}).fill('New');
  await app.tapButton('Rename');
  await app.tapButton('Update Links');
  await app.waitForFileText('New.md', '[[New]] text!');

  await app.sheetText.press('Control+z');

  await app.waitForFileText('New.md', '[[New]] text');
});
