import { View } from 'react-native';
import { WELLNESS_ITEMS } from '../../../functions/domain/constants';
import { WELLNESS_LABELS } from '../../../functions/domain/labels';
import { buildSquadRow } from '../../domain/squad';
import { normalizeScores } from '../../../functions/domain/wellness';
import { useNow } from '../../state/ClockContext';
import { layout } from '../../theme/layout';
import { formatDaysAgo } from '../../utils/dateText';
import Caption from '../Caption';
import Card from '../Card';
import Overline from '../Overline';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import CheckInFlag from './CheckInFlag';

const POOR_SCORE_MAX = 2;

function LatestCheckInCard({ profile }) {
  const { latestCheckIn: checkIn, today } = buildSquadRow(profile, useNow());
  if (!checkIn) return <StatusLabel icon="heart-outline">No check-in yet</StatusLabel>;

  const scores = normalizeScores(checkIn);
  const poorItems = WELLNESS_ITEMS.filter((_, index) => scores[index] <= POOR_SCORE_MAX);
  return (
    <Card isCompact style={layout.tightStack}>
      <View style={layout.spacedRow}>
        <Overline>Check-in · {formatDaysAgo(checkIn.date, today)}</Overline>
        <CheckInFlag flag={checkIn.flag} />
      </View>
      <View style={layout.spacedRow}>
        {WELLNESS_ITEMS.map((item) => (
          <View
            key={item}
            accessible
            role="group"
            aria-label={`${WELLNESS_LABELS[item]} ${checkIn[item]} of 5`}
          >
            <Text variant="figure" tone={poorItems.includes(item) ? 'caution' : 'text'} isCentered>
              {checkIn[item]}
            </Text>
            <Caption>{WELLNESS_LABELS[item]}</Caption>
          </View>
        ))}
      </View>
      {checkIn.flag === 'watch' && (
        <Caption>Flagged for {poorItems.join(', ')}. 5 means more of each.</Caption>
      )}
    </Card>
  );
}

export default LatestCheckInCard;
