import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

// A socket can die unnoticed while the app is suspended. Shorter absences keep their connection,
// among them Android's permission prompts, which also report 'background'.
const MIN_SUSPENSION_MS = 30_000;

function watchNetwork(store) {
  let lastNetworkKey = null;
  // The reachability check would send requests to a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // NetInfo also reports changes of signal strength and cellular generation.
  NetInfo.addEventListener(({ isConnected, type, details }) => {
    const networkKey = [isConnected, type, details?.ipAddress].join();
    const hasChanged = lastNetworkKey !== null && networkKey !== lastNetworkKey;
    lastNetworkKey = networkKey;
    const { isOnline: wasOnline, connectionId } = store.getState();
    const isOnline = isConnected !== false;
    if (hasChanged || isOnline !== wasOnline) {
      store.setState({ isOnline, connectionId: connectionId + 1 });
    }
  });
}

function watchForeground(store) {
  let backgroundedAt = null;

  async function publishForeground(absenceMs) {
    // Read first, so that a change found by the refresh and a suspension give the same new id.
    const { connectionId, foregroundCount } = store.getState();
    // iOS reports no change of network to an app in the background.
    await NetInfo.refresh();
    store.setState({
      foregroundCount: foregroundCount + 1,
      ...(absenceMs >= MIN_SUSPENSION_MS && { connectionId: connectionId + 1 }),
    });
  }

  AppState.addEventListener('change', (appState) => {
    if (appState === 'background') backgroundedAt ??= Date.now();
    if (appState !== 'active' || backgroundedAt === null) return;
    publishForeground(Date.now() - backgroundedAt);
    backgroundedAt = null;
  });
}

/**
 * Returns a store of { isOnline, connectionId, foregroundCount }. `connectionId` changes when open
 * sockets may be dead, and `foregroundCount` on each return from the background.
 */
export function createNetworkMonitor() {
  const store = createStore(() => ({ isOnline: true, connectionId: 0, foregroundCount: 0 }));
  watchNetwork(store);
  watchForeground(store);
  return store;
}
