import { Platform, View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useStyles } from '../theme/ThemeContext';
import Text from './Text';
import Touchable from './Touchable';

// iOS has no accessibility trait for the tab role.
const SEGMENT_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  // Four labels fit a small phone only in smaller text, each at its own width.
  const isDense = options.length > 3;
  const equalWidth = { minWidth: `${99 / options.length}%` };

  // Yoga resolves a percentage minWidth against the row's parent, so the row itself has no padding.
  return (
    <View style={styles.track}>
      <View role="tablist" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role={SEGMENT_ROLE}
              label={option.accessibleLabel}
              aria-selected={isSelected}
              style={[styles.segment, !isDense && equalWidth, isSelected && styles.selected]}
              onPress={() => onChange(option.value)}
            >
              <Text
                variant={isDense ? 'captionStrong' : 'bodyStrong'}
                tone={isSelected ? 'onBrand' : 'subtle'}
                isCentered
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = (palette) => ({
  track: {
    padding: 3,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.xs, borderRadius: RADIUS.input },
  selected: { backgroundColor: palette.brand },
});

export default SegmentedControl;
