import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../functions/domain/constants';
import { playSelectionHaptic } from '../../services/haptics';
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

function RpeField({ value, error, onChange }) {
  const palette = usePalette();
  const position = value ?? UNRATED_POSITION;
  const valueText = value === null ? 'Not rated' : formatRpe(value);

  function handleSlide(nextPosition) {
    if (nextPosition === position) return;
    playSelectionHaptic();
    onChange(nextPosition === UNRATED_POSITION ? null : nextPosition);
  }

  return (
    <Card isCompact isInvalid={Boolean(error)} style={layout.tightStack}>
      <View style={[layout.tightRow, styles.heading]}>
        <Overline style={layout.fill}>How hard was it?</Overline>
        <Text variant="figure" tone={value === null ? 'subtle' : 'text'} aria-live="polite">
          {valueText}
        </Text>
      </View>
      <Stepper name="RPE" value={position} min={min} max={max} onChange={onChange}>
        <Slider
          accessibilityLabel="RPE"
          aria-valuenow={position}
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
      </Stepper>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Room for a two-line label, so that the slider stays under the thumb as the words change.
  heading: { minHeight: 34 },
  slider: { flex: 1, height: TOUCH_TARGET },
});

export default RpeField;
