import { USERS } from '../collections';
import { createImportUploader } from './importUploader';
import { uploadItem } from './uploadItem';

const MAX_CONCURRENT_UPLOADS = 20;
const IMPORT_JOB = 'upload imports';

/** Settings share one job, because concurrent transactions on their document would abort. */
function getJobName({ collection, id }) {
  return collection === USERS ? 'upload settings' : `upload ${collection}/${id}`;
}

/** Sends the pending outbox items, and then the imports, while online and `canUpload()` is true. */
export function createUploader({
  db,
  uid,
  cache,
  outbox,
  importOutbox,
  importChanges,
  network,
  retries,
  canUpload,
  onResponse,
}) {
  const importUploader = createImportUploader({ outbox, importOutbox, importChanges });
  const runningJobs = new Set();
  let abortController = new AbortController();
  let isStopped = false;

  function isPending(item) {
    const { receipt, failure } = item;
    // A conflict is merged again when the record changes, so that it shows the current version.
    if (failure?.reason === 'conflict') return cache.getWriteTime(item) > failure.writeTime;
    return !receipt && !failure;
  }

  function listPendingItems() {
    return canUpload() ? outbox.listItems().filter(isPending) : [];
  }

  function hasPendingImport() {
    return canUpload() && importUploader.hasPendingCommit();
  }

  async function uploadAndStoreResult(account, item) {
    // Later than the server's if the document was removed with no tombstone, as with its account.
    const cachedWriteTime = cache.getWriteTime(item);
    const profileTime = cache.getIndex().profile?.updatedAt ?? 0;
    const { minWriteTime, failure } = await uploadItem(account, item);
    if (account.signal.aborted) return;
    const result = failure
      ? { failure: { ...failure, writeTime: Math.max(failure.writeTime ?? 0, cachedWriteTime) } }
      : { receipt: { minWriteTime, profileTime } };
    await outbox.setUploadResult(item, result);
  }

  /** Calls `upload({ db, uid, signal })`, unless the job is running or backing off. */
  async function runJob(jobName, upload) {
    if (runningJobs.has(jobName) || retries.isBackingOff(jobName)) return;
    const { signal } = abortController;
    runningJobs.add(jobName);
    try {
      await upload({ db, uid, signal });
      if (signal.aborted) return;
      runningJobs.delete(jobName);
      retries.reportSuccess(jobName);
      onResponse();
    } catch (cause) {
      if (signal.aborted) return;
      // Whatever the cause, such as a lost race or a failed token refresh, the item only has to wait.
      const error = Object.assign(new Error(cause.message, { cause }), { code: 'unavailable' });
      runningJobs.delete(jobName);
      retries.reportFailure(jobName, error, uploadPendingItems);
      uploadPendingItems();
    }
  }

  function uploadPendingItems() {
    if (isStopped || !network.getState().isOnline) return;
    for (const item of listPendingItems()) {
      if (runningJobs.size >= MAX_CONCURRENT_UPLOADS) return;
      runJob(getJobName(item), (account) => uploadAndStoreResult(account, item));
    }
    // The SDK sends one commit at a time, so an item waits for at most one commit of an import.
    if (runningJobs.size === 0 && hasPendingImport()) {
      runJob(IMPORT_JOB, importUploader.uploadNextCommit);
    }
  }

  /** Frees their items to be sent again, without waiting for a dead connection to time out. */
  function abortRunningUploads() {
    abortController.abort();
    abortController = new AbortController();
    runningJobs.clear();
  }

  function stopUploads() {
    isStopped = true;
  }

  return {
    uploadPendingItems,
    abortRunningUploads,
    stopUploads,
    hasPendingItems: () => listPendingItems().length > 0 || hasPendingImport(),
  };
}
