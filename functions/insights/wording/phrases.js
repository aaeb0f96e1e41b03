import { countDaysBetween } from '../../domain/dates.js';
import { WEEKDAY_NAMES } from '../../domain/labels.js';

/** Rotates through `variants` by week, so consecutive weeks differ and a rewrite does not. */
export function pickVariant({ weekNumber }, variants) {
  return variants[weekNumber % variants.length];
}

/** ['a', 'b', 'c'] → 'a, b and c' */
export function formatList(items) {
  if (items.length === 1) return items[0];
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Formats a `percent` under 100, which must not round up to the whole. */
export function formatShare(percent) {
  const roundedPercent = Math.round(percent);
  return roundedPercent === 100 ? 'over 99%' : `${roundedPercent}%`;
}

/** `date` must be in the week of `monday`. */
export function getWeekdayName({ monday }, date) {
  return WEEKDAY_NAMES[countDaysBetween(monday, date)];
}
