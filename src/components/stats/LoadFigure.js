import { StyleSheet, View } from 'react-native';
import { formatInteger } from '../../../functions/domain/formatting';
import { SPACING } from '../../theme/metrics';
import { formatVolume } from '../../utils/sessionText';
import Caption from '../Caption';
import Overline from '../Overline';
import Text from '../Text';

/** The load of a period, above its volume. `summary` is { load, sessionCount, minutes }. */
function LoadFigure({ title, summary }) {
  const load = formatInteger(summary.load);
  const volume = formatVolume(summary);
  return (
    <View
      accessible
      role="group"
      aria-label={`${title}: ${load} load, ${volume}`}
      style={styles.container}
    >
      <Overline>{title}</Overline>
      <View style={styles.figure}>
        <Text variant="figureLarge">{load}</Text>
        <Caption>load</Caption>
      </View>
      <Caption>{volume}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
});

export default LoadFigure;
