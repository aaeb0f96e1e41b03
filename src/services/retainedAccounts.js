// What a signed-out account keeps on the phone: its unsynced entries and its running session.
import {
  getAccountKey,
  LIVE_SESSION_NAME,
  OUTBOX_PREFIX,
  parseAccountKey,
} from './sync/storage/storageKeys';

/** Returns a { uid, entryCount } for each account that has entries in `storage`. */
export async function listRetainedAccounts(storage) {
  const uids = (await storage.getAllKeys())
    .map(parseAccountKey)
    .filter((key) => key && (key.name === LIVE_SESSION_NAME || key.name.startsWith(OUTBOX_PREFIX)))
    .map(({ uid }) => uid);
  return [...new Set(uids)].map((uid) => ({
    uid,
    entryCount: uids.filter((entryUid) => entryUid === uid).length,
  }));
}

export async function removeAccountKeys(storage, uid) {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(getAccountKey(uid, ''))));
}
