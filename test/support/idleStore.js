const IDLE_INTERVAL_MS = 2000;

/**
 * Under concurrent commits the emulator can corrupt a gRPC listen stream or skip a listener, and the
 * SDK then stalls for a minute or more. This calls `reopenStreams` while the record `store` is idle.
 * Returns the stop function.
 */
export function reopenStreamsWhileIdle(store, reopenStreams) {
  let timer;

  // The interval doubles, so that a slow computer still gets time to finish a request.
  function scheduleReconnection(intervalMs) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      reopenStreams();
      scheduleReconnection(intervalMs * 2);
    }, intervalMs);
  }

  store.subscribe(() => scheduleReconnection(IDLE_INTERVAL_MS));
  return () => clearTimeout(timer);
}
