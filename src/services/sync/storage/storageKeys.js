export const OUTBOX_PREFIX = 'outbox/';
export const IMPORT_PREFIX = 'imports/';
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

/** The name has the `sessionCount`, so that a signed-out account's entries are counted unread. */
export function getCreationRowName(importId, rowIndex, sessionCount) {
  return `${IMPORT_PREFIX}${importId}/sessions/${rowIndex}/${sessionCount}`;
}

export function getUndoRowName(importId, uniqueId) {
  return `${IMPORT_PREFIX}${importId}/undo/${uniqueId}`;
}

/** An undo counts as one entry. */
export function parseImportRowName(name) {
  const [, importId, rowType, , entryCount = 1] = name.split('/');
  return { importId, isUndo: rowType === 'undo', entryCount: Number(entryCount) };
}

export function getCacheMonthName(month, partIndex = 0) {
  return partIndex === 0 ? `cache/${month}` : `cache/${month}/${partIndex}`;
}

/** Returns the { uid, name } of getAccountKey, or null for a key outside any account. */
export function parseAccountKey(key) {
  const [root, uid, ...nameParts] = key.split('/');
  return root === 'account' ? { uid, name: nameParts.join('/') } : null;
}
