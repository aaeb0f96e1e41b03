import {
  getRecordMonth,
  isStorableRecord,
  mapCollections,
  SYNCED_COLLECTIONS,
} from '../collections';

/** The sync progress of a phone that has to download the whole history. */
export const INITIAL_PROGRESS = { cursors: {}, verifiedUntil: 0, isDownloaded: false };

export const EMPTY_INDEX = { ...INITIAL_PROGRESS, totalsByMonth: {} };

function isValidCursor(cursor) {
  return (
    Number.isInteger(cursor?.seconds) &&
    Number.isInteger(cursor.nanoseconds) &&
    (cursor.id === null || typeof cursor.id === 'string')
  );
}

export function isValidIndex(index) {
  return (
    Boolean(index?.cursors && index.totalsByMonth) &&
    Number.isFinite(index.verifiedUntil) &&
    Object.values(index.cursors).every(isValidCursor) &&
    Object.values(index.totalsByMonth).every((totals) => Number.isFinite(totals?.minutes))
  );
}

export function isValidMonthEntry(entry) {
  return SYNCED_COLLECTIONS.every(
    (collection) =>
      Array.isArray(entry?.[collection]) &&
      entry[collection].every((record) => isStorableRecord(collection, record)),
  );
}

/** Returns a [month, { sessions, injuries, … }] pair for each of `months`. */
export function buildMonthEntries(replica, months) {
  if (months.length === 0) return [];
  const entries = new Map(
    months.map((month) => [month, mapCollections(SYNCED_COLLECTIONS, () => [])]),
  );
  for (const collection of SYNCED_COLLECTIONS) {
    for (const record of replica.listRecords(collection)) {
      const entry = entries.get(getRecordMonth(collection, record));
      entry?.[collection].push({ ...record, syncState: undefined });
    }
  }
  return [...entries];
}
