import {
  applyChangeToTotals,
  computeBeltStanding,
  countBeltTotals,
  countSessionPoints,
  estimateWeeksToEarn,
} from '../../functions/domain/belts';
import { assertProperty, createSessionsArbitrary } from './support/properties';
import { createSession } from './support/records';

const ZERO_TOTALS = { minutes: 0, competitionCount: 0, medalCount: 0 };

function getStanding(fields) {
  return computeBeltStanding({ startingBelt: 'white', ...ZERO_TOTALS, ...fields });
}

describe.each([
  ['yellow', 100, 'white'],
  ['orange', 200, 'yellow'],
  ['green', 350, 'orange'],
  ['blue', 500, 'green'],
  ['brown', 750, 'blue'],
  ['black', 1000, 'brown'],
])('%s belt', (belt, points, previousBelt) => {
  test(`is earned at exactly ${points} points`, () => {
    expect(getStanding({ minutes: points * 10 - 1 }).belt).toBe(previousBelt);
    expect(getStanding({ minutes: points * 10 }).belt).toBe(belt);
  });

  test(`as a starting belt gives ${points} points`, () => {
    expect(getStanding({ startingBelt: belt })).toMatchObject({ belt, points });
  });
});

test('a competition adds 20 points and a medal 30', () => {
  expect(getStanding({ competitionCount: 3, medalCount: 1 }).points).toBe(90);
});

test('progress is measured within the current belt', () => {
  expect(getStanding({ minutes: 4250 })).toMatchObject({
    nextBelt: 'blue',
    pointsToNext: 75,
    progress: 0.5,
  });
});

test('points keep counting past black', () => {
  expect(getStanding({ startingBelt: 'black', minutes: 600 })).toMatchObject({
    belt: 'black',
    points: 1060,
    nextBelt: null,
    progress: 1,
  });
});

test('minutes are summed before dividing: two 45s earn 9', () => {
  const sessions = [{ durationMin: 45 }, { durationMin: 45 }];
  expect(getStanding(countBeltTotals({ sessions, competitions: [] })).points).toBe(9);
});

test('only placings 1 to 3 are medals', () => {
  const competitions = ['1', '2', '3', '5', '7', 'dnp'].map((placing) => ({ placing }));
  expect(countBeltTotals({ sessions: [], competitions })).toEqual({
    minutes: 0,
    competitionCount: 6,
    medalCount: 3,
  });
});

describe('applyChangeToTotals', () => {
  test.each([
    ['create', 950, null, { durationMin: 60 }, { points: 101, belt: 'yellow' }],
    ['edit', 1010, { durationMin: 60 }, { durationMin: 30 }, { points: 98, belt: 'white' }],
    ['delete', 980, { durationMin: 30 }, null, { points: 95, belt: 'white' }],
  ])('follows a session %s', (_, minutes, before, after, expected) => {
    const totals = applyChangeToTotals(
      { ...ZERO_TOTALS, minutes },
      { collection: 'sessions', before, after },
    );
    expect(getStanding(totals)).toMatchObject(expected);
  });

  test('withdraws a medal when the placing is edited', () => {
    const change = {
      collection: 'competitions',
      before: { placing: '3' },
      after: { placing: '5' },
    };
    expect(applyChangeToTotals({ minutes: 0, competitionCount: 1, medalCount: 1 }, change)).toEqual(
      {
        minutes: 0,
        competitionCount: 1,
        medalCount: 0,
      },
    );
  });

  test('ignores a collection that earns no points', () => {
    expect(
      applyChangeToTotals(ZERO_TOTALS, { collection: 'injuries', before: null, after: {} }),
    ).toEqual(ZERO_TOTALS);
  });

  test('equals a fresh count after any sequence of creates', () => {
    assertProperty(createSessionsArbitrary('2026-01-01', '2026-03-01'), (sessions) => {
      const totals = sessions.reduce(
        (current, after) =>
          applyChangeToTotals(current, { collection: 'sessions', before: null, after }),
        ZERO_TOTALS,
      );
      expect(totals).toEqual(countBeltTotals({ sessions, competitions: [] }));
    });
  });
});

describe('estimateWeeksToEarn', () => {
  const LAST_DATES = ['2026-03-01', '2026-03-04', '2026-03-08'];

  test.each([
    ['null for three sessions', ['2026-02-01', '2026-02-15', '2026-03-08'], null],
    ['null for a 13-day log', ['2026-02-24', ...LAST_DATES], null],
    ['the pace since the first session of a 14-day log', ['2026-02-23', ...LAST_DATES], 5],
    ['the 8-week pace of an older log', ['2025-01-01', '2026-02-23', ...LAST_DATES], 20],
  ])('gives %s', (_, dates, expected) => {
    const sessions = dates.map((date) => createSession(date, { durationMin: 60 }));
    expect(estimateWeeksToEarn(60, sessions, '2026-03-08')).toBe(expected);
  });
});

test.each([
  [45, 4],
  [90, 5],
])('a 45-minute session among %d total minutes earns %d points', (minutes, expected) => {
  expect(countSessionPoints({ durationMin: 45 }, { minutes })).toBe(expected);
});
