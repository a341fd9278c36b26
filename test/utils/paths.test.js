import {
  getMovedPath,
  getRelativePath,
  getSheetName,
  resolveRelativePath,
} from '../../src/utils/paths';

it.each([
  ['a/NOTES.MD', 'NOTES'],
  ['draft.markdown', 'draft'],
  ['v1.2.md', 'v1.2'],
])('names the sheet %s "%s"', (path, expectedName) => {
  expect(getSheetName(path)).toBe(expectedName);
});

it.each([
  ['a/b', '../c.png', 'a/c.png'],
  ['a/b', '/c.png', 'c.png'],
  ['', './c.png', 'c.png'],
  ['a', '../../c.png', null],
])(
  'resolves from "%s" the path %s to %s',
  (directoryPath, relativePath, expectedPath) => {
    expect(resolveRelativePath(directoryPath, relativePath)).toBe(expectedPath);
  },
);

it.each([
  ['a/b', 'a/c/d.md', '../c/d.md'],
  ['', 'a/d.md', 'a/d.md'],
  ['a', 'a/d.md', 'd.md'],
])(
  'gives the path from "%s" to %s as %s',
  (directoryPath, targetPath, expectedPath) => {
    expect(getRelativePath(directoryPath, targetPath)).toBe(expectedPath);
  },
);

it.each([
  ['Notes/a.md', 'Old/a.md'],
  ['Notes2/a.md', 'Notes2/a.md'],
])('maps %s to %s when the group Notes becomes Old', (path, expectedPath) => {
  expect(getMovedPath(path, 'Notes', 'Old')).toBe(expectedPath);
});
