import { buildCreationEntries, buildUndoEntry, IMPORT_ROW_FORMAT, toRow } from './importRows';
import { IMPORT_PREFIX, parseImportRowName } from './storageKeys';

const getImportId = (key) => parseImportRowName(key).importId;
const isUndoRowName = (key) => parseImportRowName(key).isUndo;
const isCreationRowName = (key) => !isUndoRowName(key);

/** The outbox of imports and their undos. It stores the rows that fill `importChanges`. */
export function createImportOutbox({ accountStorage, importChanges, onChange }) {
  const rowsByKey = new Map();
  // Sessions that were imported since this launch, and have been in no request.
  const localOnlyIds = new Set();
  let unreadableKeys = [];

  const writeEntry = (entry) => accountStorage.writeValues(IMPORT_ROW_FORMAT, [entry]);

  function addRow(entry) {
    const row = toRow(entry);
    rowsByKey.set(row.key, row);
    row.changes.forEach(importChanges.addChange);
  }

  function addObsoleteRow(key) {
    rowsByKey.set(key, { key, changes: [] });
  }

  /** `names` lists every key of the account. */
  async function loadRows(names) {
    const keys = names.filter((name) => name.startsWith(IMPORT_PREFIX));
    const undoKeys = keys.filter(isUndoRowName);
    const creationKeys = keys.filter(isCreationRowName);
    const undoneImportIds = undoKeys.map(getImportId);
    const isObsolete = (key) => undoneImportIds.includes(getImportId(key));
    // Undos upload first, so that the server never counts a file that was imported again twice.
    const currentKeys = [...undoKeys, ...creationKeys.filter((key) => !isObsolete(key))];
    const values = await accountStorage.runExclusive(() =>
      accountStorage.readValues(IMPORT_ROW_FORMAT, currentKeys),
    );
    creationKeys.filter(isObsolete).forEach(addObsoleteRow);
    unreadableKeys = currentKeys.filter((_, index) => !values[index]);
    currentKeys.forEach((key, index) => {
      if (values[index]) addRow([key, values[index]]);
    });
  }

  function listSettledKeys() {
    return [...rowsByKey.values()]
      .filter(({ changes }) => !changes.some(importChanges.isCurrent))
      .map(({ key }) => key);
  }

  async function removeRows(keys) {
    if (keys.length === 0) return;
    await accountStorage.runExclusive(async () => {
      // An undo row must outlast the creation rows that it makes obsolete.
      await accountStorage.removeValues(keys.filter(isCreationRowName));
      await accountStorage.removeValues(keys.filter(isUndoRowName));
      for (const key of keys) rowsByKey.delete(key);
    });
  }

  /**
   * Stores all of `sessions` or none. Each row is a storage task of its own, so that a save can run
   * in between. Until the last one, an empty undo row cancels the import if the app is killed.
   */
  async function addImport(importId, sessions) {
    const guardEntry = buildUndoEntry(importId, 'guard', []);
    const creationEntries = buildCreationEntries(importId, sessions);
    const entries = [guardEntry, ...creationEntries];
    const keys = entries.map(([key]) => key);
    try {
      for (const entry of entries) await accountStorage.runExclusive(() => writeEntry(entry));
      await removeRows(keys.filter(isUndoRowName));
    } catch (error) {
      keys.forEach(addObsoleteRow);
      await removeRows(keys).catch((removalError) =>
        console.warn(`Failed to remove the rows of import ${importId}.`, removalError),
      );
      throw error;
    }
    creationEntries.forEach(addRow);
    for (const { id } of sessions) localOnlyIds.add(id);
    onChange();
  }

  function dropCreations(importId) {
    for (const { key, changes } of rowsByKey.values()) {
      const isCancelled = isCreationRowName(key) && getImportId(key) === importId;
      if (isCancelled) changes.forEach(importChanges.dropChange);
    }
  }

  /** Cancels the import's creations, and stores the { id, month } that `planRemovals()` lists. */
  function addUndo(importId, uniqueId, planRemovals) {
    return accountStorage.runExclusive(async () => {
      const removals = planRemovals().filter(({ id }) => !localOnlyIds.has(id));
      const entry = buildUndoEntry(importId, uniqueId, removals);
      await writeEntry(entry);
      dropCreations(importId);
      addRow(entry);
      onChange();
    });
  }

  /** Resolves to the next changes to upload. It waits for an undo that is being stored. */
  function takeUnsentChanges(maxCount) {
    return accountStorage.runExclusive(() => {
      const changes = importChanges.listUnsentChanges(maxCount);
      for (const { id } of changes) localOnlyIds.delete(id);
      return changes;
    });
  }

  async function removeUnreadableRows() {
    await removeRows(unreadableKeys);
    unreadableKeys = [];
    onChange();
  }

  return {
    loadRows,
    addImport,
    addUndo,
    takeUnsentChanges,
    listSettledKeys,
    removeRows,
    removeUnreadableRows,
    countUnreadableRows: () => unreadableKeys.length,
  };
}
