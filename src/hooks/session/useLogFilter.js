import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useAccount } from '../../state/AccountContext';
import { searchSessions } from '../../utils/sessionSearch';

const NO_FILTER = { kind: 'all', searchText: '' };

function listAddedSessions(previousSessions, sessions) {
  const previousIds = new Set(previousSessions.map(({ id }) => id));
  return sessions.filter(({ id }) => !previousIds.has(id));
}

function hidesAnySession(filter, sessions) {
  return searchSessions({ sessions, coachNotes: [] }, filter).length < sessions.length;
}

/** The Log's { kind, searchText }. It resets if it would hide a session saved on another screen. */
export function useLogFilter() {
  const { records } = useAccount();
  const [filter, setFilter] = useState(NO_FILTER);
  const sessionsAtBlurRef = useRef(null);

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
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    clearFilter: () => setFilter(NO_FILTER),
  };
}
