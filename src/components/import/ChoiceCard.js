import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import Card from '../Card';

/** A card of ChoiceRows, whose touch targets give it its spacing. */
function ChoiceCard(props) {
  return <Card style={styles.card} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.xs },
});

export default ChoiceCard;
