import { View } from 'react-native';
import { playSelectionHaptic } from '../../services/haptics';
import { layout } from '../../theme/layout';
import IconButton from '../IconButton';

/** Minus and plus buttons around `children`. `name` completes their accessible labels. */
function Stepper({ name, value, min, max, style, onChange, children }) {
  function stepValue(step) {
    playSelectionHaptic();
    onChange(value + step);
  }

  return (
    <View style={[layout.row, style]}>
      <IconButton
        icon="remove"
        variant="raised"
        label={`Decrease ${name}`}
        isDisabled={value <= min}
        onPress={() => stepValue(-1)}
      />
      {children}
      <IconButton
        icon="add"
        variant="raised"
        label={`Increase ${name}`}
        isDisabled={value >= max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

export default Stepper;
