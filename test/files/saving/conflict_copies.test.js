import {parseConflictCopyPath} from '../../../src/files/saving/conflict_copies';

it.each([
  ['a/Plan.sync-conflict-20270102-030405-AAAAAAA.md', 'a/Plan.md'],
  ['v1.2.sync-conflict-20270102-030405.markdown', 'v1.2.markdown'],
  ['Plan (conflicted copy 2027-01-02 030405).md', 'Plan.md'],
  ['Plan (conflicted copy ann 2027-01-02 030405).md', 'Plan.md'],
  ["Plan (draft) (Ann's conflicted copy 2027-01-02).md", 'Plan (draft).md'],
  ["Plan (Ann's conflicted copy 2027-01-02 (1)).md", 'Plan.md'],
  ['Plan (conflicted copy).md', 'Plan.md'],
  ['Plan.md', null],
  ['Plan (conflict).md', null],
  ['Group (conflicted copy 2027-01-02)/Plan.md', null],
])('finds the original of %s to be %s', (path, expected) => {
  expect(parseConflictCopyPath(path)).toBe(expected);
});
