// Days are numbered from 1970-01-01 here, so that an array can hold the daily loads.
import { hasResult } from '../../functions/domain/competitions.js';
import {
  DAYS_PER_WEEK,
  getMonday,
  MS_PER_UTC_DAY,
  toDateAtOffset,
} from '../../functions/domain/dates.js';
import { BASELINE_WEEKS, computeLoad, computeUsualValue } from '../../functions/domain/load.js';
import { compareValues, computeMean, sumValues } from '../../functions/domain/math.js';
import { getSport } from '../../functions/domain/sports.js';
import { normalizeScores } from '../../functions/domain/wellness.js';

// The range 'all' also reaches back to the first session or check-in.
const MIN_WEEK_COUNTS = { sixMonths: 26, year: 52, all: 8 };
const BASELINE_DAY_COUNT = BASELINE_WEEKS * DAYS_PER_WEEK;
const MIN_DATE = '0000-01-01';

function toDayNumber(date) {
  return Date.parse(date) / MS_PER_UTC_DAY;
}

function fromDayNumber(dayNumber) {
  return toDateAtOffset(dayNumber * MS_PER_UTC_DAY, 0);
}

/** Returns the first day of the month that is `monthOffset` months after that of `dayNumber`. */
function getMonthStart(dayNumber, monthOffset = 0) {
  const date = new Date(dayNumber * MS_PER_UTC_DAY);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset) / MS_PER_UTC_DAY;
}

function getDefaultStartDay(range, today) {
  return toDayNumber(getMonday(today)) - (MIN_WEEK_COUNTS[range] - 1) * DAYS_PER_WEEK;
}

/** Returns the date of the earliest session or check-in that can affect the summary of `range`. */
export function getFirstRelevantDate(range, today) {
  if (range === 'all') return MIN_DATE;
  return fromDayNumber(getDefaultStartDay(range, today) - BASELINE_DAY_COUNT);
}

/** Returns the { unit, firstDay, lastDay } of `range`. */
function findSpan({ sessions, checkIns }, range, today) {
  // A record that was saved in a time zone that is ahead can be dated after `today`.
  const sortedDates = [
    sessions.at(-1)?.localDate,
    sessions.at(0)?.localDate,
    checkIns.at(-1)?.date,
    checkIns.at(0)?.date,
    today,
  ]
    .filter(Boolean)
    .sort();
  const lastDay = toDayNumber(sortedDates.at(-1));
  const defaultStart = getDefaultStartDay(range, today);
  if (range !== 'all') return { unit: 'week', firstDay: defaultStart, lastDay };

  const firstDay = Math.min(defaultStart, toDayNumber(getMonday(sortedDates[0])));
  return lastDay - firstDay < MIN_WEEK_COUNTS.year * DAYS_PER_WEEK
    ? { unit: 'week', firstDay, lastDay }
    : { unit: 'month', firstDay: toDayNumber(sortedDates[0]), lastDay };
}

/** Returns [{ startDay, endDay }], oldest first. `endDay` is exclusive. */
function listIntervals({ unit, firstDay, lastDay }) {
  const intervals = [];
  let startDay = firstDay;
  while (startDay <= lastDay) {
    const nextStartDay = unit === 'week' ? startDay + DAYS_PER_WEEK : getMonthStart(startDay, 1);
    intervals.push({ startDay, endDay: Math.min(nextStartDay, lastDay + 1) });
    startDay = nextStartDay;
  }
  return intervals;
}

/** Reads `sessions` once. `sumLoadBetween` covers the span and the baseline before it. */
function aggregateSessions(sessions, { firstDay, lastDay }) {
  const baselineStart = firstDay - BASELINE_DAY_COUNT;
  const dailyLoads = new Array(lastDay - baselineStart + 1).fill(0);
  const totals = { minutes: 0, sessionCount: 0, roundCount: 0 };
  const minutesByActivity = {};
  for (const session of sessions) {
    const day = toDayNumber(session.localDate);
    if (day < baselineStart) break;
    dailyLoads[day - baselineStart] += computeLoad(session);
    if (day < firstDay) continue;

    const activity = getSport(session) ?? session.kind;
    minutesByActivity[activity] = (minutesByActivity[activity] ?? 0) + session.durationMin;
    totals.minutes += session.durationMin;
    totals.sessionCount += 1;
    totals.roundCount += session.rounds ?? 0;
  }
  const sumLoadBetween = (startDay, endDay) =>
    sumValues(dailyLoads.slice(startDay - baselineStart, endDay - baselineStart));
  return { totals, minutesByActivity, sumLoadBetween };
}

function summarizeLoad({ startDay, endDay }, sumLoadBetween) {
  // Fewer than 7 days are not extrapolated to a week.
  const weekCount = Math.max(1, (endDay - startDay) / DAYS_PER_WEEK);
  const baselineLoads = Array.from({ length: BASELINE_WEEKS }, (_, index) => {
    const blockStart = startDay - BASELINE_DAY_COUNT + index * DAYS_PER_WEEK;
    return sumLoadBetween(blockStart, blockStart + DAYS_PER_WEEK);
  });
  return {
    weeklyLoad: sumLoadBetween(startDay, endDay) / weekCount,
    usualLoad: computeUsualValue(baselineLoads),
  };
}

function summarizeCheckIns(checkIns) {
  return {
    wellness: computeMean(checkIns.map((checkIn) => computeMean(normalizeScores(checkIn)))),
    weightKg: computeMean(checkIns.map((checkIn) => checkIn.weightKg).filter(Boolean)),
  };
}

/** Returns the records of each period that starts on one of `firstDates`. */
function groupByPeriod(records, dateField, firstDates) {
  const groups = firstDates.map(() => []);
  let index = firstDates.length - 1;
  for (const record of records) {
    if (record[dateField] < firstDates[0]) break;
    while (record[dateField] < firstDates[index]) index -= 1;
    groups[index].push(record);
  }
  return groups;
}

/**
 * Summarizes `range`, which is 'sixMonths', 'year' or 'all'. Each list of records is newest first.
 * `periods` are weeks, or calendar months beyond a year, oldest first. In a period, `weeklyLoad` is
 * the load for each 7 days, `usualLoad` the usual week at its start, and `wellness` (1 to 5, with 5
 * best) and `weightKg` are means. The last three can be null. `activities` are sports, 'gym' and
 * 'cardio', most minutes first.
 */
export function summarizeLongView({ sessions, checkIns, competitions, injuries }, range, today) {
  const span = findSpan({ sessions, checkIns }, range, today);
  const intervals = listIntervals(span);
  const firstDates = intervals.map(({ startDay }) => fromDayNumber(startDay));
  const { totals, minutesByActivity, sumLoadBetween } = aggregateSessions(sessions, span);
  const checkInGroups = groupByPeriod(checkIns, 'date', firstDates);
  const competitionGroups = groupByPeriod(competitions.filter(hasResult), 'date', firstDates);
  const injuryGroups = groupByPeriod(injuries, 'onsetDate', firstDates);

  return {
    ...totals,
    unit: span.unit,
    periods: intervals.map((interval, index) => ({
      firstDate: firstDates[index],
      ...summarizeLoad(interval, sumLoadBetween),
      ...summarizeCheckIns(checkInGroups[index]),
      competitions: competitionGroups[index],
      injuries: injuryGroups[index],
    })),
    activities: Object.entries(minutesByActivity)
      .map(([activity, minutes]) => ({ activity, minutes }))
      .sort(
        (first, second) =>
          second.minutes - first.minutes || compareValues(first.activity, second.activity),
      ),
  };
}

/** Returns the Monday of the first session of a period, which must have one. */
export function findOpeningMonday({ firstDate }, sessions) {
  return getMonday(sessions.findLast(({ localDate }) => localDate >= firstDate).localDate);
}
