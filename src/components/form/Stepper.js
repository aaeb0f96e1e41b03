import { View } from 'react-native';
import { playSelectionHaptic } from '../../services/haptics';
import { layout } from '../../theme/layout';
import IconButton from '../IconButton';

/** Minus and plus buttons around `children`. `name` completes their accessible labels. */
function Stepper({ name, value, min, max, step = 1, style, onChange, children }) {
  function stepValue(change) {
    playSelectionHaptic();
    onChange(Math.min(max, Math.max(min, value + change)));
  }

  return (
    <View style={[layout.row, style]}>
      <IconButton
        icon="remove"
        variant="raised"
        label={`Decrease ${name}`}
        isDisabled={value <= min}
        onPress={() => stepValue(-step)}
      />
      {children}
      <IconButton
        icon="add"
        variant="raised"
        label={`Increase ${name}`}
        isDisabled={value >= max}
        onPress={() => stepValue(step)}
      />
    </View>
  );
}

export default Stepper;
