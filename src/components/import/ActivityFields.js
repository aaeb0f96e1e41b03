import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARDIO_MODE_LABELS, FOCUS_LABELS, SPORT_LABELS } from '../../../functions/domain/labels';
import { getTrainingTypeLabels } from '../../../functions/domain/sports';
import { useSports } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { toOptions } from '../../utils/options';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import ChoiceField from '../form/ChoiceField';
import Field from '../form/Field';

const SPORT_OPTIONS = toOptions(SPORT_LABELS);

function MultipleChoiceField({ label, labels, error, ...chipProps }) {
  return (
    <Field label={label} error={error}>
      <ChipGroup label={label} options={toOptions(labels)} isMultiple {...chipProps} />
    </Field>
  );
}

/** Offers the athlete's own sports, and the rest on request. */
function SportField({ value, onChange }) {
  const ownSports = useSports();
  const [options, setOptions] = useState(() =>
    SPORT_OPTIONS.filter((option) => [value, ...ownSports].includes(option.value)),
  );
  return (
    <Field label="Sport">
      <View style={layout.wrappingRow}>
        <View style={styles.chips}>
          <ChipGroup label="Sport" options={options} value={value} onChange={onChange} />
        </View>
        {options.length < SPORT_OPTIONS.length && (
          <Button variant="link" label="More sports" onPress={() => setOptions(SPORT_OPTIONS)} />
        )}
      </View>
    </Field>
  );
}

/** The choices of the kind in `form`, whose values are those of toActivityValues. */
function ActivityFields({ form: { values, errors, bindField, setField } }) {
  if (values.kind === 'gym')
    return <MultipleChoiceField label="Focus" labels={FOCUS_LABELS} {...bindField('gymFocus')} />;
  if (values.kind === 'cardio')
    return <ChoiceField label="Type" labels={CARDIO_MODE_LABELS} {...bindField('cardioMode')} />;

  // The reader proposes 'other' for an unknown type, so a named type replaces it.
  function chooseTypes(types) {
    setField('types', types.length > 1 && types[0] === 'other' ? types.slice(1) : types);
  }

  return (
    <>
      <SportField {...bindField('sport')} />
      <MultipleChoiceField
        label="Type"
        labels={getTrainingTypeLabels(values.sport)}
        value={values.types}
        error={errors.judoType}
        onChange={chooseTypes}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { maxWidth: '100%' },
});

export default ActivityFields;
