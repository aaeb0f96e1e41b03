import { collection, getDocsFromServer } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { createReachabilityMonitor } from './sync/reachability';
import { reopenStreams } from './sync/reconnect';

// With the 10 s response timeout, a dead stream is reported within 14 s.
const PROBE_INTERVAL_MS = 4000;
// The probes outlast a change of screen, which would otherwise restart the response timeout.
const STOP_DELAY_MS = 500;

/**
 * Resolves to whether the server answered on the stream that the listeners share, and stays pending
 * while that stream hangs. The rules refuse this query, so the answer costs no read.
 */
function probeStream(db) {
  return getDocsFromServer(collection(db, 'streamProbes')).then(
    () => true,
    (error) => error.code === 'permission-denied',
  );
}

/**
 * A listener gets no event when its stream dies silently, so the stream has to be probed.
 * Returns a store of { isUnreachable, isReconnecting, respondedAt }.
 */
export function createStreamMonitor(db) {
  const { setState, ...store } = createStore(() => ({
    isUnreachable: false,
    isReconnecting: false,
    respondedAt: null,
  }));
  let subscriberCount = 0;
  let stopProbeLoop = null;

  /** Returns the function that stops the loop. */
  function startProbeLoop() {
    let timeoutId = null;
    let isStopped = false;
    const reachability = createReachabilityMonitor({
      onUnreachable: () => setState({ isUnreachable: true, isReconnecting: false }),
    });

    async function runProbe() {
      reachability.startWaiting();
      const hasResponse = await probeStream(db);
      if (isStopped) return;
      if (hasResponse) {
        reachability.stopWaiting();
        setState({ isUnreachable: false, isReconnecting: false, respondedAt: Date.now() });
      }
      timeoutId = setTimeout(runProbe, PROBE_INTERVAL_MS);
    }

    runProbe();
    return () => {
      isStopped = true;
      clearTimeout(timeoutId);
      reachability.stopWaiting();
    };
  }

  function stopUnusedLoop() {
    if (subscriberCount > 0) return;
    stopProbeLoop?.();
    stopProbeLoop = null;
  }

  /** All callers share one probe loop. Returns the caller's unsubscribe function. */
  function startProbing() {
    subscriberCount += 1;
    stopProbeLoop ??= startProbeLoop();
    return () => {
      subscriberCount -= 1;
      setTimeout(stopUnusedLoop, STOP_DELAY_MS);
    };
  }

  async function reconnectStream() {
    setState({ isReconnecting: true });
    await reopenStreams(db);
    if (!stopProbeLoop) return;
    // The new stream gets a new response timeout.
    stopProbeLoop();
    stopProbeLoop = startProbeLoop();
  }

  return { ...store, startProbing, reconnectStream };
}
