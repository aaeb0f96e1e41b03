import { StyleSheet, View } from 'react-native';
import { parseDistanceKm, splitDistanceText } from '../../../functions/domain/parsing';
import { DISTANCE_UNITS } from '../../../functions/domain/units';
import { getLikelyShortUnit } from '../../domain/unlikelyValues';
import { useUnits } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { getDistanceInput } from '../../utils/cardioValues';
import { formatDistanceInUnit } from '../../utils/distanceText';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import Field from '../form/Field';
import Input from '../form/Input';

// Tracks and rowing machines are metric in every country.
const UNIT_CHOICES = { metric: ['km', 'm'], imperial: ['mi', 'yd', 'm'] };

function toUnitOption(unit) {
  return { value: unit, label: unit, accessibleLabel: DISTANCE_UNITS[unit].name };
}

/** A decimal keypad has no letters, so the unit can be tapped as well as typed. */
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
      <View style={[layout.wrappingRow, styles.row]}>
        <Input
          label={`Distance in ${unit}`}
          placeholder="Optional"
          inputMode="decimal"
          returnKeyType="done"
          value={text}
          isInvalid={Boolean(error)}
          style={styles.input}
          onChange={(nextText) => setDistance(nextText, unit)}
        />
        <ChipGroup
          label="Unit"
          options={UNIT_CHOICES[units].map(toUnitOption)}
          value={typedDistance.unit}
          onChange={chooseUnit}
        />
      </View>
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

const styles = StyleSheet.create({
  row: { alignItems: 'center' },
  input: { flexGrow: 1, flexBasis: 110 },
});

export default DistanceField;
