import { ActivityIndicator } from 'react-native';
import { PILL_HEIGHT, RADIUS, SPACING } from '../theme/metrics';
import { usePalette, useStyles } from '../theme/ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { tone: 'onBrand', textVariant: 'button' },
  pill: { tone: 'onBrand', textVariant: 'buttonLarge' },
  outlinePill: { tone: 'text', textVariant: 'button' },
  outline: { tone: 'text', textVariant: 'button' },
  danger: { tone: 'bad', textVariant: 'button' },
  compact: { tone: 'brand', textVariant: 'bodyStrong' },
  quiet: { tone: 'subtle', textVariant: 'body' },
  link: { tone: 'brand', textVariant: 'bodyStrong' },
};

function Button({
  label,
  accessibleLabel = label,
  variant = 'primary',
  icon,
  isBusy,
  style,
  onPress,
}) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const { tone, textVariant } = VARIANTS[variant];

  return (
    <Touchable
      label={accessibleLabel}
      aria-busy={isBusy}
      isDisabled={isBusy}
      style={[styles.base, styles[variant], style]}
      onPress={onPress}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={textVariant} tone={tone} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (palette) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  primary: { minHeight: 50, backgroundColor: palette.brand },
  pill: { minHeight: PILL_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: palette.brand },
  outlinePill: {
    minHeight: PILL_HEIGHT,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.control,
  },
  outline: { minHeight: 50, borderWidth: 1, borderColor: palette.control },
  danger: { minHeight: 50, borderWidth: 1, borderColor: palette.bad },
  compact: { borderRadius: RADIUS.chip, borderWidth: 1, borderColor: palette.brand },
  quiet: { paddingHorizontal: SPACING.sm },
  link: { paddingHorizontal: SPACING.sm },
});

export default Button;
