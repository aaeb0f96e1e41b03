import { View } from 'react-native';
import { layout } from '../../theme/layout';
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
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={layout.wrappingRow}
      >
        {options.map(({ value: optionValue, ...content }) => (
          <OptionTile
            key={optionValue}
            {...content}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(optionValue)}
            onPress={() => selectValue(optionValue)}
          />
        ))}
      </View>
    </Field>
  );
}

export default TileField;
