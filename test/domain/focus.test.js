import {
  computeFocusShares,
  findLastTrainedDates,
  findLeastRecentFocus,
  sumFocusTotals,
  summarizeFocusBalance,
} from '../../functions/domain/focus';
import { sumBy } from '../../functions/domain/math';
import { assertProperty, createSessionsArbitrary } from './support/properties';
import { createGymSession, createSession } from './support/records';

const sessionsArbitrary = createSessionsArbitrary('2026-01-01', '2026-03-08');

test('a session is split evenly and counts once for each focus', () => {
  const session = createGymSession('2026-03-02', ['hypertrophy', 'explosivity'], {
    durationMin: 60,
    rpe: 7,
  });
  expect(sumFocusTotals([session])).toMatchObject({
    hypertrophy: { minutes: 30, load: 210, sessionCount: 1 },
    explosivity: { minutes: 30, load: 210, sessionCount: 1 },
    mobility: { minutes: 0, load: 0, sessionCount: 0 },
  });
});

test('a cardio session does not count as the cardio focus', () => {
  expect(
    sumFocusTotals([createSession('2026-03-02', { kind: 'cardio' })]).cardio.sessionCount,
  ).toBe(0);
});

test('rounded shares add up to the gym totals', () => {
  assertProperty(sessionsArbitrary, (sessions) => {
    const { minutes, load, byFocus } = computeFocusShares(sessions);
    const sumField = (field) => sumBy(Object.values(byFocus), (share) => share[field]);
    const percent = minutes === 0 ? 0 : 100;
    expect(['minutes', 'load', 'minutesPercent', 'loadPercent'].map(sumField)).toEqual([
      minutes,
      load,
      percent,
      percent,
    ]);
  });
});

test('rounded shares do not depend on the order of the sessions', () => {
  assertProperty(sessionsArbitrary, (sessions) => {
    expect(computeFocusShares(sessions.toReversed())).toEqual(computeFocusShares(sessions));
  });
});

describe('recency', () => {
  const sessions = [
    createGymSession('2026-03-04', ['hypertrophy', 'explosivity', 'cardio']),
    createGymSession('2026-02-01', ['hypertrophy', 'maxStrength']),
  ];

  test('each focus has its latest date, or null', () => {
    expect(findLastTrainedDates(sessions)).toMatchObject({
      hypertrophy: '2026-03-04',
      maxStrength: '2026-02-01',
      mobility: null,
    });
  });

  test('a focus that was never trained is the least recent', () => {
    expect(findLeastRecentFocus(sessions)).toEqual({ focus: 'mobility', lastDate: null });
  });

  test('the oldest date is the least recent once all were trained', () => {
    expect(
      findLeastRecentFocus([...sessions, createGymSession('2026-03-01', ['mobility'])]),
    ).toEqual({ focus: 'maxStrength', lastDate: '2026-02-01' });
  });
});

test('a 4-week balance covers the current week and the three before it', () => {
  const sessions = ['2026-02-08', '2026-02-09', '2026-03-04'].map((date) =>
    createGymSession(date, ['mobility']),
  );
  expect(summarizeFocusBalance(sessions, '2026-03-04', 4)).toMatchObject({
    minutes: 120,
    weeks: [{ monday: '2026-02-09', minutes: 60 }, { minutes: 0 }, { minutes: 0 }, { minutes: 60 }],
  });
});
