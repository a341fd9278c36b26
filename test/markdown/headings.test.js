import {analyzeSheet} from '../../src/markdown/analysis';
import {findHeading} from '../../src/markdown/headings';

describe('findHeading', () => {
  const {headings} = analyzeSheet(
    '# The *Plan*\n# Q: why?\n# Notes\n# C#\n## Notes',
  );

  it.each([
    ['the plan', 0],
    ['the-plan', 0],
    ['Q why', 1],
    ['notes-1', 4],
    ['C#', 3],
    ['Q: why?#Notes', 2],
  ])('finds %j', (headingText, expectedIndex) => {
    expect(findHeading(headings, headingText)).toBe(headings[expectedIndex]);
  });

  it.each(['Budget', '^notes', '', null])('finds nothing for %j', text => {
    expect(findHeading(headings, text)).toBeNull();
  });
});
