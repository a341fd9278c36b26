import {filterSheetsByTag} from '../../../src/files/indexing/trees';
import {scanTestCatalog} from '../../support/catalog';

function listCounts(nodes, field) {
  return nodes.map(node => [node[field], node.sheetCount]);
}

describe('groups', () => {
  it('are in natural order', async () => {
    const {catalog} = await scanTestCatalog({
      'Part 10/a.md': '',
      'Part 2/b.md': '',
    });

    expect(catalog.groups.map(group => group.path)).toEqual([
      'Part 2',
      'Part 10',
    ]);
  });

  it('count the sheets of subgroups', async () => {
    const {catalog} = await scanTestCatalog({
      'Novel/Part/a.md': '',
      'Novel/b.md': '',
    });

    expect(listCounts(catalog.groups, 'path')).toEqual([
      ['Novel', 2],
      ['Novel/Part', 1],
    ]);
  });

  it('include an assets directory only when it holds a sheet', async () => {
    const {catalog} = await scanTestCatalog({
      'assets/2026/cat.png': '',
      'Finance/assets/House.md': '',
    });

    expect(catalog.groups.map(group => group.path)).toEqual([
      'Finance',
      'Finance/assets',
    ]);
  });
});

describe('tags', () => {
  const FILES = {
    'a.md': '#Project/Draft',
    'b.md': '#project/draft #project/final',
    'c.md': '#projects',
  };

  it('form one node for spellings that differ in case', async () => {
    const {catalog} = await scanTestCatalog(FILES);

    expect(listCounts(catalog.tags, 'key')).toEqual([
      ['project', 2],
      ['project/draft', 2],
      ['project/final', 1],
      ['projects', 1],
    ]);
  });

  it('select a node and its descendants', async () => {
    const {catalog} = await scanTestCatalog(FILES);

    expect(
      filterSheetsByTag(catalog.sheets, 'project').map(row => row.path),
    ).toEqual(['a.md', 'b.md']);
  });

  it('match in either normalization form', async () => {
    const {catalog} = await scanTestCatalog({
      'a.md': '#caf\u00e9',
      'b.md': '#cafe\u0301',
    });

    expect(listCounts(catalog.tags, 'key')).toEqual([['caf\u00e9', 2]]);
  });

  it('include those of the front matter', async () => {
    const {catalog} = await scanTestCatalog({'a.md': '---\ntags: [猫]\n---\n'});

    expect(listCounts(catalog.tags, 'fullName')).toEqual([['猫', 1]]);
  });
});

describe('listBacklinks', () => {
  it('gives the linking sheet with its context', async () => {
    const {catalog} = await scanTestCatalog({
      'A.md': 'Opens with [[b|the storm]], then calm.',
      'B.md': '[[B]]',
    });

    expect(await catalog.listBacklinks('B.md')).toEqual([
      {
        fromPath: 'A.md',
        context: 'Opens with the storm, then calm.',
        label: 'the storm',
      },
    ]);
  });

  it('omits links to another sheet of the same name', async () => {
    const {catalog} = await scanTestCatalog({
      'a/Map.md': '',
      'b/Map.md': '',
      'b/X.md': '[[Map]]',
      'b/Y.md': '[map](../a/Map.md)',
    });

    expect(await catalog.listBacklinks('a/Map.md')).toMatchObject([
      {fromPath: 'b/Y.md'},
    ]);
  });

  it('drops a link that a save removed', async () => {
    const {catalog, saveSheet} = await scanTestCatalog({
      'A.md': '[[B]]',
      'B.md': '',
    });

    await saveSheet('A.md', 'No link.');

    expect(await catalog.listBacklinks('B.md')).toEqual([]);
  });
});

it.each([
  ['CAT.png', 'b/assets/cat.png'],
  ['a/cat.png', 'a/cat.png'],
  ['dog.png', null],
])('finds the attachment %s at %s', async (fileName, expectedPath) => {
  const {catalog} = await scanTestCatalog({
    'a/cat.png': '',
    'b/assets/cat.png': '',
  });

  expect(catalog.findAttachment(fileName, 'b/Note.md')).toBe(expectedPath);
});
