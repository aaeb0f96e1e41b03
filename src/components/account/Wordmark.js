import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import BeltIcon from '../belt/BeltIcon';
import Text from '../Text';

function Wordmark() {
  return (
    <View style={styles.container}>
      <BeltIcon width={104} />
      <Text role="heading" variant="title" style={styles.name}>
        Matside
      </Text>
      <Text tone="subtle" isCentered>
        Log your training in seconds, with or without a signal.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.lg,
  },
  name: { fontSize: 52 },
});

export default Wordmark;
