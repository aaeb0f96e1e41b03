import { useRef } from 'react';
import { LIMITS } from '../../../functions/domain/constants';
import { KIND_LABELS } from '../../../functions/domain/labels';
import CoachLoadingState from '../../components/coach/CoachLoadingState';
import ConnectionNotice from '../../components/coach/ConnectionNotice';
import MembershipGate from '../../components/coach/MembershipGate';
import NoteActions from '../../components/coach/NoteActions';
import FormFooter from '../../components/form/FormFooter';
import NotesInput from '../../components/form/NotesInput';
import Screen from '../../components/screen/Screen';
import CoachNoteThread from '../../components/session/CoachNoteThread';
import MissingSession from '../../components/session/MissingSession';
import SessionSummary from '../../components/session/SessionSummary';
import Text from '../../components/Text';
import { useServices } from '../../state/ServicesContext';
import { useCoachNoteForm } from '../../hooks/coach/useCoachNoteForm';
import { useRememberNoteSubject } from '../../hooks/coach/useNoteSubject';
import { useLiveQuery } from '../../state/useLiveQuery';
import { useAuthoredNotes } from '../../hooks/coach/useSquad';

function AnnotatedSession({ athlete, sessionId }) {
  const {
    data: session,
    error,
    retry,
  } = useLiveQuery(useServices().queries.watchSession, { sessionId });
  const notes = useAuthoredNotes(athlete.id);
  const form = useCoachNoteForm({ athleteId: athlete.id, sessionId });
  const noteInputRef = useRef(null);
  useRememberNoteSubject(athlete, session);

  // The note box can be scrolled out of view, so with no text the pinned button focuses it.
  const submit = form.isDirty ? form.submit : () => noteInputRef.current.focus();

  if (session === null) return <MissingSession />;
  if (!session) {
    return (
      <Screen title="Session">
        <CoachLoadingState error={error} onRetry={retry} />
      </Screen>
    );
  }
  return (
    <Screen
      title={KIND_LABELS[session.kind]}
      footer={<FormFooter form={{ ...form, submit }} label="Add note" />}
    >
      <ConnectionNotice isInline />
      <Text variant="bodyStrong" isCentered>
        {athlete.displayName}
      </Text>
      <SessionSummary session={session} />
      <CoachNoteThread
        notes={notes}
        sessionId={sessionId}
        renderActions={(note) => <NoteActions note={note} />}
      />
      <NotesInput
        ref={noteInputRef}
        label="Note"
        placeholder="Write a note on this session"
        maxLength={LIMITS.coachNote.max}
        {...form.bindField('note')}
      />
    </Screen>
  );
}

/** A coach's view of one session, with the note box. */
function AthleteSessionScreen({ route }) {
  const { athleteId, sessionId } = route.params;
  return (
    <MembershipGate athleteId={athleteId}>
      {(profile) => <AnnotatedSession athlete={profile} sessionId={sessionId} />}
    </MembershipGate>
  );
}

export default AthleteSessionScreen;
