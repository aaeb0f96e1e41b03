import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import Chip from '../Chip';
import Field from '../form/Field';
import MinutesInput from './MinutesInput';

const COMMON_DURATIONS = {
  training: ['45', '60', '90', '120'],
  gym: ['30', '45', '60', '90'],
  cardio: ['20', '30', '45', '60'],
};

function DurationField({ kind, value, error, onChange }) {
  return (
    <Field label="Duration in minutes" error={error}>
      <View style={layout.wrappingRow}>
        <MinutesInput value={value} isInvalid={Boolean(error)} onChange={onChange} />
        {COMMON_DURATIONS[kind].map((duration) => (
          <Chip
            key={duration}
            label={duration}
            accessibleLabel={`${duration} minutes`}
            isSelected={duration === value.trim()}
            style={styles.chip}
            onPress={() => onChange(duration)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, maxWidth: 72, paddingHorizontal: 4 },
});

export default DurationField;
