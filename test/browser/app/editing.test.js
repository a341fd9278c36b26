// The whole app with the real editor page and files on disk.
import {waitUntil} from '../../support/editor_host';
import {TABLET_VIEWPORT} from '../../support/preview';
import {setUpPreviewSuite} from '../../support/preview_suite';
import {PNG_BYTES} from '../../support/sample_images';

const openApp = setUpPreviewSuite();

// The page shows the previous sheet until the message that opens this one arrives.
async function switchToSheet(app, name, text) {
  await app.openSheet(name);
  await app.editorFrame.getByText(text).waitFor();
}

async function typeAtEnd(app, text) {
  await app.sheetText.click();
  await app.page.keyboard.press('Control+End');
  await app.page.keyboard.type(text);
}

it('puts the cursor in a new sheet and saves what is typed', async () => {
  const app = await openApp({files: {}});
  await app.tapButton('New sheet');
  await app.page.getByRole('textbox', {name: 'Name'}).fill('Ideas');
  await app.page.keyboard.press('Enter');
  await app.waitForFocus();

  await app.page.keyboard.type('# Title');

  await app.waitForFileText('Ideas.md', '# Title');
});

it('types where the first tap lands', async () => {
  const app = await openApp({
    files: {'Notes.md': '---\nk: v\n---\n\n# Title\n\n**x**\n\nend\n'},
  });
  await app.openSheet('Notes');

  await app.editorFrame.getByText('end').tap();
  await app.waitForFocus();
  await app.page.keyboard.type('!');

  await app.waitForFileText(
    'Notes.md',
    '---\nk: v\n---\n\n# Title\n\n**x**\n\nend!\n',
  );
});

it('formats from the toolbar without taking the focus', async () => {
  const app = await openApp({files: {'Notes.md': 'a '}});
  await app.openSheet('Notes');
  await typeAtEnd(app, '');

  await app.tapButton('Bold');
  await app.editorFrame.getByText('**').first().waitFor();
  await app.page.keyboard.type('word');

  await app.waitForFileText('Notes.md', 'a **word**');
});

it('keeps undo after a visit to the Library and another sheet', async () => {
  const app = await openApp({files: {'One.md': 'one', 'Two.md': 'two'}});
  await app.openSheet('One');
  await typeAtEnd(app, '!');
  await app.waitForFileText('One.md', 'one!');
  await app.tapButton('Back');
  await switchToSheet(app, 'Two', 'two');
  await app.tapButton('Back');
  await switchToSheet(app, 'One', 'one!');

  await app.sheetText.press('Control+z');

  await app.waitForFileText('One.md', 'one');
});

it('never undoes an edit of one sheet in another', async () => {
  const app = await openApp({
    files: {'One.md': 'one', 'Two.md': 'two'},
    viewport: TABLET_VIEWPORT,
  });
  await app.openSheet('One');
  await typeAtEnd(app, '!');
  await switchToSheet(app, 'Two', 'two');

  await app.sheetText.press('Control+z');
  await typeAtEnd(app, '?');

  await app.waitForFileText('Two.md', 'two?');
  await app.waitForFileText('One.md', 'one!');
});

it('keeps undo when the window changes from tablet to phone layout', async () => {
  const app = await openApp({
    files: {'One.md': 'one'},
    viewport: TABLET_VIEWPORT,
  });
  await app.openSheet('One');
  await typeAtEnd(app, '!');
  await app.waitForFileText('One.md', 'one!');

  await app.page.setViewportSize({width: 375, height: 834});
  await app.page.getByRole('button', {name: 'Back'}).waitFor();
  await app.sheetText.press('Control+z');

  await app.waitForFileText('One.md', 'one');
});

it('opens the grid on the tapped cell and saves it', async () => {
  const app = await openApp({
    files: {'Trip.md': '| City | Days |\n|-|-|\n| Oslo | 3 |\n'},
  });
  await app.openSheet('Trip');

  await app.editorFrame.getByText('Oslo').tap();
  await app.page.locator('input:focus').fill('Rome');
  await app.tapButton('Save');

  await app.waitForFileText(
    'Trip.md',
    '| City | Days |\n| ---- | ---- |\n| Rome | 3    |\n',
  );
});

it('keeps the bottom handles above the toolbar for an image taller than the page', async () => {
  const app = await openApp({
    files: {
      'Trip.md': '![Map](map.svg)\n',
      'map.svg':
        '<svg xmlns="http://www.w3.org/2000/svg" width="200" height="2000"/>',
    },
  });
  await app.openSheet('Trip');

  await app.editorFrame.getByAltText('Map').tap();

  const toolbar = app.page.getByRole('toolbar', {name: 'Picture'});
  const handle = app.page.getByTestId('bottomRightResizeHandle');
  await waitUntil(async () => {
    const {y, height} = await handle.boundingBox();
    expect(y + height).toBeLessThanOrEqual((await toolbar.boundingBox()).y);
  });
});

it('writes a width when a corner of an image is dragged', async () => {
  const app = await openApp({
    files: {
      'Trip.md': '<img src="map.png" alt="Map" width="200">\n',
      'map.png': PNG_BYTES,
    },
  });
  await app.openSheet('Trip');
  await app.editorFrame.getByAltText('Map').tap();
  const handle = app.page.getByTestId('bottomRightResizeHandle');
  await handle.hover();
  const {x, y, height} = await handle.boundingBox();

  await app.page.mouse.down();
  await app.page.mouse.move(x + 500, y + height / 2, {steps: 10});
  await app.page.mouse.up();

  await waitUntil(() =>
    expect(app.readLibraryFile('Trip.md')).toMatch(
      /^<img src="map.png" alt="Map" width="3\d\d">\n$/,
    ),
  );
});
