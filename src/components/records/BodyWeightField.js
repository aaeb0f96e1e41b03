import { useState } from 'react';
import { splitWeightText } from '../../../functions/domain/bodyWeight';
import { UNITS_BY_SYSTEM, WEIGHT_UNITS } from '../../../functions/domain/units';
import { useUnits } from '../../state/useRecords';
import { getWeightInput } from '../../utils/weightText';
import Field from '../form/Field';
import QuantityInput from '../form/QuantityInput';

const UNIT_OPTIONS = Object.entries(WEIGHT_UNITS).map(([unit, { name }]) => ({
  value: unit,
  label: unit,
  accessibleLabel: name,
}));

function BodyWeightField({ form }) {
  const [displayUnit, setDisplayUnit] = useState(UNITS_BY_SYSTEM[useUnits()].weight);
  const { text, unit } = getWeightInput(form.values, displayUnit);
  const typedWeight = splitWeightText(text, unit);
  const error = form.errors.weightKg;

  function setWeight(nextText, nextUnit) {
    form.setField('weightKg', nextText);
    form.setField('weightUnit', nextUnit);
  }

  // A typed number takes the new unit. A stored weight is converted, and keeps its value.
  function chooseUnit(nextUnit) {
    if (form.values.weightUnit) setWeight(typedWeight.numberText || text, nextUnit);
    else setDisplayUnit(nextUnit);
  }

  return (
    <Field label="Body weight" hint="If you’re in a team, your coach sees it." error={error}>
      <QuantityInput
        label={`Body weight in ${unit}`}
        value={text}
        unit={typedWeight.unit}
        unitOptions={UNIT_OPTIONS}
        isInvalid={Boolean(error)}
        onChange={(nextText) => setWeight(nextText, unit)}
        onUnitChange={chooseUnit}
      />
    </Field>
  );
}

export default BodyWeightField;
