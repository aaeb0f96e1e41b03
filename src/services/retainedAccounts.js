// What a signed-out account keeps on the phone: its unsynced entries and its running session.
import {
  getAccountKey,
  IMPORT_PREFIX,
  LIVE_SESSION_NAME,
  OUTBOX_PREFIX,
  parseAccountKey,
  parseImportRowName,
} from './sync/storage/storageKeys';

function countEntries(name) {
  if (name.startsWith(IMPORT_PREFIX)) return parseImportRowName(name).entryCount;
  return name === LIVE_SESSION_NAME || name.startsWith(OUTBOX_PREFIX) ? 1 : 0;
}

/** Returns a { uid, entryCount } for each account that has entries in `storage`. */
export async function listRetainedAccounts(storage) {
  const accountKeys = (await storage.getAllKeys()).map(parseAccountKey).filter(Boolean);
  const entryCountsByUid = new Map();
  for (const { uid, name } of accountKeys) {
    entryCountsByUid.set(uid, (entryCountsByUid.get(uid) ?? 0) + countEntries(name));
  }
  return [...entryCountsByUid]
    .map(([uid, entryCount]) => ({ uid, entryCount }))
    .filter(({ entryCount }) => entryCount > 0);
}

export async function removeAccountKeys(storage, uid) {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(getAccountKey(uid, ''))));
}
