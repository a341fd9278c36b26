import {screen} from '@testing-library/react-native';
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

it('shows project › draft and project › final in the tag tree', async () => {
  await renderApp({files: FILES});

  await openCollections();

  const rows = screen.getAllByRole('button', {name: /^#project\b.*sheets?$/});
  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    '#project, 2 sheets',
    '#project/draft, 1 sheet',
    '#project/final, 1 sheet',
  ]);
});

it('lists both sheets when "project" is selected', async () => {
  await renderApp({files: FILES});
  await openCollections();

  await selectCollection('#project, 2 sheets');

  expect(listSheetNames().sort()).toEqual(['Draft', 'Final']);
});
