import {waitUntil} from '../../support/editor_host';
import {setUpSceneSuite} from './scene_suite';

const {showScene} = setUpSceneSuite();

function expectNames(locator, expectedNames) {
  return waitUntil(async () => {
    const names = await locator.evaluateAll(elements =>
      elements.map(
        element => element.getAttribute('aria-label') ?? element.innerText,
      ),
    );
    expect(names).toEqual(expectedNames);
  });
}

it('marks the collection, sheet, view and tab that are selected', async () => {
  const {page} = await showScene('editor_formatted', 'tablet');

  await expectNames(page.locator('[aria-selected="true"]'), [
    'All Sheets, 20 sheets',
    'The Lighthouse Road',
    'Formatted',
    'The Lighthouse Road',
  ]);
});

it('marks the chosen theme as checked', async () => {
  const {page, tapControl} = await showScene('settings_main');

  await tapControl('radio', 'Sepia');

  await expectNames(page.getByRole('radio', {checked: true}), ['Sepia']);
});

it('marks an expanded group', async () => {
  const {getControl} = await showScene('library_trees', 'tablet');

  expect(
    await getControl('button', 'Collapse Novel').getAttribute('aria-expanded'),
  ).toBe('true');
});

it('marks a collapsed group', async () => {
  const {getControl, tapButton} = await showScene('library_trees', 'tablet');

  await tapButton('Collapse Novel');

  expect(
    await getControl('button', 'Expand Novel').getAttribute('aria-expanded'),
  ).toBe('false');
});
