import {recoverCreate, recoverReplace} from './file_writes';
import {recoverCaseChange, recoverMove} from './item_moves';
import {createOperationId} from './working_files';

const RECOVERIES_BY_KIND = {
  create: recoverCreate,
  replace: recoverReplace,
  move: recoverMove,
  caseChange: recoverCaseChange,
};

// The durable records of one library's unfinished writes. `storage` is separate
// from the main database, so recovery works when that is damaged or renamed.
export async function loadWriteJournal({storage, tree, rootUri}) {
  const storageKey = `writeJournal:${rootUri}`;
  // Holds failed and interrupted writes only, never the one in progress.
  let records = JSON.parse(await storage.getItem(storageKey)) ?? [];

  function saveRecords(activeRecords = []) {
    return storage.setItem(
      storageKey,
      JSON.stringify([...records, ...activeRecords]),
    );
  }

  function findRecords(isAffected) {
    return records.filter(record => record.paths.some(isAffected));
  }

  async function recoverRecord(record) {
    await RECOVERIES_BY_KIND[record.kind](tree, record);
    records = records.filter(candidate => candidate !== record);
    await saveRecords();
  }

  return {
    hasRecords: isAffected => findRecords(isAffected).length > 0,

    async recoverRecords(isAffected) {
      for (const record of findRecords(isAffected)) {
        await recoverRecord(record);
      }
    },

    async runRecorded(fields, performWrite) {
      const record = {...fields, id: createOperationId()};
      await saveRecords([record]);
      try {
        const result = await performWrite(record.id);
        await saveRecords();
        return result;
      } catch (error) {
        records = [...records, record];
        await recoverRecord(record);
        throw error;
      }
    },
  };
}
