import { View } from 'react-native';
import { layout } from '../theme/layout';
import Text from './Text';

function DetailRow({ label, value }) {
  return (
    <View accessible style={layout.spacedRow}>
      <Text tone="subtle">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

export default DetailRow;
