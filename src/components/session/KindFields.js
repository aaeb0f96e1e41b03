import { CARDIO_MODE_LABELS, JUDO_TYPE_LABELS } from '../../../functions/domain/labels';
import { toOptions } from '../../utils/options';
import FocusField from '../focus/FocusField';
import ChoiceField from '../form/ChoiceField';
import TextField from '../form/TextField';
import TileField from '../form/TileField';

const JUDO_TYPE_MEANINGS = {
  randori: 'Free sparring',
  uchikomi: 'Throw-entry reps',
  newaza: 'Groundwork',
  technique: 'Learning and drilling',
  other: 'A mix, or another sport',
};

const JUDO_TYPE_OPTIONS = toOptions(JUDO_TYPE_LABELS).map((option) => ({
  ...option,
  description: JUDO_TYPE_MEANINGS[option.value],
}));

/** The fields that differ between Training, Gym and Cardio. */
function KindFields({ form }) {
  const { kind } = form.values;
  if (kind === 'training')
    return <TileField label="Type" options={JUDO_TYPE_OPTIONS} {...form.bindField('judoType')} />;
  if (kind === 'gym') return <FocusField {...form.bindField('gymFocus')} />;
  return (
    <>
      <ChoiceField label="Type" labels={CARDIO_MODE_LABELS} {...form.bindField('cardioMode')} />
      <TextField
        label="Distance in km"
        placeholder="Optional"
        inputMode="decimal"
        returnKeyType="done"
        {...form.bindField('distanceKm')}
      />
    </>
  );
}

export default KindFields;
