import { View } from 'react-native';
import { WELLNESS_ITEMS } from '../../../functions/domain/constants';
import { WELLNESS_LABELS } from '../../../functions/domain/labels';
import { listPoorItems } from '../../../functions/domain/wellness';
import { useUnits } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { describeWatchCause } from '../../utils/checkInText';
import { formatDaysAgo } from '../../utils/dateText';
import { formatWeight } from '../../utils/weightText';
import Caption from '../Caption';
import Card from '../Card';
import Overline from '../Overline';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import CheckInFlag from './CheckInFlag';

function LatestCheckInCard({ checkIn, today, needsAttention }) {
  const units = useUnits();
  if (!checkIn) return <StatusLabel icon="heart-outline">No check-in yet</StatusLabel>;

  const poorItems = listPoorItems(checkIn);
  return (
    <Card isCompact style={layout.tightStack}>
      <View style={layout.spacedRow}>
        <Overline>Check-in · {formatDaysAgo(checkIn.date, today)}</Overline>
        <CheckInFlag flag={checkIn.flag} needsAttention={needsAttention} />
      </View>
      <View style={layout.spacedRow}>
        {WELLNESS_ITEMS.map((item) => (
          <View
            key={item}
            accessible
            style={layout.grow}
            role="group"
            aria-label={`${WELLNESS_LABELS[item]} ${checkIn[item]} of 5`}
          >
            <Text variant="figure" tone={poorItems.includes(item) ? 'caution' : 'text'} isCentered>
              {checkIn[item]}
            </Text>
            <Caption isCentered>{WELLNESS_LABELS[item]}</Caption>
          </View>
        ))}
      </View>
      {checkIn.weightKg > 0 && (
        <Caption>Body weight {formatWeight(checkIn.weightKg, units)}</Caption>
      )}
      {checkIn.flag === 'watch' && (
        <Caption>Flagged for {describeWatchCause(checkIn)}. 5 means more of each.</Caption>
      )}
    </Card>
  );
}

export default LatestCheckInCard;
