import {
  describeExportFailure,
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
  [
    new Error('EIO'),
    "“Plan” couldn't be read. If it is in a cloud folder, check your connection.",
  ],
])('names the sheet and the reason for %s', (cause, expectedMessage) => {
  expect(describeExportFailure(new SheetUnreadable('a/Plan.md', cause))).toBe(
    expectedMessage,
  );
});

it('gives the message of the step for an unknown cause', () => {
  const stepMessage = "The file couldn't be written.";

  expect(describeExportFailure(new Error('EIO'), stepMessage)).toBe(
    stepMessage,
  );
});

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
