import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { readTimeZone } from '../../services/timeZone';
import { useAccount } from '../../state/AccountContext';
import { useSaveSettings } from '../form/useSaveSettings';

/**
 * Stores the phone's time zone at launch and on foreground. It ignores changes of the user
 * document, or two phones in different zones would overwrite each other in a loop.
 */
export function useTimeZoneRefresh() {
  const { records } = useAccount();
  const saveSettings = useSaveSettings();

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
  }, []);
}
