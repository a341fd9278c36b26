import {MAIN_SHEET_PATH} from '../../../dev/screenshots/app_driver';
import {waitUntil} from '../../support/editor_host';
import {setUpSceneSuite} from './scene_suite';

const {showScene} = setUpSceneSuite();

// Reads the items of the menu that is opening, and closes it.
async function readMenuItems({page}) {
  const items = page.getByRole('menuitem');
  await items.first().waitFor();
  const labels = await items.allInnerTexts();
  await page.keyboard.press('Escape');
  await page.getByRole('menu').waitFor({state: 'detached'});
  return labels;
}

it("offers a sheet's swipe actions in its long-press menu", async () => {
  const app = await showScene('library_sheet_menu');

  expect(await readMenuItems(app)).toEqual(
    expect.arrayContaining(['Pin', 'Delete']),
  );
});

it("offers a sheet's long-press actions under More", async () => {
  const app = await showScene('library_sheet_menu');
  const gestureItems = await readMenuItems(app);

  await app.openSheet();
  await app.tapButton('More');
  await app.getControl('menuitem', 'Export').waitFor();
  await app.tapControl('menuitem', 'File');
  await app.getControl('menuitem', 'Pin').waitFor();

  expect(['Export', ...(await readMenuItems(app))]).toEqual(
    expect.arrayContaining(gestureItems),
  );
});

it.each([
  ['Novel', 'Group actions'],
  ['#novel', 'Tag actions'],
])('offers the long-press actions of %s under %s', async (name, buttonName) => {
  const app = await showScene('library', 'tablet');
  const row = app.getControl('button', new RegExp(`^${name}, `));
  await row.click({button: 'right'});
  const gestureItems = await readMenuItems(app);

  await row.tap();
  await app.tapButton(buttonName);

  expect(await readMenuItems(app)).toEqual(gestureItems);
});

it('offers pull to refresh as a menu item', async () => {
  const app = await showScene('library');

  await app.tapButton('Sort');

  expect(await readMenuItems(app)).toContain('Refresh List');
});

it('resizes an image without dragging its handles', async () => {
  const app = await showScene('editor_image_selected');

  await app.tapButton('Make picture smaller');

  await waitUntil(() =>
    expect(app.readLibraryFile(MAIN_SHEET_PATH)).toMatch(
      /<img [^>]*width="\d+"/,
    ),
  );
});

it('sets the text size without dragging its slider', async () => {
  const app = await showScene('settings_main');

  await app.tapButton('Size: 17');
  await app.fillField('From 12 to 32', '21');
  await app.tapButton('Set');

  expect(await app.getControl('button', 'Size: 21').innerText()).toBe('21');
});
