/** Rotates through `variants` by week, so consecutive weeks differ and a rewrite does not. */
export function pickVariant({ weekNumber }, variants) {
  return variants[weekNumber % variants.length];
}

/** ['a', 'b', 'c'] → 'a, b and c' */
export function formatList(items) {
  if (items.length === 1) return items[0];
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}
