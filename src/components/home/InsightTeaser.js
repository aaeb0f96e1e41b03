import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../state/ClockContext';
import { useRecords } from '../../state/useRecords';
import { formatWeekRange } from '../../utils/dateText';
import ListRow from '../ListRow';
import Text from '../Text';

function InsightTeaser() {
  const navigation = useNavigation();
  const today = useToday();
  const insight = useRecords('insights').find(({ body }) => body !== '');
  if (!insight) return null;
  const [firstParagraph] = insight.body.split('\n');
  return (
    <ListRow
      icon="bulb-outline"
      title={`Insight for ${formatWeekRange(insight.weekStart, today)}`}
      subtitle={insight.headline ?? firstParagraph}
      subtitleLineCount={2}
      onPress={() => navigation.navigate('Insights')}
    >
      {insight.isOutdated && (
        <Text variant="captionStrong" tone="caution">
          Your log has changed since
        </Text>
      )}
    </ListRow>
  );
}

export default InsightTeaser;
