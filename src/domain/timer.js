// A timer is { start, pausedMs, pausedAt }: a session start, the total of finished pauses, and the
// instant of the current pause or null. Elapsed time is derived, so it survives process death.
// applyClockReading adds the optional `lastReading` and `wasClockSetBack`.
import { MS_PER_MINUTE, shiftDate } from '../../functions/domain/dates.js';
import { parseDurationMin } from '../../functions/domain/parsing.js';
import { roundToMinutes } from '../../functions/domain/records/session.js';
import { createStart, moveStart } from './sessionTime.js';

export const MAX_PLAUSIBLE_HOURS = 3;
const MAX_PLAUSIBLE_MS = MAX_PLAUSIBLE_HOURS * 60 * MS_PER_MINUTE;
// Network time corrections are smaller than this.
const CLOCK_TOLERANCE_MS = 30_000;

export function startTimer(now) {
  return { start: createStart(now), pausedMs: 0, pausedAt: null };
}

export function isTimerPaused(timer) {
  return timer.pausedAt !== null;
}

export function pauseTimer(timer, now) {
  return isTimerPaused(timer) ? timer : { ...timer, pausedAt: now };
}

export function resumeTimer(timer, now) {
  if (!isTimerPaused(timer)) return timer;
  return { ...timer, pausedMs: timer.pausedMs + now - timer.pausedAt, pausedAt: null };
}

/** Returns the instant from which the elapsed time of `timer` is counted. */
export function getOriginInstant(timer) {
  return timer.start.startedAt + timer.pausedMs;
}

/** Returns the instant after which a running `timer` was probably forgotten. */
export function getOverrunInstant(timer) {
  return getOriginInstant(timer) + MAX_PLAUSIBLE_MS;
}

/** Never negative, also if the system clock moved back. */
export function getElapsedMs(timer, now) {
  return Math.max(0, (timer.pausedAt ?? now) - getOriginInstant(timer));
}

function shiftTimer(timer, offsetMs) {
  return {
    ...timer,
    start: createStart(timer.start.startedAt + offsetMs),
    pausedAt: isTimerPaused(timer) ? timer.pausedAt + offsetMs : null,
  };
}

function getLastEventInstant(timer) {
  return timer.pausedAt ?? getOriginInstant(timer);
}

/**
 * Returns how far the system clock was set back between the last reading of `timer` and `reading`,
 * which is { now, monotonicMs }, or 0. The monotonic clock stops in deep sleep and restarts with the
 * phone, so it gives only a lower bound of the interval, and a clock set forward cannot be detected.
 */
export function getClockSetBackMs(timer, reading) {
  const lastReading = timer.lastReading ?? { ...reading, now: getLastEventInstant(timer) };
  const minIntervalMs = Math.max(0, reading.monotonicMs - lastReading.monotonicMs);
  const setBackMs = lastReading.now + minIntervalMs - reading.now;
  return setBackMs > CLOCK_TOLERANCE_MS ? setBackMs : 0;
}

/** Records `reading`, and whether the system clock was set back since the last one. */
export function applyClockReading(timer, reading) {
  const setBackMs = getClockSetBackMs(timer, reading);
  if (setBackMs === 0) return { ...timer, lastReading: reading };

  return {
    ...(getLastEventInstant(timer) > reading.now ? shiftTimer(timer, -setBackMs) : timer),
    lastReading: reading,
    // The elapsed time of a paused timer does not depend on the clock, so it stays exact.
    wasClockSetBack: timer.wasClockSetBack || !isTimerPaused(timer),
  };
}

/**
 * Moves the start to the occurrence of the clock time `minuteOfDay` that is nearest to it.
 * Returns { value: timer } or { error }.
 */
export function correctTimerStart(timer, minuteOfDay, now) {
  const getDistanceMs = ({ startedAt }) => Math.abs(startedAt - timer.start.startedAt);
  const [start] = [0, -1, 1]
    .map((dayCount) => shiftDate(timer.start.localDate, dayCount))
    .map((localDate) => moveStart(timer.start, { localDate, minuteOfDay }))
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  const value = { ...timer, start };
  if (getOriginInstant(value) > (timer.pausedAt ?? now)) {
    return { error: 'That start is too late for this session. Choose an earlier time.' };
  }
  return { value };
}

/**
 * Returns why the duration of a live session must be entered instead of timed: 'clockSetBack',
 * 'overrun' or 'alreadyEntered'. Returns null if the timer gives the duration.
 */
export function getManualDurationReason({ timer, values }, now) {
  if (timer.wasClockSetBack) return 'clockSetBack';
  if (getElapsedMs(timer, now) > MAX_PLAUSIBLE_MS) return 'overrun';
  return values.durationMin === '' ? null : 'alreadyEntered';
}

export function isUnderOneMinute(liveSession, now) {
  return (
    !getManualDurationReason(liveSession, now) &&
    getElapsedMs(liveSession.timer, now) < MS_PER_MINUTE
  );
}

/** Returns the values for validateSession of a live session that finishes at `now`. */
export function getFinishedValues(liveSession, now) {
  const { timer, values } = liveSession;
  if (!getManualDurationReason(liveSession, now)) {
    const durationSec = Math.floor(getElapsedMs(timer, now) / 1000);
    const durationMin = String(roundToMinutes(durationSec));
    return { ...values, start: timer.start, durationMin, durationSec };
  }

  // The clock may have moved back further than the timer did, which leaves the start too late.
  const latestStartedAt = now - (parseDurationMin(values.durationMin).value ?? 0) * MS_PER_MINUTE;
  const isStartTooLate = timer.wasClockSetBack && timer.start.startedAt > latestStartedAt;
  const start = isStartTooLate ? createStart(latestStartedAt) : timer.start;
  return { ...values, start, durationSec: null };
}
