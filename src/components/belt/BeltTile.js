import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { BELT_LABELS } from '../../../functions/domain/labels';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useBeltStanding } from '../../state/useBeltStanding';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { describeNextGoal } from '../../utils/beltText';
import Caption from '../Caption';
import Card from '../Card';
import Overline from '../Overline';
import ProgressBar from '../ProgressBar';
import Text from '../Text';
import BeltRing from './BeltRing';

/** The belt card at half width. */
function BeltTile() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const standing = useBeltStanding();
  const { belt, progress } = standing;

  return (
    <Card isCompact style={[layout.row, styles.card]} onPress={() => navigation.navigate('Belt')}>
      {!isNarrow && <BeltRing belt={belt} progress={progress} size={48} />}
      <View style={[layout.grow, layout.tightStack]}>
        <View>
          <Overline>Training belt</Overline>
          <Text variant="heading">{BELT_LABELS[belt]}</Text>
        </View>
        <ProgressBar progress={progress} />
        <Caption>{describeNextGoal(standing)}</Caption>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.md },
});

export default BeltTile;
