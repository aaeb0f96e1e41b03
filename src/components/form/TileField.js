import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { toggleValue } from '../../utils/options';
import Field from './Field';
import OptionTile from './OptionTile';

/**
 * `options` is [{ value, label, description?, leading? }]. With `isMultiple`, `value` is an array.
 * `children` fill one more cell after the tiles.
 */
function TileField({
  label,
  isLabelHidden,
  hint,
  options,
  isMultiple,
  value,
  error,
  onChange,
  children,
}) {
  const selectedValues = isMultiple ? value : [value];

  function selectValue(optionValue) {
    onChange(isMultiple ? toggleValue(value, optionValue) : optionValue);
  }

  return (
    <Field label={isLabelHidden ? null : label} hint={hint} error={error}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
        {options.map(({ value: optionValue, ...content }) => (
          <View key={optionValue} style={styles.cell}>
            <OptionTile
              {...content}
              role={isMultiple ? 'checkbox' : 'radio'}
              isSelected={selectedValues.includes(optionValue)}
              onPress={() => selectValue(optionValue)}
            />
          </View>
        ))}
        {children && <View style={styles.cell}>{children}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // Half a row, or all of it if the text needs the room.
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: SPACING.xs },
});

export default TileField;
