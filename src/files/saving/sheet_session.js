import {action, makeObservable, observable} from 'mobx';
import pLimit from 'p-limit';
import {findUnwrittenText} from '../../database/pending_writes';
import {areBytesEqual} from '../../utils/bytes';
import {createDebouncer} from '../../utils/debounce';
import {MAX_SHEET_SIZE} from '../../utils/limits';
import {FileNotFound, FileTooLarge, WriteConflict} from '../errors';
import {mapLineEndings} from '../line_endings';
import {readSheetBytes} from '../sheet_files';
import {
  decodeForDisplay,
  decodeSheet,
  encodeSheet,
  getContentHash,
  InvalidText,
} from '../text_encoding';
import {SheetBuffer} from './sheet_buffer';
import {TextJournal} from './text_journal';

const AUTOSAVE_DELAYS = {delay: 1000, maxDelay: 5000};

function getFailureStatus(error) {
  if (error instanceof FileNotFound) {
    return 'missing';
  }
  if (error instanceof InvalidText) {
    return 'invalidText';
  }
  return error instanceof FileTooLarge ? 'tooLarge' : 'failed';
}

// Keeps one open sheet's buffer and its file in step. Loading, saving and polling
// are one operation, synchronizeFile, and all file access goes through one queue.
export class SheetSession {
  // How the file last compared: loading, current, conflict, missing, invalidText,
  // tooLarge or failed. The last four come with `error`.
  fileStatus = 'loading';
  error = null;
  // The sheet file on disk, while fileStatus is 'conflict'.
  conflictFile = null;
  // Null until there is text to show.
  buffer = null;
  // The sheet file as last read or written. Text recovered at launch has only
  // the hash of its base, until a file with that hash is read.
  baseFile = null;
  baseHash = null;
  isClosed = false;
  enqueueTask = pLimit(1);
  queuedSynchronization = null;

  constructor({path, libraryFiles, scope, onFileChange, onError}) {
    this.path = path;
    this.libraryFiles = libraryFiles;
    this.scope = scope;
    this.onFileChange = onFileChange;
    this.onError = onError;
    this.journal = new TextJournal({scope, session: this, onError});
    this.autosave = createDebouncer(() => this.saveText(), AUTOSAVE_DELAYS);
    makeObservable(this, {
      path: observable,
      fileStatus: observable,
      error: observable.ref,
      conflictFile: observable.ref,
      buffer: observable.ref,
      setPath: action,
      setFileStatus: action,
      createBuffer: action,
    });
  }

  get isDirty() {
    return this.buffer?.isDirty ?? false;
  }

  // Without a base file, a clean buffer holds a lossy reading of invalid text.
  get isReadOnly() {
    const isWritable =
      !['invalidText', 'tooLarge'].includes(this.fileStatus) &&
      this.baseFile !== null;
    return !isWritable && !this.isDirty;
  }

  setPath(path) {
    this.path = path;
  }

  setFileStatus(fileStatus, {error = null, conflictFile = null} = {}) {
    this.fileStatus = fileStatus;
    this.error = error;
    this.conflictFile = conflictFile;
  }

  createBuffer(text) {
    this.buffer = new SheetBuffer({text, onChange: this.autosave.scheduleCall});
  }

  getBaseHash() {
    this.baseHash ??= this.baseFile ? getContentHash(this.baseFile.bytes) : '';
    return this.baseHash;
  }

  setBaseFile(sheetFile) {
    this.baseFile = sheetFile;
    this.baseHash = null;
    this.onFileChange({...sheetFile, path: this.path});
  }

  // Makes sheetFile the base; whatever the buffer has beyond it is unsaved.
  adoptFile(sheetFile) {
    this.setBaseFile(sheetFile);
    this.buffer.setBaseText(sheetFile.text);
  }

  // A failing database must not keep the text from reaching its file.
  async recordText() {
    if (this.buffer !== null && !this.isClosed) {
      await this.journal.recordText().catch(this.onError);
    }
  }

  // Records the text before it joins the queue, where a slow read may hold it up.
  async saveText() {
    this.autosave.cancelCall();
    await Promise.all([this.recordText(), this.synchronizeFile()]);
  }

  // Never rejects: the outcome is in fileStatus.
  synchronizeFile() {
    this.queuedSynchronization ??= this.enqueueTask(async () => {
      this.queuedSynchronization = null;
      if (!this.isClosed) {
        await this.reconcileFile().catch(error => this.reportFailure(error));
        await this.recordText();
      }
    });
    return this.queuedSynchronization;
  }

  reportFailure(error) {
    if (error instanceof WriteConflict) {
      // The file changed between the read and the write; the next read shows how.
      this.autosave.scheduleCall();
      return;
    }
    this.setFileStatus(getFailureStatus(error), {error});
    if (this.fileStatus === 'failed') {
      this.onError(error);
    }
  }

  async reconcileFile() {
    if (this.buffer === null) {
      await this.recoverUnwrittenText();
    }
    const sheetFile = await this.readFile();
    if (this.buffer === null) {
      this.setBaseFile(sheetFile);
      this.createBuffer(sheetFile.text);
    }
    await this.buffer.closeRevisionGap();

    if (sheetFile.bytes === this.baseFile?.bytes) {
      this.baseFile = sheetFile;
    } else if (this.canAdoptFile(sheetFile)) {
      this.adoptFile(sheetFile);
    } else if (!(await this.reloadFile(sheetFile))) {
      this.setFileStatus('conflict', {conflictFile: sheetFile});
      return;
    }
    await this.writeBuffer();
  }

  async recoverUnwrittenText() {
    const row = await findUnwrittenText(this.scope, this.path);
    if (row !== null) {
      this.baseHash = row.baseHash;
      this.createBuffer(row.text);
      this.buffer.markRecovered(row.editedAt);
    }
  }

  // Content that was decoded before keeps its identity, and is not decoded again.
  async readFile() {
    const {bytes, modifiedAt} = await readSheetBytes(
      this.libraryFiles,
      this.path,
    );
    const knownFile = [this.baseFile, this.conflictFile].find(
      sheetFile => sheetFile !== null && areBytesEqual(sheetFile.bytes, bytes),
    );
    if (knownFile !== undefined) {
      return {...knownFile, modifiedAt};
    }
    try {
      return {bytes, modifiedAt, ...decodeSheet(bytes)};
    } catch (error) {
      if (this.buffer === null) {
        this.createBuffer(decodeForDisplay(bytes));
      }
      throw error;
    }
  }

  // True when the file holds no text that the buffer has not seen.
  canAdoptFile({bytes, text}) {
    if (text === this.buffer.getText()) {
      return true;
    }
    return this.baseFile === null
      ? getContentHash(bytes) === this.baseHash
      : text === this.baseFile.text;
  }

  // Resolves to false when the buffer has unsaved edits, or gains one meanwhile.
  async reloadFile(sheetFile) {
    if (this.isDirty) {
      return false;
    }
    const expectedRevision = this.buffer.revision;
    await this.journal.archiveText();
    const isApplied = await this.buffer.requestText(sheetFile.text, {
      expectedRevision,
      isUndoable: false,
    });
    if (isApplied) {
      this.adoptFile(sheetFile);
    }
    return isApplied;
  }

  // Expects baseFile to be the file on disk.
  async writeBuffer() {
    if (this.isDirty) {
      const snapshot = this.buffer.takeSnapshot();
      await this.recordText();
      if (snapshot.text !== this.baseFile.text) {
        await this.writeSnapshot(snapshot);
      }
      this.buffer.markSaved(snapshot);
    }
    this.setFileStatus('current');
  }

  async writeSnapshot({text, changeSet}) {
    const baseFormat = this.baseFile.format;
    const format = {
      ...baseFormat,
      otherLineEndings: mapLineEndings(baseFormat.otherLineEndings, changeSet),
    };
    const bytes = encodeSheet(text, format);
    if (bytes.length > MAX_SHEET_SIZE) {
      throw new FileTooLarge({
        path: this.path,
        size: bytes.length,
        maxSize: MAX_SHEET_SIZE,
      });
    }
    const {modifiedAt} = await this.libraryFiles.replaceFile(
      this.path,
      bytes,
      this.baseFile,
    );
    this.setBaseFile({bytes, modifiedAt, text, format});
  }

  // Stops all further work. Text that is still unsaved stays in pending_writes.
  async closeSession() {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.autosave.cancelCall();
    if (this.buffer !== null) {
      await this.journal.archiveText().catch(this.onError);
    }
    this.journal.cancelIntervalVersion();
  }
}
