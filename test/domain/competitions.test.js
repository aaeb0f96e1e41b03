import { countBeltTotals } from '../../functions/domain/belts';
import { findNextCompetition } from '../../functions/domain/competitions';
import { buildJourneyEvents } from '../../functions/domain/journey';
import { summarizeResults } from '../../src/domain/competitionRecord';
import { findLatestMedal } from '../../src/domain/medals';
import { describeResult } from '../../src/utils/competitionText';
import { NO_RESULT } from '../functions/support/documents.mjs';
import { createCompetition } from './support/records';

describe('a competition with no result', () => {
  const competitions = [createCompetition('2026-03-07', NO_RESULT)];
  const log = { startingBelt: 'white', sessions: [], injuries: [], competitions };

  test('earns no points', () => {
    expect(countBeltTotals(log)).toEqual({ minutes: 0, competitionCount: 0, medalCount: 0 });
  });

  test('is no journey event', () => {
    expect(buildJourneyEvents(log)).toEqual([]);
  });
});

test('the next competition is the earliest one from today that has no result', () => {
  const competitions = [
    createCompetition('2026-03-07'),
    ...['2026-05-01', '2026-04-01', '2026-03-06'].map((date) => createCompetition(date, NO_RESULT)),
  ];
  expect(findNextCompetition(competitions, '2026-03-07').date).toBe('2026-04-01');
});

describe('summarizeResults', () => {
  const summarizeFields = (fieldsList) =>
    summarizeResults(fieldsList.map((fields) => createCompetition('2026-03-07', fields)));

  test('totals only the competitions that have a result', () => {
    expect(
      summarizeFields([
        { placing: '1', wins: 4, losses: 0 },
        { placing: '5', wins: 2, losses: 2 },
        NO_RESULT,
      ]),
    ).toEqual({ eventCount: 2, medalCount: 1, winCount: 6, lossCount: 2, hasUnknownBouts: false });
  });

  test.each([null, 0])('treats wins and losses of %j as unknown', (count) => {
    expect(summarizeFields([{ wins: count, losses: count }])).toMatchObject({
      winCount: null,
      lossCount: null,
      hasUnknownBouts: true,
    });
  });
});

describe('the latest medal', () => {
  const gold = createCompetition('2026-03-07', { placing: '1' });
  const bronze = createCompetition('2026-03-07', { placing: '3' });

  test('is the gold of a day that also has a bronze, in either order', () => {
    expect(findLatestMedal([bronze, gold])).toBe(gold);
    expect(findLatestMedal([gold, bronze])).toBe(gold);
  });

  test('is a bronze of a later day', () => {
    const laterBronze = { ...bronze, date: '2026-03-08' };
    expect(findLatestMedal([gold, laterBronze])).toBe(laterBronze);
  });

  test('ignores a later result without a medal', () => {
    expect(findLatestMedal([createCompetition('2026-03-08', { placing: '5' }), gold])).toBe(gold);
  });
});

test.each([
  [null, null, 'Gold'],
  [0, 0, 'Gold'],
  [4, null, 'Gold · 4 won'],
  [null, 1, 'Gold · 1 lost'],
  [4, 0, 'Gold · 4 won, 0 lost'],
])('a gold with wins %j and losses %j reads "%s"', (wins, losses, expected) => {
  expect(describeResult({ placing: '1', wins, losses })).toBe(expected);
});
