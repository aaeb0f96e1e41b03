import { getAccountKey } from './storageKeys';
import { createTaskQueue } from '../taskQueue';

const FORMAT_VERSION = 1;

// Shared, so that a newly opened store reads only after a closed one has finished writing.
const queuesByStorage = new WeakMap();

function parseValue(text) {
  try {
    const { version, ...value } = JSON.parse(text);
    return version === FORMAT_VERSION ? value : null;
  } catch {
    return null;
  }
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

  /** Returns one value for each name: null if it is missing, malformed or of another version. */
  async function readValues(names) {
    if (names.length === 0) return [];
    const textsByKey = new Map(await storage.multiGet(names.map(toKey)));
    return names.map((name) => parseValue(textsByKey.get(toKey(name))));
  }

  async function writeValues(entries) {
    if (entries.length === 0) return;
    const serializeValue = (value) => JSON.stringify({ version: FORMAT_VERSION, ...value });
    await storage.multiSet(entries.map(([name, value]) => [toKey(name), serializeValue(value)]));
  }

  async function removeValues(names) {
    if (names.length > 0) await storage.multiRemove(names.map(toKey));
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
