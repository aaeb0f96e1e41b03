// Decides what the dates of a column mean, and asks where they could mean two things.
import { isExists } from 'date-fns/isExists';
import { sumBy } from '../../../../functions/domain/math.js';
import { hasYear, splitDate } from '../cells/dates.js';
import { refuseCell, toExcerpt } from '../cells/text.js';
import { PENDING_RESULT } from '../answers.js';

const MIN_YEAR = 1980;
const MONTHS_PER_YEAR = 12;
const MAX_NEW_YEAR_GAP_MONTHS = 2;
const YEAR_OPTION_COUNT = 8;
const MAX_DAY = 31;
// No spreadsheet writes the month first in '04.03.2024', but an American can type '3.4.2024'.
const DAY_FIRST_PATTERN = /\d\d\. ?\d\d\. ?\d{4}/;
const ORDER_LABELS = { dayFirst: 'Day first', monthFirst: 'Month first', yearFirst: 'Year first' };

/** Returns the only order that `numbers` can be in, or null. */
function findForcedOrder([first, second]) {
  if (first > MONTHS_PER_YEAR === second > MONTHS_PER_YEAR) return null;
  if (Math.max(first, second) > MAX_DAY) return null;
  return first > MONTHS_PER_YEAR ? 'dayFirst' : 'monthFirst';
}

function isAmbiguous([first, second]) {
  return first !== second && Math.max(first, second) <= MONTHS_PER_YEAR;
}

/** True for 24-03-04, 24-03-06: read with the year last, these would be years apart. */
function mayBeYearFirst(numberLists, currentYear) {
  const countDistinct = (index) => new Set(numberLists.map((numbers) => numbers[index])).size;
  return (
    numberLists.every(
      ([year, month, day]) =>
        year <= currentYear % 100 && month <= MONTHS_PER_YEAR && day <= MAX_DAY,
    ) && countDistinct(0) < countDistinct(2)
  );
}

/** Returns a function from a date's `numbers` to their order, which is null while that is asked. */
function chooseOrder(dates, { askQuestion, currentYear }) {
  const askOrder = ({ cell }, orders) =>
    askQuestion({
      id: 'dateOrder',
      text: `Is the date "${toExcerpt(cell)}" ${orders.map((order) => ORDER_LABELS[order].toLowerCase()).join(' or ')}?`,
      options: orders.map((value) => ({ value, label: ORDER_LABELS[value] })),
    });

  const numberLists = dates.map(({ numbers }) => numbers);
  if (mayBeYearFirst(numberLists, currentYear)) {
    const order = askOrder(dates[0], Object.keys(ORDER_LABELS));
    return () => order;
  }

  const forcedOrders = new Set(numberLists.map(findForcedOrder).filter(Boolean));
  if (forcedOrders.size === 0 && dates.every(({ cell }) => DAY_FIRST_PATTERN.test(cell))) {
    forcedOrders.add('dayFirst');
  }
  const ambiguousDate = dates.find(({ numbers }) => isAmbiguous(numbers));
  const order =
    ambiguousDate && forcedOrders.size !== 1
      ? askOrder(ambiguousDate, ['dayFirst', 'monthFirst'])
      : [...forcedOrders][0];
  return (numbers) => (isAmbiguous(numbers) ? order : (findForcedOrder(numbers) ?? 'dayFirst'));
}

function applyOrder([first, second, third], order) {
  if (order === 'yearFirst') return { year: first, month: second, day: third };
  if (order === 'monthFirst') return { year: third, month: first, day: second };
  return order === 'dayFirst' ? { year: third, month: second, day: first } : null;
}

/** Returns the signed month count between two adjacent rows, or NaN if it could go either way. */
function countMonthsBetween(firstMonth, secondMonth) {
  const step = secondMonth - firstMonth;
  if (Math.abs(step) <= MONTHS_PER_YEAR / 2) return step;
  const newYearStep = step - Math.sign(step) * MONTHS_PER_YEAR;
  return Math.abs(newYearStep) <= MAX_NEW_YEAR_GAP_MONTHS ? newYearStep : NaN;
}

/** Returns the latest of `dates`, or undefined unless they are sorted and span less than a year. */
function findLatestYearlessDate(dates) {
  const steps = dates
    .slice(1)
    .map(({ month }, index) => countMonthsBetween(dates[index].month, month));
  if (sumBy(steps, Math.abs) >= MONTHS_PER_YEAR) return undefined;
  if (steps.every((step) => step >= 0)) return dates.at(-1);
  return steps.every((step) => step <= 0) ? dates[0] : undefined;
}

function askYear(cell, { askQuestion, currentYear }) {
  const years = Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => currentYear - index);
  return askQuestion({
    id: 'year',
    text: `The dates have no year. Which year is "${toExcerpt(cell)}" in?`,
    options: years.map((value) => ({ value, label: String(value) })),
  });
}

function expandYear(year) {
  if (year >= 100) return year;
  return year + (year >= MIN_YEAR % 100 ? 1900 : 2000);
}

function padNumber(number) {
  return String(number).padStart(2, '0');
}

/**
 * Returns a function from one of `cells` to { value: { date, timeMs, utcOffsetMin } }, { error } or
 * PENDING_RESULT.
 */
export function createDateReader(cells, { askQuestion, today }) {
  const context = { askQuestion, currentYear: Number(today.slice(0, 4)) };
  const partsByCell = new Map();
  for (const cell of cells) {
    if (!partsByCell.has(cell)) partsByCell.set(cell, splitDate(cell));
  }
  const dates = [];
  partsByCell.forEach((parts, cell) => {
    if (parts) dates.push({ cell, parts, numbers: parts.numbers });
  });

  const getOrder = chooseOrder(
    dates.filter(({ numbers }) => numbers),
    context,
  );
  const getCalendarDate = (parts) =>
    parts.numbers ? applyOrder(parts.numbers, getOrder(parts.numbers)) : parts;

  const yearlessDates = dates
    .filter(({ parts }) => !hasYear(parts) && getCalendarDate(parts))
    .map(({ cell, parts }) => ({ cell, month: getCalendarDate(parts).month }));
  const latestDate =
    yearlessDates.length > dates.length / 2 ? findLatestYearlessDate(yearlessDates) : undefined;
  const latestYear = latestDate ? askYear(latestDate.cell, context) : null;
  const inferYear = (month) => (month > latestDate.month ? latestYear - 1 : latestYear);
  // A spreadsheet or a script writes a date with no clock time as midnight.
  const hasClockTimes = dates.some(({ parts }) => parts.timeMs);

  return (cell) => {
    const parts = partsByCell.get(cell);
    if (!parts) return refuseCell('date', cell);
    const calendarDate = getCalendarDate(parts);
    if (!calendarDate) return PENDING_RESULT;
    const { year: writtenYear, month, day } = calendarDate;
    if (writtenYear === undefined && latestYear === null) {
      return latestDate ? PENDING_RESULT : refuseCell('date', cell, 'with no year');
    }

    const year = expandYear(writtenYear ?? inferYear(month));
    if (year < MIN_YEAR) return refuseCell('date', cell, `which is before ${MIN_YEAR}`);
    if (year > 9999 || !isExists(year, month - 1, day)) {
      return refuseCell('date', cell, 'which is not in the calendar');
    }
    const date = `${year}-${padNumber(month)}-${padNumber(day)}`;
    const timeMs = hasClockTimes ? parts.timeMs : null;
    return { value: { date, timeMs, utcOffsetMin: parts.utcOffsetMin } };
  };
}
