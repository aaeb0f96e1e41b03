import { View } from 'react-native';
import {
  MINUTES_PER_POINT,
  POINTS_PER_COMPETITION,
  POINTS_PER_MEDAL,
} from '../../../functions/domain/belts';
import { formatCount, formatInteger } from '../../../functions/domain/formatting';
import { BELT_LABELS } from '../../../functions/domain/labels';
import BeltLadder from '../../components/belt/BeltLadder';
import BeltOutlook from '../../components/belt/BeltOutlook';
import GradeCard from '../../components/belt/GradeCard';
import MilestoneList from '../../components/belt/MilestoneList';
import Button from '../../components/Button';
import Caption from '../../components/Caption';
import Card from '../../components/Card';
import Overline from '../../components/Overline';
import Screen from '../../components/screen/Screen';
import StatTiles from '../../components/StatTiles';
import Text from '../../components/Text';
import { useBeltStanding } from '../../state/useBeltStanding';
import { useJourneyEvents } from '../../state/useJourneyEvents';
import { useUser } from '../../state/useRecords';

function BeltScreen({ navigation }) {
  const standing = useBeltStanding();
  const events = useJourneyEvents();
  const { grade } = useUser();
  const { belt, points, sources, totals } = standing;

  return (
    <Screen title="Belt progress">
      <BeltOutlook standing={standing} />
      <Card>
        <View accessible>
          <Overline>Training belt</Overline>
          <Text variant="heading">{`${BELT_LABELS[belt]} · ${formatCount(points, 'point')}`}</Text>
          <Caption>Earned in Matside by what you log</Caption>
        </View>
      </Card>
      <GradeCard grade={grade} onEdit={() => navigation.navigate('Grade')} />
      <MilestoneList milestone={standing.milestone} events={events} />
      <BeltLadder standing={standing} events={events} />
      <Overline role="heading">Where your points came from</Overline>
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
      <Caption isCentered>
        {`${MINUTES_PER_POINT} minutes earn 1 point, a competition ${POINTS_PER_COMPETITION}, a medal ${POINTS_PER_MEDAL} more.`}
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
