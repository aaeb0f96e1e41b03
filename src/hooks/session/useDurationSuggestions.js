import { useMemo } from 'react';
import { suggestDurations } from '../../domain/durationSuggestions';
import { useSessions } from '../../state/useRecords';

/** Returns suggestDurations for a kind with its `choices`, and a session `start`. */
export function useDurationSuggestions(choices, start) {
  const sessions = useSessions();
  const { kind, sport, judoType, extraTypes, gymFocus, cardioMode } = choices;
  return useMemo(
    () =>
      suggestDurations(sessions, {
        ...start,
        kind,
        sport,
        judoType,
        extraTypes,
        gymFocus,
        cardioMode,
      }),
    [sessions, start, kind, sport, judoType, extraTypes, gymFocus, cardioMode],
  );
}
