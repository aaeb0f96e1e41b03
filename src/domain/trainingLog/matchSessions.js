// Finds the rows that are already in the log. The surest rules run first, and a session matches one
// row at most. Rows and sessions are compared as "items" of one shape.
import { MS_PER_MINUTE } from '../../../functions/domain/dates.js';
import { groupBy } from '../../../functions/domain/math.js';
import { hasClockTime } from '../sessionTime.js';

// How many sessions on each side of a row's start can overlap it. The bound keeps the search linear.
const NEIGHBOUR_COUNT = 8;

function createItem(source, { start, choices }) {
  const instant = hasClockTime(start) ? start.startedAt : null;
  return {
    source,
    match: null,
    kind: choices?.kind,
    sport: choices?.sport,
    type: choices?.judoType ?? choices?.cardioMode ?? choices?.gymFocus?.[0],
    isTimed: instant !== null,
    date: start.localDate,
    minutes: source.durationMin,
    notes: source.notes,
    rpe: source.isRpeEstimated ? null : source.rpe,
    instant,
    // The date and clock time as one number, which is the same wherever the file is imported.
    wallClock: instant === null ? null : instant + start.utcOffsetMin * MS_PER_MINUTE,
  };
}

function isTimed(item) {
  return item.isTimed;
}

function isUntimed(item) {
  return !item.isTimed;
}

function isUnmatched(item) {
  return item.match === null;
}

function linkItems(row, session) {
  row.match = session;
  session.match = row;
}

/** The first of `fields` should be the most selective: only items that share it get a key. */
function matchEqualFields(rows, sessions, fields) {
  const getFirstValue = (item) => item[fields[0]];
  const getKey = (item) => fields.map((field) => item[field]).join();
  const listCandidates = (items, otherItems) => {
    const otherValues = new Set(otherItems.filter(isUnmatched).map(getFirstValue));
    return items.filter((item) => isUnmatched(item) && otherValues.has(getFirstValue(item)));
  };
  const candidateRows = listCandidates(rows, sessions);
  const sessionsByKey = groupBy(listCandidates(sessions, candidateRows), getKey);
  for (const row of candidateRows) {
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
  const importedSessions = sessions.filter(({ source }) => source.importId);
  if (importedSessions.length === 0) return [];
  const rowKeys = new Set(rows.map(getKey));
  return [...groupBy(importedSessions, ({ source }) => source.importId).values()]
    .filter((group) => group.filter((item) => rowKeys.has(getKey(item))).length * 2 >= group.length)
    .flat();
}

/** An edit clears `importId`. Only an import gives a session no clock time or an estimated RPE. */
function isEditedImport(item) {
  return !item.source.importId && (isUntimed(item) || item.source.isRpeEstimated);
}

/** Matches the sessions that an import of this file gave other answers, or that were edited since. */
function matchChangedImports(rows, sessions, timeField) {
  const reimportedSessions = listReimportedSessions(rows, sessions, timeField);
  const editedSessions = sessions.filter(isEditedImport);
  const candidates = [...reimportedSessions, ...editedSessions];
  if (!candidates.some(isUnmatched)) return;
  // With no sign that this file was imported before, an edited session can be from another file.
  const contentFields = reimportedSessions.length > 0 ? [] : ['notes', 'rpe'];
  matchEqualFields(rows.filter(isTimed), candidates, [timeField]);
  matchEqualFields(rows, candidates, ['date', 'minutes', 'isTimed', ...contentFields]);
  matchEqualFields(rows, candidates, ['date', 'kind', 'isTimed', ...contentFields]);

  // After an edit of the date, only a note that no other row has identifies the session.
  const uniqueNoteRows = [...groupBy(rows, ({ notes }) => notes).values()]
    .filter((group) => group.length === 1 && group[0].notes !== '')
    .flat();
  matchEqualFields(uniqueNoteRows, editedSessions, ['notes', 'kind', 'minutes']);
}

/** Returns, for each of `sourceRows`, the one of `sourceSessions` that it duplicates, or null. */
export function matchSessions(sourceRows, sourceSessions) {
  if (sourceSessions.length === 0) return sourceRows.map(() => null);
  const rows = sourceRows.map((row) => createItem(row, { start: row.start, choices: row.choices }));
  const sessions = sourceSessions.map((session) =>
    createItem(session, { start: session, choices: session }),
  );
  const timeField = sourceRows.some(({ hasTimeZone }) => hasTimeZone) ? 'instant' : 'wallClock';
  const [timedRows, timedSessions] = [rows.filter(isTimed), sessions.filter(isTimed)];
  const untimedRows = rows.filter(isUntimed);
  const dayFields = ['date', 'kind', 'minutes'];

  matchEqualFields(untimedRows, sessions, [
    ...dayFields,
    'rpe',
    'isTimed',
    'sport',
    'type',
    'notes',
  ]);
  matchEqualFields(rows, sessions, [...dayFields, 'rpe', timeField]);
  matchEqualFields(timedRows, timedSessions, [timeField, 'kind']);
  matchOverlaps(timedRows, timedSessions, timeField);
  matchEqualFields(untimedRows, sessions, [...dayFields, 'rpe']);
  matchEqualFields(timedRows, sessions.filter(isUntimed), dayFields);
  matchEqualFields(untimedRows, sessions, dayFields);
  // Nobody does two sessions with one start and duration, so only the kind was changed.
  matchEqualFields(timedRows, timedSessions, [timeField, 'minutes']);
  matchChangedImports(rows, sessions, timeField);
  return rows.map(({ match }) => match?.source ?? null);
}
