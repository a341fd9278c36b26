// Typing continues after a bar or a screen has had the focus.
import {TABLET_VIEWPORT} from '../../support/preview';
import {setUpPreviewSuite} from '../../support/preview_suite';

const openApp = setUpPreviewSuite();

async function openFocusedSheet() {
  const app = await openApp({
    files: {'One.md': 'first word', 'Two.md': 'two'},
    viewport: TABLET_VIEWPORT,
  });
  await app.openSheet('One');
  await app.sheetText.focus();
  return app;
}

async function expectTypingResult(app, path, expectedText) {
  await app.waitForFocus();
  await app.page.keyboard.type('!');
  await app.waitForFileText(path, expectedText);
}

it('types over the match after Find closes', async () => {
  const app = await openFocusedSheet();
  await app.page.keyboard.press('Control+f');
  await app.page.getByRole('textbox', {name: 'Find'}).fill('word');
  await app.page.getByText('1 of 1').first().waitFor();

  await app.tapButton('Done');

  await expectTypingResult(app, 'One.md', 'first !');
});

it('types in the sheet that the Quick Open shortcut opened', async () => {
  const app = await openFocusedSheet();
  await app.page.keyboard.press('Control+o');
  await app.page.locator('input:focus').fill('two');
  await app.page.getByRole('button', {name: /^Two, /}).waitFor();

  await app.page.keyboard.press('Enter');

  await app.editorFrame.getByText('two').waitFor();
  await expectTypingResult(app, 'Two.md', '!two');
});

it('continues typing after the Dashboard that a shortcut opened', async () => {
  const app = await openFocusedSheet();
  await app.page.keyboard.press('Control+Shift+d');

  await app.tapButton('Done');
  await app.page.getByRole('button', {name: 'Done'}).waitFor({state: 'hidden'});

  await expectTypingResult(app, 'One.md', '!first word');
});
