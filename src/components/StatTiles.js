import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/metrics';
import Caption from './Caption';
import Card from './Card';
import Text from './Text';

// The share of the row that the tiles take before they grow. The rest is left for the gaps.
const ROW_FILL_PERCENT = 91;

/** `stats` is [{ label, value, icon?, accessibleLabel? }]. The tiles wrap if large text needs it. */
function StatTiles({ stats }) {
  const minWidth = `${ROW_FILL_PERCENT / stats.length}%`;
  return (
    <View style={layout.wrappingRow}>
      {stats.map(({ label, accessibleLabel = label, value, icon }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${accessibleLabel}: ${value}`}
          isCompact
          style={[styles.tile, { minWidth }]}
        >
          {icon}
          <Text variant="figure">{value}</Text>
          <Caption>{label}</Caption>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 0, paddingHorizontal: SPACING.xs },
});

export default StatTiles;
