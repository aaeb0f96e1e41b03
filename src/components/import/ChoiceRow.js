import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import Caption from '../Caption';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** A label with its current `value`, which a tap changes. A null `value` asks for a choice. */
function ChoiceRow({ label, value, detail, onPress }) {
  const valueText = value ?? 'Choose';
  return (
    <Touchable
      label={[`${label}: ${valueText}`, detail].filter(Boolean).join(', ')}
      style={[layout.row, styles.row]}
      onPress={onPress}
    >
      <View style={[layout.fill, layout.spacedRow]}>
        <Text tone="subtle">{label}</Text>
        <View style={styles.value}>
          <Text variant="bodyStrong" tone={value ? 'text' : 'brand'} style={styles.valueText}>
            {valueText}
          </Text>
          {detail && <Caption style={styles.valueText}>{detail}</Caption>}
        </View>
      </View>
      <Icon name="chevron-down" size={18} tone="subtle" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  value: { flexGrow: 1, maxWidth: '100%' },
  valueText: { textAlign: 'right' },
});

export default ChoiceRow;
