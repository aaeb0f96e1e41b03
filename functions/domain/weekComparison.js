import { findLatestDate, getWeekEnd, shiftDate, shiftWeek } from './dates.js';
import { wasInjuredBetween } from './injuries.js';
import {
  compareWithUsualWeek,
  filterSessionsBetween,
  getBaselineStart,
  sumLoad,
  sumLoadByDate,
} from './load.js';

const LIGHTER_WEEK_DROP_PERCENT = 30;
const SIMILAR_LOAD_PERCENT = 5;

function computeChangePercent(load, referenceLoad) {
  return ((load - referenceLoad) * 100) / referenceLoad;
}

export function isSimilarLoad(load, referenceLoad) {
  return Math.abs(computeChangePercent(load, referenceLoad)) < SIMILAR_LOAD_PERCENT;
}

/**
 * Returns the date up to which the week of `monday` is compared: its Sunday once it has ended,
 * else yesterday or the date of its latest session, whichever is later.
 */
export function findLastComparedDate(sessions, monday, today) {
  const sunday = getWeekEnd(monday);
  if (today > sunday) return sunday;

  const weekSessions = filterSessionsBetween(sessions, monday, sunday);
  return findLatestDate([shiftDate(today, -1), ...weekSessions.map(({ localDate }) => localDate)]);
}

function classifyDrop({ ratio, wasInjured }) {
  if (ratio !== null && ratio >= 1) return isSimilarLoad(ratio, 1) ? 'atUsual' : 'aboveUsual';
  return wasInjured ? 'lighter' : 'taper';
}

/**
 * Compares the days from `monday` to `lastDate` with the same days of the week before.
 * Returns null if either load is 0. `trend` is null unless the load dropped by over 30%. It is then
 * 'aboveUsual' or 'atUsual' if the 7 days to `lastDate` still reach the usual week, 'lighter'
 * during an injury, and otherwise 'taper'.
 */
export function compareWithPreviousWeek({ sessions, injuries, monday, lastDate }) {
  const recentSessions = filterSessionsBetween(sessions, getBaselineStart(lastDate), lastDate);
  const load = sumLoad(filterSessionsBetween(recentSessions, monday, lastDate));
  const previousLoad = sumLoad(
    filterSessionsBetween(recentSessions, shiftWeek(monday, -1), shiftWeek(lastDate, -1)),
  );
  if (load === 0 || previousLoad === 0) return null;

  const { usualLoad, ratio } = compareWithUsualWeek(sumLoadByDate(recentSessions), lastDate);
  const changePercent = computeChangePercent(load, previousLoad);
  const trend =
    changePercent < -LIGHTER_WEEK_DROP_PERCENT
      ? classifyDrop({ ratio, wasInjured: wasInjuredBetween(injuries, monday, lastDate) })
      : null;
  return { load, previousLoad, usualLoad, changePercent, trend };
}
