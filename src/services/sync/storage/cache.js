import isDeepEqual from 'fast-deep-equal';
import { applyRecordDefaults } from '../../../../functions/domain/records/recordTypes';
import { getRecordMonth, SYNCED_COLLECTIONS, USERS } from '../collections';
import { buildMonthEntries, EMPTY_INDEX, INDEX_FORMAT, listEntryRecords } from './cacheFormat';
import { createMonthStorage } from './monthStorage';
import { createReplica } from './replica';
import { CACHE_INDEX_NAMES } from './storageKeys';

/**
 * Persists the replica as one entry for each month, plus an index that holds the account, the list
 * of months and the cursors. Change the replica and flush only after every month is loaded.
 */
export function createCache({ uid, accountStorage, countMonthTotals, onRecordChange }) {
  const replica = createReplica({ uid, onChange: handleRecordChange });
  const monthStorage = createMonthStorage(accountStorage);
  const dirtyMonths = new Set();
  // Months that could not be read, until they have been downloaded again.
  const partialMonths = new Set();
  let unloadedMonths = new Set();
  let index = EMPTY_INDEX;
  let storedIndexes = [];

  function handleRecordChange(change) {
    for (const record of [change.before, change.after]) {
      if (record) dirtyMonths.add(getRecordMonth(change.collection, record));
    }
    onRecordChange(change);
  }

  function updateIndex(patch) {
    index = { ...index, ...patch };
  }

  async function loadIndex() {
    storedIndexes = await accountStorage.runExclusive(() =>
      accountStorage.readValues(INDEX_FORMAT, CACHE_INDEX_NAMES),
    );
    index = { ...EMPTY_INDEX, ...storedIndexes.find(Boolean) };
    unloadedMonths = new Set(Object.keys(index.totalsByMonth));
  }

  /** Adds the records of `entry` that the replica has no later version of. Returns true if all. */
  function addCurrentRecords(entry) {
    let hasObsoleteRecord = false;
    for (const collection of SYNCED_COLLECTIONS) {
      for (const record of listEntryRecords(entry, collection)) {
        const isObsolete = record.updatedAt < replica.getLastWriteTime(collection, record.id);
        if (isObsolete) hasObsoleteRecord = true;
        else replica.putRecord(collection, applyRecordDefaults(collection, record));
      }
    }
    return !hasObsoleteRecord;
  }

  function restoreMonth(month, entry) {
    unloadedMonths.delete(month);
    if (!entry || entry.isPartial) partialMonths.add(month);
    // An interrupted flush can leave an obsolete copy of a record that was moved or deleted.
    if (addCurrentRecords(entry ?? {})) dirtyMonths.delete(month);
    else dirtyMonths.add(month);
  }

  async function loadMonths(months) {
    const entries = await accountStorage.runExclusive(() => monthStorage.readMonths(months));
    months.forEach((month, monthIndex) => restoreMonth(month, entries[monthIndex]));
  }

  /** `entry` holds the server's records of the partial `month`, by collection. */
  function completeMonth(month, entry) {
    addCurrentRecords(entry);
    partialMonths.delete(month);
    dirtyMonths.add(month);
  }

  async function writeMonthsAndIndex(months) {
    const entries = buildMonthEntries(replica, months);
    const totals = entries.map(([month, entry]) => [month, countMonthTotals(entry)]);
    updateIndex({ totalsByMonth: { ...index.totalsByMonth, ...Object.fromEntries(totals) } });
    // Captured together with the entries and written after them: no cursor gets ahead of its rows.
    const indexRows = CACHE_INDEX_NAMES.map((name) => [name, index]);
    const monthEntries = entries.map(([month, entry]) => [
      month,
      { ...entry, isPartial: partialMonths.has(month) },
    ]);
    await monthStorage.writeMonths(monthEntries);
    await accountStorage.writeValues(INDEX_FORMAT, indexRows);
    storedIndexes = indexRows.map(([, storedIndex]) => storedIndex);
  }

  /** Resolves once every change made before the call is on disk. */
  function flushChanges() {
    return accountStorage.runExclusive(async () => {
      const isIndexStored = storedIndexes.every((storedIndex) => isDeepEqual(storedIndex, index));
      if (dirtyMonths.size === 0 && isIndexStored) return;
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

  /** Returns the server time of the last known write to a record or to the settings, or 0. */
  function getWriteTime({ collection, id }) {
    return collection === USERS
      ? (index.user?.updatedAt ?? 0)
      : replica.getLastWriteTime(collection, id);
  }

  return {
    replica,
    loadIndex,
    loadMonths,
    completeMonth,
    updateIndex,
    flushChanges,
    getWriteTime,
    getIndex: () => index,
    hasWholeHistory: () => index.isDownloaded && partialMonths.size === 0,
    listUnloadedMonths: () => [...unloadedMonths],
    listPartialMonths: () => [...partialMonths],
  };
}
