import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {getComparisonKey, joinPath} from '../utils/paths';
import {FileExists} from './errors';

// File systems allow 255 bytes; the rest is left for the extension and for a
// " (conflict 2)" suffix.
const MAX_NAME_BYTE_COUNT = 225;

// Returns the message to show for an invalid sheet or group name, or null.
export function getNameProblem(name, {forbiddenNameCharacters}) {
  if (name === '') {
    return 'Enter a name';
  }
  const forbiddenCharacter = [...`/:${forbiddenNameCharacters}`].find(
    character => name.includes(character),
  );
  if (forbiddenCharacter !== undefined) {
    return `A name can't contain “${forbiddenCharacter}”`;
  }
  if (/\p{Cc}/u.test(name)) {
    return "A name can't contain tabs or line breaks";
  }
  if (name.startsWith('.')) {
    return "A name can't start with a dot";
  }
  if (utf8fromStringLoose(name).length > MAX_NAME_BYTE_COUNT) {
    return 'This name is too long';
  }
  return null;
}

// Creates a file at the first free `getFileName(number)`, counting from 1, and
// returns {path, modifiedAt}.
export async function createNumberedFile(
  libraryFiles,
  {directoryPath, getFileName, bytes},
) {
  const entries = await libraryFiles.listDirectory(directoryPath);
  const usedKeys = new Set(entries.map(entry => getComparisonKey(entry.name)));
  let number = 1;
  while (usedKeys.has(getComparisonKey(getFileName(number)))) {
    number++;
  }
  const path = joinPath(directoryPath, getFileName(number));
  const {modifiedAt} = await libraryFiles.createFile(path, bytes);
  return {path, modifiedAt};
}

// Creates the directory and its missing ancestors.
export async function createDirectories(libraryFiles, directoryPath) {
  let path = '';
  for (const name of directoryPath.split('/').filter(Boolean)) {
    path = joinPath(path, name);
    try {
      await libraryFiles.createDirectory(path);
    } catch (error) {
      if (!(error instanceof FileExists)) {
        throw error;
      }
    }
  }
}
