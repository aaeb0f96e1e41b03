import {
  DAYS_PER_WEEK,
  getWeekEnd,
  listMondays,
  listWeekDates,
  shiftDate,
  shiftWeek,
} from './dates.js';
import { computeMean, computeMedian, sumBy, sumValues } from './math.js';

/** The usual week comes from this many 7-day blocks before the 7 days being judged. */
export const BASELINE_WEEKS = 4;
export const MIN_BASELINE_WEEKS = 3;

export function computeLoad({ durationMin, rpe }) {
  return durationMin * rpe;
}

/** Both bounds are inclusive. */
export function filterSessionsBetween(sessions, firstDate, lastDate) {
  return sessions.filter(({ localDate }) => localDate >= firstDate && localDate <= lastDate);
}

export function sumLoad(sessions) {
  return sumBy(sessions, computeLoad);
}

export function sumMinutes(sessions) {
  return sumBy(sessions, (session) => session.durationMin);
}

/** Returns { [localDate]: load } for the dates that have a session. */
export function sumLoadByDate(sessions) {
  const loadByDate = {};
  for (const session of sessions) {
    loadByDate[session.localDate] = (loadByDate[session.localDate] ?? 0) + computeLoad(session);
  }
  return loadByDate;
}

/** Returns the loads of the 7 days that end on `lastDate`, oldest first. */
function listDailyLoads(loadByDate, lastDate) {
  return listWeekDates(shiftDate(lastDate, 1 - DAYS_PER_WEEK)).map((date) => loadByDate[date] ?? 0);
}

/** Returns the first date of the baseline of the 7 days that end on `lastDate`. */
export function getBaselineStart(lastDate) {
  return shiftDate(lastDate, 1 - (BASELINE_WEEKS + 1) * DAYS_PER_WEEK);
}

/** Returns the daily loads of each baseline block of the 7 days that end on `lastDate`. */
function listBaselineBlocks(loadByDate, lastDate) {
  return Array.from({ length: BASELINE_WEEKS }, (_, index) =>
    listDailyLoads(loadByDate, shiftWeek(lastDate, index - BASELINE_WEEKS)),
  );
}

/** Returns the load of the 7 days that end on `lastDate`. */
export function sumRollingLoad(loadByDate, lastDate) {
  return sumValues(listDailyLoads(loadByDate, lastDate));
}

/**
 * Returns the usual value of a weekly figure, or null if the baseline has too few weeks.
 * `earlierValues` has one value for each preceding week, oldest first: 0 or null for an empty week.
 */
export function computeUsualValue(earlierValues) {
  const values = earlierValues.slice(-BASELINE_WEEKS).filter((value) => value > 0);
  return values.length < MIN_BASELINE_WEEKS ? null : computeMedian(values);
}

/**
 * Returns { load, usualLoad, ratio } for the 7 days that end on `lastDate`. It reads 35 dates of
 * `loadByDate`. `usualLoad` and `ratio` are null without a usual week.
 */
export function compareWithUsualWeek(loadByDate, lastDate) {
  const load = sumRollingLoad(loadByDate, lastDate);
  const usualLoad = computeUsualValue(listBaselineBlocks(loadByDate, lastDate).map(sumValues));
  return { load, usualLoad, ratio: usualLoad === null ? null : load / usualLoad };
}

/** Returns { monotony, strain }. Both are null if all seven loads are equal. */
function computeLoadPattern(dailyLoads) {
  const load = sumValues(dailyLoads);
  const mean = load / DAYS_PER_WEEK;
  const variance = sumBy(dailyLoads, (dailyLoad) => (dailyLoad - mean) ** 2) / DAYS_PER_WEEK;
  if (variance === 0) return { monotony: null, strain: null };

  const monotony = mean / Math.sqrt(variance);
  return { monotony, strain: load * monotony };
}

/** Returns the usual { monotony, strain } for the 7 days that end on `lastDate`. */
export function computeUsualPattern(loadByDate, lastDate) {
  const patterns = listBaselineBlocks(loadByDate, lastDate).map(computeLoadPattern);
  return {
    monotony: computeUsualValue(patterns.map(({ monotony }) => monotony)),
    strain: computeUsualValue(patterns.map(({ strain }) => strain)),
  };
}

export function countEstimatedRpes(sessions) {
  return sessions.filter((session) => session.isRpeEstimated).length;
}

/** Summarizes the week that starts on `monday`, given all of an athlete's sessions in any order. */
export function summarizeWeek(sessions, monday) {
  const sunday = getWeekEnd(monday);
  const recentSessions = filterSessionsBetween(sessions, getBaselineStart(sunday), sunday);
  const weekSessions = filterSessionsBetween(recentSessions, monday, sunday);
  const loadByDate = sumLoadByDate(recentSessions);
  const dailyLoads = listDailyLoads(loadByDate, sunday);

  return {
    ...compareWithUsualWeek(loadByDate, sunday),
    ...computeLoadPattern(dailyLoads),
    minutes: sumMinutes(weekSessions),
    sessionCount: weekSessions.length,
    avgRpe: computeMean(weekSessions.map(({ rpe }) => rpe)),
    dailyLoads,
  };
}

/** Returns [{ monday, sessions }] for `weekCount` weeks, oldest first. */
export function groupSessionsByWeek(sessions, lastMonday, weekCount) {
  const mondays = listMondays(lastMonday, weekCount);
  const periodSessions = filterSessionsBetween(sessions, mondays[0], getWeekEnd(lastMonday));
  return mondays.map((monday) => ({
    monday,
    sessions: filterSessionsBetween(periodSessions, monday, getWeekEnd(monday)),
  }));
}
