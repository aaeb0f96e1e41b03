import { useMemo } from 'react';
import { describeFocusStatus } from '../utils/focusText';
import { useToday } from './ClockContext';
import { useFocusProgress } from './useFocusProgress';

/** Returns { [focus]: status text }, which is empty until the history has been downloaded. */
export function useFocusStatuses() {
  const progressItems = useFocusProgress();
  const today = useToday();

  return useMemo(
    () =>
      Object.fromEntries(
        progressItems.map((progress) => [progress.focus, describeFocusStatus(progress, today)]),
      ),
    [progressItems, today],
  );
}
