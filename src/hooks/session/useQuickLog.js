import isDeepEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';
import { MS_PER_MINUTE } from '../../../functions/domain/dates';
import {
  getChoices,
  getStart,
  SESSION,
  validateSession,
} from '../../../functions/domain/records/session';
import { suggestDurations } from '../../domain/durationSuggestions';
import { useAccount } from '../../state/AccountContext';
import { useNow } from '../../state/ClockContext';
import { useSessions } from '../../state/useRecords';
import { formatLoadFactors } from '../../utils/sessionText';
import { useRecordActions } from '../form/useRecordActions';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useUsualSession } from './useUsualSession';

const UNDO_TIMEOUT_MS = 10 * MS_PER_MINUTE;

/** Undo deletes without asking, so it ends once the session has been edited. */
function findUndoableSession(sessions, lastSave, now) {
  if (!lastSave || now - lastSave.savedAt > UNDO_TIMEOUT_MS) return null;
  const session = sessions.find(({ id }) => id === lastSave.session.id);
  const isUnchanged = (field) => isDeepEqual(session[field], lastSave.session[field]);
  return session && Object.keys(SESSION.fields).every(isUnchanged) ? session : null;
}

/**
 * Logs the usual `slot` from its duration and an RPE. `savedSession` is the session that `undoSave`
 * would delete, or null. For `changeLayout`, see useLayoutChange.
 */
export function useQuickLog(changeLayout) {
  const { records } = useAccount();
  const { saveRecord, deleteWithoutAsking } = useRecordActions('sessions');
  const { slot, dismissSlot } = useUsualSession();
  const sessions = useSessions();
  const now = useNow();
  const [inputsBySlotKey, setInputsBySlotKey] = useState({});
  const [lastSave, setLastSave] = useState(null);

  const durations = useMemo(() => (slot ? suggestDurations(sessions, slot) : []), [sessions, slot]);
  const { durationText = String(durations[0]), error } = inputsBySlotKey[slot?.key] ?? {};
  const savedSession = findUndoableSession(sessions, lastSave, now);
  useAnnouncement(error);
  useAnnouncement(savedSession && `Saved: ${formatLoadFactors(savedSession)}`);

  const setInput = (input) => setInputsBySlotKey((inputs) => ({ ...inputs, [slot.key]: input }));

  async function saveSlot(rpe) {
    const values = { ...getChoices(slot), start: getStart(slot), durationMin: durationText, rpe };
    const { value, errors } = validateSession(values, Date.now());
    if (errors) {
      setInput({ durationText, error: Object.values(errors)[0] });
      return;
    }
    const id = records.createId();
    if (!(await saveRecord({ ...value, id }))) return;
    const session = records.getState().sessions.find((other) => other.id === id);
    setLastSave({ session, savedAt: Date.now() });
  }

  // A refused deletion restores the session, which must not show as a new save.
  async function undoSave() {
    await deleteWithoutAsking(savedSession);
    setLastSave(null);
  }

  return {
    slot,
    durations,
    durationText,
    error,
    savedSession,
    setDurationText: (text) => setInput({ durationText: text }),
    saveSlot: (rpe) => changeLayout(() => saveSlot(rpe)),
    undoSave: () => changeLayout(undoSave),
    dismissSlot: () => changeLayout(dismissSlot),
  };
}
