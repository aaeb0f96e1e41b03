import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { getNoteKey } from '../../../functions/domain/noteReads';
import { useUnreadNotes } from '../../state/useNoteReads';
import { useSaveSettings } from '../form/useSaveSettings';

/**
 * Marks the notes on `sessionId` as read while its screen is focused. Returns the ids of those that
 * were unread when the screen opened.
 */
export function useMarkNotesRead(sessionId) {
  const isFocused = useIsFocused();
  const saveSettings = useSaveSettings();
  const unreadNotes = useUnreadNotes();
  const sessionNotes = unreadNotes.filter((note) => note.sessionId === sessionId);
  const [newNoteIds] = useState(() => sessionNotes.map(({ id }) => id));

  const markNotesRead = useEffectEvent(() => {
    if (sessionNotes.length > 0) saveSettings({ readNoteKeys: sessionNotes.map(getNoteKey) });
  });
  useEffect(() => {
    if (isFocused) markNotesRead();
  }, [isFocused, unreadNotes]);

  return newNoteIds;
}
