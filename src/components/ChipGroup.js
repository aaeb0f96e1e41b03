import { View } from 'react-native';
import { layout } from '../theme/layout';
import Chip from './Chip';

/** A single choice among `options`: [{ value, label }]. */
function ChipGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrappingRow}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          isSelected={option.value === value}
          label={option.label}
          accessibleLabel={option.accessibleLabel}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export default ChipGroup;
