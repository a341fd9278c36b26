import {setUpSceneSuite} from './scene_suite';

const {showScene} = setUpSceneSuite();

function listNames(locator) {
  return locator.evaluateAll(elements =>
    elements.map(
      element => element.getAttribute('aria-label') ?? element.innerText,
    ),
  );
}

it('marks the collection, sheet, view and tab that are selected', async () => {
  const {page} = await showScene('editor_formatted', 'tablet');

  expect(await listNames(page.locator('[aria-selected="true"]'))).toEqual([
    'All Sheets, 20 sheets',
    'The Lighthouse Road',
    'Formatted',
    'The Lighthouse Road',
  ]);
});

it('marks the chosen theme as checked', async () => {
  const {page, tapControl} = await showScene('settings_main');

  await tapControl('radio', 'Sepia');

  expect(await listNames(page.getByRole('radio', {checked: true}))).toEqual([
    'Sepia',
  ]);
});

it('says whether a group is expanded', async () => {
  const {getControl, tapButton} = await showScene('library_trees', 'tablet');
  const getState = name =>
    getControl('button', name).getAttribute('aria-expanded');
  expect(await getState('Collapse Novel')).toBe('true');

  await tapButton('Collapse Novel');

  expect(await getState('Expand Novel')).toBe('false');
});
