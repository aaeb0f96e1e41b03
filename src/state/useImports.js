import { useMemo } from 'react';
import { listImports } from '../domain/imports';
import { useRecords, useRecordState, useSessions } from './useRecords';

/** Returns the account's imports, whichever phone made them. See listImports. */
export function useImports() {
  const sessions = useSessions();
  const coachNotes = useRecords('coachNotes');
  const pendingImports = useRecordState((state) => state.pendingImports);
  return useMemo(
    () => listImports({ sessions, coachNotes, pendingImports }),
    [sessions, coachNotes, pendingImports],
  );
}
