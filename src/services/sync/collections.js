import { toDateAtOffset, toMonth } from '../../../functions/domain/dates';
import { compareValues } from '../../../functions/domain/math';
import { RECORD_TYPES } from '../../../functions/domain/records/recordTypes';

export const USERS = 'users';
export const DELETIONS = 'deletions';

const SORT_FIELDS = {
  ...Object.fromEntries(RECORD_TYPES.map(({ collection, sortFields }) => [collection, sortFields])),
  [DELETIONS]: ['updatedAt'],
};

export const SYNCED_COLLECTIONS = Object.keys(SORT_FIELDS);

/** The first field is a date or an instant, and also selects the record's cache month. */
export function getSortFields(collection) {
  return SORT_FIELDS[collection];
}

export function mapCollections(collections, getValue) {
  return Object.fromEntries(collections.map((collection) => [collection, getValue(collection)]));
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
  // An undo's tombstones name their sessions' months. Otherwise thousands would share a recent one.
  if (collection === DELETIONS && record.month) return record.month;
  const date = record[SORT_FIELDS[collection][0]];
  return toMonth(typeof date === 'string' ? date : toDateAtOffset(date, 0));
}

export function compareNewestFirst(collection, record, otherRecord) {
  const field = SORT_FIELDS[collection].find((name) => record[name] !== otherRecord[name]) ?? 'id';
  return compareValues(otherRecord[field], record[field]);
}
