import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../functions/domain/constants';
import { playSelectionHaptic } from '../../services/haptics';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { layout } from '../../theme/layout';
import { TOUCH_TARGET } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { formatRpe } from '../../utils/sessionText';
import Card from '../Card';
import FieldError from '../form/FieldError';
import Stepper from '../form/Stepper';
import Overline from '../Overline';
import Text from '../Text';

const { min, max } = LIMITS.rpe;
// The thumb rests one step left of the scale until the session is rated.
const UNRATED_POSITION = min - 1;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function RpeField({ value, error, onChange }) {
  const palette = usePalette();
  const position = value ?? UNRATED_POSITION;
  const valueText = value === null ? 'Not rated' : formatRpe(value);
  useAnnouncement(valueText);

  function handleSlide(nextPosition) {
    if (nextPosition === position) return;
    playSelectionHaptic();
    onChange(nextPosition === UNRATED_POSITION ? null : nextPosition);
  }

  function handleAdjust({ nativeEvent }) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    handleSlide(Math.min(max, Math.max(min, position + step)));
  }

  return (
    <Card isCompact isInvalid={Boolean(error)} style={layout.tightStack}>
      <View style={[layout.tightRow, styles.heading]}>
        <Overline style={layout.fill}>How hard was it?</Overline>
        <Text variant="figure" tone={value === null ? 'subtle' : 'text'}>
          {valueText}
        </Text>
      </View>
      <Stepper name="RPE" value={position} min={min} max={max} onChange={onChange}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="RPE"
          aria-valuemin={UNRATED_POSITION}
          aria-valuemax={max}
          aria-valuenow={position}
          aria-valuetext={valueText}
          accessibilityActions={ADJUST_ACTIONS}
          style={layout.fill}
          onAccessibilityAction={handleAdjust}
        >
          <Slider
            aria-hidden

            minimumValue={UNRATED_POSITION}
            maximumValue={max}
            step={1}
            tapToSeek
            value={position}
            thumbSize={28}
            thumbTintColor={value === null ? palette.control : palette.text}
            minimumTrackTintColor={palette.brand}
            maximumTrackTintColor={palette.control}
            style={styles.slider}
            onValueChange={handleSlide}
          />
        </View>
      </Stepper>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Room for a two-line label, so that the slider stays under the thumb as the words change.
  heading: { minHeight: 34 },
  // The library styles only a wrapper. As a row, it stretches the native slider to this height.
  slider: { flexDirection: 'row', height: TOUCH_TARGET },
});

export default RpeField;
