import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/interactions';
import {
  listSheetNames,
  openCollections,
  selectCollection,
} from '../support/library_pane';
import {renderApp} from '../support/render_app';

const FILES = {
  'Draft.md': '#project/draft',
  'Final.md': '#project/final',
  'Other.md': '#projects',
};

function listProjectRowLabels() {
  return screen
    .getAllByRole('button', {name: /^#project\b.*sheets?$/})
    .map(row => row.props.accessibilityLabel);
}

it('shows project › draft and project › final in the tag tree', async () => {
  await renderApp({files: FILES});

  await openCollections();

  expect(listProjectRowLabels()).toEqual([
    '#project, 2 sheets',
    '#project/draft, 1 sheet',
    '#project/final, 1 sheet',
  ]);
});

it('nests draft and final in project', async () => {
  await renderApp({files: FILES});
  await openCollections();

  await pressButton('Collapse #project');

  expect(listProjectRowLabels()).toEqual(['#project, 2 sheets']);
});

it('lists both sheets when "project" is selected', async () => {
  await renderApp({files: FILES});
  await openCollections();

  await selectCollection('#project, 2 sheets');

  expect(listSheetNames().sort()).toEqual(['Draft', 'Final']);
});
