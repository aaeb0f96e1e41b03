import { SYNCED_COLLECTIONS, USERS } from '../collections';
import { listenToAccountDocument, listenToChanges } from './listeners';
import { checkOverlap } from './overlap';
import { fetchMonth, getCursorBefore } from './serverQueries';

const PROFILES = 'athleteProfiles';
const COLLECTIONS = [USERS, PROFILES, ...SYNCED_COLLECTIONS];
const REPAIR_JOB = 'repair';

/**
 * Copies the server's changes into `cache` until stopped. Calls `onResponse` after each answer of
 * the server, and `onStale` when a listener loses its connection.
 */
export function startDownloader({ db, uid, cache, retries, onResponse, onStale }) {
  const unsubscribeByCollection = new Map();
  // Each status is 'waiting', 'current' or 'failed'.
  const statusByCollection = new Map();
  let hasStartedRepair = false;
  let isStopped = false;

  const isCaughtUp = () => COLLECTIONS.every((name) => statusByCollection.get(name) === 'current');

  function setCursor(collectionName, cursor) {
    cache.updateIndex({ cursors: { ...cache.getIndex().cursors, [collectionName]: cursor } });
  }

  /** Downloads what the listeners do not deliver, because it is behind their cursors. */
  async function repairCache() {
    for (const month of cache.listPartialMonths()) {
      cache.completeMonth(month, await fetchMonth({ db, uid }, month));
      onResponse();
    }
    const { incompleteCollections, nextVerifiedUntil } = await checkOverlap({ db, uid, cache });
    if (incompleteCollections.length === 0) cache.updateIndex({ verifiedUntil: nextVerifiedUntil });
    for (const collectionName of incompleteCollections) {
      setCursor(collectionName, getCursorBefore(cache.getIndex().verifiedUntil));
      restartListener(collectionName);
    }
    onResponse();
  }

  function runRepair() {
    repairCache().then(
      () => retries.reportSuccess(REPAIR_JOB),
      (error) => retries.reportFailure(REPAIR_JOB, error, runRepair),
    );
  }

  function handleData(collectionName, isCurrent) {
    statusByCollection.set(collectionName, isCurrent ? 'current' : 'waiting');
    retries.reportSuccess(`listen ${collectionName}`);
    if (isCaughtUp() && !hasStartedRepair) {
      hasStartedRepair = true;
      cache.updateIndex({ isDownloaded: true });
      runRepair();
    }
    onResponse();
  }

  function storeAccountDocument(collectionName, record) {
    const { user, profile, isAccountDeleted } = cache.getIndex();
    const hasExisted = Boolean(user) || isAccountDeleted;
    cache.updateIndex(
      collectionName === USERS
        ? { user: record, isAccountDeleted: hasExisted && !record }
        : { profile: record },
    );
    // Set-up creates both documents at once, and the account must not open with only one of them.
    const isNewAccount = record && user === null && profile === null;
    // The listener on a missing profile does not always report its creation.
    const isNewAthlete = collectionName === USERS && record?.isAthlete && profile === null;
    if (isNewAccount || isNewAthlete) restartListener(collectionName === USERS ? PROFILES : USERS);
    handleData(collectionName, true);
  }

  function storePage(collectionName, { records, cursor, isLastPage }) {
    for (const record of records) cache.replica.putRecord(collectionName, record);
    if (cursor) setCursor(collectionName, cursor);
    handleData(collectionName, isLastPage);
  }

  function startListener(collectionName) {
    const source = { db, uid, collectionName };
    const handlers = {
      onRecord: (record) => storeAccountDocument(collectionName, record),
      onChanges: (page) => storePage(collectionName, page),
      onStale() {
        statusByCollection.set(collectionName, 'waiting');
        onStale();
      },
      onError(error) {
        statusByCollection.set(collectionName, 'failed');
        retries.reportFailure(`listen ${collectionName}`, error, () =>
          restartListener(collectionName),
        );
      },
    };
    return SYNCED_COLLECTIONS.includes(collectionName)
      ? listenToChanges(source, cache.getIndex().cursors[collectionName], handlers)
      : listenToAccountDocument(source, handlers);
  }

  function restartListener(collectionName) {
    if (isStopped) return;
    unsubscribeByCollection.get(collectionName)?.();
    statusByCollection.set(collectionName, 'waiting');
    unsubscribeByCollection.set(collectionName, startListener(collectionName));
  }

  function stopListeners() {
    isStopped = true;
    unsubscribeByCollection.forEach((unsubscribe) => unsubscribe());
  }

  COLLECTIONS.forEach(restartListener);
  return {
    stopListeners,
    isCaughtUp,
    isWaiting: () => [...statusByCollection.values()].includes('waiting'),
  };
}
