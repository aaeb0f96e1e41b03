// Relates an outbox item to the cache. A setting is an item of USERS whose id is the field's name.
import { USERS } from './collections';
import { toContent } from './documents';
import { isDeepEqual } from './isDeepEqual';

/** Returns the cached content of what the item changes, or null. */
export function getCachedContent(cache, { collection, id }) {
  if (collection === USERS) return { [id]: cache.getIndex().user?.[id] ?? null };
  const record = cache.replica.getRecord(collection, id);
  return record && toContent(record);
}

/** Returns the server time of the last cached write to what the item changes. */
export function getCachedWriteTime(cache, { collection, id }) {
  if (collection === USERS) return cache.getIndex().user?.updatedAt ?? 0;
  return cache.replica.getLastWriteTime(collection, id);
}

/**
 * Infers from an up-to-date cache what became of an item that was sent and never acknowledged:
 * 'applied', 'unapplied', or 'conflict' if another phone wrote the record before or after it.
 */
export function inferSendOutcome(cache, item) {
  const cached = getCachedContent(cache, item);
  if (!cached) {
    const hasTombstone = getCachedWriteTime(cache, item) > 0;
    return item.operation === 'delete' && hasTombstone ? 'applied' : 'unapplied';
  }
  if (item.operation === 'save' && isDeepEqual(cached, item.record)) return 'applied';
  return isDeepEqual(cached, item.base) ? 'unapplied' : 'conflict';
}
