import { parseCoachNote } from '../../../functions/domain/parsing';
import { combineResults } from '../../../functions/domain/validation';
import { useAccount } from '../../state/AccountContext';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { useForm } from '../form/useForm';
import { useUser } from '../../state/useRecords';

/** The note goes through the coach's outbox, so one that fails to send is kept. */
export function useCoachNoteForm({ athleteId, sessionId }) {
  const { uid, records } = useAccount();
  const { displayName } = useUser();

  const form = useForm({
    initialValues: { note: '' },
    validate: ({ note }) => combineResults({ note: parseCoachNote(note) }),
    resetsAfterSubmit: true,
    onSubmit: ({ note }) =>
      records.saveRecord('coachNotes', {
        id: records.createId(),
        sessionId,
        athleteId,
        coachId: uid,
        coachName: displayName,
        body: note,
        createdAt: Date.now(),
      }),
  });
  useDiscardGuard(form.isDirty);
  return form;
}
