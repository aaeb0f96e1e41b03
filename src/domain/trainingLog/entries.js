// An entry is the text of one session: { rowNumber, records } and its cell for each of CELL_ROLES.
import { ALL_ATHLETES } from './answers.js';
import { splitDate } from './cells/dates.js';
import { isMissingOrZero } from './cells/numbers.js';
import { getCell, isMissing, memoizeByText, toExcerpt } from './cells/text.js';
import { hasSetRows } from './proposeColumns.js';
import { isRestName, isSummaryName } from './vocabulary/activities.js';

const CELL_ROLES = [
  'athlete',
  'date',
  'startTime',
  'end',
  'duration',
  'hours',
  'rpe',
  'activity',
  'sport',
  'title',
  'distance',
  'rounds',
  'notes',
];

function createEntry(record, columns) {
  const entry = { rowNumber: record.rowNumber, records: [record] };
  for (const role of CELL_ROLES) entry[role] = getCell(record, columns[role]);
  return entry;
}

/** Sets with the same start are one session. With no clock time, another duration starts another. */
function groupSets(records, columns) {
  const startIndexes = [columns.date, columns.startTime, columns.athlete].filter(
    (index) => index !== null,
  );
  const entries = [];
  const entriesByStart = new Map();
  for (const record of records) {
    const startKey = startIndexes.map((index) => getCell(record, index)).join('\n');
    const entry = entriesByStart.get(startKey);
    const duration = getCell(record, columns.duration);
    const hasOtherDuration = duration && entry?.duration && duration !== entry.duration;
    if (!entry || (hasOtherDuration && !startKey.includes(':'))) {
      entries.push(createEntry(record, columns));
      entriesByStart.set(startKey, entries.at(-1));
    } else {
      entry.records.push(record);
      entry.duration ||= duration;
      entry.rpe ||= getCell(record, columns.rpe);
      entry.notes ||= getCell(record, columns.notes);
    }
  }
  return entries;
}

/** True for a day marked as rest, and for a date with nothing beside it. */
function isRestDay({ date, end, duration, hours, rpe, distance, activity, sport, notes }) {
  const hasNoFigures = [duration, hours, end, rpe, distance].every(
    (cell) => isMissingOrZero(cell) || (!/\d/.test(cell) && isRestName(cell)),
  );
  if (!hasNoFigures) return false;
  const description = [activity, sport, notes].find((cell) => !isMissing(cell));
  return description ? isRestName(description) : splitDate(date) !== null;
}

/** True for a total or an average. A note that ends with such a word does not make one. */
function isSummary({ date, activity, records }, isSummaryCell) {
  if (/\d/.test(date) && !/[a-z]{3}/i.test(date)) return isSummaryCell(activity);
  return splitDate(date) === null && records[0].cells.some(isSummaryCell);
}

/** Returns the entries of `records`, without rest days and totals. */
export function listEntries(records, columns) {
  const isSummaryCell = memoizeByText(isSummaryName);
  const entries = hasSetRows(columns)
    ? groupSets(records, columns)
    : records.map((record) => createEntry(record, columns)).filter((entry) => !isRestDay(entry));
  return entries.filter((entry) => !isSummary(entry, isSummaryCell));
}

/** Asks whose sessions to import if `entries` have several athletes. Until then, keeps them all. */
export function selectAthleteEntries(entries, { askQuestion }) {
  const getAthleteKey = memoizeByText((name) => toExcerpt(name).normalize('NFKC').toLowerCase());
  const namesByKey = new Map(entries.map(({ athlete }) => [getAthleteKey(athlete), athlete]));
  if (namesByKey.size < 2) return entries;

  const athleteKey = askQuestion({
    id: 'athlete',
    text: 'This file has several athletes. Which one are you?',
    options: [
      ...[...namesByKey].map(([value, name]) => ({ value, label: toExcerpt(name) || 'No name' })),
      { value: ALL_ATHLETES, label: 'Every row is mine' },
    ],
  });
  if (athleteKey === null || athleteKey === ALL_ATHLETES) return entries;
  return entries.filter(({ athlete }) => getAthleteKey(athlete) === athleteKey);
}
