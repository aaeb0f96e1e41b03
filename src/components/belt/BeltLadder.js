import { StyleSheet, View } from 'react-native';
import { BELT_FLOORS, BELTS } from '../../../functions/domain/belts';
import { formatInteger } from '../../../functions/domain/formatting';
import { BELT_LABELS } from '../../../functions/domain/labels';
import { layout } from '../../theme/layout';
import { formatDate } from '../../utils/dateText';
import Caption from '../Caption';
import Card from '../Card';
import Text from '../Text';
import BeltIcon from './BeltIcon';

function describeBeltStatus(belt, standing, events) {
  if (belt === standing.startingBelt) return 'Starting belt';
  if (belt === standing.nextBelt) return 'Next';
  const promotion = events?.find((event) => event.belt === belt);
  return promotion ? formatDate(promotion.date) : '';
}

/** `events` are the journey events, or undefined while they load. */
function BeltLadder({ standing, events }) {
  return (
    <Card title="The ladder">
      {BELTS.slice(BELTS.indexOf(standing.startingBelt)).map((belt) => (
        <View key={belt} accessible style={[layout.row, styles.row]}>
          <BeltIcon belt={belt} />
          <View style={[layout.fill, layout.spacedRow]}>
            <Text variant="bodyStrong" tone={belt === standing.belt ? 'brand' : 'text'}>
              {BELT_LABELS[belt]}
            </Text>
            <Caption>{describeBeltStatus(belt, standing, events)}</Caption>
          </View>
          <Text variant="bodyStrong" style={styles.points}>
            {formatInteger(BELT_FLOORS[belt])}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 30 },
  points: { minWidth: 40, textAlign: 'right' },
});

export default BeltLadder;
