// Divisible by 1 to 6, so shares sum as integers and the order of the items cannot change rounding.
const SHARE_UNITS = 60;

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns a Map from each key to its items, in their order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** Sums `getValue(item) / getShareCount(item)`. Exact for integer values and counts up to 6. */
export function sumShares(items, getValue, getShareCount) {
  return sumBy(items, (item) => (getValue(item) * SHARE_UNITS) / getShareCount(item)) / SHARE_UNITS;
}

/** Returns null if `values` is empty. */
export function computeMean(values) {
  return values.length > 0 ? sumValues(values) / values.length : null;
}

/** An even count gives the mean of the two middle values. `values` must not be empty. */
export function computeMedian(values) {
  const sortedValues = [...values].sort(compareValues);
  const middleIndex = (values.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/** Splits the integer `total` in proportion to `weights` by the largest remainder method. */
export function apportionTotal(total, weights) {
  const weightSum = sumValues(weights);
  if (weightSum === 0) return weights.map(() => 0);

  const exactParts = weights.map((weight) => (weight * total) / weightSum);
  const parts = exactParts.map(Math.floor);
  const indexesByRemainder = [...parts.keys()].sort(
    (first, second) => (exactParts[second] % 1) - (exactParts[first] % 1) || first - second,
  );
  for (const index of indexesByRemainder.slice(0, total - sumValues(parts))) parts[index] += 1;
  return parts;
}

/** Sort comparator for numbers, dates and ids. Unlike localeCompare, it ignores the locale. */
export function compareValues(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
