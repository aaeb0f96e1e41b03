import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { getNoteKey } from '../../../functions/domain/noteReads';
import { useUnreadNotes } from '../../state/useNoteReads';
import { useSaveSettings } from '../form/useSaveSettings';
import { useIsForeground } from '../ui/useIsForeground';

/**
 * Marks the notes on `sessionId` as read while its screen is visible. Returns the ids of those that
 * have been unread since the screen opened.
 */
export function useMarkNotesRead(sessionId) {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const saveSettings = useSaveSettings();
  const unreadNotes = useUnreadNotes();
  const sessionNotes = unreadNotes.filter((note) => note.sessionId === sessionId);
  const [newNoteIds, setNewNoteIds] = useState([]);
  const addedIds = sessionNotes.map(({ id }) => id).filter((id) => !newNoteIds.includes(id));
  if (addedIds.length > 0) setNewNoteIds([...newNoteIds, ...addedIds]);

  const markNotesRead = useEffectEvent(() => {
    if (sessionNotes.length > 0) saveSettings({ readNoteKeys: sessionNotes.map(getNoteKey) });
  });
  useEffect(() => {
    if (isFocused && isForeground) markNotesRead();
  }, [isFocused, isForeground, unreadNotes]);

  return newNoteIds;
}
