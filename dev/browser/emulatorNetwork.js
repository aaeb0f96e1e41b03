import { createStore } from 'zustand/vanilla';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../emulatorConfig';

function canReachEmulators() {
  return fetch(`http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, { cache: 'no-store' }).then(
    () => true,
    () => false,
  );
}

/**
 * Stand-in for the network monitor. On a computer with no network the browser reports offline,
 * although the emulators are reachable on loopback, so that state is confirmed with a request.
 */
export function createEmulatorNetworkMonitor() {
  const store = createStore(() => ({ isOnline: navigator.onLine }));

  async function refreshState() {
    store.setState({ isOnline: navigator.onLine });
    if (!navigator.onLine && (await canReachEmulators())) store.setState({ isOnline: true });
  }

  window.addEventListener('online', refreshState);
  window.addEventListener('offline', refreshState);
  // With no network, this is the only event that Chromium's offline emulation fires.
  navigator.connection?.addEventListener('change', refreshState);
  refreshState();
  return store;
}
