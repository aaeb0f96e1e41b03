import { createStore } from 'zustand/vanilla';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../emulatorConfig';

const POLL_INTERVAL_MS = 1000;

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
    const isOnline = navigator.onLine || (await canReachEmulators());
    if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
  }

  window.addEventListener('online', refreshState);
  window.addEventListener('offline', refreshState);
  // With no network, this is the only event that Chromium's offline emulation fires, and it
  // is sometimes dropped, so the state is also polled.
  navigator.connection?.addEventListener('change', refreshState);
  setInterval(refreshState, POLL_INTERVAL_MS);
  refreshState();
  return store;
}
