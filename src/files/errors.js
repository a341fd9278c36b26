// The failures of LibraryFiles and the pickers that callers distinguish. Any other
// failure is a plain Error, and the operation may succeed when retried.

// The library's root directory is gone, or access to it is refused.
export class FolderAccess extends Error {
  name = 'FolderAccess';
}

// The library is accessible, and the path does not exist in it.
export class FileNotFound extends Error {
  name = 'FileNotFound';
}

export class FileExists extends Error {
  name = 'FileExists';
}

// The file is no longer the `previousFile` that the caller last read or wrote.
export class WriteConflict extends Error {
  name = 'WriteConflict';
}

export class FileTooLarge extends Error {
  name = 'FileTooLarge';

  constructor({path, size, maxSize}) {
    super(`File exceeds maxSize: path=${path} size=${size} maxSize=${maxSize}`);
    this.size = size;
    this.maxSize = maxSize;
  }
}

// The picked directory's provider cannot create, rename and delete files.
export class UnsupportedDirectory extends Error {
  name = 'UnsupportedDirectory';
}

export class PhotoAccessDenied extends Error {
  name = 'PhotoAccessDenied';
}
