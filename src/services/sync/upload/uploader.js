import { USERS } from '../collections';
import { uploadItem } from './uploadItem';

const MAX_CONCURRENT_UPLOADS = 20;

/** Settings share one job, because concurrent transactions on their document would abort. */
function getJobName({ collection, id }) {
  return collection === USERS ? 'upload settings' : `upload ${collection}/${id}`;
}

/** Sends the pending outbox items while the phone is online and `canUpload()` is true. */
export function createUploader({
  db,
  uid,
  cache,
  outbox,
  network,
  retries,
  canUpload,
  onResponse,
}) {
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

  async function runJob(jobName, item) {
    const { signal } = abortController;
    runningJobs.add(jobName);
    // Later than the server's if the document was removed with no tombstone, as with its account.
    const cachedWriteTime = cache.getWriteTime(item);
    const profileTime = cache.getIndex().profile?.updatedAt ?? 0;
    try {
      const { minWriteTime, failure } = await uploadItem({ db, uid, signal }, item);
      if (signal.aborted) return;
      const result = failure
        ? { failure: { ...failure, writeTime: Math.max(failure.writeTime ?? 0, cachedWriteTime) } }
        : { receipt: { minWriteTime, profileTime } };
      await outbox.setUploadResult(item, result);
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
      const jobName = getJobName(item);
      if (!runningJobs.has(jobName) && !retries.isBackingOff(jobName)) runJob(jobName, item);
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
    hasPendingItems: () => listPendingItems().length > 0,
  };
}
