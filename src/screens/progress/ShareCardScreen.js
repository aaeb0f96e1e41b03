import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { toMonth } from '../../../functions/domain/dates';
import { sumMinutes } from '../../../functions/domain/load';
import Button from '../../components/Button';
import Caption from '../../components/Caption';
import Card from '../../components/Card';
import ProgressCard from '../../components/records/ProgressCard';
import Screen from '../../components/screen/Screen';
import HistoryLoadingState from '../../components/sync/HistoryLoadingState';
import { findLatestMedal } from '../../domain/medals';
import { useToday } from '../../state/ClockContext';
import { useServices } from '../../state/ServicesContext';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { useBeltStanding } from '../../state/useBeltStanding';
import { useIsHistoryComplete, useRecords, useSessions, useUser } from '../../state/useRecords';

function ShareCardScreen() {
  const { sharing } = useServices();
  const { displayName, grade } = useUser();
  const standing = useBeltStanding();
  const month = toMonth(useToday());
  const monthSessions = useSessions().filter(({ localDate }) => localDate.startsWith(month));
  const latestMedal = findLatestMedal(useRecords('competitions'));
  const cardRef = useRef(null);
  const [shareCard, isSharing] = useAsyncAction(() =>
    sharing.shareView(cardRef, { fileName: `matside-${month}` }),
  );

  if (!useIsHistoryComplete()) {
    return (
      <Screen title="Share card">
        <HistoryLoadingState />
      </Screen>
    );
  }
  return (
    <Screen
      title="Share card"
      footer={<Button icon="share-outline" label="Share" isBusy={isSharing} onPress={shareCard} />}
    >
      <Card style={styles.frame}>
        <ProgressCard
          ref={cardRef}
          name={displayName}
          grade={grade}
          standing={standing}
          month={month}
          sessionCount={monthSessions.length}
          minutes={sumMinutes(monthSessions)}
          medal={latestMedal}
        />
      </Card>
      <Caption isCentered>Only what you see here is shared.</Caption>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', padding: 0 },
});

export default ShareCardScreen;
