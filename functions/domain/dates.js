// A "date" is a YYYY-MM-DD string, which sorts and compares lexicographically.
// An "instant" is epoch milliseconds. `utcOffsetMin` is positive east of Greenwich.
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_UTC_DAY = 24 * 60 * MS_PER_MINUTE;
export const DAYS_PER_WEEK = 7;
export const UTC_OFFSET_RANGE_MIN = { min: -720, max: 840 };

/** Returns the date of `instant` in the time zone of this process. */
export function toLocalDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the date of `instant` at a fixed UTC offset. */
export function toDateAtOffset(instant, utcOffsetMin) {
  return new Date(instant + utcOffsetMin * MS_PER_MINUTE).toISOString().slice(0, 10);
}

/** Ignores null and undefined items. Returns null if no date remains. */
export function findLatestDate(dates) {
  return dates.filter(Boolean).sort().pop() ?? null;
}

/** Computes in UTC, which needs no time zone look-up. */
export function shiftDate(date, dayCount) {
  return toDateAtOffset(Date.parse(date) + dayCount * MS_PER_UTC_DAY, 0);
}

export function shiftWeek(date, weekCount) {
  return shiftDate(date, weekCount * DAYS_PER_WEEK);
}

export function countDaysBetween(earlierDate, laterDate) {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / MS_PER_UTC_DAY;
}

export function getMonday(date) {
  return toLocalDate(startOfISOWeek(parseISO(date)));
}

export function getWeekEnd(weekStart) {
  return shiftDate(weekStart, DAYS_PER_WEEK - 1);
}

export function listWeekDates(monday) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(monday, index));
}

/** Returns `weekCount` consecutive Mondays, oldest first, ending with `lastMonday`. */
export function listMondays(lastMonday, weekCount) {
  return Array.from({ length: weekCount }, (_, index) =>
    shiftWeek(lastMonday, index + 1 - weekCount),
  );
}

/** Returns the YYYY-MM prefix of `date`. */
export function toMonth(date) {
  return date.slice(0, 7);
}

export function shiftMonth(month, monthCount) {
  return toMonth(toLocalDate(addMonths(parseISO(month), monthCount)));
}

/** Returns the dates of each Monday-to-Sunday week that has a day in the YYYY-MM `month`. */
export function listMonthWeeks(month) {
  const weeks = [];
  let monday = getMonday(`${month}-01`);
  while (toMonth(monday) <= month) {
    weeks.push(listWeekDates(monday));
    monday = shiftDate(monday, DAYS_PER_WEEK);
  }
  return weeks;
}
