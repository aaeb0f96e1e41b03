import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatCount } from '../../../functions/domain/formatting';
import { BELT_LABELS } from '../../../functions/domain/labels';
import { useBeltStanding } from '../../state/useBeltStanding';
import { layout } from '../../theme/layout';
import Caption from '../Caption';
import Card from '../Card';
import Overline from '../Overline';
import ProgressBar from '../ProgressBar';
import Text from '../Text';
import BeltRing from './BeltRing';

/** `headline` replaces the name of the belt. */
function BeltCard({ headline }) {
  const navigation = useNavigation();
  const { belt, points, nextBelt, pointsToNext, progress } = useBeltStanding();
  const remainder = nextBelt ? `${pointsToNext} to ${nextBelt}` : 'top of the ladder';

  return (
    <Card style={layout.row} onPress={() => navigation.navigate('Belt')}>
      <BeltRing belt={belt} progress={progress} size={90} />
      <View style={[layout.fill, layout.tightStack]}>
        <View>
          <Overline>Belt progress</Overline>
          <Text variant="heading">{headline ?? `${BELT_LABELS[belt]} belt`}</Text>
        </View>
        <ProgressBar progress={progress} />
        <Caption>{`${formatCount(points, 'point')} · ${remainder}`}</Caption>
      </View>
    </Card>
  );
}

export default BeltCard;
