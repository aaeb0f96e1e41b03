import { DAYS_PER_WEEK, listMondays, listWeekDates, shiftDate } from './dates.js';
import { wasInjuredBetween } from './injuries.js';
import { sumBy, sumValues } from './math.js';

const BASELINE_WEEKS = 4;
const BASELINE_DAYS = BASELINE_WEEKS * DAYS_PER_WEEK;
const LIGHTER_WEEK_DROP_PERCENT = 30;
const SIMILAR_LOAD_PERCENT = 5;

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

/** Returns the load of the 7 days that end on `lastDate`. */
export function sumRollingLoad(loadByDate, lastDate) {
  const dates = listWeekDates(shiftDate(lastDate, 1 - DAYS_PER_WEEK));
  return sumBy(dates, (date) => loadByDate[date] ?? 0);
}

/** Returns the 7-day load over the weekly mean of 28 days, or null until the log spans 28 days. */
export function computeLoadRatio(sessions, lastDate) {
  const firstDate = shiftDate(lastDate, 1 - BASELINE_DAYS);
  if (!sessions.some((session) => session.localDate <= firstDate)) return null;

  const baselineSessions = filterSessionsBetween(sessions, firstDate, lastDate);
  const weeklyMean = sumLoad(baselineSessions) / BASELINE_WEEKS;
  if (weeklyMean === 0) return null;
  return sumRollingLoad(sumLoadByDate(baselineSessions), lastDate) / weeklyMean;
}

function computeMonotony(dailyLoads) {
  const mean = sumValues(dailyLoads) / DAYS_PER_WEEK;
  const variance = sumBy(dailyLoads, (load) => (load - mean) ** 2) / DAYS_PER_WEEK;
  return variance === 0 ? null : mean / Math.sqrt(variance);
}

/** Summarizes the week that starts on `monday`, given all of an athlete's sessions in any order. */
export function summarizeWeek(sessions, monday) {
  const dates = listWeekDates(monday);
  const sunday = dates[DAYS_PER_WEEK - 1];
  const weekSessions = filterSessionsBetween(sessions, monday, sunday);
  const loadByDate = sumLoadByDate(weekSessions);
  const dailyLoads = dates.map((date) => loadByDate[date] ?? 0);
  const load = sumValues(dailyLoads);
  const monotony = computeMonotony(dailyLoads);
  const sessionCount = weekSessions.length;

  return {
    load,
    minutes: sumMinutes(weekSessions),
    sessionCount,
    avgRpe: sessionCount === 0 ? null : sumBy(weekSessions, ({ rpe }) => rpe) / sessionCount,
    monotony,
    strain: monotony === null ? null : load * monotony,
    ratio: computeLoadRatio(sessions, sunday),
    dailyLoads,
  };
}

/** Returns [{ monday, sessions }] for `weekCount` weeks, oldest first. */
export function groupSessionsByWeek(sessions, lastMonday, weekCount) {
  const mondays = listMondays(lastMonday, weekCount);
  const periodSessions = filterSessionsBetween(sessions, mondays[0], shiftDate(lastMonday, 6));
  return mondays.map((monday) => ({
    monday,
    sessions: filterSessionsBetween(periodSessions, monday, shiftDate(monday, 6)),
  }));
}

/**
 * Compares the days from `monday` to `lastDate` with the same days of the week before.
 * Returns null if either load is 0. `trend` is 'taper' or 'lighter' for a drop over 30%, else null.
 */
export function compareWithPreviousWeek({ sessions, injuries, monday, lastDate }) {
  const load = sumLoad(filterSessionsBetween(sessions, monday, lastDate));
  const previousLoad = sumLoad(
    filterSessionsBetween(
      sessions,
      shiftDate(monday, -DAYS_PER_WEEK),
      shiftDate(lastDate, -DAYS_PER_WEEK),
    ),
  );
  if (load === 0 || previousLoad === 0) return null;

  const changePercent = ((load - previousLoad) * 100) / previousLoad;
  let trend = null;
  if (changePercent < -LIGHTER_WEEK_DROP_PERCENT) {
    trend = wasInjuredBetween(injuries, monday, lastDate) ? 'lighter' : 'taper';
  }
  return { previousLoad, changePercent, trend };
}

export function isSimilarLoad(changePercent) {
  return Math.abs(changePercent) < SIMILAR_LOAD_PERCENT;
}
