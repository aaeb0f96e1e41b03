import { RECORD_COLLECTIONS } from '../../../functions/domain/records/recordTypes.js';

// Increment it when a property is removed or changes its meaning.
const FORMAT_VERSION = 1;

/** A JSON.stringify replacer. A number whose key ends in 'At' is an instant in epoch milliseconds. */
function formatInstant(key, value) {
  return key.endsWith('At') && typeof value === 'number' ? new Date(value).toISOString() : value;
}

/** In a conflict, `serverVersion` is the record as the other phone saved it. */
function toUnsyncedChange({ collection, id, operation, failure }) {
  return { collection, id, operation, failure: failure?.reason, serverVersion: failure?.remote };
}

/** Returns everything in the record store's `recordState` as JSON text. `now` is an instant. */
export function formatJsonExport(recordState, now) {
  const content = {
    format: 'matside-export',
    version: FORMAT_VERSION,
    exportedAt: now,
    settings: recordState.user,
    profile: recordState.profile,
    ...Object.fromEntries(
      RECORD_COLLECTIONS.map((collection) => [collection, recordState[collection]]),
    ),
    unsyncedChanges: recordState.outboxItems.map(toUnsyncedChange),
    unreadableEntryCount: recordState.unreadableItemCount,
  };
  return JSON.stringify(content, formatInstant, 2);
}
