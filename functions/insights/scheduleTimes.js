// A schedule has the athlete's timeZone and utcOffsetMin, and these fields:
// - weekStart: the first week not yet written, so that no missed run or zone change skips it
// - nextInsightAt: the time of the next run; that week's due time, or that of a rewrite or retry
// - changedWeekStart: the earliest written week whose records changed since the last run, or null
import { Timestamp } from 'firebase-admin/firestore';
import { DateTime, FixedOffsetZone, IANAZone } from 'luxon';
import { getMonday, getWeekEnd, MS_PER_MINUTE, shiftWeek } from '../domain/dates.js';

const DUE_TIME = '18:00';
const MIN_WEEK_START = '0001-01-01';
const RETRY_DELAY_MS = 60 * MS_PER_MINUTE;

function resolveZone({ timeZone, utcOffsetMin }) {
  return IANAZone.isValidZone(timeZone)
    ? IANAZone.create(timeZone)
    : FixedOffsetZone.instance(utcOffsetMin);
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

export function isWeekDue(schedule, now) {
  return getDueInstant(schedule, schedule.weekStart) <= now;
}

/** A week that is already written counts as due, even where a zone change has postponed it. */
export function getLatestDueWeekStart(schedule, now) {
  const upcomingWeekStart = isWeekDue(schedule, now)
    ? getUpcomingWeekStart(schedule, now)
    : schedule.weekStart;
  return shiftWeek(upcomingWeekStart, -1);
}

export function advanceSchedule(schedule, now) {
  return createSchedule(schedule, shiftWeek(getLatestDueWeekStart(schedule, now), 1));
}

export function scheduleRetry(schedule, now) {
  return { ...schedule, nextInsightAt: Timestamp.fromMillis(now + RETRY_DELAY_MS) };
}

function scheduleNoLaterThan(schedule, instant) {
  const nextInstant = Math.min(schedule.nextInsightAt.toMillis(), instant);
  return { ...schedule, nextInsightAt: Timestamp.fromMillis(nextInstant) };
}

/** Moves the week's due time to another zone. A pending rewrite or retry keeps its time. */
export function rescheduleInZone(schedule, { timeZone, utcOffsetMin }) {
  if (schedule.timeZone === timeZone && schedule.utcOffsetMin === utcOffsetMin) return schedule;
  const movedSchedule = createSchedule({ timeZone, utcOffsetMin }, schedule.weekStart);
  const nextInstant = schedule.nextInsightAt.toMillis();
  const hasPendingRun = !isWeekDue(schedule, nextInstant);
  return hasPendingRun ? scheduleNoLaterThan(movedSchedule, nextInstant) : movedSchedule;
}

/**
 * Returns the earliest of `weekStarts` and the schedule's changedWeekStart. A schedule without
 * that field has tracked no changes yet, so any week may have changed.
 */
export function getEarliestChangedWeek({ changedWeekStart = MIN_WEEK_START }, weekStarts) {
  return [changedWeekStart, ...weekStarts].filter(Boolean).sort()[0];
}

/**
 * Makes the schedule due at `now` if one of `changedDates` is in a week that is already written.
 * The next run then refreshes the insights once, however many records changed.
 */
export function rescheduleAfterChange(schedule, changedDates, now) {
  const weekStarts = changedDates.filter((date) => date < schedule.weekStart).map(getMonday);
  if (weekStarts.length === 0) return schedule;
  const changedWeekStart = getEarliestChangedWeek(schedule, weekStarts);
  return { ...scheduleNoLaterThan(schedule, now), changedWeekStart };
}

/** Like rescheduleAfterChange, when any date may have changed. */
export function rescheduleAllWeeks(schedule, now) {
  return { ...scheduleNoLaterThan(schedule, now), changedWeekStart: MIN_WEEK_START };
}
