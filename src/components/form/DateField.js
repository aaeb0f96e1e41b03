import { View } from 'react-native';
import { layout } from '../../theme/layout';
import ClearButton from './ClearButton';
import DateChip from './DateChip';
import Field from './Field';

function DateField({ label, isOptional, allowsFuture, value, error, onChange }) {
  return (
    <Field label={label} error={error}>
      <View style={layout.wrappingRow}>
        <DateChip
          label={label}
          placeholder="Not set"
          value={value}
          allowsFuture={allowsFuture}
          onChange={onChange}
        />
        {isOptional && value && <ClearButton label={label} onChange={onChange} />}
      </View>
    </Field>
  );
}

export default DateField;
