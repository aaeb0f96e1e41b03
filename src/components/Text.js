import { Text as NativeText, StyleSheet } from 'react-native';
import { useStyles } from '../theme/ThemeContext';
import { getMaxFontScale, TEXT_VARIANTS } from '../theme/typography';

const TONES = ['text', 'subtle', 'brand', 'onBrand', 'good', 'caution', 'bad'];

function Text({ variant = 'body', tone = 'text', isCentered, style, ...props }) {
  const toneStyles = useStyles(createToneStyles);
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[styles.base, styles[variant], toneStyles[tone], isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const createToneStyles = (palette) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: palette[tone] }]));

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  // Lets text wrap inside a row instead of overflowing it.
  base: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
});

export default Text;
