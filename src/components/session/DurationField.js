import Field from '../form/Field';
import DurationPicker from './DurationPicker';

function DurationField({ error, ...pickerProps }) {
  return (
    <Field label="Duration" error={error}>
      <DurationPicker isInvalid={Boolean(error)} {...pickerProps} />
    </Field>
  );
}

export default DurationField;
