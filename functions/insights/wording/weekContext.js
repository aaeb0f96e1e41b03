import { hasResult } from '../../domain/competitions.js';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  findLatestDate,
  getWeekEnd,
  shiftDate,
} from '../../domain/dates.js';
import { isInjuryActive } from '../../domain/injuries.js';
import { groupSessionsByWeek, summarizeWeek } from '../../domain/load.js';
import { compareWithPreviousWeek } from '../../domain/weekComparison.js';

/** A week is compared with this many earlier weeks. Together they match the trend in Stats. */
export const COMPARED_WEEKS = 7;

// Any Monday before the first insight works as the origin of week numbers.
const EPOCH_MONDAY = '1970-01-05';

function filterByDate(records, firstDate, lastDate) {
  return records.filter(({ date }) => date >= firstDate && date <= lastDate);
}

function findPreviousSessionDate(sessions, monday) {
  const earlierDates = sessions.map(({ localDate }) => localDate).filter((date) => date < monday);
  return findLatestDate(earlierDates);
}

/** Returns whether `injury` had begun and not yet healed at the end of `date`. */
function isActiveAfter(injury, date) {
  return injury.onsetDate <= date && (isInjuryActive(injury) || injury.healedDate > date);
}

/**
 * Returns everything that findings may read. Of the sessions before the compared weeks, only
 * the latest date has any effect, so the whole history and the window give the same context.
 */
export function buildWeekContext(records) {
  const { weekStart: monday, sessions, checkIns, injuries, competitions } = records;
  const sunday = getWeekEnd(monday);
  const weeks = groupSessionsByWeek(sessions, monday, COMPARED_WEEKS + 1);
  const weekCompetitions = filterByDate(competitions, monday, sunday);

  return {
    monday,
    sunday,
    weekNumber: Math.abs(countDaysBetween(EPOCH_MONDAY, monday)) / DAYS_PER_WEEK,
    summary: summarizeWeek(sessions, monday),
    comparison: compareWithPreviousWeek({ sessions, injuries, monday, lastDate: sunday }),
    sessions: weeks[COMPARED_WEEKS].sessions,
    // One array of sessions for each week, most recent first.
    earlierWeeks: weeks
      .slice(0, COMPARED_WEEKS)
      .map((week) => week.sessions)
      .reverse(),
    previousSessionDate: findPreviousSessionDate(sessions, monday),
    checkIns: filterByDate(checkIns, monday, sunday),
    earlierCheckIns: filterByDate(checkIns, weeks[0].monday, shiftDate(monday, -1)),
    competitions: weekCompetitions.filter(hasResult),
    isResultMissing: !weekCompetitions.every(hasResult),
    injuries,
    activeInjuries: injuries.filter((injury) => isActiveAfter(injury, sunday)),
  };
}

export function hasSessions(weekSessions) {
  return weekSessions.length > 0;
}
