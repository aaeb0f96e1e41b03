import { countBeltTotals, toStoredTotals } from '../../../../functions/domain/belts';
import {
  buildMonthEntries,
  EMPTY_INDEX,
  INITIAL_PROGRESS,
  isValidIndex,
  isValidMonthEntry,
} from './cacheFormat';
import { getRecordMonth, SYNCED_COLLECTIONS } from '../collections';
import { isDeepEqual } from '../isDeepEqual';
import { createReplica } from './replica';
import { CACHE_INDEX_NAME, getCacheMonthName } from './storageKeys';

/**
 * Persists the replica as one entry for each month, plus an index that holds the account, the list
 * of months and the cursors. Change the replica and flush only after every month is loaded.
 */
export function createCache({ uid, accountStorage, onRecordChange }) {
  const replica = createReplica({ uid, onChange: handleRecordChange });
  const dirtyMonths = new Set();
  let unloadedMonths = new Set();
  let index = EMPTY_INDEX;
  let storedIndex = EMPTY_INDEX;
  let hasDamagedMonth = false;

  function handleRecordChange(change) {
    for (const record of [change.before, change.after]) {
      if (record) dirtyMonths.add(getRecordMonth(change.collection, record));
    }
    onRecordChange(change);
  }

  function updateIndex(patch) {
    index = { ...index, ...patch };
  }

  function readValues(names) {
    return accountStorage.runExclusive(() => accountStorage.readValues(names));
  }

  async function loadIndex() {
    const [value] = await readValues([CACHE_INDEX_NAME]);
    storedIndex = isValidIndex(value) ? value : EMPTY_INDEX;
    index = storedIndex;
    unloadedMonths = new Set(Object.keys(index.totalsByMonth));
  }

  // An interrupted flush can leave an obsolete copy of a record that was moved or deleted.
  function restoreMonth(month, entry) {
    let hasObsoleteRecord = false;
    for (const collection of SYNCED_COLLECTIONS) {
      for (const record of entry[collection]) {
        const isObsolete = record.updatedAt < replica.getLastWriteTime(collection, record.id);
        if (isObsolete) hasObsoleteRecord = true;
        else replica.putRecord(collection, record);
      }
    }
    if (hasObsoleteRecord) dirtyMonths.add(month);
    else dirtyMonths.delete(month);
  }

  function dropMonth(month) {
    hasDamagedMonth = true;
    dirtyMonths.add(month);
    updateIndex(INITIAL_PROGRESS);
  }

  async function loadMonths(months) {
    // A row that cannot be read is treated like a malformed one.
    const entries = await readValues(months.map(getCacheMonthName)).catch(() =>
      months.map(() => null),
    );
    months.forEach((month, monthIndex) => {
      unloadedMonths.delete(month);
      if (isValidMonthEntry(entries[monthIndex])) restoreMonth(month, entries[monthIndex]);
      else dropMonth(month);
    });
  }

  async function writeMonthsAndIndex(months) {
    const entries = buildMonthEntries(replica, months);
    const totals = entries.map(([month, entry]) => [month, toStoredTotals(countBeltTotals(entry))]);
    updateIndex({ totalsByMonth: { ...index.totalsByMonth, ...Object.fromEntries(totals) } });
    // Captured together with the entries and written after them: no cursor gets ahead of its rows.
    const nextIndex = index;

    // Under the old cursors, a partly downloaded replacement of the month would pass as complete.
    if (hasDamagedMonth) await accountStorage.removeValues([CACHE_INDEX_NAME]);
    await accountStorage.writeValues(
      entries.map(([month, entry]) => [getCacheMonthName(month), entry]),
    );
    await accountStorage.writeValues([[CACHE_INDEX_NAME, nextIndex]]);
    storedIndex = nextIndex;
    hasDamagedMonth = false;
  }

  /** Resolves once every change made before the call is on disk. */
  function flushChanges() {
    return accountStorage.runExclusive(async () => {
      if (dirtyMonths.size === 0 && isDeepEqual(index, storedIndex)) return;
      const months = [...dirtyMonths];
      dirtyMonths.clear();
      try {
        await writeMonthsAndIndex(months);
      } catch (error) {
        for (const month of months) dirtyMonths.add(month);
        throw error;
      }
    });
  }

  return {
    replica,
    loadIndex,
    loadMonths,
    updateIndex,
    flushChanges,
    getIndex: () => index,
    listUnloadedMonths: () => [...unloadedMonths],
  };
}
