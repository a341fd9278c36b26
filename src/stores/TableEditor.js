import {flow, getEnv, types} from 'mobx-state-tree';
import {formatTable, parseTable} from '../markdown/tables';
import LibraryScoped from './models/LibraryScoped';

function insertElement(array, index, element) {
  return [...array.slice(0, index), element, ...array.slice(index)];
}

function removeElement(array, removedIndex) {
  return array.filter((_element, index) => index !== removedIndex);
}

function replaceElement(array, replacedIndex, newElement) {
  return array.map((element, index) =>
    index === replacedIndex ? newElement : element,
  );
}

// The grid that edits a copy of one table. Row and column commands act on the
// active cell, and row 0 is the header.
const TableEditor = LibraryScoped.named('TableEditor')
  .props({
    activeRowIndex: 0,
    activeColumnIndex: 0,
    alignments: types.frozen([]),
    isModified: false,
    isSaving: false,
  })
  .volatile(() => ({
    rows: [],
    // {tab, from, sourceText, prefixes}: where the table came from.
    origin: null,
  }))
  .actions(self => {
    const {root} = self;

    function updateTable({rows = self.rows, alignments = self.alignments}) {
      self.rows = rows;
      self.alignments = alignments;
      self.isModified = true;
    }

    // A reload may have moved the table while the grid was open.
    function findTableOffset(text) {
      const {from, sourceText} = self.origin;
      return text.startsWith(sourceText, from)
        ? from
        : text.indexOf(sourceText);
    }

    return {
      openTable(tab, {revision, from, to, rowIndex, columnIndex}) {
        const {buffer, isReadOnly} = tab.session;
        if (isReadOnly || revision !== buffer.revision) {
          return;
        }
        const sourceText = buffer.getText().slice(from, to);
        const {rows, alignments, prefixes} = parseTable(sourceText);
        self.origin = {tab, from, sourceText, prefixes};
        self.rows = rows;
        self.alignments = alignments;
        self.isModified = false;
        self.selectCell(rowIndex, columnIndex);
        root.navigation.openScreen('TableEditor');
      },

      selectCell(rowIndex, columnIndex) {
        self.activeRowIndex = Math.min(rowIndex, self.rows.length - 1);
        self.activeColumnIndex = Math.min(
          columnIndex,
          self.alignments.length - 1,
        );
      },

      setCellText(rowIndex, columnIndex, text) {
        const row = replaceElement(self.rows[rowIndex], columnIndex, text);
        updateTable({rows: replaceElement(self.rows, rowIndex, row)});
      },

      setAlignment(alignment) {
        updateTable({
          alignments: replaceElement(
            self.alignments,
            self.activeColumnIndex,
            alignment,
          ),
        });
      },

      addRow() {
        const rowIndex = self.activeRowIndex + 1;
        updateTable({
          rows: insertElement(
            self.rows,
            rowIndex,
            self.alignments.map(() => ''),
          ),
        });
        self.selectCell(rowIndex, self.activeColumnIndex);
      },

      removeRow() {
        updateTable({rows: removeElement(self.rows, self.activeRowIndex)});
        self.selectCell(self.activeRowIndex, self.activeColumnIndex);
      },

      addColumn() {
        const columnIndex = self.activeColumnIndex + 1;
        updateTable({
          rows: self.rows.map(row => insertElement(row, columnIndex, '')),
          alignments: insertElement(self.alignments, columnIndex, null),
        });
        self.selectCell(self.activeRowIndex, columnIndex);
      },

      removeColumn() {
        const columnIndex = self.activeColumnIndex;
        updateTable({
          rows: self.rows.map(row => removeElement(row, columnIndex)),
          alignments: removeElement(self.alignments, columnIndex),
        });
        self.selectCell(self.activeRowIndex, columnIndex);
      },

      saveTable: flow(function* () {
        if (self.isSaving) {
          return;
        }
        const {tab, sourceText, prefixes} = self.origin;
        const {buffer} = tab.session;
        const text = buffer.getText();
        const tableText = formatTable({
          rows: self.rows,
          alignments: self.alignments,
          prefixes,
        });
        const from = findTableOffset(text);
        // A table that was changed elsewhere stays, and this one goes after the text.
        const change =
          from === -1
            ? {from: text.length, to: text.length, insert: `\n\n${tableText}\n`}
            : {from, to: from + sourceText.length, insert: tableText};
        self.isSaving = true;
        try {
          const isApplied = yield buffer.requestChanges({
            changes: [change],
            expectedRevision: buffer.revision,
            isUndoable: true,
          });
          if (!isApplied) {
            throw new Error(
              `Text changed during saveTable: path=${tab.path} revision=${buffer.revision}`,
            );
          }
        } catch (error) {
          root.reportError(error, "Couldn't save the table. Try again.");
          return;
        } finally {
          self.isSaving = false;
        }
        self.isModified = false;
        root.navigation.closeScreen('TableEditor');
        if (from === -1) {
          getEnv(self).toasts.showToast(
            'This table changed elsewhere, so yours is at the end of the sheet.',
          );
        }
      }),

      confirmDiscard: flow(function* () {
        if (!self.isModified) {
          return true;
        }
        const answer = yield getEnv(self).dialogs.showDialog({
          title: 'Discard your changes to this table?',
          buttons: [
            {id: 'keep', label: 'Keep Editing', style: 'cancel'},
            {id: 'discard', label: 'Discard', style: 'destructive'},
          ],
        });
        return answer === 'discard';
      }),
    };
  });

export default TableEditor;
