import { StyleSheet } from 'react-native';
import { GUTTER, SPACING } from './metrics';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  centeredRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 2 },
  stack: { gap: SPACING.sm },
  tightStack: { gap: SPACING.xs },
  centeredStack: { alignItems: 'center', gap: SPACING.sm },
  scrollContent: { flexGrow: 1, gap: SPACING.md, padding: GUTTER, paddingTop: SPACING.xs },
  // Virtualized lists space their rows with a separator, because `gap` is not counted in row offsets.
  listContent: { flexGrow: 1, padding: GUTTER, paddingTop: SPACING.xs },
});
