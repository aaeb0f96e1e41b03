import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { MS_PER_MINUTE } from '../../../functions/domain/dates';
import { SESSION } from '../../../functions/domain/records/session';
import { useNow } from '../../state/ClockContext';
import { useSessions } from '../../state/useRecords';
import { formatLoadFactors } from '../../utils/sessionText';
import { useRecordActions } from '../form/useRecordActions';
import { useAnnouncement } from '../ui/useAnnouncement';

const UNDO_TIMEOUT_MS = 10 * MS_PER_MINUTE;

/** Undo deletes without asking, so it ends once the session has been edited. */
function findUndoableSession(sessions, lastSave, now) {
  if (!lastSave || now - lastSave.savedAt > UNDO_TIMEOUT_MS) return null;
  const session = sessions.find(({ id }) => id === lastSave.session.id);
  const isUnchanged = (field) => isDeepEqual(session[field], lastSave.session[field]);
  return session && Object.keys(SESSION.fields).every(isUnchanged) ? session : null;
}

/**
 * `setLastSave({ session, savedAt })` offers Undo. `savedSession` is the session that `undoSave` would
 * delete, or null.
 */
export function useUndoableSave() {
  const { deleteWithoutAsking } = useRecordActions('sessions');
  const [lastSave, setLastSave] = useState(null);
  const savedSession = findUndoableSession(useSessions(), lastSave, useNow());
  useAnnouncement(savedSession && `Saved: ${formatLoadFactors(savedSession)}`);

  // A refused deletion restores the session, which must not show as a new save.
  async function undoSave() {
    await deleteWithoutAsking(savedSession);
    setLastSave(null);
  }

  return { savedSession, setLastSave, undoSave };
}
