import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createTaskQueue } from './taskQueue';

/** Skips Firestore's reconnection backoff, which lasts up to 60 s. Returns the unsubscribe function. */
export function reconnectWhenOnline(db, network) {
  const enqueue = createTaskQueue();
  return network.subscribe((state, previousState) => {
    if (!state.isOnline || previousState.isOnline) return;
    enqueue(async () => {
      // enableNetwork alone would open a second stream.
      await disableNetwork(db);
      await enableNetwork(db);
    });
  });
}
