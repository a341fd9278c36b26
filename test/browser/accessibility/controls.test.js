import {waitUntil} from '../../support/editor_host';
import {listProblems} from './audit';
import {setUpSceneSuite} from './scene_suite';

const {showScene, getBrowser} = setUpSceneSuite();

// Together these scenes hold every kind of control. The narrowest window is where
// targets would shrink.
it.each([
  ['welcome', 'small_phone'],
  ['library', 'small_phone'],
  ['library_trees', 'small_phone'],
  ['search_results', 'small_phone'],
  ['quick_open_results', 'small_phone'],
  ['new_sheet_name_taken', 'small_phone'],
  ['move', 'small_phone'],
  ['editor_toolbar', 'small_phone'],
  ['editor_find', 'small_phone'],
  ['editor_image_selected', 'phone'],
  ['editor_tabs', 'phone'],
  ['editor_tabs', 'tablet'],
  ['table_grid', 'small_phone'],
  ['dashboard_links', 'phone'],
  ['goal_editor', 'small_phone'],
  ['resolver_conflict_copy', 'small_phone'],
  ['versions_changes', 'small_phone'],
  ['deleted_sheet_preview', 'small_phone'],
  ['export_pdf', 'small_phone'],
  ['settings_main', 'small_phone'],
  ['settings_colors', 'small_phone'],
])(
  'gives every control of %s on %s a role, a label and 44 points',
  async (sceneName, deviceName) => {
    const {page} = await showScene(sceneName, deviceName);

    // A list lays out its cells over several frames.
    await waitUntil(async () => expect(await listProblems(page)).toEqual([]));
  },
);

it('reports a control that breaks each rule', async () => {
  const page = await getBrowser().newPage();
  await page.setContent(`<style>#root * {width: 44px; height: 44px}</style>
    <div id="root">
      <div tabindex="0">Open</div>
      <div role="button"></div>
      <div role="radio">Sepia</div>
      <div role="button" style="height: 43px">Done</div>
    </div>`);

  expect(await listProblems(page)).toEqual([
    'null "Open": no role',
    'button "": no label',
    'radio "Sepia": no aria-checked',
    'button "Done": target of 44 × 43',
  ]);
});
