// A session start is { startedAt, localDate, utcOffsetMin }. The stored offset fixes its date and
// clock time for every viewer, in every time zone. It has a clock time unless `hasStartTime` is false.
import { MS_PER_MINUTE, toLocalDate, UTC_OFFSET_RANGE_MIN } from '../../functions/domain/dates.js';

export const START_ROUNDING_MIN = 5;
/** The latest rounded clock time of a date. */
export const MAX_START_MINUTE = 24 * 60 - START_ROUNDING_MIN;

/** Returns null for an offset that no time zone has. `sign` is '+' or '-'. */
export function toUtcOffsetMin(sign, hours, minutes) {
  const magnitudeMin = hours * 60 + minutes;
  // Subtraction instead of negation, which would give -0.
  const utcOffsetMin = sign === '-' ? 0 - magnitudeMin : magnitudeMin;
  const { min, max } = UTC_OFFSET_RANGE_MIN;
  return utcOffsetMin >= min && utcOffsetMin <= max ? utcOffsetMin : null;
}

/** Returns the session start for `instant` in the time zone of this process. */
export function createStart(instant) {
  return {
    startedAt: instant,
    localDate: toLocalDate(instant),
    // Subtraction instead of negation: Firestore stores -0 as a double, which the rules reject.
    utcOffsetMin: 0 - new Date(instant).getTimezoneOffset(),
  };
}

/** Returns the session start for a clock time in the time zone of this process. */
export function createStartAt(localDate, minuteOfDay) {
  const [year, month, day] = localDate.split('-').map(Number);
  return createStart(new Date(year, month - 1, day, 0, minuteOfDay).getTime());
}

/**
 * Returns the start of a session with no clock time. `startedAt` is the first instant of
 * `localDate`, so that a start on today's date is never in the future.
 */
export function createUntimedStart(
  localDate,
  utcOffsetMin = createStartAt(localDate, 0).utcOffsetMin,
) {
  const startedAt = Date.parse(localDate) - utcOffsetMin * MS_PER_MINUTE;
  return { startedAt, localDate, utcOffsetMin, hasStartTime: false };
}

export function hasClockTime(start) {
  return start.hasStartTime !== false;
}

/** Returns the clock time of a session start, as minutes after its own midnight. */
export function getMinuteOfDay({ startedAt, utcOffsetMin }) {
  const clockTime = new Date(startedAt + utcOffsetMin * MS_PER_MINUTE);
  return clockTime.getUTCHours() * 60 + clockTime.getUTCMinutes();
}

/**
 * Changes the date or clock time of `start`. A start from another time zone keeps its offset, and
 * one with no clock time gets one only from `changes.minuteOfDay`.
 */
export function moveStart(start, changes) {
  const { localDate = start.localDate, minuteOfDay = getMinuteOfDay(start) } = changes;
  const isSameDate = localDate === start.localDate;
  if (!hasClockTime(start) && changes.minuteOfDay === undefined) {
    return isSameDate ? start : createUntimedStart(localDate);
  }
  if (hasClockTime(start) && isSameDate && minuteOfDay === getMinuteOfDay(start)) return start;

  const { utcOffsetMin } = start;
  if (createStart(start.startedAt).utcOffsetMin === utcOffsetMin) {
    return createStartAt(localDate, minuteOfDay);
  }
  const startedAt = Date.parse(localDate) + (minuteOfDay - utcOffsetMin) * MS_PER_MINUTE;
  return { startedAt, localDate, utcOffsetMin };
}

/** Returns the rounded start of a session of `durationMin` that ends at `instant`. */
export function createStartEndingAt(instant, durationMin) {
  const startedAt = instant - durationMin * MS_PER_MINUTE;
  return createStart(startedAt - (startedAt % (START_ROUNDING_MIN * MS_PER_MINUTE)));
}

/** Returns the start on `localDate` that is nearest to `start`. */
export function clampStartToDate(start, localDate) {
  if (start.localDate === localDate) return start;
  return createStartAt(localDate, start.localDate < localDate ? 0 : MAX_START_MINUTE);
}

export function getEndInstant({ startedAt, durationMin }) {
  return startedAt + durationMin * MS_PER_MINUTE;
}

/**
 * Returns another session that shares more than one minute with `session`, or undefined.
 * Durations are rounded to minutes, so back-to-back sessions can share up to one. A session with no
 * clock time overlaps none.
 */
export function findOverlappingSession(sessions, session) {
  if (!hasClockTime(session)) return undefined;
  return sessions.find((other) => {
    const overlapMs =
      Math.min(getEndInstant(other), getEndInstant(session)) -
      Math.max(other.startedAt, session.startedAt);
    return overlapMs > MS_PER_MINUTE && other.id !== session.id && hasClockTime(other);
  });
}
