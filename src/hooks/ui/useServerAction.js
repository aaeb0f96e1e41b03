import { OFFLINE_MESSAGE } from '../../utils/errorMessages';
import { useFeedback } from '../../state/FeedbackContext';
import { useIsOnline } from '../../state/ServicesContext';
import { useAsyncAction } from './useAsyncAction';

/** Like useAsyncAction, after a `confirmation` dialog. Offline, it refuses before asking. */
export function useServerAction(confirmation, action) {
  const { confirmAction, showToast } = useFeedback();
  const isOnline = useIsOnline();
  const [runAction, isRunning] = useAsyncAction(action);

  async function confirmAndRun() {
    if (!isOnline) showToast({ message: OFFLINE_MESSAGE, tone: 'bad' });
    else if (await confirmAction(confirmation)) await runAction();
  }

  return [confirmAndRun, isRunning];
}
