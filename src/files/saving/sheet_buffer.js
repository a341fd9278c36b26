import {ChangeSet, Text} from '@codemirror/state';
import {action, computed, makeObservable, observable} from 'mobx';
import {computeChanges} from '../text_changes';

// The app's replica of a sheet's text, with the changes that the file lacks.
//
// While `editor` is set, the editor page holds the document and every edit goes
// through it, so that the two can never diverge.
export class SheetBuffer {
  revision = 0;
  // ChangeSets that lead from the base text (the file's) to the current text.
  unsavedChanges = [];
  editedAt = null;
  // {applyChanges, getText}: the requests of the same names in the protocol.
  editor = null;

  constructor({text, onChange, onRevisionGap}) {
    this.replica = Text.of(text.split('\n'));
    this.cachedText = text;
    this.onChange = onChange;
    this.onRevisionGap = onRevisionGap;
    this.editorRevision = 0;
    makeObservable(this, {
      revision: observable,
      unsavedChanges: observable.ref,
      isDirty: computed,
      applyChangeSet: action,
      markRecovered: action,
      markSaved: action,
      setBaseText: action,
    });
  }

  get isDirty() {
    return this.unsavedChanges.length > 0;
  }

  getText() {
    this.cachedText ??= this.replica.toString();
    return this.cachedText;
  }

  setEditor(editor) {
    this.editor = editor;
    this.editorRevision = this.revision;
  }

  applyChangeSet(changeSet, revision) {
    this.replica = changeSet.apply(this.replica);
    this.cachedText = null;
    this.revision = revision;
    this.unsavedChanges = [...this.unsavedChanges, changeSet];
    this.editedAt = Date.now();
    this.onChange();
  }

  // A change that does not follow the replica's revision is left to closeRevisionGap.
  receiveChanges({baseRevision, changes}) {
    this.editorRevision = baseRevision + 1;
    if (baseRevision === this.revision) {
      this.applyChangeSet(ChangeSet.fromJSON(changes), this.editorRevision);
    } else {
      this.onRevisionGap();
    }
  }

  hasRevisionGap() {
    return this.editor !== null && this.editorRevision > this.revision;
  }

  async closeRevisionGap() {
    while (this.hasRevisionGap()) {
      const {text, revision} = await this.editor.getText();
      if (revision > this.revision) {
        const changes = computeChanges(this.getText(), text);
        this.applyChangeSet(
          ChangeSet.of(changes, this.replica.length),
          revision,
        );
      }
    }
  }

  // Resolves to false when the text is no longer at expectedRevision.
  async requestChanges({changes, expectedRevision, isUndoable}) {
    if (expectedRevision !== this.revision) {
      return false;
    }
    if (changes.length === 0) {
      return true;
    }
    if (this.editor === null) {
      const changeSet = ChangeSet.of(changes, this.replica.length);
      this.applyChangeSet(changeSet, this.revision + 1);
      return true;
    }
    const {isApplied} = await this.editor.applyChanges({
      changes,
      expectedRevision,
      isUndoable,
    });
    await this.closeRevisionGap();
    return isApplied;
  }

  requestText(text, {expectedRevision, isUndoable}) {
    const changes = computeChanges(this.getText(), text);
    return this.requestChanges({changes, expectedRevision, isUndoable});
  }

  // One ChangeSet from the base text to the current text.
  composeChanges() {
    return this.unsavedChanges.reduce(
      (composed, next) => composed.compose(next),
      ChangeSet.empty(this.unsavedChanges[0]?.length ?? this.replica.length),
    );
  }

  markSaved(changeCount) {
    this.unsavedChanges = this.unsavedChanges.slice(changeCount);
  }

  // Text from an earlier launch is unsaved against a base that is not known yet.
  markRecovered(editedAt) {
    this.editedAt = editedAt;
    this.unsavedChanges = [ChangeSet.empty(this.replica.length)];
  }

  setBaseText(baseText) {
    const changes = computeChanges(baseText, this.getText());
    this.unsavedChanges =
      changes.length === 0 ? [] : [ChangeSet.of(changes, baseText.length)];
  }
}
