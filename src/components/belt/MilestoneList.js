import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../functions/domain/formatting';
import { MILESTONE_HOURS } from '../../domain/milestones';
import { layout } from '../../theme/layout';
import { formatDate } from '../../utils/dateText';
import Caption from '../Caption';
import Card from '../Card';
import Text from '../Text';
import MilestoneIcon from './MilestoneIcon';

const UPCOMING_ROW_COUNT = 2;

function describeMilestoneStatus(hours, nextHours, events) {
  if (hours === nextHours) return 'Next';
  const milestoneEvent = events?.find((event) => event.hours === hours);
  return milestoneEvent ? formatDate(milestoneEvent.date) : '';
}

/** `events` are the journey events, or undefined while they load. */
function MilestoneList({ milestone: { reachedHours, nextHours }, events }) {
  const reachedCount = MILESTONE_HOURS.filter((hours) => hours <= reachedHours).length;
  return (
    <Card title="Milestones">
      {MILESTONE_HOURS.slice(0, reachedCount + UPCOMING_ROW_COUNT).map((hours) => (
        <View key={hours} accessible style={[layout.row, styles.row]}>
          <MilestoneIcon isReached={hours <= reachedHours} />
          <View style={[layout.fill, layout.spacedRow]}>
            <Text variant="bodyStrong">{formatCount(hours, 'hour')}</Text>
            <Caption>{describeMilestoneStatus(hours, nextHours, events)}</Caption>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 30 },
});

export default MilestoneList;
