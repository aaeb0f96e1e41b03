// One athlete's share of a scheduled run. `scope` is { db, batch, athleteId }.
import * as logger from 'firebase-functions/logger';
import { countDaysBetween, DAYS_PER_WEEK, listMondays } from '../domain/dates.js';
import { readInsightRecords, readInsightsByWeek } from './insightRecords.js';
import {
  advanceSchedule,
  getEarliestChangedWeek,
  getLatestDueWeekStart,
  scheduleRetry,
} from './scheduleTimes.js';
import { saveFailedInsight, saveInsight, saveOutdatedFlag } from './writeInsight.js';

const REWRITTEN_WEEK_COUNT = 8;

/** Returns the latest due weeks and any earlier ones that missed runs left, oldest first. */
function listWritableWeekStarts(schedule, now) {
  const latestWeekStart = getLatestDueWeekStart(schedule, now);
  const dueWeekCount = countDaysBetween(schedule.weekStart, latestWeekStart) / DAYS_PER_WEEK + 1;
  return listMondays(latestWeekStart, Math.max(dueWeekCount, REWRITTEN_WEEK_COUNT));
}

/** Calls `saveWeek(scope, week)` for each of `weeks`, and returns those for which it threw. */
function saveWeeks(scope, weeks, saveWeek) {
  const failedWeeks = [];
  for (const week of weeks) {
    try {
      saveWeek(scope, week);
    } catch (error) {
      logger.error(`Insight ${week.weekStart} failed for athleteId ${scope.athleteId}.`, error);
      failedWeeks.push(week);
    }
  }
  return failedWeeks;
}

/**
 * Makes the recent insights follow the log, and flags the older ones that a change has outdated.
 * Returns the next schedule.
 */
export async function refreshInsights(scope, schedule, now) {
  const weekStarts = listWritableWeekStarts(schedule, now);
  // An insight also describes earlier weeks and standing injuries, so a change can affect any
  // later one.
  const insightsByWeek = await readInsightsByWeek(
    scope,
    getEarliestChangedWeek(schedule, weekStarts),
  );
  const olderWeekStarts = [...insightsByWeek.values()]
    .filter(({ weekStart, body }) => weekStart < weekStarts[0] && body !== '')
    .map(({ weekStart }) => weekStart);
  const records = await readInsightRecords(scope, [...olderWeekStarts, ...weekStarts]);

  function buildWeek(weekStart) {
    return { weekStart, storedInsight: insightsByWeek.get(weekStart), records };
  }

  saveWeeks(scope, olderWeekStarts.map(buildWeek), saveOutdatedFlag);
  const failedWeeks = saveWeeks(scope, weekStarts.map(buildWeek), saveInsight);

  let nextSchedule = { ...advanceSchedule(schedule, now), changedWeekStart: null };
  for (const week of failedWeeks) {
    const canRetry = saveFailedInsight(scope, week);
    if (canRetry) nextSchedule = scheduleRetry(nextSchedule, now);
  }
  return nextSchedule;
}

/** Marks the latest due week as failed after refreshInsights rejects. Returns the next schedule. */
export async function recordRefreshFailure(scope, schedule, now) {
  const weekStart = getLatestDueWeekStart(schedule, now);
  const storedInsight = (await readInsightsByWeek(scope, weekStart)).get(weekStart);
  const canRetry = saveFailedInsight(scope, { weekStart, storedInsight });
  return canRetry ? scheduleRetry(schedule, now) : advanceSchedule(schedule, now);
}
