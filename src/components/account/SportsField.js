import { SPORTS } from '../../../functions/domain/constants';
import { SPORT_LABELS } from '../../../functions/domain/labels';
import { toOptions } from '../../utils/options';
import ChipGroup from '../ChipGroup';
import Field from '../form/Field';

const LABEL = 'Your sports';
const SPORT_OPTIONS = toOptions(SPORT_LABELS);

/** `onChange` receives the chosen sports in the order of SPORTS. */
function SportsField({ value, error, onChange }) {
  return (
    <Field label={LABEL} hint="Pick all that you train." error={error}>
      <ChipGroup
        label={LABEL}
        isMultiple
        options={SPORT_OPTIONS}
        value={value}
        onChange={(chosenSports) =>
          onChange(SPORTS.filter((sport) => chosenSports.includes(sport)))
        }
      />
    </Field>
  );
}

export default SportsField;
