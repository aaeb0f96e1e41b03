import { startDownloader } from './download/downloader';
import { isCached } from './outboxItem';
import { createReachabilityMonitor } from './reachability';
import { isNewConnection, reopenStreams } from './reconnect';
import { createRetries } from './retries';
import { createUploader } from './upload/uploader';

const FLUSH_JOB = 'flush';

/**
 * Runs the uploader and the downloader, which do not wait for each other, and writes their results
 * to disk. Calls `onChange({ syncError, isUnreachable, isCaughtUp })` after every change.
 */
export function startSyncEngine({ db, uid, network, localData, canUpload, onChange }) {
  const { cache, outbox, importOutbox } = localData;
  const retries = createRetries({ onChange: publishStatus });
  const reachability = createReachabilityMonitor({ onUnreachable: handleUnreachable });
  const context = { db, uid, cache, retries, onResponse: handleResponse };
  const uploader = createUploader({ ...context, ...localData, network, canUpload });
  const downloader = startDownloader({ ...context, onStale: publishStatus });
  const unsubscribeFromNetwork = network.subscribe(handleNetworkChange);
  let hasReopenedStreams = false;
  let isStopped = false;

  function publishStatus() {
    if (isStopped) return;
    const isWaiting = downloader.isWaiting() || uploader.hasPendingItems();
    if (isWaiting && network.getState().isOnline) reachability.startWaiting();
    else reachability.stopWaiting();
    onChange({
      syncError: retries.getError(),
      isUnreachable: reachability.isUnreachable(),
      isCaughtUp: downloader.isCaughtUp(),
    });
  }

  // An item leaves the outbox only after the cache has its record on disk.
  async function flushToDisk() {
    const cachedItems = outbox.listItems().filter((item) => isCached(cache, item));
    const settledImportKeys = importOutbox.listSettledKeys();
    try {
      await cache.flushChanges();
      await outbox.removeItems(cachedItems);
      await importOutbox.removeRows(settledImportKeys);
      retries.reportSuccess(FLUSH_JOB);
    } catch (error) {
      retries.reportFailure(FLUSH_JOB, error, flushToDisk);
    }
  }

  function uploadPendingItems() {
    uploader.uploadPendingItems();
    publishStatus();
  }

  // A new stream often works where one has stalled. Once only, or a slow page would never arrive.
  function handleUnreachable() {
    if (downloader.isWaiting() && !hasReopenedStreams) {
      hasReopenedStreams = true;
      reopenStreams(db);
    }
    publishStatus();
  }

  function handleResponse() {
    if (!downloader.isWaiting()) hasReopenedStreams = false;
    reachability.stopWaiting();
    uploadPendingItems();
    flushToDisk();
  }

  function retrySync() {
    retries.retryAll();
    uploadPendingItems();
  }

  function handleNetworkChange(state, previousState) {
    // A working connection is kept, because reopening the streams is billed.
    if (isNewConnection(state, previousState) || (state.isOnline && reachability.isUnreachable())) {
      reopenStreams(db);
      uploader.abortRunningUploads();
    }
    retrySync();
  }

  function stopSync() {
    isStopped = true;
    unsubscribeFromNetwork();
    retries.stopRetries();
    reachability.stopWaiting();
    uploader.stopUploads();
    downloader.stopListeners();
  }

  uploadPendingItems();
  flushToDisk();
  return { uploadPendingItems, flushToDisk, retrySync, stopSync };
}
