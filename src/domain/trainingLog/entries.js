// An entry is the text of one session: { rowNumber, records } and its cell for each role.
import { ALL_ATHLETES } from './answers.js';
import { splitDate } from './cells/dates.js';
import { isMissingOrZero } from './cells/numbers.js';
import { getCell, isMissing, memoizeByText, toExcerpt } from './cells/text.js';
import { hasSetRows } from './proposeColumns.js';
import { isRestName, isSummaryName } from './vocabulary/activities.js';

// Fewer rows with no date are oversights, and are refused.
const MIN_UNDATED_COUNT = 3;
// A date has at least two numbers. 'Total', 'March' and 'Week 2' do not.
const TWO_NUMBERS_PATTERN = /\d\D{1,20}\d/;

function createEntry(record, columns) {
  return {
    rowNumber: record.rowNumber,
    records: [record],
    athlete: getCell(record, columns.athlete),
    date: getCell(record, columns.date),
    startTime: getCell(record, columns.startTime),
    end: getCell(record, columns.end),
    duration: getCell(record, columns.duration),
    hours: getCell(record, columns.hours),
    rpe: getCell(record, columns.rpe),
    activity: getCell(record, columns.activity),
    sport: getCell(record, columns.sport),
    title: getCell(record, columns.title),
    distance: getCell(record, columns.distance),
    rounds: getCell(record, columns.rounds),
    notes: getCell(record, columns.notes),
  };
}

/** Sets with the same start are one session. With no clock time, another duration starts another. */
function isSetOfEntry(record, entry, columns) {
  const hasSameStart =
    getCell(record, columns.date) === entry?.date &&
    getCell(record, columns.startTime) === entry.startTime &&
    getCell(record, columns.athlete) === entry.athlete;
  if (!hasSameStart) return false;
  const duration = getCell(record, columns.duration);
  const hasOtherDuration = duration !== entry.duration && duration !== '' && entry.duration !== '';
  return !hasOtherDuration || entry.startTime !== '' || entry.date.includes(':');
}

function groupSets(records, columns) {
  const entries = [];
  const entriesByStart = new Map();
  const getStartKey = (record) =>
    [columns.date, columns.startTime, columns.athlete]
      .map((index) => getCell(record, index))
      .join();

  function findEntry(record) {
    // The sets of a session are adjacent unless the file has been sorted.
    if (isSetOfEntry(record, entries.at(-1), columns)) return entries.at(-1);
    const entry = entriesByStart.get(getStartKey(record));
    return isSetOfEntry(record, entry, columns) ? entry : null;
  }

  for (const record of records) {
    const entry = findEntry(record);
    if (entry) {
      entry.records.push(record);
      entry.duration ||= getCell(record, columns.duration);
      entry.rpe ||= getCell(record, columns.rpe);
      entry.notes ||= getCell(record, columns.notes);
    } else {
      entries.push(createEntry(record, columns));
      entriesByStart.set(getStartKey(record), entries.at(-1));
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
  if (TWO_NUMBERS_PATTERN.test(date)) return isSummaryCell(activity);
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

/** Asks whether sessions with no date are on that of the row above, as merged cells are saved. */
export function fillMissingDates(entries, { askQuestion }) {
  const isUndated = ({ date, activity }) => date === '' && activity !== '';
  if (entries.filter(isUndated).length < MIN_UNDATED_COUNT) return entries;
  const answer = askQuestion({
    id: 'missingDates',
    text: 'Some rows have no date. Are they on the same day as the row above?',
    options: [
      { value: 'previous', label: 'Yes' },
      { value: 'unknown', label: 'No' },
    ],
  });
  if (answer !== 'previous') return entries;

  let previousDate = '';
  return entries.map((entry) => {
    previousDate = entry.date || previousDate;
    return isUndated(entry) ? { ...entry, date: previousDate } : entry;
  });
}

/** Asks whose sessions to import if `entries` have several athletes. Until then, keeps them all. */
export function selectAthleteEntries(entries, { columns, askQuestion }) {
  if (columns.athlete === null) return entries;
  const getAthleteKey = memoizeByText((name) => toExcerpt(name).normalize('NFKC').toLowerCase());
  const datedEntries = entries.filter(({ date }) => date !== '');
  const namesByKey = new Map(datedEntries.map(({ athlete }) => [getAthleteKey(athlete), athlete]));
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
