import { useRecordState } from './useRecords';

export function selectFailedItem({ outboxItems }, recordId) {
  return outboxItems.find(({ id, failure }) => id === recordId && failure);
}

export function selectUnsyncedCount({ outboxItems, unreadableItemCount }) {
  return outboxItems.length + unreadableItemCount;
}

export function useFailedItem(recordId) {
  return useRecordState((state) => selectFailedItem(state, recordId));
}

/** Returns true while the phone has a connection and the server does not answer. */
export function useIsUnreachable() {
  return useRecordState((state) => state.isUnreachable);
}
