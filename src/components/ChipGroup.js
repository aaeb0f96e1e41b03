import { View } from 'react-native';
import { layout } from '../theme/layout';
import { toggleValue } from '../utils/options';
import Chip from './Chip';

/** A choice among `options`: [{ value, label }]. With `isMultiple`, `value` is an array. */
function ChipGroup({ label, options, isMultiple, value, onChange }) {
  const selectedValues = isMultiple ? value : [value];
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={layout.wrappingRow}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role={isMultiple ? 'checkbox' : 'radio'}
          aria-checked={selectedValues.includes(option.value)}
          isSelected={selectedValues.includes(option.value)}
          label={option.label}
          accessibleLabel={option.accessibleLabel}
          onPress={() => onChange(isMultiple ? toggleValue(value, option.value) : option.value)}
        />
      ))}
    </View>
  );
}

export default ChipGroup;
