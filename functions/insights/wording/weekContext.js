import { countDaysBetween, DAYS_PER_WEEK, shiftDate } from '../../domain/dates.js';
import { compareWithPreviousWeek, groupSessionsByWeek, summarizeWeek } from '../../domain/load.js';

// Any Monday before the first insight works as the origin of week numbers.
const EPOCH_MONDAY = '1970-01-05';

function filterByDate(records, firstDate, lastDate) {
  return records.filter(({ date }) => date >= firstDate && date <= lastDate);
}

function findPreviousSessionDate(sessions, monday) {
  const earlierDates = sessions.map(({ localDate }) => localDate).filter((date) => date < monday);
  return earlierDates.sort().pop() ?? null;
}

/**
 * Returns everything that findings may read. Of the sessions before `historyWeekCount` weeks, only
 * the latest date has any effect, so the whole history and the window give the same context.
 */
export function buildWeekContext(records, historyWeekCount) {
  const { weekStart: monday, sessions, checkIns, injuries, competitions } = records;
  const sunday = shiftDate(monday, DAYS_PER_WEEK - 1);
  const weeks = groupSessionsByWeek(sessions, monday, historyWeekCount + 1);

  return {
    monday,
    sunday,
    weekNumber: Math.abs(countDaysBetween(EPOCH_MONDAY, monday)) / DAYS_PER_WEEK,
    summary: summarizeWeek(sessions, monday),
    comparison: compareWithPreviousWeek({ sessions, injuries, monday, lastDate: sunday }),
    sessions: weeks[historyWeekCount].sessions,
    // One array of sessions for each week, most recent first.
    earlierWeeks: weeks
      .slice(0, historyWeekCount)
      .map((week) => week.sessions)
      .reverse(),
    previousSessionDate: findPreviousSessionDate(sessions, monday),
    checkIns: filterByDate(checkIns, monday, sunday),
    earlierCheckIns: filterByDate(checkIns, weeks[0].monday, shiftDate(monday, -1)),
    competitions: filterByDate(competitions, monday, sunday),
    injuries,
  };
}

export function hasSessions(weekSessions) {
  return weekSessions.length > 0;
}
