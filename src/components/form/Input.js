import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette, useStyles } from '../../theme/ThemeContext';
import { getMaxFontScale, TEXT_VARIANTS } from '../../theme/typography';

/** An outlined text box. It sets no maxLength: text past a limit is kept, for the user to shorten. */
function Input({
  label,
  variant = 'body',
  isInvalid,
  trailing,
  style,
  inputStyle,
  onChange,
  onFocusChange,
  ...props
}) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        placeholderTextColor={palette.subtle}
        cursorColor={palette.brand}
        style={[styles.input, styles[variant], inputStyle]}
        onChangeText={onChange}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        {...props}
      />
      {trailing}
    </View>
  );
}

const createStyles = (palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.control,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.brand },
  invalid: { borderColor: palette.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    color: palette.text,
  },
  // A lineHeight would shift single-line text off centre on iOS.
  body: { fontFamily: TEXT_VARIANTS.body.fontFamily, fontSize: 16 },
  figure: { ...TEXT_VARIANTS.figure, paddingHorizontal: 0, textAlign: 'center' },
});

export default Input;
