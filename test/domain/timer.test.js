/** @jest-environment ./test/domain/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';
import {
  applyClockReading,
  correctTimerStart,
  getElapsedMs,
  getFinishedValues,
  getManualDurationReason,
  isUnderOneMinute,
  pauseTimer,
  resumeTimer,
  startTimer,
} from '../../src/domain/timer';
import { assertProperty } from './support/properties';
import { setTimeZone } from './support/timeZones';

const toSundayInstant = (time) => Date.parse(`2026-03-08T${time}+01:00`);
const toMondayInstant = (time) => Date.parse(`2026-03-09T${time}+01:00`);
const toLiveSession = (timer, durationMin = '') => ({ timer, values: { durationMin } });

beforeEach(() => setTimeZone('Europe/Berlin'));

test('a timer restored from JSON has kept counting', () => {
  const timer = JSON.parse(JSON.stringify(startTimer(toSundayInstant('18:00'))));
  expect(getElapsedMs(timer, toSundayInstant('19:30'))).toBe(5_400_000);
});

test('elapsed time is 0 when the clock moves before the start', () => {
  expect(getElapsedMs(startTimer(toSundayInstant('18:00')), toSundayInstant('17:00'))).toBe(0);
});

test('a second pause keeps the instant of the first', () => {
  const timer = pauseTimer(pauseTimer(startTimer(0), 1000), 5000);
  expect(getElapsedMs(timer, 9000)).toBe(1000);
});

test('resuming a running timer changes nothing', () => {
  expect(resumeTimer(startTimer(0), 5000)).toEqual(startTimer(0));
});

test('elapsed time is the sum of the unpaused intervals', () => {
  assertProperty(fc.array(fc.tuple(fc.nat(1e7), fc.nat(1e7))), (intervals) => {
    let now = toSundayInstant('18:00');
    let timer = startTimer(now);
    let expectedMs = 0;
    for (const [runningMs, pausedMs] of intervals) {
      timer = pauseTimer(timer, now + runningMs);
      now += runningMs + pausedMs;
      timer = resumeTimer(timer, now);
      expectedMs += runningMs;
    }
    expect(getElapsedMs(timer, now)).toBe(expectedMs);
  });
});

test.each([
  [0, '1'],
  [89_999, '1'],
  [90_000, '2'],
  [10_800_000, '180'],
])('%i ms finishes as %s min', (elapsedMs, expected) => {
  expect(getFinishedValues(toLiveSession(startTimer(0)), elapsedMs).durationMin).toBe(expected);
});

test('a timed session finishes with its whole seconds', () => {
  expect(getFinishedValues(toLiveSession(startTimer(0)), 445_900).durationSec).toBe(445);
});

test('59.999 seconds is under one minute, and 60 is not', () => {
  const session = toLiveSession(startTimer(0));
  expect([59_999, 60_000].map((now) => isUnderOneMinute(session, now))).toEqual([true, false]);
});

test('past 3 hours the duration must be entered', () => {
  const session = toLiveSession(startTimer(0));
  const reasons = [10_800_000, 10_800_001].map((now) => getManualDurationReason(session, now));
  expect(reasons).toEqual([null, 'overrun']);
});

test('an entered duration outlasts a start correction to under 3 hours', () => {
  const now = toSundayInstant('21:10');
  const { value: timer } = correctTimerStart(startTimer(toSundayInstant('18:00')), 1110, now);
  expect(getFinishedValues(toLiveSession(timer, '90'), now)).toMatchObject({
    durationMin: '90',
    durationSec: null,
  });
});

describe('a change of the system clock', () => {
  const applyReadingAt = (timer, time, monotonicMin) =>
    applyClockReading(timer, { now: toSundayInstant(time), monotonicMs: monotonicMin * 60_000 });
  const startEveningTimer = () => applyReadingAt(startTimer(toSundayInstant('18:00')), '18:00', 0);

  test.each([
    ['to before the start', '17:45', 45],
    ['by less than the elapsed time', '18:25', 45],
    ['while the monotonic clock was stopped', '17:45', 0],
  ])('is detected when set back %s', (_, time, monotonicMin) => {
    const session = toLiveSession(applyReadingAt(startEveningTimer(), time, monotonicMin));
    expect(getManualDurationReason(session, toSundayInstant(time))).toBe('clockSetBack');
  });

  test('is detected across a restart of the phone', () => {
    const timer = applyReadingAt(applyReadingAt(startEveningTimer(), '18:40', 40), '18:25', 1);
    expect(timer.wasClockSetBack).toBe(true);
  });

  test('is detected on a timer with no earlier reading', () => {
    expect(applyReadingAt(startTimer(toSundayInstant('18:00')), '17:45', 0).wasClockSetBack).toBe(
      true,
    );
  });

  test('is not inferred from deep sleep', () => {
    const session = toLiveSession(applyReadingAt(startEveningTimer(), '19:30', 2));
    expect(getFinishedValues(session, toSundayInstant('19:30')).durationMin).toBe('90');
  });

  test('keeps the elapsed time when set back to before the start', () => {
    const timer = applyReadingAt(startEveningTimer(), '17:45', 45);
    expect(getElapsedMs(timer, toSundayInstant('17:45'))).toBe(45 * 60_000);
  });

  test('moves the start so that the entered duration has ended', () => {
    const session = toLiveSession(applyReadingAt(startEveningTimer(), '17:45', 0), '45');
    const { start } = getFinishedValues(session, toSundayInstant('17:45'));
    expect(start.startedAt).toBe(toSundayInstant('17:00'));
  });

  test.each([
    ['back an hour', '17:30', '18:10'],
    ['back 5 minutes', '18:25', '19:05'],
    ['forward 4 hours', '22:30', '23:10'],
  ])('leaves the duration exact when set %s during a pause', (_, resumeTime, finishTime) => {
    const pausedTimer = pauseTimer(
      applyReadingAt(startEveningTimer(), '18:20', 20),
      toSundayInstant('18:20'),
    );
    const timer = resumeTimer(
      applyReadingAt(pausedTimer, resumeTime, 30),
      toSundayInstant(resumeTime),
    );
    const values = getFinishedValues(toLiveSession(timer), toSundayInstant(finishTime));
    expect(values.durationMin).toBe('60');
  });

  test('keeps the start when set forward and then corrected', () => {
    const timer = applyReadingAt(applyReadingAt(startEveningTimer(), '23:10', 10), '18:20', 20);
    expect(timer.start.startedAt).toBe(toSundayInstant('18:00'));
  });
});

describe('correctTimerStart', () => {
  test('moves the start earlier on the same date', () => {
    const { value } = correctTimerStart(
      startTimer(toSundayInstant('18:20')),
      1080,
      toSundayInstant('18:30'),
    );
    expect(value.start.startedAt).toBe(toSundayInstant('18:00'));
  });

  test('moves a start after midnight to the evening before', () => {
    const { value } = correctTimerStart(
      startTimer(toMondayInstant('00:10')),
      1410,
      toMondayInstant('00:45'),
    );
    expect(value.start).toMatchObject({
      startedAt: toSundayInstant('23:30'),
      localDate: '2026-03-08',
    });
  });

  test.each(['08:00', '20:30'])('keeps the date of a timer left until %s next day', (time) => {
    const { value } = correctTimerStart(
      startTimer(toSundayInstant('18:20')),
      1080,
      toMondayInstant(time),
    );
    expect(value.start.startedAt).toBe(toSundayInstant('18:00'));
  });

  test('refuses a start in the future', () => {
    const result = correctTimerStart(
      startTimer(toSundayInstant('18:00')),
      1140,
      toSundayInstant('18:30'),
    );
    expect(result).toEqual({ error: expect.stringContaining('too late') });
  });

  test('refuses a start after the current pause began', () => {
    const timer = pauseTimer(startTimer(toSundayInstant('18:00')), toSundayInstant('18:10'));
    expect(correctTimerStart(timer, 1100, toSundayInstant('18:30')).error).toContain('too late');
  });
});
