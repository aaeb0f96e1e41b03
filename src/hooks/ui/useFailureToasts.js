import { useEffect } from 'react';
import { describeError, STORAGE_MESSAGE } from '../../utils/errorMessages';
import { describeFailedItems } from '../../utils/recordText';
import { useAccount, useAccountManager } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { selectFailedItems } from '../../state/useRecords';

/** Shows a toast when the server rejects an outbox item, or a local store cannot be written. */
export function useFailureToasts() {
  const { records, live, preferences } = useAccount();
  const { device } = useAccountManager();
  const { showToast } = useFeedback();

  useEffect(() => {
    function retryItems(items) {
      Promise.all(items.map(({ key }) => records.retryItem(key))).catch((error) =>
        showToast({ message: describeError(error), tone: 'bad' }),
      );
    }

    return records.subscribe((state, previousState) => {
      const failedItems = selectFailedItems(state);
      if (failedItems.length <= selectFailedItems(previousState).length) return;
      const retryableItems = failedItems.filter((item) => item.failure !== 'deleted');
      showToast({
        message: `${describeFailedItems(failedItems)}. Nothing is lost.`,
        tone: 'bad',
        action: retryableItems.length > 0 && {
          label: 'Retry',
          onPress: () => retryItems(retryableItems),
        },
      });
    });
  }, [records, showToast]);

  useEffect(() => {
    const unsubscribers = [device, live, preferences].map((store) =>
      store.subscribe((state, previousState) => {
        if (state.storageError === previousState.storageError) return;
        showToast({ message: STORAGE_MESSAGE, tone: 'bad' });
      }),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [device, live, preferences, showToast]);
}
