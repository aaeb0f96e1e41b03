import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { selectFailedItem } from '../../state/useSyncState';

/**
 * Returns a function that opens the remedy of a failed record, or the whole outbox for a null id.
 * It closes the failure's toast, which would cover the remedy.
 */
export function useOpenRemedy() {
  const navigation = useNavigation();
  const { records } = useAccount();
  const { closeToast } = useFeedback();
  return function openRemedy(recordId) {
    const item = selectFailedItem(records.getState(), recordId);
    const routeName = item?.failure.reason === 'conflict' ? 'Conflict' : 'Outbox';
    closeToast();
    navigation.navigate(routeName, { itemKey: item?.key });
  };
}
