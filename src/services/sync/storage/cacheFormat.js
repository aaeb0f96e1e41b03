import {
  getRecordMonth,
  isStorableRecord,
  mapCollections,
  SYNCED_COLLECTIONS,
} from '../collections';

/** Also the defaults of the fields that a stored index lacks. */
export const EMPTY_INDEX = {
  cursors: {},
  verifiedUntil: 0,
  isDownloaded: false,
  isAccountDeleted: false,
  totalsByMonth: {},
};

function isValidCursor(cursor) {
  return (
    Number.isInteger(cursor?.seconds) &&
    Number.isInteger(cursor.nanoseconds) &&
    (cursor.id === null || typeof cursor.id === 'string')
  );
}

function isValidIndex(index) {
  return (
    Boolean(index.cursors && index.totalsByMonth) &&
    Number.isFinite(index.verifiedUntil) &&
    Object.values(index.cursors).every(isValidCursor) &&
    Object.values(index.totalsByMonth).every(Boolean)
  );
}

/** A collection that a month entry lacks is empty: it was added after the entry was written. */
export function listEntryRecords(entry, collection) {
  return entry[collection] ?? [];
}

function isValidMonthEntry(entry) {
  const hasValidRecords = (collection) =>
    listEntryRecords(entry, collection).every((record) => isStorableRecord(collection, record));
  return (
    SYNCED_COLLECTIONS.some((collection) => collection in entry) &&
    SYNCED_COLLECTIONS.every(hasValidRecords)
  );
}

export const INDEX_FORMAT = { migrations: [], isValid: isValidIndex };
export const MONTH_FORMAT = { migrations: [], isValid: isValidMonthEntry };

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
