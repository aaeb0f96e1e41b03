import { View } from 'react-native';
import { playSelectionHaptic } from '../../services/haptics';
import { LARGE_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import Caption from '../Caption';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** `role` is 'radio' or 'checkbox'. */
function OptionTile({ role, caption, label, description, leading, isSelected, onPress }) {
  const styles = useStyles(createStyles);

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected]}
      onPress={handlePress}
    >
      {leading}
      <View style={styles.text}>
        {caption && <Caption>{caption}</Caption>}
        <Text variant="bodyStrong">{label}</Text>
        {description && <Caption>{description}</Caption>}
      </View>
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="checkmark-circle" size={18} />
        </View>
      )}
    </Touchable>
  );
}

const createStyles = (palette) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    minHeight: LARGE_TOUCH_TARGET,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  selected: {
    paddingHorizontal: 9,
    paddingVertical: SPACING.sm - 1,
    borderWidth: 2,
    borderColor: palette.brand,
    backgroundColor: palette.raised,
  },
  text: { flexShrink: 1 },
  checkmark: {
    position: 'absolute',
    top: -7,
    right: -5,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.page,
  },
});

export default OptionTile;
