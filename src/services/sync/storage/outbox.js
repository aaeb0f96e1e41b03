import { OUTBOX_FORMAT } from './outboxFormat';
import { OUTBOX_PREFIX } from './storageKeys';

const getPath = ({ collection, id }) => `${collection}/${id}`;

/**
 * Stores the items of outboxItem.js. Items are immutable, so object identity shows whether one is
 * still current.
 */
export function createOutbox({ accountStorage, onChange }) {
  const itemsByKey = new Map();
  const keysByPath = new Map();
  let unreadableKeys = [];

  const isCurrent = (item) => itemsByKey.get(item.key) === item;

  function forgetItem(item) {
    itemsByKey.delete(item.key);
    if (keysByPath.get(getPath(item)) === item.key) keysByPath.delete(getPath(item));
  }

  function rememberItem(item) {
    itemsByKey.set(item.key, item);
    keysByPath.set(getPath(item), item.key);
  }

  function replaceInMemory(items) {
    const replacedItems = items.map(({ key }) => itemsByKey.get(key)).filter(Boolean);
    replacedItems.forEach(forgetItem);
    items.forEach(rememberItem);
    onChange([...replacedItems, ...items]);
  }

  function writeToDisk(items) {
    const entries = items.map(({ key, ...value }) => [key, value]);
    return accountStorage.writeValues(OUTBOX_FORMAT, entries);
  }

  /** `names` lists every key of the account. */
  function loadItems(names) {
    return accountStorage.runExclusive(async () => {
      const keys = names.filter((name) => name.startsWith(OUTBOX_PREFIX));
      const values = await accountStorage.readValues(OUTBOX_FORMAT, keys);
      unreadableKeys = keys.filter((_, index) => !values[index]);
      keys.forEach((key, index) => {
        if (values[index]) rememberItem({ ...values[index], key });
      });
    });
  }

  /**
   * Stores the items that `planItems()` returns. It runs after every earlier write has ended, and
   * memory changes only after the disk write has succeeded.
   */
  function writeItems(planItems) {
    return accountStorage.runExclusive(async () => {
      const items = planItems();
      await writeToDisk(items);
      replaceInMemory(items);
    });
  }

  /**
   * Records the { receipt } or { failure } of an upload, unless `item` has been replaced since. It
   * works on a full disk too, because repeating the upload after a relaunch gives the same result.
   */
  function setUploadResult(item, { receipt, failure = null }) {
    return accountStorage.runExclusive(async () => {
      if (!isCurrent(item)) return;
      const settledItem = { ...item, receipt, failure };
      replaceInMemory([settledItem]);
      if (!failure) return;
      await writeToDisk([settledItem]).catch((error) =>
        console.warn(`Failed to store the failure of ${item.key}.`, error),
      );
    });
  }

  /** Skips any of `items` that has been replaced. */
  function removeItems(items) {
    return accountStorage.runExclusive(async () => {
      const currentItems = items.filter(isCurrent);
      if (currentItems.length === 0) return;
      await accountStorage.removeValues(currentItems.map(({ key }) => key));
      currentItems.forEach(forgetItem);
      onChange(currentItems);
    });
  }

  function removeUnreadableItems() {
    return accountStorage.runExclusive(async () => {
      await accountStorage.removeValues(unreadableKeys);
      unreadableKeys = [];
      onChange([]);
    });
  }

  return {
    loadItems,
    writeItems,
    setUploadResult,
    removeItems,
    removeUnreadableItems,
    getItem: (key) => itemsByKey.get(key),
    findItem: (collection, id) => itemsByKey.get(keysByPath.get(getPath({ collection, id }))),
    listItems: () => [...itemsByKey.values()],
    countUnreadableItems: () => unreadableKeys.length,
  };
}
