import { ALL_ATHLETES } from './answers.js';
import { splitDate } from './cells/dates.js';
import { isMissingOrZero } from './cells/numbers.js';
import { getCell, isMissing, memoizeByText, toExcerpt } from './cells/text.js';
import { createEntry } from './createEntry.js';
import { hasSetRows } from './proposeColumns.js';
import { hasUnlabelledSets, listSetEntries } from './setEntries.js';
import { isRestName, isSummaryName } from './vocabulary/activities.js';

// Fewer rows with no date are oversights, and are refused.
const MIN_UNDATED_COUNT = 3;
// A date has at least two numbers. 'Total', 'March' and 'Week 2' do not.
const TWO_NUMBERS_PATTERN = /\d\D{1,20}\d/;

/** Puts the whole date in the date cell, where the year, month and day have a column each. */
function joinDateCells(records, { year, month, date }) {
  if (year === null || month === null) return records;
  return records.map((record) => {
    if (!/^\d\d?$/.test(getCell(record, date))) return record;
    const cells = [...record.cells];
    cells[date] = [year, month, date].map((index) => getCell(record, index)).join(' ');
    return { ...record, cells };
  });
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

function createEntries(records, context) {
  const { columns } = context;
  if (hasSetRows(columns)) return listSetEntries(records, context);
  const entries = records.map((record) => createEntry(record, columns));
  return hasUnlabelledSets(entries, context)
    ? listSetEntries(records, { ...context, columns: { ...columns, rpe: null } })
    : entries.filter((entry) => !isRestDay(entry));
}

/** Returns the entries of `records`, without rest days and totals. */
export function listEntries(records, context) {
  const entries = createEntries(joinDateCells(records, context.columns), context);
  const isSummaryCell = memoizeByText(isSummaryName);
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
