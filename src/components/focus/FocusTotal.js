import { StyleSheet, View } from 'react-native';
import { formatCount, formatInteger } from '../../../functions/domain/formatting';
import Caption from '../Caption';
import Overline from '../Overline';
import Text from '../Text';

function FocusTotal({ title, total: { minutes, load, sessionCount } }) {
  return (
    <View accessible style={styles.total}>
      <Overline>{title}</Overline>
      <Text variant="figure">{formatInteger(minutes)} min</Text>
      <Caption>{`${formatInteger(load)} load · ${formatCount(sessionCount, 'session')}`}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { maxWidth: '100%' },
});

export default FocusTotal;
