// Proposes the column of each role from the headers' names and first values.
import {
  isWrittenDate,
  MIN_CLASS_START_MS,
  parseClockTime,
  parseTimeRange,
  splitDate,
} from './cells/dates.js';
import { splitDuration } from './cells/durations.js';
import { parseNumber, parseRounds, parseRpe } from './cells/numbers.js';
import { findMetresIndex } from './formats.js';
import { isClassName, proposeChoices } from './vocabulary/activities.js';
import { ROLES } from './vocabulary/headers.js';

// From 03:00 on, at a multiple of five minutes, or with AM or PM.
const CLASS_TIME_PATTERN = /^(0?[3-9]|1\d|2[0-3])[:h]\d[05](:00)?$|[ap]m$/i;
const OTHER_SCALE_MAXIMUMS = ['5', '20', '100'];
const MIN_SET_ROW_SHARE = 0.8;
const MAX_MISTYPED_RPE_COUNT = 4;
// A header with an unknown name has a role if it alone has one of these words.
const KEYWORDS_BY_ROLE = {
  duration: ['duration', 'minutes', 'mins', 'hours'],
  rpe: ['rpe', 'exertion', 'hard'],
  activity: ['type', 'activity', 'what'],
  distance: ['distance'],
  notes: ['notes', 'comments'],
};
// A figure under a header with one of these words is not the session's.
const EXCLUDED_WORDS = ['sleep', 'slept', 'rest', 'planned', 'target', 'weekly', 'cumulative'];

function hasMostly({ samples }, isValid) {
  return samples.filter(isValid).length * 2 >= samples.length;
}

function hasSome({ samples }, isValid) {
  return samples.some(isValid);
}

function isStartTime(cell) {
  return (parseClockTime(cell) ?? parseTimeRange(cell)) !== null || isWrittenDate(cell);
}

function isText(cell) {
  return parseNumber(cell) === null;
}

function isClassTime(cell) {
  return (
    isText(cell) && (parseClockTime(cell) ?? parseTimeRange(cell)?.startMs) >= MIN_CLASS_START_MS
  );
}

/** False for a column of words, of loads or on another scale, whose values are no RPE. */
function isRpeColumn(header) {
  if (header.words.some((word) => OTHER_SCALE_MAXIMUMS.includes(word))) return false;
  const isRpe = (cell) => !parseRpe(cell).error || parseNumber(cell) === 0;
  const invalidCount = header.samples.filter((cell) => !isRpe(cell)).length;
  if (header.key !== 'rpe' && invalidCount > 1 && !hasSome(header, isRpe)) return false;
  return invalidCount <= MAX_MISTYPED_RPE_COUNT || hasMostly(header, isRpe);
}

/** A column called Name lists either people or the sessions' titles. */
function isAthleteColumn(header) {
  return (
    header.key !== 'name' || !hasSome(header, (cell) => proposeChoices(cell) || isClassName(cell))
  );
}

/** Returns the headers that can have `role`, likeliest first. */
function listCandidates(headers, role) {
  const sessionHeaders = headers.filter(
    ({ words }) => role === 'notes' || !words.some((word) => EXCLUDED_WORDS.includes(word)),
  );
  const namedHeaders = sessionHeaders
    .filter(({ ranksByRole }) => role in ranksByRole)
    .sort((first, second) => first.ranksByRole[role] - second.ranksByRole[role]);
  if (namedHeaders.length > 0) return namedHeaders;
  const similarHeaders = sessionHeaders.filter(({ words }) =>
    words.some((word) => KEYWORDS_BY_ROLE[role]?.includes(word)),
  );
  return similarHeaders.length === 1 ? similarHeaders : [];
}

/** Returns the headers whose values are dates. An end counts only where there is no other. */
function listDatedHeaders(headers) {
  const datedHeaders = headers.filter(
    (header) => hasSome(header, isWrittenDate) && hasMostly(header, isWrittenDate),
  );
  const startHeaders = datedHeaders.filter(({ ranksByRole }) => !('end' in ranksByRole));
  return startHeaders.length > 0 ? startHeaders : datedHeaders;
}

/** True if the column called Time says when a session began, rather than how long it took. */
function isClockColumn(header, { headers, dateHeader }) {
  if (!header.isTime || !hasMostly(header, isClassTime)) return false;
  if (dateHeader && hasSome(dateHeader, (cell) => splitDate(cell)?.timeMs)) return false;
  const hasOtherHeader = (role) =>
    listCandidates(
      headers.filter((other) => other !== header),
      role,
    ).length > 0;
  if (hasOtherHeader('startTime')) return false;
  return (
    hasOtherHeader('duration') ||
    hasOtherHeader('end') ||
    header.samples.every((cell) => CLASS_TIME_PATTERN.test(cell) || parseTimeRange(cell))
  );
}

/** True if each row of the file is one set of an exercise. */
export function hasSetRows(columns) {
  return columns.exercise !== null && (columns.setOrder ?? columns.reps) !== null;
}

/** True for headers such as 'Session 1, Mins 1, Session 2, Mins 2'. */
export function hasSeveralSessionsPerRow(headers) {
  const filledHeaders = headers.filter(({ samples }) => samples.length > 0);
  const isRepeated = (role) => {
    const [first, second] = listCandidates(filledHeaders, role);
    return second !== undefined && first.ranksByRole[role] === second.ranksByRole[role];
  };
  return isRepeated('duration') && (isRepeated('activity') || isRepeated('rpe'));
}

/** Returns { [role]: column index or null }. */
export function proposeColumns(headers, format) {
  const columns = {
    ...Object.fromEntries(ROLES.map((role) => [role, null])),
    ...format.indexesByRole,
  };
  const listUnusedHeaders = () =>
    headers.filter(({ index }) => !Object.values(columns).includes(index));
  const assignRole = (role, isSuitable = () => true) => {
    columns[role] ??= listCandidates(listUnusedHeaders(), role).find(isSuitable)?.index ?? null;
  };

  assignRole('date', (header) => hasSome(header, splitDate));
  if (columns.date === null) {
    const datedHeaders = listDatedHeaders(headers);
    if (datedHeaders.length === 1) columns.date = datedHeaders[0].index;
    if (datedHeaders.length === 0) ['date', 'month', 'year'].forEach((role) => assignRole(role));
  }
  const dateHeader = headers[columns.date];
  if (dateHeader && 'end' in dateHeader.ranksByRole) columns.end = columns.date;
  assignRole('end', (header) => hasSome(header, isStartTime));

  assignRole('setOrder');
  // A sheet of classes can have repetitions for its gym days alone.
  assignRole(
    'reps',
    ({ filledShare }) => columns.setOrder !== null || filledShare > MIN_SET_ROW_SHARE,
  );
  if ((columns.setOrder ?? columns.reps) !== null) assignRole('exercise');
  if (hasSetRows(columns)) {
    ['setCount', 'weight', 'setSeconds'].forEach((role) => assignRole(role));
    assignRole('rpe', (header) => header.words.includes('session') && isRpeColumn(header));
  } else {
    assignRole('rpe', isRpeColumn);
    assignRole('distance');
    assignRole('rounds', (header) => hasMostly(header, (cell) => !parseRounds(cell).error));
  }

  assignRole('startTime', (header) =>
    header.isTime
      ? isClockColumn(header, { headers: listUnusedHeaders(), dateHeader })
      : format.name === 'spreadsheet' && hasSome(header, isStartTime),
  );
  assignRole('duration', (header) => hasSome(header, splitDuration));
  assignRole('duration');
  if (columns.startTime !== null && hasSome(headers[columns.startTime], parseTimeRange)) {
    columns.duration ??= columns.startTime;
  }
  assignRole('hours');

  if (format.name === 'spreadsheet') assignRole('athlete', isAthleteColumn);
  assignRole('activity', (header) => hasSome(header, isText));
  assignRole('sport', (header) => hasSome(header, isText));
  assignRole('title');
  assignRole('notes');
  columns.notes ??= columns.title;
  columns.distance = findMetresIndex({ headers, format }, columns.distance) ?? columns.distance;
  return columns;
}
