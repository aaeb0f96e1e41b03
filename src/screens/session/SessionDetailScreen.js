import { View } from 'react-native';
import { KIND_LABELS } from '../../../functions/domain/labels';
import Button from '../../components/Button';
import DeleteButton from '../../components/DeleteButton';
import Screen from '../../components/screen/Screen';
import CoachNoteThread from '../../components/session/CoachNoteThread';
import MissingSession from '../../components/session/MissingSession';
import SessionSummary from '../../components/session/SessionSummary';
import SyncFailureCard from '../../components/sync/SyncFailureCard';
import SyncStatus from '../../components/sync/SyncStatus';
import { useExclusiveAction } from '../../hooks/ui/useExclusiveAction';
import { useRecordActions } from '../../hooks/form/useRecordActions';
import { useMarkNotesRead } from '../../hooks/session/useMarkNotesRead';
import { useRecord, useRecords } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { toSessionTemplate } from '../../utils/sessionValues';

function SessionDetailScreen({ navigation, route }) {
  const { sessionId } = route.params;
  const session = useRecord('sessions', sessionId);
  const coachNotes = useRecords('coachNotes');
  const newNoteIds = useMarkNotesRead(sessionId);
  const { deleteRecord } = useRecordActions('sessions');
  const deleteSession = useExclusiveAction(async () => {
    if (await deleteRecord(session)) navigation.goBack();
  });
  if (!session) return <MissingSession />;

  // A new note comes first, because it counts as read without any scrolling.
  const hasNewNote = newNoteIds.length > 0;
  const noteThread = (
    <CoachNoteThread notes={coachNotes} sessionId={sessionId} newNoteIds={newNoteIds} />
  );
  const footer = (
    <View style={layout.wrappingRow}>
      <Button
        variant="outline"
        label="Edit"
        style={layout.grow}
        onPress={() => navigation.navigate('SessionForm', { recordId: sessionId })}
      />
      <Button
        icon="repeat"
        label="Log again"
        style={layout.grow}
        onPress={() => navigation.navigate('SessionForm', { template: toSessionTemplate(session) })}
      />
    </View>
  );

  return (
    <Screen
      title={KIND_LABELS[session.kind]}
      headerAction={<DeleteButton onPress={deleteSession} />}
      footer={footer}
    >
      <SyncFailureCard record={session} />
      {hasNewNote && noteThread}
      <SessionSummary
        session={session}
        onOpenFocusBalance={() => navigation.navigate('FocusBalance')}
      />
      {!hasNewNote && noteThread}
      <SyncStatus record={session} />
    </Screen>
  );
}

export default SessionDetailScreen;
