const MIN_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

// These say that the server did not answer, which the reachability monitor reports.
const CONNECTION_ERROR_CODES = ['unavailable', 'deadline-exceeded'];

/** Repeats failed jobs with an exponential backoff for each, which its next success resets. */
export function createRetries({ onChange }) {
  const failuresByJob = new Map();
  let isStopped = false;

  function reportFailure(jobName, error, retryJob) {
    const previous = failuresByJob.get(jobName);
    if (isStopped || previous?.timeoutId) return;
    console.warn(`Sync job "${jobName}" failed.`, error);
    const delayMs = previous?.nextDelayMs ?? MIN_DELAY_MS;
    const failure = { error, retryJob, nextDelayMs: Math.min(delayMs * 2, MAX_DELAY_MS) };
    failure.timeoutId = setTimeout(() => runRetry(failure), delayMs);
    failuresByJob.set(jobName, failure);
    onChange();
  }

  function runRetry(failure) {
    clearTimeout(failure.timeoutId);
    failure.timeoutId = null;
    failure.retryJob();
  }

  function reportSuccess(jobName) {
    clearTimeout(failuresByJob.get(jobName)?.timeoutId);
    if (failuresByJob.delete(jobName)) onChange();
  }

  /** Retries every failed job now, and starts its backoff again. */
  function retryAll() {
    for (const failure of [...failuresByJob.values()]) {
      failure.nextDelayMs = MIN_DELAY_MS;
      if (failure.timeoutId) runRetry(failure);
    }
  }

  function getError() {
    const errors = [...failuresByJob.values()].map(({ error }) => error);
    return errors.find(({ code }) => !CONNECTION_ERROR_CODES.includes(code)) ?? null;
  }

  function stopRetries() {
    isStopped = true;
    failuresByJob.forEach(({ timeoutId }) => clearTimeout(timeoutId));
  }

  return {
    reportFailure,
    reportSuccess,
    retryAll,
    getError,
    stopRetries,
    isBackingOff: (jobName) => Boolean(failuresByJob.get(jobName)?.timeoutId),
  };
}
