import { View } from 'react-native';
import {
  estimateWeeksToEarn,
  MINUTES_PER_POINT,
  POINTS_PER_COMPETITION,
  POINTS_PER_MEDAL,
} from '../../../functions/domain/belts';
import { formatCount, formatInteger } from '../../../functions/domain/formatting';
import { BELT_LABELS } from '../../../functions/domain/labels';
import BeltLadder from '../../components/belt/BeltLadder';
import BeltRing from '../../components/belt/BeltRing';
import Button from '../../components/Button';
import Caption from '../../components/Caption';
import Screen from '../../components/screen/Screen';
import StatTiles from '../../components/StatTiles';
import Text from '../../components/Text';
import { useToday } from '../../state/ClockContext';
import { useBeltStanding } from '../../state/useBeltStanding';
import { useIsHistoryComplete, useSessions } from '../../state/useRecords';
import { layout } from '../../theme/layout';

function Outlook({ standing: { nextBelt, pointsToNext } }) {
  const today = useToday();
  const sessions = useSessions();
  const isHistoryComplete = useIsHistoryComplete();
  if (!nextBelt)
    return (
      <Text tone="subtle" isCentered>
        You’ve climbed the whole ladder. Your points keep counting.
      </Text>
    );

  const weekCount = isHistoryComplete && estimateWeeksToEarn(pointsToNext, sessions, today);
  const estimate = weekCount ? `: about ${formatCount(weekCount, 'week')} at your pace` : '';
  return (
    <Text
      tone="subtle"
      isCentered
    >{`${formatCount(pointsToNext, 'point')} to ${nextBelt}${estimate}`}</Text>
  );
}

function BeltScreen({ navigation }) {
  const standing = useBeltStanding();
  const { belt, points, progress, sources, totals } = standing;

  return (
    <Screen title="Belt progress">
      <View style={layout.centeredStack}>
        <BeltRing belt={belt} progress={progress} size={148} />
        <Text
          role="heading"
          variant="title"
          isCentered
        >{`${BELT_LABELS[belt]} belt · ${formatCount(points, 'point')}`}</Text>
        <Outlook standing={standing} />
      </View>
      <StatTiles
        stats={[
          { label: 'Start', value: formatInteger(sources.start) },
          { label: 'Training', value: formatInteger(sources.training) },
          {
            label: formatCount(totals.competitionCount, 'event'),
            value: formatInteger(sources.competitions),
          },
          { label: formatCount(totals.medalCount, 'medal'), value: formatInteger(sources.medals) },
        ]}
      />
      <BeltLadder standing={standing} />
      <Caption isCentered>
        {`${MINUTES_PER_POINT} minutes earn 1 point, a competition ${POINTS_PER_COMPETITION}, a medal ${POINTS_PER_MEDAL} more.\nBelts here mark your training. Your club awards your grade.`}
      </Caption>
      <Button
        variant="link"
        label="Correct starting belt"
        onPress={() => navigation.navigate('StartingBelt')}
      />
    </Screen>
  );
}

export default BeltScreen;
