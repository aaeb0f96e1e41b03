import { SYNCED_COLLECTIONS, USERS } from '../collections';
import { listenToAccountDocument, listenToChanges } from './listeners';
import { checkOverlap } from './overlap';
import { getCursorBefore } from './serverQueries';

const PROFILES = 'athleteProfiles';

/** Copies the server's changes into `cache` until stopped, and calls `onChange` after each. */
export function startDownloader({ db, uid, cache, onChange, onError }) {
  const unsubscribeByCollection = new Map();
  const currentCollections = new Set();
  let hasStartedOverlapCheck = false;
  let isStopped = false;

  const isCaughtUp = () => currentCollections.size === unsubscribeByCollection.size;

  function setCursor(collectionName, cursor) {
    cache.updateIndex({ cursors: { ...cache.getIndex().cursors, [collectionName]: cursor } });
  }

  async function repairOverlap() {
    const { incompleteCollections, nextVerifiedUntil } = await checkOverlap({ db, uid, cache });
    if (isStopped) return;
    if (incompleteCollections.length === 0) cache.updateIndex({ verifiedUntil: nextVerifiedUntil });
    for (const collectionName of incompleteCollections) {
      unsubscribeByCollection.get(collectionName)();
      currentCollections.delete(collectionName);
      setCursor(collectionName, getCursorBefore(cache.getIndex().verifiedUntil));
      subscribeToCollection(collectionName);
    }
    await cache.flushChanges();
  }

  function handleOverlapError(error) {
    // Losing the connection is not a failure: the check runs again at the next server snapshot.
    if (error.code === 'unavailable') hasStartedOverlapCheck = false;
    else onError(error);
  }

  function commitChanges() {
    if (isCaughtUp() && !hasStartedOverlapCheck) {
      hasStartedOverlapCheck = true;
      cache.updateIndex({ isDownloaded: true });
      repairOverlap().catch(handleOverlapError);
    }
    cache.flushChanges().catch(onError);
    onChange();
  }

  function createStatusHandlers(collectionName) {
    return {
      onStale: () => currentCollections.delete(collectionName),
      onError(error) {
        currentCollections.delete(collectionName);
        onError(error);
      },
    };
  }

  function subscribeToAccountDocument(collectionName, indexField) {
    function onRecord(record) {
      cache.updateIndex({ [indexField]: record });
      currentCollections.add(collectionName);
      commitChanges();
    }
    const handlers = { onRecord, ...createStatusHandlers(collectionName) };
    const unsubscribe = listenToAccountDocument({ db, uid, collectionName }, handlers);
    unsubscribeByCollection.set(collectionName, unsubscribe);
  }

  function subscribeToCollection(collectionName) {
    function onChanges({ records, cursor, isLastPage }) {
      for (const record of records) cache.replica.putRecord(collectionName, record);
      if (cursor) setCursor(collectionName, cursor);
      if (isLastPage) currentCollections.add(collectionName);
      else currentCollections.delete(collectionName);
      commitChanges();
    }
    const handlers = { onChanges, ...createStatusHandlers(collectionName) };
    const startCursor = cache.getIndex().cursors[collectionName];
    const unsubscribe = listenToChanges({ db, uid, collectionName }, startCursor, handlers);
    unsubscribeByCollection.set(collectionName, unsubscribe);
  }

  function stopListeners() {
    isStopped = true;
    currentCollections.clear();
    unsubscribeByCollection.forEach((unsubscribe) => unsubscribe());
  }

  subscribeToAccountDocument(USERS, 'user');
  subscribeToAccountDocument(PROFILES, 'profile');
  SYNCED_COLLECTIONS.forEach(subscribeToCollection);

  return { stopListeners, isCaughtUp };
}
