import { getMonday } from '../../functions/domain/dates.js';

/**
 * Groups the `sessions` (newest first) that pass `isMatch` into weeks of { monday, sessions }, and
 * returns { weeks, hasMore }. It stops at the end of the week that reaches `minSessionCount`, so
 * every week is complete.
 */
export function groupLatestWeeks(sessions, { minSessionCount, isMatch = () => true }) {
  const weeks = [];
  let week = null;
  let sessionCount = 0;
  for (const session of sessions) {
    if (!isMatch(session)) continue;
    if (!week || session.localDate < week.monday) {
      if (sessionCount >= minSessionCount) return { weeks, hasMore: true };
      week = { monday: getMonday(session.localDate), sessions: [] };
      weeks.push(week);
    }
    week.sessions.push(session);
    sessionCount += 1;
  }
  return { weeks, hasMore: false };
}
