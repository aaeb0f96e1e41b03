import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatCount } from '../../../functions/domain/formatting';
import { BELT_LABELS } from '../../../functions/domain/labels';
import { useBeltStanding } from '../../state/useBeltStanding';
import { useUser } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { describeNextGoal, formatGrade } from '../../utils/beltText';
import Caption from '../Caption';
import Card from '../Card';
import Overline from '../Overline';
import ProgressBar from '../ProgressBar';
import Text from '../Text';
import BeltRing from './BeltRing';

/** `headline` replaces the name of the belt. */
function BeltCard({ headline }) {
  const navigation = useNavigation();
  const standing = useBeltStanding();
  const { grade } = useUser();
  const { belt, points, progress } = standing;

  return (
    <Card style={layout.row} onPress={() => navigation.navigate('Belt')}>
      <BeltRing belt={belt} progress={progress} size={90} />
      <View style={[layout.fill, layout.tightStack]}>
        <View>
          <Overline>Training belt</Overline>
          <Text variant="heading">{headline ?? BELT_LABELS[belt]}</Text>
        </View>
        <ProgressBar progress={progress} />
        <Caption>{`${formatCount(points, 'point')} · ${describeNextGoal(standing)}`}</Caption>
        {grade && !headline ? <Caption>{formatGrade(grade)}</Caption> : null}
      </View>
    </Card>
  );
}

export default BeltCard;
