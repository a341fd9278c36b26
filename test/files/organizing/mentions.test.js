import {findMentioningIds} from '../../../src/files/organizing/mentions';
import {scanTestCatalog} from '../../support/catalog';

const FILES = {
  'Both.md': '[[Café Plan]]',
  'Encoded.md': '[a](Caf%C3%A9%20Plan.md)',
  'One word.md': 'A plan.',
  'Short.md': '[[Ox]]',
};

it.each([
  [['Cafe plan'], ['Both.md', 'Encoded.md']],
  [['Ox'], ['Encoded.md', 'Short.md']],
  [
    ['Ox', 'Café'],
    ['Both.md', 'Encoded.md', 'Short.md'],
  ],
  [['🐂'], ['Both.md', 'Encoded.md', 'One word.md', 'Short.md']],
])('finds the sheets that may mention %j', async (names, expectedPaths) => {
  const {catalog} = await scanTestCatalog(FILES);
  const {index} = catalog.libraryIndex;

  const ids = await findMentioningIds(index, names);

  const paths = [...ids].map(id => index.getSheetById(id).path);
  expect(paths.sort()).toEqual(expectedPaths);
});
