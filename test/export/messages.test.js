import {
  describeFailure,
  describeSkippedImages,
} from '../../src/export/messages';
import {SheetUnreadable} from '../../src/export/sheet_sources';
import {FileNotFound, FileTooLarge} from '../../src/files/errors';

it.each([
  [new FileNotFound(), '“Plan” is no longer in your folder.'],
  [
    new FileTooLarge({size: 12e6, maxSize: 10e6}),
    '“Plan” is 12 MB, and the limit is 10 MB.',
  ],
  [new Error('EIO'), "“Plan” couldn't be read: EIO. Try again."],
])('names the sheet and the reason for %s', (cause, expectedMessage) => {
  expect(describeFailure(new SheetUnreadable('a/Plan.md', cause))).toBe(
    expectedMessage,
  );
});

it.each(['Disk full', 'Disk full.'])(
  'follows the unknown cause %j with a next step',
  message => {
    expect(describeFailure(new Error(message))).toBe('Disk full. Try again.');
  },
);

it('counts the skipped images past maxCount', () => {
  const skippedImages = ['a.png', 'b.png', 'c.png'].map(name => ({
    name,
    reason: 'tooLarge',
  }));

  expect(describeSkippedImages(skippedImages, 1)).toEqual({
    title: '3 pictures left out',
    message: 'a.png: larger than 25 MB\nand 2 more',
  });
});
