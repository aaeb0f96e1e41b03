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
async function listRetainedAccounts(storage) {
  const accountKeys = (await storage.getAllKeys()).map(parseAccountKey).filter(Boolean);
  const entryCountsByUid = new Map();
  for (const { uid, name } of accountKeys) {
    entryCountsByUid.set(uid, (entryCountsByUid.get(uid) ?? 0) + countEntries(name));
  }
  return [...entryCountsByUid]
    .map(([uid, entryCount]) => ({ uid, entryCount }))
    .filter(({ entryCount }) => entryCount > 0);
}

async function removeAccountKeys(storage, uid) {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(getAccountKey(uid, ''))));
}

/** Keeps the `retainedAccounts` of the `device` store in step with the entries in `storage`. */
export function createRetainedAccounts({ device, storage }) {
  /** Keeps the identity of a signed-out account only for as long as its entries. */
  async function refreshRetainedAccounts(newIdentities = []) {
    const identities = [...newIdentities, ...device.getValue().retainedAccounts];
    const retainedAccounts = (await listRetainedAccounts(storage)).map((account) => ({
      ...identities.find(({ uid }) => uid === account.uid),
      ...account,
    }));
    await device.updateValue({ retainedAccounts });
  }

  /** Wipes the signed-out `account` from this phone, except for its unsynced entries. */
  async function retainEntries({ uid, email, live, records }, { wasRevoked }) {
    // Firebase Auth can end a revoked sign-in before the first read has finished.
    await live.loadValue();
    // Like an outbox item, a running session stays until this account signs in again.
    await records.clearCache(live.getValue().session ? [LIVE_SESSION_NAME] : []);
    await refreshRetainedAccounts([{ uid, email, wasRevoked }]);
  }

  async function eraseRetainedAccount(uid) {
    await removeAccountKeys(storage, uid);
    await refreshRetainedAccounts();
  }

  return { refreshRetainedAccounts, retainEntries, eraseRetainedAccount };
}
