import {
  FileExists,
  FileNotFound,
  FileTooLarge,
  FolderAccess,
  WriteConflict,
} from '../../src/files/errors';

const ERROR_CLASSES = {FileExists, FileNotFound, FolderAccess, WriteConflict};

// Converts an error of dev/server/ to an instance of the class that it names.
export function restoreErrorClass({name, message, details}) {
  if (name === 'FileTooLarge') {
    return new FileTooLarge(details);
  }
  const ErrorClass = ERROR_CLASSES[name] ?? Error;
  return new ErrorClass(message);
}
