import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createTaskQueue } from './taskQueue';

/** Calls `listener` whenever `network` goes from offline to online. Returns the unsubscribe function. */
export function subscribeToReconnect(network, listener) {
  return network.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) listener();
  });
}

/** Skips Firestore's reconnection backoff, which lasts up to 60 s. */
export function reconnectWhenOnline(db, network) {
  const enqueue = createTaskQueue();
  return subscribeToReconnect(network, () =>
    enqueue(async () => {
      // enableNetwork alone would open a second stream.
      await disableNetwork(db);
      await enableNetwork(db);
    }),
  );
}
