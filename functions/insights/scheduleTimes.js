// A schedule is { timeZone, utcOffsetMin, weekStart, nextInsightAt }: the week whose insight is
// written next, and when. Storing the week keeps a missed run or a zone change from skipping it.
import { Timestamp } from 'firebase-admin/firestore';
import { DateTime, FixedOffsetZone, IANAZone } from 'luxon';
import { DAYS_PER_WEEK, getMonday, shiftDate } from '../domain/dates.js';

const DUE_TIME = '18:00';

function resolveZone({ timeZone, utcOffsetMin }) {
  return IANAZone.isValidZone(timeZone)
    ? IANAZone.create(timeZone)
    : FixedOffsetZone.instance(utcOffsetMin);
}

export function shiftWeek(weekStart, weekCount) {
  return shiftDate(weekStart, weekCount * DAYS_PER_WEEK);
}

export function getWeekEnd(weekStart) {
  return shiftDate(weekStart, DAYS_PER_WEEK - 1);
}

function getDueInstant(zoneSettings, weekStart) {
  const zone = resolveZone(zoneSettings);
  return DateTime.fromISO(`${getWeekEnd(weekStart)}T${DUE_TIME}`, { zone }).toMillis();
}

/** Returns the Monday of the first week that is not yet due at `now`. */
export function getUpcomingWeekStart(zoneSettings, now) {
  const today = DateTime.fromMillis(now, { zone: resolveZone(zoneSettings) }).toISODate();
  const weekStart = getMonday(today);
  return now < getDueInstant(zoneSettings, weekStart) ? weekStart : shiftWeek(weekStart, 1);
}

export function createSchedule({ timeZone, utcOffsetMin }, weekStart) {
  const dueInstant = getDueInstant({ timeZone, utcOffsetMin }, weekStart);
  return { timeZone, utcOffsetMin, weekStart, nextInsightAt: Timestamp.fromMillis(dueInstant) };
}

/**
 * Makes the latest processed week due again if one of `changedDates` is in it or before it. The
 * next run then rewrites its insight once, however many records changed.
 */
export function rescheduleAfterChange(schedule, changedDates, now) {
  const isLateEntry = changedDates.some((date) => date < schedule.weekStart);
  const isAlreadyDue = getDueInstant(schedule, schedule.weekStart) <= now;
  if (!isLateEntry || isAlreadyDue) return schedule;
  return createSchedule(schedule, shiftWeek(schedule.weekStart, -1));
}
