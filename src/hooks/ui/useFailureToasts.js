import { useEffect, useEffectEvent } from 'react';
import { STORAGE_MESSAGE } from '../../utils/errorMessages';
import { describeFailedItems } from '../../utils/failureText';
import { useAccount, useAccountManager } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { selectFailedItems } from '../../state/useSyncState';
import { useExclusiveAction } from './useExclusiveAction';
import { useOpenRemedy } from './useOpenRemedy';

// These failures need a choice or a correction, and would only fail again on a retry.
const REVIEW_REASONS = ['conflict', 'future-date', 'invalid'];

/** Returns null unless the outbox item creates a session of an import. */
function getImportId({ operation, record }) {
  return (operation === 'save' && record.importId) || null;
}

/** The sessions of an import fail one at a time, and count as one failure. */
function countFailures(state) {
  return new Set(selectFailedItems(state).map((item) => getImportId(item) ?? item.key)).size;
}

/** Shows a toast when the server rejects an outbox item, or a local store cannot be written. */
export function useFailureToasts() {
  const { records, live, preferences } = useAccount();
  const { device } = useAccountManager();
  const { showToast, closeToast } = useFeedback();
  const openRemedy = useOpenRemedy();
  const retryItems = useExclusiveAction(() =>
    Promise.all(selectFailedItems(records.getState()).map(({ key }) => records.retryItem(key))),
  );

  const announceFailures = useEffectEvent((state, previousState) => {
    const failureCount = countFailures(state);
    const previousFailureCount = countFailures(previousState);
    if (failureCount === 0 && previousFailureCount > 0) closeToast();
    if (failureCount <= previousFailureCount) return;
    const items = selectFailedItems(state);
    const action = items.every(({ failure }) => !REVIEW_REASONS.includes(failure.reason))
      ? { label: 'Retry', onPress: retryItems }
      : { label: 'Review', onPress: () => openRemedy(items.length === 1 ? items[0].id : null) };
    const isImport = items.every(getImportId);
    const summary = isImport ? 'Some of your import didn’t sync' : describeFailedItems(items);
    showToast({ message: `${summary}. Nothing is lost.`, tone: 'bad', action });
  });

  useEffect(
    () => records.subscribe((state, previousState) => announceFailures(state, previousState)),
    [records],
  );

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
