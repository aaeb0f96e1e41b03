import { groupSessionsByWeek, summarizeWeek, sumRollingLoad } from '../../functions/domain/load';
import { assertProperty, createSessionsArbitrary } from './support/properties';
import { createSession, createSessionWithLoad } from './support/records';

const MONDAY = '2026-03-02';
const SUNDAY = '2026-03-08';

describe('summarizeWeek', () => {
  test('sums Monday to Sunday and takes the plain mean of RPE', () => {
    const sessions = [
      createSession('2026-03-01'),
      createSession(MONDAY, { durationMin: 60, rpe: 7 }),
      createSession(MONDAY, { durationMin: 2, rpe: 6 }),
      createSession(SUNDAY, { durationMin: 90, rpe: 2 }),
      createSession('2026-03-09'),
    ];
    expect(summarizeWeek(sessions, MONDAY)).toMatchObject({
      load: 612,
      minutes: 152,
      sessionCount: 3,
      avgRpe: 5,
    });
  });

  test('counts Sunday 23:30 to 00:45 wholly on Sunday', () => {
    const session = createSession(SUNDAY, {
      startedAt: Date.parse('2026-03-08T23:30Z'),
      durationMin: 75,
      rpe: 6,
    });
    expect(summarizeWeek([session], MONDAY).dailyLoads).toEqual([0, 0, 0, 0, 0, 0, 450]);
  });

  test('gives null for the means of an empty week', () => {
    expect(summarizeWeek([], MONDAY)).toMatchObject({
      load: 0,
      avgRpe: null,
      monotony: null,
      strain: null,
      ratio: null,
    });
  });

  test('computes monotony and strain with rest days as 0', () => {
    const { monotony, strain } = summarizeWeek([createSessionWithLoad(MONDAY, 700)], MONDAY);
    expect(monotony).toBeCloseTo(0.40825, 5);
    expect(strain).toBeCloseTo(285.77, 2);
  });

  test('gives null monotony and strain for seven equal days', () => {
    const sessions = [2, 3, 4, 5, 6, 7, 8].map((day) => createSession(`2026-03-0${day}`));
    expect(summarizeWeek(sessions, MONDAY)).toMatchObject({ monotony: null, strain: null });
  });
});

test('the rolling load covers the 7 days that end on the given date', () => {
  const loadByDate = { '2026-02-25': 1, '2026-02-26': 20, '2026-03-04': 300, '2026-03-05': 4000 };
  expect(sumRollingLoad(loadByDate, '2026-03-04')).toBe(320);
});

test('every session of a period is in exactly one week', () => {
  assertProperty(createSessionsArbitrary('2026-01-12', SUNDAY), (sessions) => {
    const groupedSessions = groupSessionsByWeek(sessions, MONDAY, 8).flatMap(
      (week) => week.sessions,
    );
    expect(groupedSessions).toHaveLength(sessions.length);
    expect(new Set(groupedSessions).size).toBe(sessions.length);
  });
});
