import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../state/ClockContext';
import { useRecords } from '../../state/useRecords';
import { formatWeekRange } from '../../utils/dateText';
import ListRow from '../ListRow';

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
      subtitle={firstParagraph}
      subtitleLineCount={1}
      onPress={() => navigation.navigate('Insights')}
    />
  );
}

export default InsightTeaser;
