import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { toOptions } from '../../utils/options';
import ChipGroup from '../ChipGroup';
import ClearButton from './ClearButton';
import Field from './Field';

/** A single choice among the keys of `labels`. */
function ChoiceField({ label, labels, isOptional, value, error, onChange }) {
  return (
    <Field label={label} error={error}>
      <View style={layout.wrappingRow}>
        <View style={styles.choices}>
          <ChipGroup label={label} options={toOptions(labels)} value={value} onChange={onChange} />
        </View>
        {isOptional && value && <ClearButton label={label} onChange={onChange} />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  choices: { maxWidth: '100%' },
});

export default ChoiceField;
