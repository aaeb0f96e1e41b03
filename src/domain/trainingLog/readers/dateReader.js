// Decides what the dates of a column mean, and asks where they could mean two things.
import { isExists } from 'date-fns/isExists';
import { hasYear, splitDate } from '../cells/dates.js';
import { refuseCell, toExcerpt } from '../cells/text.js';
import { PENDING_RESULT } from '../answers.js';

const MIN_YEAR = 1980;
const MONTHS_PER_YEAR = 12;
const YEAR_OPTION_COUNT = 8;
// No country writes the month first in this form.
const DAY_FIRST_PATTERN = /\d\. ?\d\d?\. ?\d{4}/;
const ORDER_LABELS = { dayFirst: 'Day first', monthFirst: 'Month first', yearFirst: 'Year first' };

/** Returns the only order that `numbers` can be in, or null. */
function findForcedOrder([first, second]) {
  if (first > MONTHS_PER_YEAR === second > MONTHS_PER_YEAR) return null;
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
      ([year, month, day]) => year <= currentYear % 100 && month <= MONTHS_PER_YEAR && day <= 31,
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

/** True if `dates` never pass a New Year, whether they are listed oldest or newest first. */
function isWithinOneYear(dates) {
  const steps = dates.slice(1).map(({ month }, index) => month - dates[index].month);
  return (
    steps.every((step) => Math.abs(step) <= MONTHS_PER_YEAR / 2) &&
    (steps.every((step) => step >= 0) || steps.every((step) => step <= 0))
  );
}

function askYear(cell, { askQuestion, currentYear }) {
  const years = Array.from({ length: YEAR_OPTION_COUNT }, (_, index) => currentYear - index);
  return askQuestion({
    id: 'year',
    text: `Dates such as "${toExcerpt(cell)}" have no year. Which year are they in?`,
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

  const yearlessDates = dates.filter(({ parts }) => !hasYear(parts) && getCalendarDate(parts));
  const isYearAsked =
    yearlessDates.length > dates.length / 2 &&
    isWithinOneYear(yearlessDates.map(({ parts }) => getCalendarDate(parts)));
  const answeredYear = isYearAsked ? askYear(yearlessDates[0].cell, context) : null;
  // A spreadsheet or a script writes a date with no clock time as midnight.
  const hasClockTimes = dates.some(({ parts }) => parts.timeMs);

  return (cell) => {
    const parts = partsByCell.get(cell);
    if (!parts) return refuseCell('date', cell);
    const calendarDate = getCalendarDate(parts);
    if (!calendarDate) return PENDING_RESULT;
    const { year: writtenYear = answeredYear, month, day } = calendarDate;
    if (writtenYear === null) {
      return isYearAsked ? PENDING_RESULT : refuseCell('date', cell, 'with no year');
    }

    const year = expandYear(writtenYear);
    if (year < MIN_YEAR) return refuseCell('date', cell, `which is before ${MIN_YEAR}`);
    if (year > 9999 || !isExists(year, month - 1, day)) {
      return refuseCell('date', cell, 'which is not in the calendar');
    }
    const date = `${year}-${padNumber(month)}-${padNumber(day)}`;
    const timeMs = hasClockTimes ? parts.timeMs : null;
    return { value: { date, timeMs, utcOffsetMin: parts.utcOffsetMin } };
  };
}
