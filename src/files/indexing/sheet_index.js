import {selectEntries, selectSheets} from '../../database/index/reads';
import {prepareIndexSchema} from '../../database/index/schema';
import {
  createIndexChanges,
  writeIndexChanges,
} from '../../database/index/writes';
import {getParentPath, getSheetName} from '../../utils/paths';
import {foldText} from './text_folding';
import {createTimeSlicer} from './time_slicer';

const LOAD_PAGE_SIZE = 1000;
const MAX_UNWRITTEN_SHEET_COUNT = 1000;
const MAX_UNWRITTEN_TEXT_LENGTH = 1000 * 1000;

export const EMPTY_SHEET_FIELDS = {
  contentHash: null,
  lineEnding: 'LF',
  hasBOM: false,
  excerpt: '',
  tags: [],
  wordCount: 0,
  charCount: 0,
  sentenceCount: 0,
};

// Each field is named so that all rows share one hidden class. With a spread, V8
// gives each frozen row its own, and every pass over the rows misses its caches.
function createSheetRow(fields) {
  return Object.freeze({
    id: fields.id,
    path: fields.path,
    name: getSheetName(fields.path),
    groupPath: getParentPath(fields.path),
    status: fields.status,
    modifiedAt: fields.modifiedAt,
    createdAt: fields.createdAt,
    size: fields.size,
    contentHash: fields.contentHash,
    lineEnding: fields.lineEnding,
    hasBOM: fields.hasBOM,
    excerpt: fields.excerpt,
    tags: fields.tags,
    wordCount: fields.wordCount,
    charCount: fields.charCount,
    sentenceCount: fields.sentenceCount,
  });
}

// The rows of the index. Every change applies to memory at once and reaches the
// database with the next flush, in one transaction. A sheet's id survives moves.
// `revisions` counts the changes to each part that views derive data from.
export function createSheetIndex(database) {
  const sheetsById = new Map();
  const sheetsByPath = new Map();
  const entryKinds = new Map();
  const revisions = {sheets: 0, paths: 0, tags: 0, entries: 0};
  let lastId = 0;
  let changes = createIndexChanges();
  let unwrittenTextLength = 0;

  function setRow(sheet) {
    sheetsById.set(sheet.id, sheet);
    sheetsByPath.set(sheet.path, sheet);
    revisions.sheets++;
  }

  function saveRow(fields) {
    const sheet = createSheetRow(fields);
    setRow(sheet);
    changes.sheets.set(sheet.id, sheet);
    return sheet;
  }

  function setEntry(path, kind) {
    if (path !== '' && entryKinds.get(path) !== kind) {
      entryKinds.set(path, kind);
      changes.entries.set(path, kind);
      revisions.entries++;
      setEntry(getParentPath(path), 'directory');
    }
  }

  function removeSheet({id, path}) {
    sheetsById.delete(id);
    sheetsByPath.delete(path);
    changes.sheets.set(id, null);
    changes.contents.set(id, null);
    revisions.sheets++;
    revisions.paths++;
    revisions.tags++;
  }

  // The next flush writes these rows again, and the next scan rereads the sheets
  // whose content was lost.
  function restoreChanges({sheets, contents, foldedNames, entries}) {
    for (const id of sheets.keys()) {
      const sheet = sheetsById.get(id);
      if (!sheet) {
        changes.sheets.set(id, null);
        changes.contents.set(id, null);
      } else if (contents.has(id) || foldedNames.has(id)) {
        saveRow({...sheet, status: 'pending'});
      } else {
        changes.sheets.set(id, sheet);
      }
    }
    for (const path of entries.keys()) {
      changes.entries.set(path, entryKinds.get(path) ?? null);
    }
  }

  async function flushChanges() {
    const flushedChanges = changes;
    changes = createIndexChanges();
    unwrittenTextLength = 0;
    try {
      await writeIndexChanges(database, flushedChanges);
    } catch (error) {
      restoreChanges(flushedChanges);
      throw error;
    }
  }

  return {
    revisions,
    setEntry,
    removeSheet,
    flushChanges,
    getSheet: path => sheetsByPath.get(path),
    getSheetById: id => sheetsById.get(id),
    getSheetCount: () => sheetsById.size,
    getEntryKind: path => entryKinds.get(path),
    listSheets: () => Array.from(sheetsById.values()),
    listEntryPaths: () => Array.from(entryKinds.keys()),

    async loadRows(libraryId) {
      const yieldIfDue = createTimeSlicer();
      await prepareIndexSchema(database, libraryId);
      for (const {path, kind} of await selectEntries(database)) {
        entryKinds.set(path, kind);
      }
      let rows;
      do {
        await yieldIfDue();
        rows = await selectSheets(database, {
          afterId: lastId,
          limit: LOAD_PAGE_SIZE,
        });
        for (const row of rows) {
          setRow(createSheetRow(row));
          lastId = row.id;
        }
      } while (rows.length === LOAD_PAGE_SIZE);
    },

    addSheet(fields) {
      revisions.paths++;
      setEntry(getParentPath(fields.path), 'directory');
      return saveRow({id: ++lastId, ...EMPTY_SHEET_FIELDS, ...fields});
    },

    // `content` replaces the stored text, tags and links; null deletes them.
    updateSheet(sheet, fields, content) {
      if (content !== undefined) {
        changes.contents.set(
          sheet.id,
          content && {...content, foldedName: foldText(sheet.name)},
        );
        unwrittenTextLength += content?.text.length ?? 0;
      }
      if (fields.tags && fields.tags.join() !== sheet.tags.join()) {
        revisions.tags++;
      }
      return saveRow({...sheet, ...fields});
    },

    moveSheet(sheet, path) {
      if (sheetsByPath.has(path)) {
        removeSheet(sheetsByPath.get(path));
      }
      sheetsByPath.delete(sheet.path);
      revisions.paths++;
      setEntry(getParentPath(path), 'directory');
      const {name} = saveRow({...sheet, path});
      if (name !== sheet.name) {
        changes.foldedNames.set(sheet.id, foldText(name));
      }
    },

    removeEntry(path) {
      entryKinds.delete(path);
      changes.entries.set(path, null);
      revisions.entries++;
    },

    isFlushDue: () =>
      changes.sheets.size >= MAX_UNWRITTEN_SHEET_COUNT ||
      unwrittenTextLength >= MAX_UNWRITTEN_TEXT_LENGTH,

    // Runs `selectRows(database, argument)` on the rows as they are now.
    async runQuery(selectRows, argument) {
      const [, rows] = await Promise.all([
        flushChanges(),
        selectRows(database, argument),
      ]);
      return rows;
    },
  };
}
