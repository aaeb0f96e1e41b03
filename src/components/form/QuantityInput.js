import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import ChipGroup from '../ChipGroup';
import Input from './Input';

/**
 * An optional number beside its unit. A decimal keypad has no letters, so the unit can be tapped as
 * well as typed. `unitOptions` are the options of a ChipGroup.
 */
function QuantityInput({ unit, unitOptions, onUnitChange, ...inputProps }) {
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      <Input
        placeholder="Optional"
        inputMode="decimal"
        returnKeyType="done"
        style={styles.input}
        {...inputProps}
      />
      <ChipGroup label="Unit" options={unitOptions} value={unit} onChange={onUnitChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center' },
  input: { flexGrow: 1, flexBasis: 110 },
});

export default QuantityInput;
