// A note's subject names its athlete and its session. It is held in memory, never on the coach's disk.
import { useEffect } from 'react';
import { useAccount } from '../../state/AccountContext';
import { useServices } from '../../state/ServicesContext';
import { useLiveQuery } from '../../state/useLiveQuery';
import { getRecordTitle } from '../../utils/recordText';
import { useRosterQuery } from './useSquad';

// Keyed by the account's record store, so that a sign-out releases the subjects.
const subjectsByStore = new WeakMap();

function formatSubject(athlete, session) {
  const sessionTitle = session && getRecordTitle('sessions', session);
  return [athlete.displayName, sessionTitle].filter(Boolean).join(' · ');
}

/** Keeps the subject of an open `session`, which may no longer be readable when its note fails. */
export function useRememberNoteSubject(athlete, session) {
  const { records } = useAccount();
  useEffect(() => {
    if (!session) return;
    const subject = formatSubject(athlete, session);
    subjectsByStore.set(records, { ...subjectsByStore.get(records), [session.id]: subject });
  }, [records, athlete, session]);
}

/** Returns undefined if the subject is neither remembered nor readable. */
export function useNoteSubject({ athleteId, sessionId }) {
  const { records } = useAccount();
  const athlete = useRosterQuery().data?.find(({ id }) => id === athleteId);
  const sessionQuery = useLiveQuery(
    useServices().queries.watchSession,
    athlete ? { sessionId } : null,
  );
  const rememberedSubject = subjectsByStore.get(records)?.[sessionId];
  return rememberedSubject ?? (athlete && formatSubject(athlete, sessionQuery.data));
}
