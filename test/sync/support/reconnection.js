import { createStore } from 'zustand/vanilla';
import { reconnectWhenOnline } from '../../../src/services/sync/reconnect';
import { reopenStreamsWhileIdle } from '../../support/idleStore';

/**
 * `store` is not notified of an idle reconnection, so its own recovery is still what is tested.
 * Returns the stop function.
 */
export function reconnectWhenOnlineOrIdle({ db, network, store }) {
  const sdkNetwork = createStore(() => network.getState());
  network.subscribe((state) => sdkNetwork.setState(state));
  reconnectWhenOnline(db, sdkNetwork);
  return reopenStreamsWhileIdle(store, () => {
    sdkNetwork.setState({ isOnline: false });
    sdkNetwork.setState(network.getState());
  });
}
