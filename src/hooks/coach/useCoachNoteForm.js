import { useRef } from 'react';
import { parseCoachNote } from '../../../functions/domain/parsing';
import { combineResults } from '../../../functions/domain/validation';
import { useAccount } from '../../state/AccountContext';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { useForm } from '../form/useForm';
import { useUser } from '../../state/useRecords';

export function validateNoteForm({ note }) {
  return combineResults({ note: parseCoachNote(note) });
}

/** The note goes through the coach's outbox, so one that fails to send is kept. */
export function useCoachNoteForm({ athleteId, sessionId }) {
  const { uid, records } = useAccount();
  const { displayName } = useUser();
  // True from a save until the next keystroke, so that a double tap saves the note only once.
  const isSavedRef = useRef(false);

  async function saveNote({ note }) {
    // The upload replaces `coachName` and `createdAt` with the server's.
    await records.saveRecord('coachNotes', {
      id: records.createId(),
      sessionId,
      athleteId,
      coachId: uid,
      coachName: displayName,
      body: note,
      createdAt: Date.now(),
    });
    isSavedRef.current = true;
  }

  const form = useForm({
    initialValues: { note: '' },
    validate: validateNoteForm,
    resetsAfterSubmit: true,
    onSubmit: saveNote,
    onFieldChange() {
      isSavedRef.current = false;
    },
  });
  useDiscardGuard(form.isDirty);

  function submitOnce() {
    if (!isSavedRef.current) form.submit();
  }

  return { ...form, submit: submitOnce };
}
