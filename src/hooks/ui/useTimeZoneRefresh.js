import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { readTimeZone } from '../../services/timeZone';
import { useAccount } from '../../state/AccountContext';
import { useUtcOffsetMin } from '../../state/ClockContext';
import { useSaveSettings } from '../form/useSaveSettings';

/**
 * Stores the phone's time zone at launch, on foreground and when its offset changes. It ignores
 * the user document's changes, or two phones in different zones would overwrite each other in a loop.
 */
export function useTimeZoneRefresh() {
  const { records } = useAccount();
  const saveSettings = useSaveSettings();
  const utcOffsetMin = useUtcOffsetMin();

  const refreshTimeZone = useEffectEvent(() => {
    const { user } = records.getState();
    const zone = readTimeZone();
    if (zone.timeZone !== user.timeZone || zone.utcOffsetMin !== user.utcOffsetMin)
      saveSettings(zone);
  });

  useEffect(() => {
    refreshTimeZone();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshTimeZone();
    });
    return () => subscription.remove();
  }, [utcOffsetMin]);
}
