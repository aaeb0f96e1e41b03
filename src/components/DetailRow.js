import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import Text from './Text';

function DetailRow({ label, value }) {
  return (
    <View accessible style={layout.spacedRow}>
      <Text tone="subtle">{label}</Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Stays on the right when it wraps below the label.
  value: { flexGrow: 1, textAlign: 'right' },
});

export default DetailRow;
