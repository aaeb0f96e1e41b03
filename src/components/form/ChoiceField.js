import { toOptions } from '../../utils/options';
import ChipGroup from '../ChipGroup';
import Field from './Field';

/** A single choice among the keys of `labels`. */
function ChoiceField({ label, labels, value, error, onChange }) {
  return (
    <Field label={label} error={error}>
      <ChipGroup label={label} options={toOptions(labels)} value={value} onChange={onChange} />
    </Field>
  );
}

export default ChoiceField;
