import { createTaskQueue } from '../taskQueue';
import { parseValue, serializeValue } from './formats';
import { getAccountKey } from './storageKeys';

// Shared, so that a newly opened store reads only after a closed one has finished writing.
const queuesByStorage = new WeakMap();

function throwStorageError(cause) {
  const error = new Error(`Storage write failed: ${cause.message}`, { cause });
  throw Object.assign(error, { code: 'storage' });
}

/** Versioned JSON values under the keys of account `uid`. Call the accessors in `runExclusive`. */
export function createAccountStorage(storage, uid) {
  if (!queuesByStorage.has(storage)) queuesByStorage.set(storage, createTaskQueue());
  const enqueue = queuesByStorage.get(storage);
  const toKey = (name) => getAccountKey(uid, name);
  let isClosed = false;

  async function listNames() {
    const prefix = toKey('');
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function readValue(format, name) {
    try {
      const text = await storage.getItem(toKey(name));
      return text === null ? null : parseValue(format, text);
    } catch (error) {
      console.warn(`Failed to read ${toKey(name)}.`, error);
      return null;
    }
  }

  /**
   * Returns one value for each name, or null where it is missing or unreadable. `multiGet` would
   * fail every row for one that cannot be read.
   */
  function readValues(format, names) {
    return Promise.all(names.map((name) => readValue(format, name)));
  }

  async function writeValues(format, entries) {
    if (entries.length === 0) return;
    const rows = entries.map(([name, value]) => [toKey(name), serializeValue(format, value)]);
    await storage.multiSet(rows).catch(throwStorageError);
  }

  async function removeValues(names) {
    if (names.length > 0) await storage.multiRemove(names.map(toKey)).catch(throwStorageError);
  }

  async function runExclusive(task) {
    if (isClosed) throw new Error(`The record store of uid ${uid} is closed`);
    return enqueue(task);
  }

  /** Refuses new tasks. Tasks already queued still run. */
  function closeStorage() {
    isClosed = true;
  }

  /** Runs after every queued task, also when closed. */
  function removeMatching(predicate) {
    return enqueue(async () => removeValues((await listNames()).filter(predicate)));
  }

  return {
    listNames,
    readValues,
    writeValues,
    removeValues,
    runExclusive,
    close: closeStorage,
    removeMatching,
  };
}
