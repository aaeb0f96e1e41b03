import { LIMITS } from '../../../functions/domain/constants';
import Caption from '../../components/Caption';
import NoteSubject from '../../components/coach/NoteSubject';
import FormFooter from '../../components/form/FormFooter';
import NotesInput from '../../components/form/NotesInput';
import Screen from '../../components/screen/Screen';
import { validateNoteForm } from '../../hooks/coach/useCoachNoteForm';
import { useScreenForm } from '../../hooks/form/useScreenForm';
import { useAccount } from '../../state/AccountContext';

function EditNoteScreen({ route }) {
  const { note } = route.params;
  const { records } = useAccount();
  const form = useScreenForm({
    initialValues: { note: note.body },
    validate: validateNoteForm,
    onSubmit: ({ note: body }) => records.saveRecord('coachNotes', { ...note, body }, note),
  });

  return (
    <Screen title="Edit note" footer={<FormFooter form={form} />}>
      <NoteSubject note={note} />
      <Caption>The athlete sees a changed note as new, and marked as edited.</Caption>
      <NotesInput
        label="Note"
        maxLength={LIMITS.coachNote.max}
        autoFocus
        {...form.bindField('note')}
      />
    </Screen>
  );
}

export default EditNoteScreen;
