// `scope` is { db, transaction, athleteId }.
import { FieldValue } from 'firebase-admin/firestore';
import { composeInsight, INSIGHT_HISTORY_WEEKS } from './wording/composeInsight.js';
import {
  addUpdatedAt,
  deleteWithTombstone,
  queryByAthlete,
  querySessions,
  readRecords,
} from '../shared/documents.js';
import { getWeekEnd, shiftWeek } from './scheduleTimes.js';

/** Returns the records that composeInsight takes, or null if the week has no session. */
async function readInsightRecords({ db, transaction, athleteId }, weekStart) {
  const weekEnd = getWeekEnd(weekStart);
  const historyStart = shiftWeek(weekStart, -INSIGHT_HISTORY_WEEKS);
  const sessionQuery = querySessions(db, athleteId, 'desc');
  const checkInQuery = queryByAthlete(db, 'checkIns', athleteId).orderBy('date', 'desc');
  const runQuery = (query) => readRecords(transaction, query);

  const weekSessions = await runQuery(
    sessionQuery.where('localDate', '>=', weekStart).where('localDate', '<=', weekEnd),
  );
  if (weekSessions.length === 0) return null;

  const [historySessions, olderSessions, checkIns, injuries, competitions] = await Promise.all([
    runQuery(
      sessionQuery.where('localDate', '>=', historyStart).where('localDate', '<', weekStart),
    ),
    // One older session shows that the log began before the window.
    runQuery(sessionQuery.where('localDate', '<', historyStart).limit(1)),
    runQuery(checkInQuery.where('date', '>=', historyStart).where('date', '<=', weekEnd)),
    runQuery(queryByAthlete(db, 'injuries', athleteId)),
    runQuery(queryByAthlete(db, 'competitions', athleteId)),
  ]);
  const sessions = [...weekSessions, ...historySessions, ...olderSessions];
  return { sessions, checkIns, injuries, competitions };
}

function readInsight({ db, transaction, athleteId }, weekStart) {
  return transaction.get(db.doc(`insights/${athleteId}_${weekStart}`));
}

/** Overwrites the insight in `snapshot`. Returns the attempts made since it was last ready. */
function saveAttempt({ transaction, athleteId }, snapshot, fields) {
  const attemptCount = snapshot.get('status') === 'failed' ? snapshot.get('attemptCount') + 1 : 1;
  const createdAt = snapshot.get('createdAt') ?? FieldValue.serverTimestamp();
  transaction.set(snapshot.ref, addUpdatedAt({ athleteId, ...fields, attemptCount, createdAt }));
  return attemptCount;
}

/** Creates or rewrites the insight of a week, or deletes it if the week has no session. */
export async function saveInsight(scope, weekStart) {
  const snapshot = await readInsight(scope, weekStart);
  const records = await readInsightRecords(scope, weekStart);
  if (records) {
    const { body, metrics } = composeInsight({ weekStart, ...records });
    saveAttempt(scope, snapshot, { weekStart, body, metrics, status: 'ready' });
  } else if (snapshot.exists) {
    deleteWithTombstone(scope, 'insights', snapshot.id);
  }
}

/** A failed rewrite keeps the earlier text. Returns the number of consecutive failed attempts. */
export async function saveFailedInsight(scope, weekStart) {
  const snapshot = await readInsight(scope, weekStart);
  const { body = '', metrics = null } = snapshot.data() ?? {};
  return saveAttempt(scope, snapshot, { weekStart, body, metrics, status: 'failed' });
}

/** Writes the insight of any week, outside the schedule. */
export function writeInsight(db, { athleteId, weekStart }) {
  return db.runTransaction((transaction) => saveInsight({ db, transaction, athleteId }, weekStart));
}
