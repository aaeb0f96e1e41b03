import { disableNetwork, enableNetwork } from 'firebase/firestore';

/** Compares two states of the network monitor. */
export function isNewConnection(state, previousState) {
  if (!state.isOnline) return false;
  return !previousState.isOnline || state.connectionId !== previousState.connectionId;
}

/**
 * Skips the SDK's 45 s timeout of a dead stream and its backoff of up to 60 s. Every listener's
 * query is billed again.
 */
export function reopenStreams(db) {
  // The SDK runs these in order. enableNetwork alone would open a second stream.
  return Promise.all([disableNetwork(db), enableNetwork(db)]);
}
