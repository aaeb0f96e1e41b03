import {
  compareWithUsualWeek,
  computeUsualPattern,
  computeUsualValue,
  sumLoadByDate,
  summarizeWeek,
} from '../../functions/domain/load';
import { describeMissingBaseline } from '../../src/utils/weekText';
import { createWeeklySessions, MONDAY, SUNDAY } from './support/weeks';

const LOADS_AROUND_A_BREAK = [1000, 1000, 1000, 1000, 1000, 0, 0, 0, 0, 0, 60];

function summarizeLastWeek(loads) {
  return summarizeWeek(createWeeklySessions(loads), MONDAY);
}

test('2,000 after seven weeks of 1,000 is 2.0 times the usual 1,000', () => {
  expect(summarizeLastWeek([...Array(7).fill(1000), 2000])).toMatchObject({
    usualLoad: 1000,
    ratio: 2,
  });
});

test.each([
  ['is the median of four weeks', [400, 1000, 3000, 600], 800],
  ['leaves out an empty week', [400, 0, 3000, 600], 600],
  ['ignores a fifth week', [3000, 400, 1000, 3000, 600], 800],
  ['needs three of the four weeks', [1000, 1000, 0, 0, 1000], null],
])('the usual week %s', (_, earlierLoads, expected) => {
  expect(summarizeLastWeek([...earlierLoads, 500]).usualLoad).toBe(expected);
  expect(computeUsualValue(earlierLoads)).toBe(expected);
});

test('the first session after a long break has no ratio', () => {
  expect(summarizeLastWeek(LOADS_AROUND_A_BREAK).ratio).toBeNull();
});

test.each([
  [LOADS_AROUND_A_BREAK, 'Your baseline is rebuilding.'],
  [[1000, 1000], 'Building your baseline.'],
])('the weekly loads %j read "%s"', (loads, expected) => {
  expect(describeMissingBaseline(createWeeklySessions(loads), SUNDAY)).toContain(expected);
});

test('the blocks of a midweek date end on that weekday', () => {
  const loadByDate = {
    '2026-01-28': 9000,
    '2026-01-29': 100,
    '2026-02-18': 200,
    '2026-02-25': 400,
    '2026-02-26': 300,
    '2026-03-05': 9000,
  };
  expect(compareWithUsualWeek(loadByDate, '2026-03-04')).toEqual({
    load: 300,
    usualLoad: 200,
    ratio: 1.5,
  });
});

test('the usual monotony and strain leave out the week itself', () => {
  const loadByDate = sumLoadByDate(createWeeklySessions([600, 0, 700, 900, 3000]));
  expect(computeUsualPattern(loadByDate, SUNDAY)).toEqual({
    monotony: expect.closeTo(0.40825, 5),
    strain: expect.closeTo(285.77, 2),
  });
});
