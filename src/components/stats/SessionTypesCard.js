import { View } from 'react-native';
import { sumMinutes } from '../../../functions/domain/load';
import { sumBy } from '../../../functions/domain/math';
import { layout } from '../../theme/layout';
import { formatVolume } from '../../utils/sessionText';
import { listSessionTypeRows } from '../../utils/sessionTypeRows';
import Caption from '../Caption';
import Card from '../Card';
import DetailRow from '../DetailRow';
import ProgressBar from '../ProgressBar';

function SessionTypesCard({ sessions }) {
  const totalMinutes = sumMinutes(sessions);
  const roundCount = sumBy(sessions, ({ rounds }) => rounds ?? 0);
  return (
    <Card title="Sessions by type">
      {listSessionTypeRows(sessions).map((row) => (
        <View key={row.title} style={layout.tightStack}>
          <DetailRow label={row.title} value={formatVolume(row)} />
          <ProgressBar progress={row.minutes / totalMinutes} />
        </View>
      ))}
      {roundCount > 0 && <DetailRow label="Rounds logged" value={roundCount} />}
      {sessions.some(({ extraTypes }) => extraTypes.length > 0) && (
        <Caption>A class counts under each of its types, with its time split evenly.</Caption>
      )}
    </Card>
  );
}

export default SessionTypesCard;
