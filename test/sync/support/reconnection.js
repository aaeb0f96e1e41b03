import { createStore } from 'zustand/vanilla';
import { reconnectWhenOnline } from '../../../src/services/sync/reconnect';

const IDLE_INTERVAL_MS = 2000;

/**
 * Under concurrent commits the emulator can corrupt a gRPC listen stream or skip a listener, and the
 * SDK then stalls for a minute or more. This reopens the SDK's streams while `store` is idle. The
 * store is not notified, so its own recovery is still what is tested. Returns the stop function.
 */
export function reconnectWhenOnlineOrIdle({ db, network, store }) {
  const sdkNetwork = createStore(() => network.getState());
  network.subscribe((state) => sdkNetwork.setState(state));
  reconnectWhenOnline(db, sdkNetwork);
  let timer;

  // The interval doubles, so that a slow computer still gets time to finish a request.
  function scheduleReconnection(intervalMs) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      sdkNetwork.setState({ isOnline: false });
      sdkNetwork.setState(network.getState());
      scheduleReconnection(intervalMs * 2);
    }, intervalMs);
  }

  store.subscribe(() => scheduleReconnection(IDLE_INTERVAL_MS));
  return () => clearTimeout(timer);
}
