import {describeFailure} from '../export/messages';
import {SheetUnreadable} from '../export/sheet_sources';
import {FileNotFound, FileTooLarge} from '../files/errors';
import {InvalidText} from '../files/text_encoding';
import {getSheetName} from '../utils/paths';

const KNOWN_READ_ERRORS = [FileNotFound, FileTooLarge, InvalidText];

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

function describeUnreadableSheet(error) {
  const sheetName = getSheetName(error.path);
  return KNOWN_READ_ERRORS.some(type => error.cause instanceof type)
    ? describeFailure(error)
    : `“${sheetName}” couldn't be read. If it is in a cloud folder, check your connection.`;
}

// The reason that the writer reads. `stepMessage` names the step that failed, and
// is the result when the cause is unknown. `error.message` is never shown.
export function describeExportFailure(error, stepMessage) {
  if (error instanceof SheetUnreadable) {
    return describeUnreadableSheet(error);
  }
  const failure = SYSTEM_FAILURES.find(({pattern}) =>
    pattern.test(error.message),
  );
  return failure?.message ?? stepMessage;
}
