import { USERS } from '../collections';
import { getCachedContent, getCachedWriteTime, inferSendOutcome } from '../itemCache';
import { writeItemToServer } from './serverWrites';

const MAX_CONCURRENT_UPLOADS = 20;

/**
 * Sends pending outbox items, one revision of a record at a time, while `canUpload()` holds.
 * An item whose upload throws stays pending until `resumeItems`.
 */
export function createUploader({ db, uid, cache, outbox, canUpload, onError }) {
  const activeKeys = new Set();
  const suspendedKeys = new Set();
  const cacheChangeCallbacks = [];

  async function waitUntilCached(item, previousWriteTime) {
    // No listener delivers a coach's note about another athlete.
    if (item.collection !== USERS && item.record.athleteId !== uid) return;
    while (getCachedWriteTime(cache, item) === previousWriteTime) {
      await new Promise((resolve) => cacheChangeCallbacks.push(resolve));
    }
  }

  async function completeItem(item) {
    await cache.flushChanges();
    await outbox.removeItem(item);
  }

  async function sendItem(pendingItem) {
    const base = getCachedContent(cache, pendingItem);
    const item = await outbox.updateItem(pendingItem, { wasSent: true, base });
    if (!item || !canUpload()) return;

    const previousWriteTime = getCachedWriteTime(cache, item);
    const failure = await writeItemToServer({ db, uid }, item);
    if (failure) {
      await outbox.updateItem(item, { failure });
      return;
    }
    await waitUntilCached(item, previousWriteTime);
    await completeItem(item);
  }

  async function uploadItem(item) {
    activeKeys.add(item.key);
    try {
      const outcome = item.wasSent ? inferSendOutcome(cache, item) : 'unapplied';
      if (outcome === 'unapplied') await sendItem(item);
      else if (outcome === 'applied') await completeItem(item);
      // Either version could be the later one, so both are kept until the user retries or discards.
      else await outbox.updateItem(item, { failure: 'rejected' });
    } catch (error) {
      suspendedKeys.add(item.key);
      onError(error);
    }
    activeKeys.delete(item.key);
    uploadPendingItems();
  }

  function uploadPendingItems() {
    if (!canUpload()) return;
    for (const item of outbox.listItems()) {
      if (activeKeys.size >= MAX_CONCURRENT_UPLOADS) return;
      const isIdle = !activeKeys.has(item.key) && !suspendedKeys.has(item.key);
      if (isIdle && !item.failure) uploadItem(item);
    }
  }

  function handleCacheChange() {
    for (const callback of cacheChangeCallbacks.splice(0)) callback();
    uploadPendingItems();
  }

  return { uploadPendingItems, handleCacheChange, resumeItems: () => suspendedKeys.clear() };
}
