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

/**
 * Infers from an up-to-date cache what became of an item that was sent and never acknowledged:
 * 'applied', 'unapplied', or 'conflict' if another phone wrote the record before or after it.
 */
export function inferSendOutcome(cache, item) {
  const cached = getCachedContent(cache, item);
  if (!cached) {
    const hasTombstone = cache.replica.getLastWriteTime(item.collection, item.id) > 0;
    return item.operation === 'delete' && hasTombstone ? 'applied' : 'unapplied';
  }
  if (item.operation === 'save' && isDeepEqual(cached, item.record)) return 'applied';
  return isDeepEqual(cached, item.base) ? 'unapplied' : 'conflict';
}

/** Stores an acknowledged item. The listener later replaces `updatedAt` with the server's value. */
export function applyItemToCache(cache, { collection, id, operation, record }, updatedAt) {
  const { user } = cache.getIndex();
  if (collection === USERS) cache.updateIndex({ user: user && { ...user, ...record } });
  else if (operation === 'delete') cache.replica.removeRecord(collection, id);
  // A coach's note about another athlete must not stay on the coach's disk.
  else if (record.athleteId === user?.id) {
    cache.replica.putRecord(collection, { ...record, updatedAt });
  }
}
