import { describeError } from '../../utils/errorMessages';
import { useAccount } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';

/** Returns a function that saves a patch of the user document and shows a toast on failure. */
export function useSaveSettings() {
  const { records } = useAccount();
  const { showToast } = useFeedback();
  return (patch) =>
    records
      .saveSettings(patch)
      .catch((error) => showToast({ message: describeError(error), tone: 'bad' }));
}
