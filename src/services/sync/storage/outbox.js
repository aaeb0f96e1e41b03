import { getRecordPath, isStorableRecord, USERS } from '../collections';
import { OUTBOX_PREFIX } from './storageKeys';

function isReadableItem(item) {
  if (typeof item?.id !== 'string' || !['save', 'delete'].includes(item.operation)) return false;
  if (item.collection === USERS) return item.record?.[item.id] !== undefined;
  return (
    isStorableRecord(item.collection, item.record) &&
    (item.base === null || isStorableRecord(item.collection, item.base))
  );
}

/**
 * The changes that the server has not confirmed, one item for each record. Items are immutable, so
 * object identity identifies a revision. Memory changes only after the disk write has succeeded.
 */
export function createOutbox({ accountStorage, onChange }) {
  const itemsByPath = new Map();
  // Includes the keys of unreadable items, which must be neither removed nor overwritten.
  const usedKeys = new Set();

  const getPath = (item) => getRecordPath(item.collection, item.id);
  const isLatestRevision = (item) => itemsByPath.get(getPath(item)) === item;

  function allocateKey(path) {
    let key = OUTBOX_PREFIX + path;
    while (usedKeys.has(key)) key += '+';
    return key;
  }

  async function writeItems(items, replacedItems = []) {
    await accountStorage.writeValues(items.map(({ key, ...value }) => [key, value]));
    for (const item of replacedItems) itemsByPath.delete(getPath(item));
    for (const item of items) {
      usedKeys.add(item.key);
      itemsByPath.set(getPath(item), item);
    }
    onChange([...replacedItems, ...items]);
  }

  function loadItems() {
    return accountStorage.runExclusive(async () => {
      const names = await accountStorage.listNames();
      const keys = names.filter((name) => name.startsWith(OUTBOX_PREFIX));
      const values = await accountStorage.readValues(keys);
      keys.forEach((key, index) => {
        const value = values[index];
        usedKeys.add(key);
        if (isReadableItem(value)) itemsByPath.set(getPath(value), { ...value, key });
      });
    });
  }

  /** Each change is { collection, id, operation, record, base } and replaces its record's item. */
  function addChanges(changes) {
    const toItem = (change) => ({
      ...change,
      key: itemsByPath.get(getPath(change))?.key ?? allocateKey(getPath(change)),
      wasSent: false,
      failure: null,
    });
    return accountStorage.runExclusive(() => writeItems(changes.map(toItem)));
  }

  /** Resolves to the updated item, or to null if `item` is no longer the latest revision. */
  function updateItem(item, patch) {
    return accountStorage.runExclusive(async () => {
      if (!isLatestRevision(item)) return null;
      const updatedItem = { ...item, ...patch };
      await writeItems([updatedItem], updatedItem.id === item.id ? [] : [item]);
      return updatedItem;
    });
  }

  /** Does nothing if `item` is no longer the latest revision. */
  function removeItem(item) {
    return accountStorage.runExclusive(async () => {
      if (!isLatestRevision(item)) return;
      await accountStorage.removeValues([item.key]);
      usedKeys.delete(item.key);
      itemsByPath.delete(getPath(item));
      onChange([item]);
    });
  }

  return {
    loadItems,
    addChanges,
    updateItem,
    removeItem,
    getItem: (collection, id) => itemsByPath.get(getRecordPath(collection, id)),
    listItems: () => [...itemsByPath.values()],
  };
}
