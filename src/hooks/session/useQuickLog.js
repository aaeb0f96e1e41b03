import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { getChoices, getStart, validateSession } from '../../../functions/domain/records/session';
import { suggestDurations } from '../../domain/durationSuggestions';
import { useAccount } from '../../state/AccountContext';
import { useSessions } from '../../state/useRecords';
import { useRecordActions } from '../form/useRecordActions';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useUsualSession } from './useUsualSession';

/**
 * Logs the usual `slot` from its duration and an RPE, and then calls `onSave({ session, savedAt })`.
 * For `changeLayout`, see useLayoutChange.
 */
export function useQuickLog({ changeLayout, onSave }) {
  const { records } = useAccount();
  const { saveRecord } = useRecordActions('sessions');
  const { slot, dismissSlot } = useUsualSession();
  const sessions = useSessions();
  const [inputsBySlotKey, setInputsBySlotKey] = useState({});

  const durations = useMemo(() => (slot ? suggestDurations(sessions, slot) : []), [sessions, slot]);
  const { durationText = String(durations[0]), error } = inputsBySlotKey[slot?.key] ?? {};
  useAnnouncement(error);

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
    onSave({ session, savedAt: Date.now() });
  }

  return {
    slot,
    durations,
    durationText,
    error,
    // Stable, so that a change to the log does not re-render the card's buttons.
    setDurationText: useLatestCallback((text) => setInput({ durationText: text })),
    saveSlot: useLatestCallback((rpe) => changeLayout(() => saveSlot(rpe))),
    dismissSlot: () => changeLayout(dismissSlot),
  };
}
