import { useNavigation } from '@react-navigation/native';
import { useRecords } from '../../state/useRecords';
import ListRow from '../ListRow';

function InsightTeaser() {
  const navigation = useNavigation();
  const insight = useRecords('insights').find(({ status }) => status === 'ready');
  if (!insight) return null;
  const [firstParagraph] = insight.body.split('\n');
  return (
    <ListRow
      icon="bulb-outline"
      title="Sunday’s insight"
      subtitle={firstParagraph}
      subtitleLineCount={1}
      onPress={() => navigation.navigate('Insights')}
    />
  );
}

export default InsightTeaser;
