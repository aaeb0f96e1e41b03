import { useMemo } from 'react';
import { listFocusProgress } from '../../functions/domain/focus';
import { useToday } from './ClockContext';
import { useIsDownloadingHistory, useSessions, useUser } from './useRecords';

/** Returns the result of listFocusProgress, which is empty until the history has been downloaded. */
export function useFocusProgress() {
  const sessions = useSessions();
  const { focusTargets } = useUser();
  const isDownloadingHistory = useIsDownloadingHistory();
  const today = useToday();

  return useMemo(
    () => (isDownloadingHistory ? [] : listFocusProgress({ sessions, focusTargets, today })),
    [isDownloadingHistory, sessions, focusTargets, today],
  );
}
