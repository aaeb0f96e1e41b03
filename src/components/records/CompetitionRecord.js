import { View } from 'react-native';
import { summarizeResults } from '../../domain/competitionRecord';
import { layout } from '../../theme/layout';
import Caption from '../Caption';
import StatTiles from '../StatTiles';

const UNKNOWN_COUNT = '–';

/** An athlete's events, medals and bouts, once a competition has a result. */
function CompetitionRecord({ competitions }) {
  const { eventCount, medalCount, winCount, lossCount, hasUnknownBouts } =
    summarizeResults(competitions);
  if (eventCount === 0) return null;

  return (
    <View style={layout.stack}>
      <StatTiles
        stats={[
          { label: 'Events', value: eventCount },
          { label: 'Medals', value: medalCount },
          { label: 'Won', accessibleLabel: 'Bouts won', value: winCount ?? UNKNOWN_COUNT },
          { label: 'Lost', accessibleLabel: 'Bouts lost', value: lossCount ?? UNKNOWN_COUNT },
        ]}
      />
      {hasUnknownBouts && <Caption isCentered>Bouts left blank aren’t counted.</Caption>}
    </View>
  );
}

export default CompetitionRecord;
