import { shiftDate } from '../../functions/domain/dates';
import { computeCheckInFlag, getCheckInId, normalizeScores } from '../../functions/domain/wellness';
import { listCheckInDays } from '../../src/domain/checkInHistory';
import { createCheckIn } from './support/records';

function computeFlag(scores) {
  return computeCheckInFlag(createCheckIn('2026-03-02', scores));
}

test('an athlete has one check-in id for each date', () => {
  expect(getCheckInId('aiko', '2025-12-18')).toBe('aiko_2025-12-18');
});

test('soreness and stress are reversed', () => {
  expect(normalizeScores({ sleep: 5, energy: 4, soreness: 5, mood: 2, stress: 2 })).toEqual([
    5, 4, 1, 2, 4,
  ]);
});

test.each([{ sleep: 1 }, { energy: 1 }, { soreness: 5 }, { mood: 1 }, { stress: 5 }])(
  'the worst score %j is Watch',
  (scores) => {
    expect(computeFlag(scores)).toBe('watch');
  },
);

test('soreness and stress of 1 are OK', () => {
  expect(computeFlag({ soreness: 1, stress: 1 })).toBe('ok');
});

test('three items at 2 are Watch, however good the others', () => {
  expect(computeFlag({ sleep: 2, energy: 2, stress: 4, mood: 5, soreness: 1 })).toBe('watch');
});

test('two items at 2 are OK', () => {
  expect(computeFlag({ sleep: 2, energy: 2 })).toBe('ok');
});

describe('a total of 15', () => {
  const checkIn = createCheckIn('2026-03-02');
  const TOTAL_19 = { sleep: 5, energy: 5 };
  const TOTAL_18 = { sleep: 5, energy: 4 };

  test.each([
    ['4 below the median of 7 check-ins', 'watch', TOTAL_19, [1, 2, 3, 4, 5, 6, 28]],
    ['3 below the median', 'ok', TOTAL_18, [1, 2, 3, 4, 5, 6, 28]],
    ['with the seventh check-in 29 days earlier', 'ok', TOTAL_19, [1, 2, 3, 4, 5, 6, 29]],
    ['with the seventh check-in a day later', 'ok', TOTAL_19, [1, 2, 3, 4, 5, 6, -1]],
  ])('%s is %s', (_, expected, scores, dayCounts) => {
    const others = dayCounts.map((count) => createCheckIn(shiftDate(checkIn.date, -count), scores));
    expect(computeCheckInFlag(checkIn, [checkIn, ...others])).toBe(expected);
  });
});

describe('the missed days in the check-in history', () => {
  function listMissedDates(dates) {
    const days = listCheckInDays(
      dates.map((date) => createCheckIn(date)),
      '2026-03-10',
    );
    return days.filter(({ checkIn }) => !checkIn).map(({ date }) => date);
  }

  test('begin after the first check-in', () => {
    expect(listMissedDates(['2026-03-09', '2026-03-07'])).toEqual(['2026-03-10', '2026-03-08']);
  });

  test('cover the last 7 days at most', () => {
    expect(listMissedDates(['2026-01-01']).at(-1)).toBe('2026-03-04');
  });
});
