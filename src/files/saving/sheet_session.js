import {action, makeObservable, observable} from 'mobx';
import pLimit from 'p-limit';
import {findUnwrittenText} from '../../database/pending_writes';
import {createDebouncer} from '../../utils/debounce';
import {getContentHash} from '../content_hash';
import {WriteConflict} from '../errors';
import {mapLineEndings} from '../line_endings';
import {
  decodeForDisplay,
  InvalidText,
  NEW_SHEET_FORMAT,
} from '../text_encoding';
import {
  getFailureStatus,
  readSheetFile,
  replaceSheetFile,
} from './file_transfer';
import {SheetBuffer} from './sheet_buffer';
import {TextJournal} from './text_journal';

const AUTOSAVE_DELAYS = {delay: 1000, maxDelay: 5000};

// Keeps one open sheet's buffer and its file in sync. Loading, saving and polling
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
  recoveredBaseHash = '';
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
    this.buffer = new SheetBuffer({
      text,
      onChange: this.autosave.scheduleCall,
      onRevisionGap: () => this.saveText(),
    });
  }

  getBaseHash() {
    return this.baseFile
      ? getContentHash(this.baseFile.bytes)
      : this.recoveredBaseHash;
  }

  setBaseFile(sheetFile) {
    this.baseFile = sheetFile;
    if (!this.isClosed) {
      this.onFileChange({...sheetFile, path: this.path});
    }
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

  // Records the text before it joins the queue, where a slow read may delay it.
  // Resolves to the result of synchronizeFile.
  async saveText() {
    if (this.buffer?.hasRevisionGap()) {
      await this.buffer.closeRevisionGap().catch(this.onError);
    }
    this.autosave.cancelCall();
    const [, isCurrent] = await Promise.all([
      this.recordText(),
      this.synchronizeFile(),
    ]);
    return isCurrent;
  }

  // Never rejects, and resolves to whether the file has received the text.
  // fileStatus alone cannot tell: a WriteConflict and closing leave it unchanged.
  synchronizeFile() {
    this.queuedSynchronization ??= this.enqueueTask(async () => {
      this.queuedSynchronization = null;
      if (this.isClosed) {
        return false;
      }
      try {
        await this.reconcileFile();
        return this.fileStatus === 'current' && !this.isClosed;
      } catch (error) {
        this.reportFailure(error);
        return false;
      } finally {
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
    if (error instanceof InvalidText && this.buffer === null) {
      this.createBuffer(decodeForDisplay(error.bytes));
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
    if (this.isClosed) {
      return;
    }
    if (this.buffer === null) {
      this.setBaseFile(sheetFile);
      this.createBuffer(sheetFile.text);
    }
    await this.buffer.closeRevisionGap();

    if (sheetFile.bytes === this.baseFile?.bytes) {
      this.baseFile = sheetFile;
    } else if (this.canAdoptFile(sheetFile)) {
      // Adopting may leave the buffer clean, and the journal skips a clean one
      // that it has never seen dirty.
      this.recordText();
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
      this.recoveredBaseHash = row.baseHash;
      this.createBuffer(row.text);
      this.buffer.markRecovered(row.editedAt);
    }
  }

  readFile() {
    const knownFiles = [this.baseFile, this.conflictFile].filter(Boolean);
    return readSheetFile(this.libraryFiles, this.path, knownFiles);
  }

  // True when the file holds no text that the buffer has not seen.
  canAdoptFile({bytes, text}) {
    if (text === this.buffer.getText()) {
      return true;
    }
    return this.baseFile === null
      ? getContentHash(bytes) === this.recoveredBaseHash
      : text === this.baseFile.text;
  }

  // Resolves to false when the buffer has unsaved edits, or gains one meanwhile.
  async reloadFile(sheetFile) {
    if (this.isDirty && this.buffer.getText() !== this.baseFile?.text) {
      return false;
    }
    // Edits that cancel each other out are no reason for a conflict.
    this.buffer.setBaseText(this.buffer.getText());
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

  // What a write needs, unaffected by typing during that write.
  takeSnapshot() {
    const {buffer} = this;
    const baseFormat = this.baseFile?.format ?? NEW_SHEET_FORMAT;
    return {
      text: buffer.getText(),
      format: mapLineEndings(baseFormat, buffer.composeChanges()),
      changeCount: buffer.unsavedChanges.length,
    };
  }

  // Expects baseFile to be the file on disk.
  async writeBuffer() {
    if (this.isDirty) {
      const {text, format, changeCount} = this.takeSnapshot();
      await this.recordText();
      const {path, baseFile: previousFile} = this;
      if (text !== previousFile.text && !this.isClosed) {
        const content = {path, text, format, previousFile};
        this.setBaseFile(await replaceSheetFile(this.libraryFiles, content));
      }
      if (text === this.baseFile.text) {
        this.buffer.markSaved(changeCount);
      }
    }
    this.setFileStatus('current');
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
