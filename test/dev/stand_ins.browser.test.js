import fs from 'node:fs';
import path from 'node:path';
import {launchChromium} from '../support/chromium';
import {openPreview} from '../support/preview';

const ENTRY_POINT = path.join(__dirname, 'fixtures', 'stand_in_gallery.js');
const DELETE_DIALOG = {
  title: 'Delete “Ideas”?',
  buttons: [
    {id: 'cancel', label: 'Cancel', style: 'cancel'},
    {id: 'delete', label: 'Delete', style: 'destructive'},
  ],
};
const A5_PAGE = {
  width: 420,
  height: 595,
  margins: {top: 36, right: 36, bottom: 36, left: 36},
};

let browser;
let preview;
let page;

// Jest's transform breaks async functions sent to the page, so this takes source text.
function runInPage(body) {
  return page.evaluate(`(async () => {${body}})()`);
}

function getButton(name) {
  return page.getByRole('button', {name});
}

function getMenuItem(name) {
  return page.getByRole('menuitem', {name});
}

// Waits for the first event.
function readEvents() {
  return page.getByTestId('events').filter({hasText: /./}).textContent();
}

async function focusTextField() {
  const textField = preview.editorFrame.getByRole('textbox');
  await textField.tap();
  await preview.editorFrame.locator('textarea:focus').waitFor();
  return textField;
}

function showDeleteDialog() {
  return runInPage(
    `return services.dialogs.showDialog(${JSON.stringify(DELETE_DIALOG)})`,
  );
}

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());
beforeEach(async () => {
  preview = await openPreview({
    browser,
    entryPoint: ENTRY_POINT,
    files: {'Ideas.md': 'Tides'},
    shouldChooseDirectory: false,
  });
  page = preview.page;
  await preview.editorFrame.getByRole('textbox').waitFor();
  // The frame's scripts follow its text field.
  await page.frames()[1].waitForLoadState();
});
afterEach(() => preview.closePreview());

describe('MenuView', () => {
  it('opens on a tap without pressing its child', async () => {
    await getButton('More').tap();
    await getMenuItem('Pin').tap();

    expect(await readEvents()).toBe('pin');
  });

  it('passes a tap to the child of a long-press menu', async () => {
    await getButton('Card').tap();

    expect(await readEvents()).toBe('Card');
  });

  it('opens on a long press without pressing its child', async () => {
    await getButton('Card').hover();
    await page.mouse.down();
    await page.getByRole('menu').waitFor();
    await page.mouse.up();
    await getMenuItem('Delete').click();

    expect(await readEvents()).toBe('delete');
  });

  it('opens on a right click', async () => {
    await getButton('Card').click({button: 'right'});
    await page.getByRole('menu').waitFor();

    expect(await page.getByRole('menuitem').allTextContents()).toEqual([
      'Pin',
      'Move',
      'Sort By',
      'Delete',
    ]);
  });

  it('reports an action of a submenu', async () => {
    await getButton('More').tap();
    await getMenuItem('Sort By').tap();
    await getMenuItem('Date').tap();

    expect(await readEvents()).toBe('date');
  });

  it('stays on screen when its anchor is in a corner', async () => {
    await getButton('More').tap();
    await getMenuItem('Delete').tap({trial: true});
    const box = await page.getByRole('menu').boundingBox();

    expect(box.x + box.width).toBeLessThanOrEqual(390);
    expect(box.y + box.height).toBeLessThanOrEqual(844);
  });

  it('closes on Escape and leaves the focus in the web view', async () => {
    const textField = await focusTextField();
    await getButton('More').tap();
    await page.getByRole('menu').waitFor();
    await page.keyboard.press('Escape');
    await page.getByRole('menu').waitFor({state: 'detached'});
    await page.keyboard.type('fog');

    expect(await textField.inputValue()).toBe('fog');
  });
});

describe('WebView', () => {
  it('exchanges messages with a page that allows only its own script', async () => {
    await runInPage("webView.postMessage('ping')");

    expect(await readEvents()).toBe('ping');
  });

  it('keeps the content security policy of the page', async () => {
    expect(await preview.editorFrame.locator('body').innerText()).not.toContain(
      'Unlisted script',
    );
  });

  it('keeps the focus when a button is tapped', async () => {
    const textField = await focusTextField();
    await getButton('Bold').tap();
    await readEvents();
    await page.keyboard.type('fog');

    expect(await textField.inputValue()).toBe('fog');
  });
});

describe('dialogs', () => {
  it('returns the focus to the web view', async () => {
    const textField = await focusTextField();
    await Promise.all([showDeleteDialog(), getButton('Cancel').tap()]);
    await page.keyboard.type('fog');

    expect(await textField.inputValue()).toBe('fog');
  });

  it('resolves with the id of the tapped button', async () => {
    const result = showDeleteDialog();
    await getButton('Delete').tap();

    expect(await result).toBe('delete');
  });

  it.each([
    ['Escape', () => page.keyboard.press('Escape')],
    ['an outside tap', () => page.touchscreen.tap(10, 700)],
  ])('resolves with null on %s', async (inputName, dismissDialog) => {
    const result = showDeleteDialog();
    await page.getByRole('alertdialog', {name: 'Delete “Ideas”?'}).waitFor();
    await dismissDialog();

    expect(await result).toBeNull();
  });
});

it('reports a picked date in local time', async () => {
  await page.getByLabel('Deadline').fill('2030-06-01');

  expect(await readEvents()).toBe('Sat Jun 01 2030');
});

it('returns the name and bytes of a picked image', async () => {
  page.once('filechooser', chooser =>
    chooser.setFiles({
      name: 'dawn.png',
      mimeType: 'image/png',
      buffer: Buffer.from([1, 2]),
    }),
  );
  // A browser opens its file chooser only after a user's input.
  await getButton('Bold').tap();

  expect(
    await runInPage(`const {fileName, bytes} = await services.imagePicker.pickPhoto();
      return [fileName, ...bytes];`),
  ).toEqual(['dawn.png', 1, 2]);
});

it('refuses photo access with ?photoAccess=denied', async () => {
  await page.goto(`${preview.url}?photoAccess=denied`);
  await getButton('Bold').waitFor();

  expect(
    await runInPage(
      'return services.imagePicker.pickPhoto().catch(error => error.name)',
    ),
  ).toBe('PhotoAccessDenied');
});

it('restores the fields of a FileTooLarge error', async () => {
  expect(
    await runInPage(`const {libraryFiles, directoryPicker} = services;
      await libraryFiles.openLibrary(await directoryPicker.pickDirectory());
      return libraryFiles.readFile('Ideas.md', {maxSize: 2}).catch(error => ({...error}));`),
  ).toEqual({name: 'FileTooLarge', size: 5, maxSize: 2});
});

it('runs SQL calls in the order in which they were made', async () => {
  expect(
    await runInPage(`const connection = await services.sqlite.openConnection('test.db');
      connection.execute('CREATE TABLE items (name)');
      connection.executeBatch([{sql: 'INSERT INTO items VALUES (?)', parameters: ['first']}]);
      connection.execute('INSERT INTO items VALUES (?)', [null]);
      return connection.execute('SELECT name FROM items');`),
  ).toEqual([{name: 'first'}, {name: null}]);
});

it('keeps the database across a reload', async () => {
  await runInPage(`const connection = await services.sqlite.openConnection('test.db');
    await connection.execute("CREATE TABLE items AS SELECT 'first' AS name");`);
  await page.reload();
  await getButton('Bold').waitFor();

  expect(
    await runInPage(`const connection = await services.sqlite.openConnection('test.db');
      return connection.execute('SELECT name FROM items');`),
  ).toEqual([{name: 'first'}]);
});

it('downloads a shared PDF under its name', async () => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    runInPage(`const {createPdf, shareFile} = services.exportFiles;
      const filePath = await createPdf({html: '<p>Fog</p>', fileName: 'C# 100%.pdf', page: ${JSON.stringify(
        A5_PAGE,
      )}});
      await shareFile({filePath, mimeType: 'application/pdf'});`),
  ]);

  expect(download.suggestedFilename()).toBe('C# 100%.pdf');
  expect(fs.readFileSync(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
