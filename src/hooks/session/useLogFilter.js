import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useAccount } from '../../state/AccountContext';
import { useRecords } from '../../state/useRecords';
import { createSessionMatcher, isFilterActive } from '../../utils/sessionSearch';
import { createCachedNormalizer } from '../../utils/textSearch';

const NO_FILTER = { kind: 'all', searchText: '' };

function listAddedSessions(previousSessions, sessions) {
  const previousIds = new Set(previousSessions.map(({ id }) => id));
  return sessions.filter(({ id }) => !previousIds.has(id));
}

function hidesAnySession(filter, sessions) {
  return !sessions.every(createSessionMatcher(filter, []));
}

/**
 * The Log's `filter` of { kind, searchText }, and its predicate `isMatch`, which is undefined while
 * nothing is filtered. The filter resets if it would hide a session saved on another screen.
 */
export function useLogFilter() {
  const { records } = useAccount();
  const [filter, setFilter] = useState(NO_FILTER);
  const sessionsAtBlurRef = useRef(null);
  const coachNotes = useRecords('coachNotes');
  // Held by the screen, so that no note stays in memory after a sign-out.
  const [normalizeCached] = useState(createCachedNormalizer);
  const isMatch = useMemo(
    () =>
      isFilterActive(filter)
        ? createSessionMatcher(filter, coachNotes, normalizeCached)
        : undefined,
    [filter, coachNotes, normalizeCached],
  );

  useFocusEffect(
    useCallback(() => {
      if (sessionsAtBlurRef.current) {
        const addedSessions = listAddedSessions(
          sessionsAtBlurRef.current,
          records.getState().sessions,
        );
        setFilter((current) => (hidesAnySession(current, addedSessions) ? NO_FILTER : current));
      }
      return () => {
        sessionsAtBlurRef.current = records.getState().sessions;
      };
    }, [records]),
  );

  return {
    filter,
    isMatch,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    clearFilter: () => setFilter(NO_FILTER),
  };
}
