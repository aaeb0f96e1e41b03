import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

export function createNetworkMonitor() {
  const store = createStore(() => ({ isOnline: true }));
  // The reachability check would send requests to a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState({ isOnline: isConnected !== false }),
  );
  return store;
}
