import { KIND_LABELS } from '../../../functions/domain/labels';
import { LEAVE_OUT } from '../../domain/trainingLog/answers';
import { useForm } from '../../hooks/form/useForm';
import { useSports } from '../../state/useRecords';
import { toActivityValues, validateActivity } from '../../utils/activityValues';
import { formatLeaveOut } from '../../utils/importText';
import { toOptions } from '../../utils/options';
import Button from '../Button';
import SegmentedControl from '../SegmentedControl';
import Sheet from '../Sheet';
import ActivityFields from './ActivityFields';

const KIND_OPTIONS = toOptions(KIND_LABELS);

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
