import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { countSessionPoints } from '../../../functions/domain/belts';
import { formatCount } from '../../../functions/domain/formatting';
import BeltCard from '../../components/belt/BeltCard';
import Button from '../../components/Button';
import Deferred from '../../components/screen/Deferred';
import Screen from '../../components/screen/Screen';
import StackHeader from '../../components/screen/StackHeader';
import DurationEditor from '../../components/session/DurationEditor';
import MissingSession from '../../components/session/MissingSession';
import SessionLoad from '../../components/session/SessionLoad';
import SessionTags from '../../components/session/SessionTags';
import WeekCard from '../../components/stats/WeekCard';
import SyncStatus from '../../components/sync/SyncStatus';
import { useDurationDraft } from '../../hooks/session/useDurationDraft';
import { selectBeltTotals } from '../../state/beltTotals';
import { useRecord, useRecordState } from '../../state/useRecords';
import { layout } from '../../theme/layout';

function SavedSession({ session }) {
  const navigation = useNavigation();
  const earnedPoints = useRecordState((state) =>
    countSessionPoints(session, selectBeltTotals(state)),
  );
  const durationDraft = useDurationDraft(session);

  async function openEditor() {
    if (await durationDraft.saveText())
      navigation.navigate('SessionForm', { recordId: session.id });
  }

  const footer = (
    <View style={layout.row}>
      <Button variant="outline" label="Edit" style={layout.grow} onPress={openEditor} />
      <Button label="Done" style={styles.doneButton} onPress={() => navigation.popTo('Main')} />
    </View>
  );

  return (
    <Screen header={<StackHeader title="Session saved" backIcon={null} />} footer={footer}>
      <SessionLoad session={session} />
      <Deferred>
        <SessionTags session={session} />
        <DurationEditor draft={durationDraft} />
        <BeltCard
          headline={
            earnedPoints > 0 ? `+${formatCount(earnedPoints, 'point')}` : 'Every minute counts'
          }
        />
        <WeekCard />
        <SyncStatus record={session} />
      </Deferred>
    </Screen>
  );
}

function SessionSavedScreen({ route }) {
  const session = useRecord('sessions', route.params.sessionId);
  return session ? <SavedSession session={session} /> : <MissingSession />;
}

const styles = StyleSheet.create({
  doneButton: { flexGrow: 3 },
});

export default SessionSavedScreen;
