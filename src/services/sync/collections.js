import { toDateAtOffset, toMonth } from '../../../functions/domain/dates';

export const USERS = 'users';
export const DELETIONS = 'deletions';

// The first field is a date or an instant, and also selects the record's cache month.
const SORT_FIELDS = {
  sessions: ['localDate', 'startedAt', 'id'],
  injuries: ['onsetDate', 'id'],
  competitions: ['date', 'id'],
  checkIns: ['date', 'id'],
  coachNotes: ['createdAt', 'id'],
  insights: ['weekStart', 'id'],
  [DELETIONS]: ['updatedAt', 'id'],
};

export const SYNCED_COLLECTIONS = Object.keys(SORT_FIELDS);
export const RECORD_COLLECTIONS = SYNCED_COLLECTIONS.filter((name) => name !== DELETIONS);

/** True if the rules refuse to recreate a deleted id of `collection`. */
export function isDeletionFinal(collection) {
  return ['sessions', 'injuries', 'competitions'].includes(collection);
}

export function mapCollections(collections, getValue) {
  return Object.fromEntries(collections.map((collection) => [collection, getValue(collection)]));
}

export function getRecordPath(collection, id) {
  return `${collection}/${id}`;
}

export function getTombstoneId(uid, collection, id) {
  return `${uid}_${collection}_${id}`;
}

/** Checks only the fields that the store itself depends on. The rules validate the rest. */
export function isStorableRecord(collection, record) {
  if (!SYNCED_COLLECTIONS.includes(collection) || typeof record?.id !== 'string') return false;
  const date = record[SORT_FIELDS[collection][0]];
  return typeof date === 'string' || Number.isFinite(date);
}

export function getRecordMonth(collection, record) {
  const date = record[SORT_FIELDS[collection][0]];
  return toMonth(typeof date === 'string' ? date : toDateAtOffset(date, 0));
}

export function compareNewestFirst(collection, record, otherRecord) {
  const field = SORT_FIELDS[collection].find((name) => record[name] !== otherRecord[name]);
  if (!field) return 0;
  return record[field] > otherRecord[field] ? -1 : 1;
}
