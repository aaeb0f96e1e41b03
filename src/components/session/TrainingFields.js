import { useState } from 'react';
import {
  getSport,
  isTypeOffered,
  listTrainingTypes,
  toTypeFields,
} from '../../../functions/domain/sports';
import { useAccount } from '../../state/AccountContext';
import { findLastTrainingChoices } from '../../utils/sessionValues';
import { listTypeOptions } from '../../utils/sportText';
import FieldError from '../form/FieldError';
import TileField from '../form/TileField';
import RoundsStepper from './RoundsStepper';
import SportChips from './SportChips';

/** The sport, types and rounds of a class. The sport is asked for only if `sports` has several. */
function TrainingFields({ form, sports }) {
  const { records } = useAccount();
  const sport = getSport(form.values);
  const types = listTrainingTypes(form.values);
  const isStoredSession = Boolean(form.values.id);
  const [areTypesChosen, setAreTypesChosen] = useState(isStoredSession);
  const hasSportChoice = sports.length > 1;

  function setTypes(nextTypes) {
    const { judoType, extraTypes } = toTypeFields(nextTypes);
    form.setField('judoType', judoType);
    form.setField('extraTypes', extraTypes);
  }

  function chooseTypes(nextTypes) {
    setAreTypesChosen(true);
    setTypes(nextTypes);
  }

  // Types that the athlete chose carry over. Prefilled types become last time's in the new sport.
  function chooseSport(nextSport) {
    if (nextSport === sport) return;
    const lastChoices = findLastTrainingChoices(records.getState().sessions, nextSport);
    const nextTypes = areTypesChosen ? types : listTrainingTypes(lastChoices);
    form.setField('sport', nextSport);
    setTypes(nextTypes.filter((type) => isTypeOffered(nextSport, type)));
  }

  return (
    <>
      {hasSportChoice && <SportChips sports={sports} value={sport} onChange={chooseSport} />}
      <TileField
        label="Type"
        isLabelHidden={hasSportChoice}
        isMultiple
        options={listTypeOptions(sport)}
        value={types}
        error={form.errors.judoType}
        onChange={chooseTypes}
      >
        <RoundsStepper {...form.bindField('rounds')} />
      </TileField>
      <FieldError message={form.errors.rounds} />
    </>
  );
}

export default TrainingFields;
