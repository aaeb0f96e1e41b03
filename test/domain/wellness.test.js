import { computeCheckInFlag, getCheckInId, normalizeScores } from '../../functions/domain/wellness';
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

test('a total of 12 is Watch', () => {
  expect(computeFlag({ sleep: 2, energy: 2, stress: 4 })).toBe('watch');
});

test('a total of 13 is OK', () => {
  expect(computeFlag({ sleep: 2, energy: 2 })).toBe('ok');
});
