import { collection, getDocsFromServer } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';
import { createReachabilityMonitor } from './sync/reachability';
import { reopenStreams } from './sync/reconnect';

// With the 10 s response timeout, a dead stream is reported within 14 s.
const PROBE_INTERVAL_MS = 4000;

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
 * Returns a store of { isUnreachable, isReconnecting, reconnectCount, respondedAt }.
 */
export function createStreamMonitor(db) {
  const { setState, ...store } = createStore(() => ({
    isUnreachable: false,
    isReconnecting: false,
    reconnectCount: 0,
    respondedAt: null,
  }));

  /** Returns the function that stops the probes. */
  function startProbing() {
    let timeoutId = null;
    let isStopped = false;
    const reachability = createReachabilityMonitor({
      onChange: () => setState({ isUnreachable: true, isReconnecting: false }),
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

  async function reconnectStream() {
    setState({ isReconnecting: true });
    await reopenStreams(db);
    setState(({ reconnectCount }) => ({ reconnectCount: reconnectCount + 1 }));
  }

  return { ...store, startProbing, reconnectStream };
}
