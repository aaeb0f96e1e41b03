import {
  CARDIO_MODE_LABELS,
  FOCUS_LABELS,
  KIND_LABELS,
  SPORT_LABELS,
} from '../../../functions/domain/labels';
import { getTrainingTypeLabels } from '../../../functions/domain/sports';
import { LEAVE_OUT } from '../../domain/trainingLog/answers';
import { useForm } from '../../hooks/form/useForm';
import { useSports } from '../../state/useRecords';
import { toActivityValues, validateActivity } from '../../utils/activityValues';
import { formatLeaveOut } from '../../utils/importText';
import { toOptions } from '../../utils/options';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import ChoiceField from '../form/ChoiceField';
import Field from '../form/Field';
import SegmentedControl from '../SegmentedControl';
import Sheet from '../Sheet';

const KIND_OPTIONS = toOptions(KIND_LABELS);

function MultipleChoiceField({ label, labels, error, ...chipProps }) {
  return (
    <Field label={label} error={error}>
      <ChipGroup label={label} options={toOptions(labels)} isMultiple {...chipProps} />
    </Field>
  );
}

function ActivityFields({ form: { values, errors, bindField } }) {
  if (values.kind === 'gym')
    return <MultipleChoiceField label="Focus" labels={FOCUS_LABELS} {...bindField('gymFocus')} />;
  if (values.kind === 'cardio')
    return <ChoiceField label="Type" labels={CARDIO_MODE_LABELS} {...bindField('cardioMode')} />;
  return (
    <>
      <ChoiceField label="Sport" labels={SPORT_LABELS} {...bindField('sport')} />
      <MultipleChoiceField
        label="Type"
        labels={getTrainingTypeLabels(values.sport)}
        {...bindField('types')}
        error={errors.judoType}
      />
    </>
  );
}

/** Asks what kind of session the rows of `activity` are. */
function ActivitySheet({ activity, onAnswer, onClose }) {
  const [defaultSport] = useSports();

  function submitAnswer(answer) {
    onClose();
    onAnswer({ [activity.id]: answer });
  }

  const form = useForm({
    initialValues: toActivityValues(activity.choices, defaultSport),
    validate: validateActivity,
    onSubmit: submitAnswer,
  });

  return (
    <Sheet title={activity.name} onClose={onClose}>
      <SegmentedControl label="Kind" options={KIND_OPTIONS} {...form.bindField('kind')} />
      <ActivityFields form={form} />
      <Button label="Done" onPress={form.submit} />
      <Button
        variant="link"
        label={formatLeaveOut(activity.rowCount)}
        onPress={() => submitAnswer(LEAVE_OUT)}
      />
    </Sheet>
  );
}

export default ActivitySheet;
