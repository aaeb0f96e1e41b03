import { useState } from 'react';
import { computeLoad } from '../../functions/domain/load';
import { parseDurationMin } from '../../functions/domain/parsing';
import { describeError } from '../utils/errorMessages';
import { useRecordActions } from './useRecordActions';

/** Edits the duration of a saved session in place. Both save functions resolve to true on success. */
export function useDurationDraft(session) {
  const { saveRecord } = useRecordActions('sessions');
  const [typedText, setTypedText] = useState(null);
  const [error, setError] = useState(null);
  const text = typedText ?? String(session.durationMin);
  const parsed = parseDurationMin(text);

  async function saveDuration(durationMin) {
    const edited = { ...session, durationMin };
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

  async function saveText() {
    setError(parsed.error);
    if (parsed.error) return false;
    return parsed.value === session.durationMin || saveDuration(parsed.value);
  }

  return {
    text,
    error,
    durationMin: parsed.value ?? session.durationMin,
    isDirty: parsed.value !== session.durationMin,
    setText: setTypedText,
    saveText,
    saveDuration,
  };
}
