// A back-dated or deleted session can move every promotion date. The ledger is one server-only
// document with the few fields of the records that decide an athlete's journey, so that a trigger
// rebuilds the journey without reading the history. `scope` has `db` and `athleteId`.
import { BELT_FLOORS, MINUTES_PER_POINT } from '../domain/belts.js';
import { SESSION_KINDS } from '../domain/constants.js';
import { compareSessions } from '../domain/journey.js';
import { sumMinutes } from '../domain/load.js';
import { queryByAthlete, querySessions, toRecordWithDefaults } from '../shared/documents.js';

// No session after this many minutes can earn a promotion.
const MIN_PREFIX_MINUTES = BELT_FLOORS.black * MINUTES_PER_POINT;
// A surplus of sessions, so that deleting a long one needs no more than one page to replace it.
export const MIN_PREFIX_LENGTH = 300;
const MIN_PAGE_SIZE = 5;

const ENTRY_FIELDS = {
  sessions: ['kind', 'localDate', 'startedAt', 'durationMin'],
  competitions: ['date', 'placing'],
  injuries: ['status', 'healedDate'],
};

export const EMPTY_LEDGER = {
  sessionPrefix: [],
  firstSessions: [],
  competitions: [],
  injuries: [],
};

/** Returns `entries` with `newEntries` added. A new entry replaces one with the same id. */
export function mergeEntries(entries, newEntries) {
  return [...new Map([...entries, ...newEntries].map((entry) => [entry.id, entry])).values()];
}

function toEntry(snapshot) {
  const record = toRecordWithDefaults(snapshot);
  const fields = ['id', ...ENTRY_FIELDS[snapshot.ref.parent.id]];
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

/** Returns the current entry of one record, or null if the athlete has no such record. */
async function readEntry({ db, athleteId }, collection, recordId) {
  const snapshot = await db.doc(`${collection}/${recordId}`).get();
  return snapshot.get('athleteId') === athleteId ? toEntry(snapshot) : null;
}

async function readEntries(query) {
  const { docs } = await query.get();
  return docs.map(toEntry);
}

function readAllEntries({ db, athleteId }, collection) {
  return readEntries(queryByAthlete(db, collection, athleteId).select(...ENTRY_FIELDS[collection]));
}

/** Returns `entries` with the entry of one competition or injury added, replaced or removed. */
export async function refreshEntry(scope, entries, { collection, recordId }) {
  const entry = await readEntry(scope, collection, recordId);
  return entry ? mergeEntries(entries, [entry]) : entries.filter(({ id }) => id !== recordId);
}

function querySessionEntries({ db, athleteId }) {
  return querySessions(db, athleteId, 'asc').select(...ENTRY_FIELDS.sessions);
}

/** Returns the earliest session of each kind. */
export async function readFirstSessions(scope) {
  const queries = SESSION_KINDS.map((kind) =>
    querySessionEntries(scope).where('kind', '==', kind).limit(1),
  );
  const results = await Promise.all(queries.map(readEntries));
  return results.flat();
}

function isPrefixComplete(prefix) {
  return prefix.length >= MIN_PREFIX_LENGTH && sumMinutes(prefix) >= MIN_PREFIX_MINUTES;
}

/** Extends or trims a prefix of the athlete's sessions, oldest first, to the shortest complete one. */
async function resizeSessionPrefix(scope, initialPrefix) {
  const last = initialPrefix.at(-1);
  let query = querySessionEntries(scope);
  if (last) query = query.startAfter(last.localDate, new Date(last.startedAt), last.id);

  let prefix = initialPrefix;
  while (!isPrefixComplete(prefix)) {
    const pageSize = Math.max(MIN_PREFIX_LENGTH - prefix.length, MIN_PAGE_SIZE);
    const { docs } = await query.limit(pageSize).get();
    prefix = mergeEntries(prefix, docs.map(toEntry)).sort(compareSessions);
    if (docs.length < pageSize) break;
    query = query.startAfter(docs.at(-1));
  }
  while (isPrefixComplete(prefix.slice(0, -1))) prefix = prefix.slice(0, -1);
  return prefix;
}

/** Returns `prefix` after a create, edit or delete of one session. */
export async function refreshSessionPrefix(scope, prefix, sessionId) {
  const entry = await readEntry(scope, 'sessions', sessionId);
  const entries = prefix.filter(({ id }) => id !== sessionId);
  // Appending a later session could leave a gap before it, so only the ordered query appends.
  const isWithinPrefix = entry && prefix.length > 0 && compareSessions(entry, prefix.at(-1)) <= 0;
  if (isWithinPrefix) entries.push(entry);
  return resizeSessionPrefix(scope, entries.sort(compareSessions));
}

/** Builds the whole ledger from the athlete's records. */
export async function readLedger(scope) {
  const [sessionPrefix, firstSessions, competitions, injuries] = await Promise.all([
    resizeSessionPrefix(scope, []),
    readFirstSessions(scope),
    readAllEntries(scope, 'competitions'),
    readAllEntries(scope, 'injuries'),
  ]);
  return { sessionPrefix, firstSessions, competitions, injuries };
}
