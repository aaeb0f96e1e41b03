// What the insight writer reads. `scope` has `db` and `athleteId`.
import { FieldPath } from 'firebase-admin/firestore';
import { getWeekEnd, shiftWeek } from '../domain/dates.js';
import { queryByAthlete, querySessions, readRecords } from '../shared/documents.js';
import { INSIGHT_HISTORY_WEEKS } from './wording/composeInsight.js';

const NO_RECORDS = { sessions: [], checkIns: [], injuries: [], competitions: [] };

export function getInsightId(athleteId, weekStart) {
  return `${athleteId}_${weekStart}`;
}

/** Returns a Map from weekStart to the stored insight, for `firstWeekStart` and later weeks. */
export async function readInsightsByWeek({ db, athleteId }, firstWeekStart) {
  // Unlike a range of weekStart, a range of ids needs no composite index.
  const firstId = getInsightId(athleteId, firstWeekStart);
  const query = queryByAthlete(db, 'insights', athleteId);
  const insights = await readRecords(query.where(FieldPath.documentId(), '>=', firstId));
  return new Map(insights.map((insight) => [insight.weekStart, insight]));
}

/** Returns the records that composeInsight needs for each of `weekStarts`, given oldest first. */
export async function readInsightRecords({ db, athleteId }, weekStarts) {
  const firstDate = weekStarts[0];
  const lastDate = getWeekEnd(weekStarts.at(-1));
  const historyStart = shiftWeek(firstDate, -INSIGHT_HISTORY_WEEKS);
  const sessionQuery = querySessions(db, athleteId, 'desc');
  const checkInQuery = queryByAthlete(db, 'checkIns', athleteId).orderBy('date', 'desc');

  const weekSessions = await readRecords(
    sessionQuery.where('localDate', '>=', firstDate).where('localDate', '<=', lastDate),
  );
  if (weekSessions.length === 0) return NO_RECORDS;

  const [historySessions, olderSessions, checkIns, injuries, competitions] = await Promise.all([
    readRecords(
      sessionQuery.where('localDate', '>=', historyStart).where('localDate', '<', firstDate),
    ),
    // One older session shows that the log began before the window.
    readRecords(sessionQuery.where('localDate', '<', historyStart).limit(1)),
    readRecords(checkInQuery.where('date', '>=', historyStart).where('date', '<=', lastDate)),
    readRecords(queryByAthlete(db, 'injuries', athleteId)),
    readRecords(queryByAthlete(db, 'competitions', athleteId)),
  ]);
  const sessions = [...weekSessions, ...historySessions, ...olderSessions];
  return { sessions, checkIns, injuries, competitions };
}
