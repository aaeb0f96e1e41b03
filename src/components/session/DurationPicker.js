import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { LIMITS } from '../../../functions/domain/constants';
import { parseDurationMin } from '../../../functions/domain/parsing';
import { DURATION_STEP_MIN } from '../../domain/durationSuggestions';
import { layout } from '../../theme/layout';
import { TOUCH_TARGET } from '../../theme/metrics';
import { usePalette, useStyles } from '../../theme/ThemeContext';
import { getMaxFontScale, TEXT_VARIANTS } from '../../theme/typography';
import Chip from '../Chip';
import Stepper from '../form/Stepper';
import Text from '../Text';

/** The input extends under the unit, so that a tap on either one focuses it. */
function MinutesFigure({ value, isInvalid, onChange }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.figure}>
      <TextInput
        aria-label="Duration in minutes"
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        placeholder="–"
        placeholderTextColor={palette.subtle}
        cursorColor={palette.brand}
        maxFontSizeMultiplier={getMaxFontScale('figure')}
        value={value}
        style={[styles.input, isInvalid && styles.invalidInput]}
        onChangeText={onChange}
      />
      <View aria-hidden style={styles.unit}>
        <Text variant="figure">min</Text>
      </View>
    </View>
  );
}

/** Suggested durations, and a figure to step or type. `value` is text, `suggestions` likeliest first. */
function DurationPicker({ suggestions, value, isInvalid, onChange }) {
  const styles = useStyles(createStyles);
  const durationMin = parseDurationMin(value).value;
  const ascendingSuggestions = [...suggestions].sort((first, second) => first - second);

  function chooseDuration(nextDurationMin) {
    Keyboard.dismiss();
    onChange(String(nextDurationMin));
  }

  return (
    <View style={layout.stack}>
      <View role="radiogroup" aria-label="Likely durations" style={styles.chips}>
        {ascendingSuggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            role="radio"
            aria-checked={suggestion === durationMin}
            isSelected={suggestion === durationMin}
            label={String(suggestion)}
            accessibleLabel={`${suggestion} minutes`}
            style={styles.chip}
            onPress={() => chooseDuration(suggestion)}
          />
        ))}
      </View>
      <Stepper
        name="duration"
        value={durationMin ?? suggestions[0]}
        min={DURATION_STEP_MIN}
        max={LIMITS.durationMin.max}
        step={DURATION_STEP_MIN}
        onChange={chooseDuration}
      >
        <MinutesFigure value={value} isInvalid={isInvalid} onChange={onChange} />
      </Stepper>
    </View>
  );
}

const createStyles = (palette) => ({
  chips: { flexDirection: 'row', gap: 6 },
  chip: { flex: 1, paddingHorizontal: 0 },
  figure: { flex: 1, justifyContent: 'center' },
  unit: { position: 'absolute', left: '50%', pointerEvents: 'none' },
  input: {
    ...TEXT_VARIANTS.figure,
    width: '100%',
    minHeight: TOUCH_TARGET,
    paddingVertical: 0,
    paddingRight: '53%',
    textAlign: 'right',
    color: palette.text,
  },
  invalidInput: { color: palette.bad },
});

export default memo(DurationPicker, isDeepEqual);
