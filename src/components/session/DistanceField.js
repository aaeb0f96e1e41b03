import { parseDistanceKm, splitDistanceText } from '../../../functions/domain/parsing';
import { DISTANCE_UNITS } from '../../../functions/domain/units';
import { getLikelyShortUnit } from '../../domain/unlikelyValues';
import { useUnits } from '../../state/useRecords';
import { getDistanceInput } from '../../utils/cardioValues';
import { formatDistanceInUnit } from '../../utils/distanceText';
import Button from '../Button';
import Field from '../form/Field';
import QuantityInput from '../form/QuantityInput';

// Tracks and rowing machines are metric in every country.
const UNIT_CHOICES = { metric: ['km', 'm'], imperial: ['mi', 'yd', 'm'] };

function toUnitOption(unit) {
  return { value: unit, label: unit, accessibleLabel: DISTANCE_UNITS[unit].name };
}

function DistanceField({ form }) {
  const units = useUnits();
  const { text, unit } = getDistanceInput(form.values, units);
  const typedDistance = splitDistanceText(text, unit);
  const error = form.errors.distanceKm;
  // A number such as 1500 is refused in kilometres before a save can ask about it.
  const shortUnit = getLikelyShortUnit(form.values.cardioMode, units);
  const likelyKm = error ? parseDistanceKm(text, shortUnit).value : undefined;

  function setDistance(nextText, nextUnit) {
    form.setField('distanceKm', nextText);
    form.setField('distanceUnit', nextUnit);
  }

  function chooseUnit(nextUnit) {
    if (nextUnit !== typedDistance.unit) setDistance(typedDistance.numberText || text, nextUnit);
  }

  return (
    <Field label="Distance" error={error}>
      <QuantityInput
        label={`Distance in ${unit}`}
        value={text}
        unit={typedDistance.unit}
        unitOptions={UNIT_CHOICES[units].map(toUnitOption)}
        isInvalid={Boolean(error)}
        onChange={(nextText) => setDistance(nextText, unit)}
        onUnitChange={chooseUnit}
      />
      {likelyKm > 0 && (
        <Button
          variant="compact"
          label={`Did you mean ${formatDistanceInUnit(likelyKm, shortUnit)}?`}
          onPress={() => chooseUnit(shortUnit)}
        />
      )}
    </Field>
  );
}

export default DistanceField;
