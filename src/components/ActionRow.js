import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/metrics';
import Caption from './Caption';
import Card from './Card';
import Text from './Text';

/** Two lines followed by the buttons in `children`, which drop below the text if room is short. */
function ActionRow({ leading, title, subtitle, children }) {
  return (
    <Card style={styles.card}>
      <View style={[layout.row, styles.description]}>
        {leading}
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Caption>{subtitle}</Caption>
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingVertical: 10,
    paddingRight: SPACING.sm,
  },
  description: { flexGrow: 1, maxWidth: '100%' },
  text: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});

export default ActionRow;
