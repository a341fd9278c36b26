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

function describeUnknownCause({message}) {
  return `${message.replace(/\.$/, '')}. Try again.`;
}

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
  return `couldn't be read: ${describeUnknownCause(error)}`;
}

export function describeFailure(error) {
  return error instanceof SheetUnreadable
    ? `“${getSheetName(error.path)}” ${describeReadFailure(error.cause)}`
    : describeUnknownCause(error);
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
