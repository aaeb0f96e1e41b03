import * as fc from 'fast-check';
import { apportionTotal, compareValues, sumShares, sumValues } from '../../functions/domain/math';
import { assertProperty } from './support/properties';

test('sumShares has no floating-point error', () => {
  const items = Array(15).fill({ value: 1, shareCount: 5 });
  const getValue = (item) => item.value;
  const getShareCount = (item) => item.shareCount;
  expect(sumShares(items, getValue, getShareCount)).toBe(3);
});

describe('apportionTotal', () => {
  const weightsArbitrary = fc.array(
    fc.integer({ min: 1, max: 1e6 }).map((value) => value / 60),
    { minLength: 1 },
  );

  test.each([
    [100, [1, 1, 1], [34, 33, 33]],
    [10, [1, 0, 2], [3, 0, 7]],
    [100, [0, 0], [0, 0]],
  ])('splits %i by %j into %j', (total, weights, expected) => {
    expect(apportionTotal(total, weights)).toEqual(expected);
  });

  test('gives parts that sum to the total', () => {
    assertProperty(fc.nat(1e6), weightsArbitrary, (total, weights) => {
      expect(sumValues(apportionTotal(total, weights))).toBe(total);
    });
  });

  test('gives parts within 1 of their exact share', () => {
    assertProperty(fc.nat(1e6), weightsArbitrary, (total, weights) => {
      apportionTotal(total, weights).forEach((part, index) => {
        expect(Math.abs(part - (total * weights[index]) / sumValues(weights))).toBeLessThan(1);
      });
    });
  });
});

test.each([
  [2, 10, -1],
  ['2026-03-02', '2026-03-02', 0],
  ['a', 'B', 1],
])('compareValues(%j, %j) is %i', (first, second, expected) => {
  expect(compareValues(first, second)).toBe(expected);
});
