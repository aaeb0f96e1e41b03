import { useNavigation } from '@react-navigation/native';
import { toLocalDate } from '../../../functions/domain/dates';
import { getCheckInId } from '../../../functions/domain/wellness';
import { useExclusiveAction } from '../../hooks/ui/useExclusiveAction';
import { useAccount } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { formatDate } from '../../utils/dateText';
import Button from '../Button';

const FORM_ROUTES = {
  sessions: 'SessionForm',
  injuries: 'InjuryForm',
  competitions: 'CompetitionForm',
};

/** Corrects the refused value of `item`. A date that no form can change is set from the server's clock. */
function CorrectionButton({ item }) {
  const { key, collection, id, record, failure } = item;
  const navigation = useNavigation();
  const { uid, records } = useAccount();
  const { confirmAction } = useFeedback();
  const isDateRefused = failure.reason === 'future-date';

  // A check-in's id holds its date, so it moves by being saved again.
  async function moveCheckIn() {
    const date = toLocalDate(failure.serverTime);
    const isReplacing = records.getState().checkIns.some((checkIn) => checkIn.date === date);
    const isConfirmed = await confirmAction({
      title: `Move to ${formatDate(date, 'EEEE d MMMM')}?`,
      message: isReplacing
        ? 'It replaces the check-in that you have for that day.'
        : 'It becomes your check-in for that day.',
      confirmLabel: 'Move',
      variant: 'primary',
    });
    if (!isConfirmed) return;
    await records.saveRecord(collection, { ...record, id: getCheckInId(uid, date), date });
    await records.discardItem(key);
  }

  const openForm = () => navigation.navigate(FORM_ROUTES[collection], { recordId: id });
  const correctItem = useExclusiveAction(collection === 'checkIns' ? moveCheckIn : openForm);

  if (!isDateRefused && !FORM_ROUTES[collection]) return null;
  return (
    <Button
      variant="compact"
      label={isDateRefused ? 'Correct the date' : 'Edit'}
      onPress={correctItem}
    />
  );
}

export default CorrectionButton;
