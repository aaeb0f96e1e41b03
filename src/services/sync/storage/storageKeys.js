export const OUTBOX_PREFIX = 'outbox/';
export const LIVE_SESSION_NAME = 'live';
export const CACHE_INDEX_NAME = 'cache/index';

export function getAccountKey(uid, name) {
  return `account/${uid}/${name}`;
}

export function getCacheMonthName(month) {
  return `cache/${month}`;
}
