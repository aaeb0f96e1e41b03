import { View } from 'react-native';
import { estimateWeeksToEarn } from '../../../functions/domain/belts';
import { formatCount } from '../../../functions/domain/formatting';
import { countRemainingPoints } from '../../domain/milestones';
import { useToday } from '../../state/ClockContext';
import { useIsHistoryComplete, useSessions } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import {
  describeEstimate,
  describeNextGoal,
  formatTrainingBelt,
  formatTrainingHours,
} from '../../utils/beltText';
import Text from '../Text';
import BeltRing from './BeltRing';

/** The ring, and how far off the next belt or, at black, the next milestone is. */
function BeltOutlook({ standing }) {
  const { belt, nextBelt, pointsToNext, milestone, progress } = standing;
  const today = useToday();
  const sessions = useSessions();
  const remainingPoints = countRemainingPoints(standing);
  const canEstimate = useIsHistoryComplete() && remainingPoints !== null;
  const weekCount = canEstimate ? estimateWeeksToEarn(remainingPoints, sessions, today) : null;
  const goalText = nextBelt
    ? `${formatCount(pointsToNext, 'point')} to ${nextBelt}`
    : describeNextGoal(standing);

  return (
    <View style={layout.centeredStack}>
      <BeltRing belt={belt} progress={progress} size={132} />
      <Text role="heading" variant="title" isCentered>
        {nextBelt ? formatTrainingBelt(belt) : formatTrainingHours(milestone.hours)}
      </Text>
      <Text tone="subtle" isCentered>
        {weekCount ? `${goalText}: ${describeEstimate(weekCount)}` : goalText}
      </Text>
    </View>
  );
}

export default BeltOutlook;
