import { useMemo } from 'react';
import { GYM_FOCUSES } from '../../functions/domain/constants';
import { mondayOf, shiftDate } from '../../functions/domain/dates';
import { findLastTrainedDates, focusTotals } from '../../functions/domain/focus';
import { filterSessionsBetween } from '../../functions/domain/load';
import { describeFocusStatus } from '../utils/focusText';
import { useToday } from './ClockContext';
import { useRecords, useUser } from './useRecords';

/** Returns { [focus]: status text }. */
export function useFocusStatuses() {
  const sessions = useRecords('sessions');
  const { focusTargets } = useUser();
  const today = useToday();

  return useMemo(() => {
    const monday = mondayOf(today);
    const weekTotals = focusTotals(filterSessionsBetween(sessions, monday, shiftDate(monday, 6)));
    const lastDates = findLastTrainedDates(sessions);
    return Object.fromEntries(
      GYM_FOCUSES.map((focus) => {
        const status = {
          target: focusTargets[focus],
          weekCount: weekTotals[focus].sessions,
          lastDate: lastDates[focus],
        };
        return [focus, describeFocusStatus(status, today)];
      }),
    );
  }, [sessions, focusTargets, today]);
}
