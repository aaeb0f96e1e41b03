import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../functions/domain/constants';
import { playSelectionHaptic } from '../../services/haptics';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useHasLargeText } from '../../hooks/ui/useHasLargeText';
import { layout } from '../../theme/layout';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { formatRpe, RPE_VALUES } from '../../utils/sessionText';
import Card from '../Card';
import FieldError from '../form/FieldError';
import Overline from '../Overline';
import Text from '../Text';

const { min, max } = LIMITS.rpe;
const UNRATED_POSITION = min - 1;
const THUMB_SIZE = 28;
const STOP_LINE_HEIGHT = 24;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function Stops({ value, onChange }) {
  const [pressedRpe, setPressedRpe] = useState(null);
  return (
    <View style={styles.stops}>
      {RPE_VALUES.map((rpe) => (
        <Text
          key={rpe}
          variant="figure"
          tone={rpe === pressedRpe || rpe === value ? 'brand' : 'subtle'}
          isCentered
          suppressHighlighting
          style={styles.stop}
          onPressIn={() => setPressedRpe(rpe)}
          onPressOut={() => setPressedRpe(null)}
          onPress={() => onChange(rpe)}
        >
          {rpe}
        </Text>
      ))}
    </View>
  );
}

/** A slider with numbered stops. A screen reader gets both as one adjustable control. */
function RpeField({ value, isEstimated, error, onChange }) {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const position = value ?? UNRATED_POSITION;
  const valueText =
    value === null ? 'Not rated' : formatRpe({ rpe: value, isRpeEstimated: isEstimated });
  useAnnouncement(valueText);

  function chooseRpe(rpe) {
    // Choosing the estimated value confirms it as a rating.
    if (rpe === value && !isEstimated) return;
    playSelectionHaptic();
    onChange(rpe);
  }

  function handleAdjust({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    chooseRpe(Math.min(max, Math.max(min, position + step)));
  }

  // While unrated the thumb rests at 1, where a touch fires only onSlidingComplete.
  return (
    <Card isCompact isInvalid={Boolean(error)} style={styles.card}>
      <View style={!hasLargeText && [layout.tightRow, styles.heading]}>
        <Overline style={!hasLargeText && layout.fill}>How hard was it?</Overline>
        <Text variant="figure" tone={value === null ? 'subtle' : 'text'}>
          {valueText}
        </Text>
      </View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="RPE"
        aria-valuemin={UNRATED_POSITION}
        aria-valuemax={max}
        aria-valuenow={position}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        style={styles.scale}
        onAccessibilityAction={handleAdjust}
      >
        <View aria-hidden>
          <View style={styles.track}>
            <Slider
              minimumValue={min}
              maximumValue={max}
              step={1}
              tapToSeek
              value={value ?? min}
              thumbSize={THUMB_SIZE}
              thumbTintColor={value === null ? palette.control : palette.text}
              minimumTrackTintColor={palette.brand}
              maximumTrackTintColor={palette.control}
              style={styles.slider}
              onValueChange={chooseRpe}
              onSlidingComplete={chooseRpe}
            />
          </View>
          <Stops value={value} onChange={chooseRpe} />
        </View>
      </View>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  // Room for a two-line label, so that the slider stays under the thumb as the words change.
  heading: { minHeight: 34 },
  scale: { marginHorizontal: -SPACING.sm },
  // Half a stop on each side, less half the thumb, centres the thumb over each number.
  track: { paddingHorizontal: `${50 / RPE_VALUES.length}%` },
  // The library styles only a wrapper. As a row, it stretches the native slider to this height.
  slider: { flexDirection: 'row', height: TOUCH_TARGET, marginHorizontal: -THUMB_SIZE / 2 },
  stops: { flexDirection: 'row', marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  stop: {
    flex: 1,
    paddingVertical: (TOUCH_TARGET - STOP_LINE_HEIGHT) / 2,
    fontSize: 20,
    lineHeight: STOP_LINE_HEIGHT,
  },
});

export default RpeField;
