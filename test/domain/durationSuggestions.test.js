import { SESSION_KINDS } from '../../functions/domain/constants';
import { shiftDate } from '../../functions/domain/dates';
import { suggestDurations } from '../../src/domain/durationSuggestions';
import { assertProperty, createSessionsArbitrary } from './support/properties';
import {
  createHabit,
  createSessionAt,
  EARLIER_THURSDAYS,
  shiftDates,
  sortNewestFirst,
  THURSDAY,
} from './support/timetables';

function suggestDurationsAt(time, sessions, fields) {
  const draft = createSessionAt(THURSDAY, time, { durationMin: undefined, ...fields });
  return suggestDurations(sortNewestFirst(sessions), draft);
}

/** Returns one morning session a day for each of `durations`, counting back from Wednesday. */
function createDailySessions(durations, fields) {
  return durations.map((durationMin, index) =>
    createSessionAt(shiftDate(THURSDAY, -1 - index), '07:00', { durationMin, ...fields }),
  );
}

test.each(SESSION_KINDS)('an empty log gives five durations for %s, 60 first', (kind) => {
  const durations = suggestDurationsAt('18:00', [], { kind });
  expect([durations[0], durations.length]).toEqual([60, 5]);
});

test.each([
  ['18:00', 45],
  ['18:45', 75],
])('the class at %s has its own %i minutes, though most sessions take 90', (time, expected) => {
  const sessions = [
    ...createHabit('18:00', EARLIER_THURSDAYS, { durationMin: 45 }),
    ...createHabit('18:45', EARLIER_THURSDAYS, { durationMin: 75 }),
    ...[1, 2, 4, 5, 6].flatMap((dayCount) =>
      createHabit('18:00', shiftDates(EARLIER_THURSDAYS, dayCount)),
    ),
  ];
  expect(suggestDurationsAt(time, sessions)[0]).toBe(expected);
});

test('one long class last week does not replace the usual length', () => {
  const sessions = [
    ...createHabit('18:00', EARLIER_THURSDAYS.slice(1, 3)),
    createSessionAt(EARLIER_THURSDAYS[3], '18:00', { durationMin: 200 }),
  ];
  expect(suggestDurationsAt('18:00', sessions).slice(0, 2)).toEqual([90, 200]);
});

test('sessions of another kind are ignored', () => {
  const gymSessions = createDailySessions([35, 35, 35], { kind: 'gym' });
  expect(suggestDurationsAt('18:00', gymSessions)).not.toContain(35);
});

test('the sport decides between durations that are equally common', () => {
  const sessions = [
    createSessionAt('2026-03-30', '18:00', { sport: 'boxing', durationMin: 50 }),
    createSessionAt('2026-03-31', '18:00', { sport: 'bjj', durationMin: 100 }),
  ];
  expect(suggestDurationsAt('18:00', sessions, { sport: 'boxing' })[0]).toBe(50);
});

test('timed sessions count as their nearest 5 minutes', () => {
  expect(suggestDurationsAt('18:00', createDailySessions([88, 91, 92]))[0]).toBe(90);
});

test('a duration that is always the same is not rounded', () => {
  expect(suggestDurationsAt('18:00', createDailySessions([42, 42]))[0]).toBe(42);
});

test('a duration that would need typing is preferred to a neighbour of the likeliest', () => {
  const sessions = createDailySessions([60, 60, 60, 60, 55, 65, 60, 50, 70, 120]);
  expect(suggestDurationsAt('18:00', sessions)).toContain(120);
});

test('only the latest 200 sessions are read', () => {
  const sessions = createDailySessions([...Array(200).fill(60), ...Array(50).fill(200)]);
  expect(suggestDurationsAt('18:00', sessions)).not.toContain(200);
});

test('any log gives five distinct valid durations', () => {
  assertProperty(createSessionsArbitrary('2026-01-01', '2026-05-01'), (sessions) => {
    const validDurations = suggestDurationsAt('18:00', sessions).filter(
      (duration) => Number.isInteger(duration) && duration >= 1 && duration <= 600,
    );
    expect(new Set(validDurations).size).toBe(5);
  });
});
