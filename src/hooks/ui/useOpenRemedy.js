import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../state/AccountContext';
import { selectFailedItem } from '../../state/useSyncState';

/** Returns a function that opens the remedy of a failed record, or the whole outbox for a null id. */
export function useOpenRemedy() {
  const navigation = useNavigation();
  const { records } = useAccount();
  return function openRemedy(recordId) {
    const item = selectFailedItem(records.getState(), recordId);
    const routeName = item?.failure.reason === 'conflict' ? 'Conflict' : 'Outbox';
    navigation.navigate(routeName, { itemKey: item?.key });
  };
}
