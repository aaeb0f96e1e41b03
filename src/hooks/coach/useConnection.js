import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useIsOnline, useServices } from '../../state/ServicesContext';
import { useIsForeground } from '../ui/useIsForeground';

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

/** Keeps useConnectionStatus current while the caller's screen is visible and the phone is online. */
export function useStreamProbes() {
  const { startProbing } = useServices().streamMonitor;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const shouldProbe = isFocused && isForeground && isOnline;

  useEffect(() => (shouldProbe ? startProbing() : undefined), [shouldProbe, startProbing]);
}
