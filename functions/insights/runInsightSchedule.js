import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { updateAthleteState } from '../profiles/athleteState.js';
import { rebuildAthlete } from '../profiles/rebuildAthlete.js';
import { fulfillRebuildRequests } from '../profiles/rebuildRequests.js';
import { upgradeProfiles } from '../profiles/upgradeProfiles.js';
import { forEachPage } from '../shared/documents.js';
import { recordRefreshFailure, refreshInsights } from './refreshInsights.js';
import { isWeekDue } from './scheduleTimes.js';

// The athletes of one page are processed concurrently.
export const PAGE_SIZE = 25;

/**
 * Commits the writes of `task(scope, schedule, now)` with the schedule that it returns. Skips
 * `task` if an overlapping run or an account deletion came first.
 */
function runIfDue(db, { athleteId, now }, task) {
  return updateAthleteState(db, athleteId, async (scope, { schedule }) => {
    const isDue = schedule.nextInsightAt.toMillis() <= now;
    return isDue ? { schedule: await task(scope, schedule, now) } : {};
  });
}

/** Never rejects, so that one athlete's failure stops no other athlete. */
async function processAthlete(db, scheduleSnapshot, now) {
  const athleteId = scheduleSnapshot.id;
  // A late entry or a retry also makes a schedule due, but the repair runs only once a week.
  if (isWeekDue(scheduleSnapshot.data(), now)) {
    await rebuildAthlete(db, athleteId, now).catch((error) =>
      logger.error(`The weekly repair failed for athleteId ${athleteId}.`, error),
    );
  }
  try {
    await runIfDue(db, { athleteId, now }, refreshInsights);
  } catch (error) {
    logger.error(`Insight generation failed for athleteId ${athleteId}.`, error);
    await runIfDue(db, { athleteId, now }, recordRefreshFailure).catch((writeError) =>
      logger.error(`Failed status not stored; athleteId ${athleteId} stays due.`, writeError),
    );
  }
}

/**
 * Fulfills the open rebuild requests, repairs the derived state and writes the insights of every
 * athlete who is due at `now`, then upgrades outdated profiles.
 */
export async function runInsightSchedule(db, now) {
  const dueQuery = db
    .collection('insightSchedules')
    .where('nextInsightAt', '<=', Timestamp.fromMillis(now))
    .orderBy('nextInsightAt')
    .limit(PAGE_SIZE);

  await fulfillRebuildRequests(db, now);
  await forEachPage(dueQuery, (schedules) =>
    Promise.all(schedules.map((snapshot) => processAthlete(db, snapshot, now))),
  );
  await upgradeProfiles(db, now);
}
