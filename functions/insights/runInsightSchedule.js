import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { MS_PER_MINUTE } from '../domain/dates.js';
import { createSchedule, shiftWeek } from './scheduleTimes.js';
import { saveFailedInsight, saveInsight } from './writeInsight.js';

// The athletes of one page are processed concurrently.
export const PAGE_SIZE = 25;
const MAX_ATTEMPT_COUNT = 4;
const RETRY_DELAY_MS = 60 * MS_PER_MINUTE;

function advanceSchedule(schedule) {
  return createSchedule(schedule, shiftWeek(schedule.weekStart, 1));
}

async function completeWeek(scope, schedule) {
  await saveInsight(scope, schedule.weekStart);
  return advanceSchedule(schedule);
}

async function recordFailure(scope, schedule, now) {
  const attemptCount = await saveFailedInsight(scope, schedule.weekStart);
  if (attemptCount >= MAX_ATTEMPT_COUNT) return advanceSchedule(schedule);
  return { ...schedule, nextInsightAt: Timestamp.fromMillis(now + RETRY_DELAY_MS) };
}

/**
 * Runs `processWeek` and stores the schedule that it returns, in one transaction. Does nothing if
 * an overlapping run or an account deletion came first.
 */
function runIfDue(db, { athleteId, now }, processWeek) {
  const scheduleRef = db.doc(`insightSchedules/${athleteId}`);
  return db.runTransaction(async (transaction) => {
    const schedule = (await transaction.get(scheduleRef)).data();
    if (!schedule || schedule.nextInsightAt.toMillis() > now) return;
    const nextSchedule = await processWeek({ db, transaction, athleteId }, schedule, now);
    transaction.update(scheduleRef, nextSchedule);
  });
}

/** Never rejects, so that one athlete's failure stops no other athlete. */
async function processAthlete(db, { athleteId, now }) {
  try {
    await runIfDue(db, { athleteId, now }, completeWeek);
  } catch (error) {
    logger.error(`Insight generation failed for athleteId ${athleteId}.`, error);
    await runIfDue(db, { athleteId, now }, recordFailure).catch((writeError) =>
      logger.error(`Failed status not stored; athleteId ${athleteId} stays due.`, writeError),
    );
  }
}

/** Writes every insight that is due at the instant `now`. */
export async function runInsightSchedule(db, now) {
  const dueQuery = db
    .collection('insightSchedules')
    .where('nextInsightAt', '<=', Timestamp.fromMillis(now))
    .orderBy('nextInsightAt')
    .limit(PAGE_SIZE);

  let page = await dueQuery.get();
  while (!page.empty) {
    await Promise.all(page.docs.map(({ id }) => processAthlete(db, { athleteId: id, now })));
    page = await dueQuery.startAfter(page.docs.at(-1)).get();
  }
}
