import { useRecordState } from './useRecords';

export function selectFailedItems({ outboxItems }) {
  return outboxItems.filter((item) => item.syncState === 'failed');
}

export function selectFailedItem({ outboxItems }, recordId) {
  return outboxItems.find(({ id, failure }) => id === recordId && failure);
}

/** Each imported session counts, and an undo counts once. */
export function selectUnsyncedCount({ outboxItems, unreadableItemCount, pendingImports }) {
  return pendingImports.reduce(
    (count, { pendingUploadCount, pendingRemovalCount }) =>
      count + pendingUploadCount + Math.min(pendingRemovalCount, 1),
    outboxItems.length + unreadableItemCount,
  );
}

/** Counts what only this phone has of an account: its unsynced items and its running session. */
export function countLocalEntries({ records, live }) {
  return selectUnsyncedCount(records.getState()) + (live.getValue().session ? 1 : 0);
}

export function useOutboxItem(collection, id) {
  return useRecordState((state) =>
    state.outboxItems.find((item) => item.collection === collection && item.id === id),
  );
}

export function useFailedItem(recordId) {
  return useRecordState((state) => selectFailedItem(state, recordId));
}

/** Returns true while the phone has a connection and the server does not answer. */
export function useIsUnreachable() {
  return useRecordState((state) => state.isUnreachable);
}

export function useSyncError() {
  return useRecordState((state) => state.loadError ?? state.syncError);
}
