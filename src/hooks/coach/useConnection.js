import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline, useServices } from '../../state/ServicesContext';

export function useStreamState(selector) {
  return useStore(useServices().streamMonitor, selector);
}

/** Returns 'connected', 'offline' or 'unreachable'. */
export function useConnectionStatus() {
  const isOnline = useIsOnline();
  const isUnreachable = useStreamState((state) => state.isUnreachable);
  if (!isOnline) return 'offline';
  return isUnreachable ? 'unreachable' : 'connected';
}

function useIsForeground() {
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsForeground(appState !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isForeground;
}

/** Keeps useConnectionStatus current while the caller's screen is visible and the phone is online. */
export function useStreamProbes() {
  const { startProbing } = useServices().streamMonitor;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const shouldProbe = isFocused && isForeground && isOnline;
  // A reconnect restarts the probes, and with them the response timeout.
  const reconnectCount = useStreamState((state) => state.reconnectCount);

  useEffect(
    () => (shouldProbe ? startProbing() : undefined),
    [shouldProbe, startProbing, reconnectCount],
  );
}
