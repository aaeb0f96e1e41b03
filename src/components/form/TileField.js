import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import Field from './Field';
import OptionTile from './OptionTile';

/** `options` is [{ value, label, description?, leading? }]. With `isMultiple`, `value` is an array. */
function TileField({ label, hint, options, isMultiple, value, error, onChange }) {
  const selectedValues = isMultiple ? value : [value];

  function selectValue(optionValue) {
    if (!isMultiple) onChange(optionValue);
    else if (value.includes(optionValue)) onChange(value.filter((other) => other !== optionValue));
    else onChange([...value, optionValue]);
  }

  return (
    <Field label={label} hint={hint} error={error}>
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
