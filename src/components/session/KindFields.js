import { useState } from 'react';
import { CARDIO_MODE_LABELS } from '../../../functions/domain/labels';
import { getSport } from '../../../functions/domain/sports';
import { useSports } from '../../state/useRecords';
import FocusField from '../focus/FocusField';
import ChoiceField from '../form/ChoiceField';
import DistanceField from './DistanceField';
import ExactTimeField from './ExactTimeField';
import TrainingFields from './TrainingFields';

/** The fields that differ between Training, Gym and Cardio. `hasExactTime` asks for cardio's seconds. */
function KindFields({ form, hasExactTime }) {
  const { kind } = form.values;
  const sport = getSport(form.values);
  // The session's own sport stays on offer even if the athlete has dropped it from their settings.
  const [initialSport] = useState(sport);
  const sports = [...new Set([...useSports(), initialSport, sport])].filter(Boolean);

  if (kind === 'training') return <TrainingFields form={form} sports={sports} />;
  if (kind === 'gym') return <FocusField {...form.bindField('gymFocus')} />;
  return (
    <>
      <ChoiceField label="Type" labels={CARDIO_MODE_LABELS} {...form.bindField('cardioMode')} />
      <DistanceField form={form} />
      {hasExactTime && <ExactTimeField form={form} />}
    </>
  );
}

export default KindFields;
