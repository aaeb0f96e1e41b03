/** @jest-environment ./test/domain/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';
import {
  correctTimerStart,
  getElapsedMs,
  isTooLong,
  isTooShort,
  pauseTimer,
  resumeTimer,
  startTimer,
  toDurationMin,
} from '../../src/domain/timer';
import { assertProperty } from './support/properties';
import { setTimeZone } from './support/timeZones';

const toSundayInstant = (time) => Date.parse(`2026-03-08T${time}+01:00`);
const toMondayInstant = (time) => Date.parse(`2026-03-09T${time}+01:00`);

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
  [0, 1],
  [89_999, 1],
  [90_000, 2],
  [120_000, 2],
  [50_400_000, 840],
])('%i ms rounds to %i min', (elapsedMs, expected) => {
  expect(toDurationMin(elapsedMs)).toBe(expected);
});

test('under 60 seconds is too short', () => {
  expect([59_999, 60_000].map(isTooShort)).toEqual([true, false]);
});

test('over 4 hours is too long', () => {
  expect([14_400_000, 14_400_001].map(isTooLong)).toEqual([false, true]);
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

  test('keeps the date of a timer left running overnight', () => {
    const { value } = correctTimerStart(
      startTimer(toSundayInstant('18:20')),
      1080,
      toMondayInstant('08:00'),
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
