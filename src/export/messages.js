import {FileNotFound, FileTooLarge} from '../files/errors';
import {InvalidText} from '../files/text_encoding';
import {formatCount} from '../utils/formatting';
import {formatMegabytes, MAX_IMAGE_SIZE} from '../utils/limits';
import {getSheetName} from '../utils/paths';
import {SheetUnreadable} from './sheet_sources';

const SKIP_REASONS = {
  missing: 'not found in your folder',
  remote: 'on the web',
  tooLarge: `larger than ${formatMegabytes(MAX_IMAGE_SIZE)}`,
  unsupported: "a type this format can't hold",
  unreadable: "couldn't be read",
};

// Native modules reject with plain Errors, so only the message identifies a cause.
const SYSTEM_FAILURES = [
  {
    pattern: /ENOSPC|no space left|enough space|out of space/i,
    message: 'This device is out of storage. Free some space, then try again.',
  },
  {
    pattern: /timed out|timeout/i,
    message: 'It took too long. Try again with fewer sheets or pictures.',
  },
  {
    pattern: /out of memory|OutOfMemory/i,
    message:
      'This device ran out of memory. Try again with fewer sheets or pictures.',
  },
];

function describeReadFailure(error) {
  if (error instanceof FileNotFound) {
    return 'is no longer in your folder.';
  }
  if (error instanceof FileTooLarge) {
    const limit = formatMegabytes(error.maxSize);
    return `is ${formatMegabytes(error.size)}, and the limit is ${limit}.`;
  }
  if (error instanceof InvalidText) {
    return "isn't plain UTF-8 text.";
  }
  return "couldn't be read. If it is in a cloud folder, check your connection.";
}

// The reason that the user reads. `stepMessage` names the step that failed, and
// is the result when the cause is unknown. `error.message` is never shown.
export function describeExportFailure(error, stepMessage) {
  if (error instanceof SheetUnreadable) {
    return `“${getSheetName(error.path)}” ${describeReadFailure(error.cause)}`;
  }
  const failure = SYSTEM_FAILURES.find(({pattern}) =>
    pattern.test(error.message),
  );
  return failure?.message ?? stepMessage;
}

// Returns {title, message}, where the message names at most `maxCount` images.
export function describeSkippedImages(skippedImages, maxCount) {
  const lines = skippedImages
    .slice(0, maxCount)
    .map(({name, reason}) => `${name}: ${SKIP_REASONS[reason]}`);
  if (skippedImages.length > maxCount) {
    lines.push(`and ${skippedImages.length - maxCount} more`);
  }
  return {
    title: `${formatCount(skippedImages.length, 'picture')} left out`,
    message: lines.join('\n'),
  };
}
