import { RADIUS, SPACING } from '../theme/metrics';
import { useStyles } from '../theme/ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

function Chip({ label, accessibleLabel = label, icon, isSelected, style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={accessibleLabel}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={17} tone={isSelected ? 'onBrand' : 'brand'} />}
      {label && (
        <Text variant="bodyStrong" tone={isSelected ? 'onBrand' : 'text'}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const createStyles = (palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: palette.control,
  },
  selected: { borderColor: palette.brand, backgroundColor: palette.brand },
});

export default Chip;
