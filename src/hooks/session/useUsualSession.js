import { useMemo } from 'react';
import { findUnloggedSlots } from '../../domain/usualSessions';
import { usePreference } from '../../state/AccountContext';
import { useNow } from '../../state/ClockContext';
import { useLiveSession } from './useLiveSession';
import { useIsDownloadingHistory, useSessions } from '../../state/useRecords';

const MAX_DISMISSED_KEYS = 20;

/** Returns the latest usual `slot` that has passed unlogged, or undefined. */
export function useUsualSession() {
  const sessions = useSessions();
  const now = useNow();
  const [dismissedKeys, setDismissedKeys] = usePreference('dismissedSlotKeys');
  const hasLiveSession = useLiveSession(Boolean);
  const isDownloadingHistory = useIsDownloadingHistory();
  const slots = useMemo(() => findUnloggedSlots(sessions, now), [sessions, now]);

  // The live session, or one that has not been downloaded yet, may be the one that fills the slot.
  const canOffer = !hasLiveSession && !isDownloadingHistory;
  const slot = canOffer ? slots.find(({ key }) => !dismissedKeys.includes(key)) : undefined;
  const dismissSlot = () =>
    setDismissedKeys([slot.key, ...dismissedKeys].slice(0, MAX_DISMISSED_KEYS));
  return { slot, dismissSlot };
}
