import { useMemo } from 'react';
import { isNoteUnread } from '../../functions/domain/noteReads';
import { useRecords, useRecordState, useUser } from './useRecords';

/** Returns the coach notes that the athlete has not opened, the last written first. */
export function useUnreadNotes() {
  const notes = useRecords('coachNotes');
  const user = useUser();
  return useMemo(
    () =>
      notes
        .filter((note) => isNoteUnread(note, user))
        .sort((first, second) => second.writtenAt - first.writtenAt),
    [notes, user],
  );
}

/** Returns 'unread', 'read', or null if the account holds no note on `sessionId`. */
export function useNoteStatus(sessionId) {
  return useRecordState(({ coachNotes, user }) => {
    const notes = coachNotes.filter((note) => note.sessionId === sessionId);
    if (notes.length === 0) return null;
    return notes.some((note) => isNoteUnread(note, user)) ? 'unread' : 'read';
  });
}
