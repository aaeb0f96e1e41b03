// A timer is { start, pausedMs, pausedAt }: a session start, the total of finished pauses, and the
// instant of the current pause or null. Elapsed time is derived, so it survives process death.
import { MS_PER_MINUTE, shiftDate, toLocalDate } from '../../functions/domain/dates.js';
import { createStart, createStartAt } from './sessionTime.js';

const MAX_PLAUSIBLE_MS = 4 * 60 * MS_PER_MINUTE;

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

/** Never negative, also if the system clock moved back. */
export function getElapsedMs(timer, now) {
  return Math.max(0, (timer.pausedAt ?? now) - timer.start.startedAt - timer.pausedMs);
}

export function toDurationMin(elapsedMs) {
  return Math.max(1, Math.round(elapsedMs / MS_PER_MINUTE));
}

export function isTooShort(elapsedMs) {
  return elapsedMs < MS_PER_MINUTE;
}

/** Over 4 hours, the timer was probably left running. */
export function isTooLong(elapsedMs) {
  return elapsedMs > MAX_PLAUSIBLE_MS;
}

/**
 * Moves the start to the clock time `minuteOfDay`. The date stays, unless the session spans
 * midnight. Returns { value: timer } or { error }.
 */
export function correctTimerStart(timer, minuteOfDay, now) {
  const latestStart = (timer.pausedAt ?? now) - timer.pausedMs;
  const latestDate = toLocalDate(latestStart);
  const plausibleStart = [latestDate, shiftDate(latestDate, -1)]
    .map((date) => createStartAt(date, minuteOfDay))
    .find(({ startedAt }) => startedAt <= latestStart && !isTooLong(latestStart - startedAt));
  const start = plausibleStart ?? createStartAt(timer.start.localDate, minuteOfDay);
  if (start.startedAt > latestStart) {
    return { error: 'That start is too late for this session. Choose an earlier time.' };
  }
  return { value: { ...timer, start } };
}

/** Returns the duration that Finish submits, as text. After 4 hours only `typedText` counts. */
export function getDurationText(elapsedMs, typedText) {
  return isTooLong(elapsedMs) ? typedText : String(toDurationMin(elapsedMs));
}
