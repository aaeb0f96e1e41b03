import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { computeLoad } from '../../../functions/domain/load';
import { parseDurationMin } from '../../../functions/domain/parsing';
import { getValidDurationSec } from '../../../functions/domain/records/session';
import { describeError } from '../../utils/errorMessages';
import { useRecordActions } from '../form/useRecordActions';

/**
 * Edits the duration of a saved session in place, and saves typed text before the screen closes.
 * `saveText` and `saveDuration` resolve to true on success.
 */
export function useDurationDraft(session) {
  const navigation = useNavigation();
  const { saveRecord } = useRecordActions('sessions');
  const [typedText, setTypedText] = useState(null);
  const [error, setError] = useState(null);
  const [timedSec] = useState(session.durationSec);
  const pendingSaveRef = useRef(null);
  const text = typedText ?? String(session.durationMin);
  const parsed = parseDurationMin(text);
  const isDirty = parsed.value !== session.durationMin;

  async function saveDuration(durationMin) {
    // The seconds apply only to the minutes that they round to, and come back with those minutes.
    const durationSec = getValidDurationSec({
      kind: session.kind,
      durationMin: String(durationMin),
      durationSec: session.durationSec ?? timedSec,
    });
    const edited = { ...session, durationMin, durationSec };
    try {
      const isSaved = await saveRecord({ ...edited, load: computeLoad(edited) });
      setTypedText(null);
      setError(null);
      return isSaved;
    } catch (saveError) {
      setError(describeError(saveError));
      return false;
    }
  }

  // One tap can both blur the input and close the screen, so concurrent calls share one save.
  async function saveText() {
    setError(parsed.error);
    if (parsed.error) return false;
    if (!isDirty) {
      // Kept, the text would count as an edit once the session's duration changes elsewhere.
      setTypedText(null);
      return true;
    }
    pendingSaveRef.current ??= saveDuration(parsed.value);
    const isSaved = await pendingSaveRef.current;
    pendingSaveRef.current = null;
    return isSaved;
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (await saveText()) navigation.dispatch(data.action);
  });

  const durationMin = parsed.value ?? session.durationMin;
  return { text, error, durationMin, setText: setTypedText, saveText, saveDuration };
}
