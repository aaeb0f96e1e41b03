import { useMemo } from 'react';
import { GYM_FOCUSES } from '../../functions/domain/constants';
import { getMonday, shiftDate } from '../../functions/domain/dates';
import { findLastTrainedDates, sumFocusTotals } from '../../functions/domain/focus';
import { filterSessionsBetween } from '../../functions/domain/load';
import { describeFocusStatus } from '../utils/focusText';
import { useToday } from './ClockContext';
import { useIsDownloadingHistory, useSessions, useUser } from './useRecords';

/** Returns { [focus]: status text }, which is empty until the history has been downloaded. */
export function useFocusStatuses() {
  const sessions = useSessions();
  const { focusTargets } = useUser();
  const isDownloadingHistory = useIsDownloadingHistory();
  const today = useToday();

  return useMemo(() => {
    if (isDownloadingHistory) return {};
    const monday = getMonday(today);
    const weekTotals = sumFocusTotals(
      filterSessionsBetween(sessions, monday, shiftDate(monday, 6)),
    );
    const lastDates = findLastTrainedDates(sessions);
    return Object.fromEntries(
      GYM_FOCUSES.map((focus) => {
        const status = {
          target: focusTargets[focus],
          weekCount: weekTotals[focus].sessionCount,
          lastDate: lastDates[focus],
        };
        return [focus, describeFocusStatus(status, today)];
      }),
    );
  }, [isDownloadingHistory, sessions, focusTargets, today]);
}
