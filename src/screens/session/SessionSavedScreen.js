import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { countSessionPoints } from '../../../functions/domain/belts';
import { formatCount } from '../../../functions/domain/formatting';
import BeltCard from '../../components/belt/BeltCard';
import Button from '../../components/Button';
import WeekTargets from '../../components/focus/WeekTargets';
import Screen from '../../components/screen/Screen';
import StackHeader from '../../components/screen/StackHeader';
import DurationEditor from '../../components/session/DurationEditor';
import MissingSession from '../../components/session/MissingSession';
import SessionLoad from '../../components/session/SessionLoad';
import SessionTags from '../../components/session/SessionTags';
import WeekCard from '../../components/stats/WeekCard';
import SyncFailureCard from '../../components/sync/SyncFailureCard';
import SyncStatus from '../../components/sync/SyncStatus';
import Text from '../../components/Text';
import TouchGuard from '../../components/TouchGuard';
import { useDurationDraft } from '../../hooks/session/useDurationDraft';
import { useReopenSession } from '../../hooks/session/useReopenSession';
import { selectBeltTotals } from '../../state/beltTotals';
import { useToday } from '../../state/ClockContext';
import { useRecord, useRecordState } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { formatDay } from '../../utils/dateText';
import { formatStartTime } from '../../utils/sessionText';

function SavedSession({ session, onKeepGoing }) {
  const navigation = useNavigation();
  const today = useToday();
  const earnedPoints = useRecordState((state) =>
    countSessionPoints(session, selectBeltTotals(state)),
  );
  const durationDraft = useDurationDraft(session);

  async function openEditor() {
    if (await durationDraft.saveText())
      navigation.navigate('SessionForm', { recordId: session.id });
  }

  async function keepGoing() {
    if (await durationDraft.saveText()) onKeepGoing();
  }

  // These buttons take the position of Finish or Save, so they must not get the second of two taps.
  const footer = (
    <>
      {onKeepGoing && (
        <View style={[layout.centeredRow, styles.undoRow]}>
          <Text tone="subtle">Finished by mistake?</Text>
          <Button variant="link" label="Keep going" onPress={keepGoing} />
        </View>
      )}
      <View style={layout.row}>
        <Button variant="outline" label="Edit" style={layout.grow} onPress={openEditor} />
        <Button label="Done" style={styles.doneButton} onPress={() => navigation.popTo('Main')} />
      </View>
      <TouchGuard />
    </>
  );

  return (
    <Screen header={<StackHeader title="Session saved" backIcon={null} />} footer={footer}>
      <SyncFailureCard record={session} />
      <View>
        <SessionLoad session={session} />
        <Text variant="bodyStrong" isCentered>
          {`${formatDay(session.localDate, today)}, started ${formatStartTime(session)}`}
        </Text>
      </View>
      <SessionTags session={session} />
      <DurationEditor draft={durationDraft} />
      {session.kind === 'gym' && <WeekTargets />}
      <BeltCard
        headline={
          earnedPoints > 0 ? `+${formatCount(earnedPoints, 'point')}` : 'Every minute counts'
        }
      />
      <WeekCard />
      <SyncStatus record={session} />
    </Screen>
  );
}

/** The route has a `timer` if the session was finished on the live screen. */
function SessionSavedScreen({ route }) {
  const { sessionId, timer } = route.params;
  const session = useRecord('sessions', sessionId);
  const { keepGoing, isReopening } = useReopenSession(sessionId, timer);
  if (!session) return isReopening ? null : <MissingSession />;
  return <SavedSession session={session} onKeepGoing={timer && keepGoing} />;
}

const styles = StyleSheet.create({
  undoRow: { alignItems: 'center', gap: 0 },
  doneButton: { flexGrow: 3 },
});

export default SessionSavedScreen;
