export const OUTBOX_PREFIX = 'outbox/';
export const LIVE_SESSION_NAME = 'live';
// The index is stored twice, because the account cannot open offline without it.
export const CACHE_INDEX_NAMES = ['cache/index', 'cache/backup'];

export function getAccountKey(uid, name) {
  return `account/${uid}/${name}`;
}

/** `uniqueId` keeps a new item from overwriting an unreadable one of the same record. */
export function getOutboxName(collection, id, uniqueId) {
  return `${OUTBOX_PREFIX}${collection}/${id}/${uniqueId}`;
}

export function getCacheMonthName(month, partIndex = 0) {
  return partIndex === 0 ? `cache/${month}` : `cache/${month}/${partIndex}`;
}

/** Returns the { uid, name } of getAccountKey, or null for a key outside any account. */
export function parseAccountKey(key) {
  const [root, uid, ...nameParts] = key.split('/');
  return root === 'account' ? { uid, name: nameParts.join('/') } : null;
}
