import { STORAGE_MESSAGE } from '../../utils/errorMessages';
import { useAccount } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';

/** Returns a function that saves a patch of the user document and shows a toast on failure. */
export function useSaveSettings() {
  const { records } = useAccount();
  const { showToast } = useFeedback();
  return (patch) =>
    records.saveSettings(patch).catch(() => showToast({ message: STORAGE_MESSAGE, tone: 'bad' }));
}
