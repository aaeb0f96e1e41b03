import { WELLNESS_ITEMS } from '../../../functions/domain/constants';
import { WELLNESS_LABELS } from '../../../functions/domain/labels';
import { validateCheckIn } from '../../../functions/domain/records/checkIn';
import { getCheckInId } from '../../../functions/domain/wellness';
import FormFooter from '../../components/form/FormFooter';
import ScoreField from '../../components/records/ScoreField';
import Screen from '../../components/screen/Screen';
import SyncStatus from '../../components/sync/SyncStatus';
import Text from '../../components/Text';
import { useAccount } from '../../state/AccountContext';
import { useRecordForm } from '../../hooks/form/useRecordForm';
import { formatDate } from '../../utils/dateText';

const END_WORDS = {
  sleep: { 1: 'Barely slept', 5: 'Slept very well' },
  energy: { 1: 'Drained', 5: 'Full of energy' },
  soreness: { 1: 'Not sore', 5: 'Very sore' },
  mood: { 1: 'Very low', 5: 'Very good' },
  stress: { 1: 'Relaxed', 5: 'Very stressed' },
};

function toValues(checkIn) {
  return Object.fromEntries(WELLNESS_ITEMS.map((item) => [item, checkIn?.[item] ?? null]));
}

function CheckInScreen({ route }) {
  const { date } = route.params;
  const form = useRecordForm({
    collection: 'checkIns',
    recordId: getCheckInId(useAccount().uid, date),
    toValues,
    validate: (values) => validateCheckIn({ ...values, date }, date),
  });

  return (
    <Screen title="Check-in" footer={<FormFooter form={form} />}>
      <Text tone="subtle" isCentered>
        {formatDate(date, 'EEEE d MMMM')}
      </Text>
      {WELLNESS_ITEMS.map((item) => (
        <ScoreField
          key={item}
          label={WELLNESS_LABELS[item]}
          endWords={END_WORDS[item]}
          {...form.bindField(item)}
        />
      ))}
      {form.storedRecord && <SyncStatus record={form.storedRecord} />}
    </Screen>
  );
}

export default CheckInScreen;
