// Finds the rows that are already in the log. The surest rules run first, and a session matches one
// row at most. Rows and sessions are compared as "items" of one shape.
import { MS_PER_MINUTE } from '../../../functions/domain/dates.js';
import { groupBy } from '../../../functions/domain/math.js';
import { hasClockTime } from '../sessionTime.js';

// How many sessions on each side of a row's start can overlap it. The bound keeps the search linear.
const NEIGHBOUR_COUNT = 8;

function createItem(source, { start, kind }) {
  const isTimed = hasClockTime(start);
  return {
    source,
    match: null,
    kind,
    isTimed,
    date: start.localDate,
    minutes: source.durationMin,
    notes: source.notes,
    rpe: source.isRpeEstimated ? null : source.rpe,
    instant: isTimed ? start.startedAt : null,
    // The date and clock time as one number, which is the same wherever the file is imported.
    wallClock: isTimed ? start.startedAt + start.utcOffsetMin * MS_PER_MINUTE : null,
  };
}

function isUnmatched(item) {
  return item.match === null;
}

function linkItems(row, session) {
  row.match = session;
  session.match = row;
}

function createKeyGetter(fields) {
  return (item) => fields.map((field) => item[field]).join();
}

function matchEqualFields(rows, sessions, fields) {
  const getKey = createKeyGetter(fields);
  const unmatchedRows = rows.filter(isUnmatched);
  const unmatchedSessions = sessions.filter(isUnmatched);
  if (unmatchedRows.length === 0 || unmatchedSessions.length === 0) return;
  const sessionsByKey = groupBy(unmatchedSessions, getKey);
  for (const row of unmatchedRows) {
    const session = sessionsByKey.get(getKey(row))?.pop();
    if (session) linkItems(row, session);
  }
}

/** Matches timed items of one kind that share over a minute, longest overlap first. */
function matchOverlaps(rows, sessions, timeField) {
  const compareStarts = (first, second) => first[timeField] - second[timeField];
  const getEnd = (item) => item[timeField] + item.minutes * MS_PER_MINUTE;
  const sortedSessions = sessions.filter(isUnmatched).sort(compareStarts);
  const overlaps = [];
  let index = 0;
  for (const row of rows.filter(isUnmatched).sort(compareStarts)) {
    while (index < sortedSessions.length && compareStarts(sortedSessions[index], row) < 0)
      index += 1;
    const neighbours = sortedSessions.slice(
      Math.max(0, index - NEIGHBOUR_COUNT),
      index + NEIGHBOUR_COUNT,
    );
    for (const session of neighbours) {
      const overlapMs =
        Math.min(getEnd(row), getEnd(session)) - Math.max(row[timeField], session[timeField]);
      if (session.kind === row.kind && overlapMs > MS_PER_MINUTE)
        overlaps.push({ row, session, overlapMs });
    }
  }
  overlaps.sort((first, second) => second.overlapMs - first.overlapMs);
  for (const { row, session } of overlaps) {
    if (isUnmatched(row) && isUnmatched(session)) linkItems(row, session);
  }
}

/** Returns the sessions of the imports that read this file before: at least half equal a row. */
function listReimportedSessions(rows, sessions, timeField) {
  const getKey = ({ date, minutes, rpe, [timeField]: time }) => `${time ?? date},${minutes},${rpe}`;
  const rowKeys = new Set(rows.map(getKey));
  const importedSessions = sessions.filter(({ source }) => source.importId);
  return [...groupBy(importedSessions, ({ source }) => source.importId).values()]
    .filter((group) => group.filter((item) => rowKeys.has(getKey(item))).length * 2 >= group.length)
    .flat();
}

/** An edit clears `importId`. Only an import gives a session no clock time or an estimated RPE. */
function isEditedImport({ source, isTimed }) {
  return !source.importId && (!isTimed || source.isRpeEstimated);
}

/** Returns, for each of `sourceRows`, the one of `sourceSessions` that it duplicates, or null. */
export function matchSessions(sourceRows, sourceSessions) {
  const rows = sourceRows.map((row) =>
    createItem(row, { start: row.start, kind: row.choices?.kind }),
  );
  const sessions = sourceSessions.map((session) =>
    createItem(session, { start: session, kind: session.kind }),
  );
  const timeField = sourceRows.some(({ hasTimeZone }) => hasTimeZone) ? 'instant' : 'wallClock';
  const isTimed = (item) => item.isTimed;
  const isUntimed = (item) => !item.isTimed;
  const [timedRows, timedSessions] = [rows.filter(isTimed), sessions.filter(isTimed)];

  matchEqualFields(rows, sessions, ['date', 'kind', 'minutes', 'rpe', timeField]);
  matchEqualFields(timedRows, timedSessions, ['kind', timeField]);
  matchOverlaps(timedRows, timedSessions, timeField);
  matchEqualFields(rows.filter(isUntimed), sessions, ['date', 'kind', 'minutes', 'rpe']);
  matchEqualFields(timedRows, sessions.filter(isUntimed), ['date', 'kind', 'minutes']);
  matchEqualFields(rows.filter(isUntimed), sessions, ['date', 'kind', 'minutes']);

  // An earlier import of this file can have given a row another kind, and edits can have followed.
  matchEqualFields(timedRows, timedSessions, ['minutes', timeField]);
  if (rows.some(isUnmatched) && sessions.some(isUnmatched)) {
    const editedSessions = sessions.filter(isEditedImport);
    const earlierSessions = [
      ...listReimportedSessions(rows, sessions, timeField),
      ...editedSessions,
    ];
    matchEqualFields(timedRows, earlierSessions, [timeField]);
    matchEqualFields(rows, earlierSessions, ['date', 'minutes', 'isTimed']);
    matchEqualFields(rows, earlierSessions, ['date', 'kind', 'isTimed']);
    matchEqualFields(
      rows.filter(({ notes }) => notes),
      editedSessions,
      ['kind', 'minutes', 'notes'],
    );
  }
  return rows.map(({ match }) => match?.source ?? null);
}
