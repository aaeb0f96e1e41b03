import { startDownloader } from './download/downloader';
import { subscribeToReconnect } from './reconnect';
import { createUploader } from './upload/uploader';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Runs the downloader and the uploader, and restarts them after an error: with exponential backoff,
 * or at once when the network returns. `onErrorChange` gets the error, then null on recovery.
 */
export function startSyncEngine({ db, uid, network, cache, outbox, onCacheChange, onErrorChange }) {
  const uploader = createUploader({ db, uid, cache, outbox, canUpload, onError: handleError });
  let downloader = null;
  let retryTimer = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isStopped = false;

  // The SDK cannot cancel a queued write. Being caught up shows that the server accepts the current
  // user as `uid`, and that the cache reflects every write sent before this launch.
  function canUpload() {
    return network.getState().isOnline && downloader.isCaughtUp();
  }

  function handleDownload() {
    onCacheChange();
    if (retryTimer === null && downloader.isCaughtUp()) onErrorChange(null);
    uploader.handleCacheChange();
  }

  function handleError(error) {
    if (isStopped || retryTimer !== null) return;
    retryTimer = setTimeout(restartSync, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    onErrorChange(error);
  }

  function restartSync() {
    clearTimeout(retryTimer);
    retryTimer = null;
    downloader?.stopListeners();
    downloader = startDownloader({
      db,
      uid,
      cache,
      onChange: handleDownload,
      onError: handleError,
    });
    uploader.resumeItems();
  }

  const unsubscribeFromNetwork = subscribeToReconnect(network, () => {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    if (retryTimer === null) uploader.uploadPendingItems();
    else restartSync();
  });

  function stopSync() {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromNetwork();
    downloader.stopListeners();
  }

  restartSync();
  return { restartSync, stopSync, uploadPendingItems: uploader.uploadPendingItems };
}
