// Reads and replaces the file of a session. See sheet_files.js for "sheet file".
import {areBytesEqual} from '../../utils/bytes';
import {MAX_SHEET_SIZE} from '../../utils/limits';
import {FileNotFound, FileTooLarge} from '../errors';
import {readSheetBytes} from '../sheet_files';
import {decodeSheet, encodeSheet, InvalidText} from '../text_encoding';

// Content that one of `knownFiles` holds keeps its identity, and is not decoded.
export async function readSheetFile(libraryFiles, path, knownFiles) {
  const {bytes, modifiedAt} = await readSheetBytes(libraryFiles, path);
  const knownFile = knownFiles.find(file => areBytesEqual(file.bytes, bytes));
  return {...(knownFile ?? {bytes, ...decodeSheet(bytes)}), modifiedAt};
}

export async function replaceSheetFile(
  libraryFiles,
  {path, text, format, previousFile},
) {
  const bytes = encodeSheet(text, format);
  if (bytes.length > MAX_SHEET_SIZE) {
    throw new FileTooLarge({path, size: bytes.length, maxSize: MAX_SHEET_SIZE});
  }
  const {modifiedAt} = await libraryFiles.replaceFile(
    path,
    bytes,
    previousFile,
  );
  return {bytes, modifiedAt, text, format};
}

// The session's fileStatus after `error` from one of the functions above.
export function getFailureStatus(error) {
  if (error instanceof FileNotFound) {
    return 'missing';
  }
  if (error instanceof InvalidText) {
    return 'invalidText';
  }
  return error instanceof FileTooLarge ? 'tooLarge' : 'failed';
}
