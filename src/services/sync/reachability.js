const RESPONSE_TIMEOUT_MS = 10_000;

/**
 * The SDK reports no error while a connection hangs or the server answers 503: it retries silently.
 * So the server counts as unreachable once a wait for it has lasted RESPONSE_TIMEOUT_MS.
 */
export function createReachabilityMonitor({ onUnreachable }) {
  let timeoutId = null;
  let isUnreachable = false;

  function handleTimeout() {
    isUnreachable = true;
    onUnreachable();
  }

  /** Keeps the timeout of a wait that has already begun. */
  function startWaiting() {
    timeoutId ??= setTimeout(handleTimeout, RESPONSE_TIMEOUT_MS);
  }

  function stopWaiting() {
    clearTimeout(timeoutId);
    timeoutId = null;
    isUnreachable = false;
  }

  return { startWaiting, stopWaiting, isUnreachable: () => isUnreachable };
}
