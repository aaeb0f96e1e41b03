import { WELLNESS_ITEMS } from '../../../functions/domain/constants';
import { toLocalDate } from '../../../functions/domain/dates';
import { WELLNESS_LABELS } from '../../../functions/domain/labels';
import { toCheckInValues, validateCheckIn } from '../../../functions/domain/records/checkIn';
import { getCheckInId } from '../../../functions/domain/wellness';
import DeleteButton from '../../components/DeleteButton';
import FormFooter from '../../components/form/FormFooter';
import BodyWeightField from '../../components/records/BodyWeightField';
import ScoreField from '../../components/records/ScoreField';
import Screen from '../../components/screen/Screen';
import SyncFailureCard from '../../components/sync/SyncFailureCard';
import SyncStatus from '../../components/sync/SyncStatus';
import Text from '../../components/Text';
import { useAccount } from '../../state/AccountContext';
import { useToday } from '../../state/ClockContext';
import { useRecordForm } from '../../hooks/form/useRecordForm';
import { formatNearDate } from '../../utils/dateText';

const END_WORDS = {
  sleep: { 1: 'Barely slept', 5: 'Slept very well' },
  energy: { 1: 'Drained', 5: 'Full of energy' },
  soreness: { 1: 'Not sore', 5: 'Very sore' },
  mood: { 1: 'Very low', 5: 'Very good' },
  stress: { 1: 'Relaxed', 5: 'Very stressed' },
};
const NEW_CHECK_IN = Object.fromEntries(WELLNESS_ITEMS.map((item) => [item, null]));

function CheckInScreen({ navigation, route }) {
  const { date } = route.params;
  const today = useToday();

  // Home shows only today's check-in, so one that is saved after midnight opens the history.
  function showSavedCheckIn() {
    if (date === toLocalDate(Date.now())) navigation.goBack();
    else navigation.popTo('CheckIns');
  }

  const form = useRecordForm({
    collection: 'checkIns',
    recordId: getCheckInId(useAccount().uid, date),
    toValues: (checkIn) => toCheckInValues(checkIn ?? NEW_CHECK_IN),
    validate: (values) => validateCheckIn({ ...values, date }, date),
    onSaved: showSavedCheckIn,
  });

  return (
    <Screen
      title="Check-in"
      headerAction={form.storedRecord && <DeleteButton onPress={form.deleteRecord} />}
      footer={<FormFooter form={form} />}
    >
      {form.storedRecord && <SyncFailureCard record={form.storedRecord} />}
      <Text tone="subtle" isCentered>
        {formatNearDate(date, today, 'EEEE d MMMM')}
      </Text>
      {WELLNESS_ITEMS.map((item) => (
        <ScoreField
          key={item}
          label={WELLNESS_LABELS[item]}
          endWords={END_WORDS[item]}
          {...form.bindField(item)}
        />
      ))}
      <BodyWeightField form={form} />
      {form.storedRecord && <SyncStatus record={form.storedRecord} />}
    </Screen>
  );
}

export default CheckInScreen;
