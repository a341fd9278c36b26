import {
  archiveWrittenText,
  savePendingWrite,
} from '../../database/pending_writes';
import {addVersion} from '../../database/versions';

const VERSION_INTERVAL_MS = 10 * 60 * 1000;

// Copies a session's text to the database: its pending write, and its versions.
export class TextJournal {
  // Whether the buffer has held edits that no archived version covers.
  hasEdits = false;
  // Identifies the last stored row, so that an unchanged one is not stored again.
  storedRowKey = null;
  // The buffer's revision in the last row that the database accepted.
  storedRevision = null;
  versionTimer = null;

  constructor({scope, session, onError}) {
    this.scope = scope;
    this.session = session;
    this.onError = onError;
  }

  addVersion(reason, text = this.session.buffer.getText()) {
    return addVersion(this.scope, {sheetPath: this.session.path, reason, text});
  }

  // True when neither the file nor the database has the text, as on a full disk.
  isTextOnlyInMemory() {
    const {isDirty, buffer} = this.session;
    return isDirty && this.storedRevision !== buffer.revision;
  }

  async recordText() {
    const {buffer} = this.session;
    if (buffer.isDirty && !this.hasEdits) {
      this.hasEdits = true;
      this.addBaseVersion();
    }
    if (!this.hasEdits) {
      return;
    }
    const isWritten = !buffer.isDirty;
    // Only the recovery of unwritten text reads the hash, which is slow to compute.
    const baseHash = isWritten ? '' : this.session.getBaseHash();
    const {revision} = buffer;
    const rowKey = `${revision}:${baseHash}:${isWritten}`;
    if (rowKey === this.storedRowKey) {
      return;
    }
    if (buffer.isDirty) {
      this.scheduleIntervalVersion();
    }
    this.storedRowKey = rowKey;
    try {
      await savePendingWrite(this.scope, {
        sheetPath: this.session.path,
        baseHash,
        isWritten,
        editedAt: buffer.editedAt,
        text: buffer.getText(),
        isFirstRow: this.storedRevision === null,
      });
      this.storedRevision = revision;
    } catch (error) {
      this.storedRowKey = null;
      throw error;
    }
  }

  // Keeps the saved text as a version, before a reload replaces it or on closing.
  async archiveText() {
    await this.recordText();
    if (!this.hasEdits || this.session.buffer.isDirty) {
      return;
    }
    const {revision} = this.session.buffer;
    await archiveWrittenText(this.scope, this.session.path);
    this.storedRowKey = null;
    if (revision === this.session.buffer.revision) {
      this.hasEdits = false;
      this.cancelIntervalVersion();
    }
  }

  addBaseVersion() {
    const baseText = this.session.baseFile?.text;
    if (baseText) {
      this.addVersion('interval', baseText).catch(this.onError);
    }
  }

  scheduleIntervalVersion() {
    this.versionTimer ??= setTimeout(() => {
      this.versionTimer = null;
      this.addVersion('interval').catch(this.onError);
    }, VERSION_INTERVAL_MS);
  }

  cancelIntervalVersion() {
    clearTimeout(this.versionTimer);
    this.versionTimer = null;
  }
}
