import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { getSessionTitle } from '../../utils/sessionText';
import Card from '../Card';
import DetailRow from '../DetailRow';
import ProgressBar from '../ProgressBar';

function countByTitle(sessions) {
  const counts = new Map();
  for (const title of sessions.map(getSessionTitle))
    counts.set(title, (counts.get(title) ?? 0) + 1);
  return [...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
}

function SessionTypesCard({ sessions }) {
  return (
    <Card title="Sessions by type">
      {countByTitle(sessions).map(([title, count]) => (
        <View key={title} style={layout.tightStack}>
          <DetailRow label={title} value={count} />
          <ProgressBar progress={count / sessions.length} />
        </View>
      ))}
    </Card>
  );
}

export default SessionTypesCard;
