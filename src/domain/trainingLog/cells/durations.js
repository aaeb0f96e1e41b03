import { findDurationUnit, SECONDS_PER_UNIT } from '../vocabulary/units.js';
import { MIN_CLASS_START_MS, MS_PER_SECOND, parseTimeRange } from './dates.js';
import { parseLargeNumber, parseNumber } from './numbers.js';
import { normalizeCell } from './text.js';

const COLON_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d))?([.,]\d+)? ?([^\d\s.]*)\.?$/;
const QUANTITY_PATTERN = /(\d+(?:[.,]\d+)?) ?([^\d\s.,:]*)[.,:]? ?(?:and )?/g;
const APPROXIMATION_PATTERN = /^(~|ca\.?|approx\.?|about) ?/;
const FRACTION_PATTERN = /(\d?) ?([¼½¾])/;
const FRACTION_DECIMALS = { '¼': '.25', '½': '.5', '¾': '.75' };
const NEXT_UNITS = { hours: 'minutes', minutes: 'seconds' };

/** An amount below this is a usual session in hours, and no session in minutes. */
export const MAX_USUAL_HOURS = 5;

/** Returns the seconds between two clock times: 90 minutes for 23:00 to 0:30, and for 11:30 to 1:00. */
export function countSecondsBetween(startMs, endMs) {
  const seconds = (endMs - startMs) / MS_PER_SECOND;
  if (seconds >= 0) return seconds;
  const secondsToPm = seconds + SECONDS_PER_UNIT.days / 2;
  const isEndPm = secondsToPm > 0 && secondsToPm < MAX_USUAL_HOURS * SECONDS_PER_UNIT.hours;
  return isEndPm ? secondsToPm : seconds + SECONDS_PER_UNIT.days;
}

function splitColonDuration([, first, second, third, fractionText, unitName]) {
  const amount = Number(first) + Number(second) / 60;
  const fraction = fractionText ? parseNumber(fractionText) : 0;
  const unit = findDurationUnit(unitName);
  if (unitName && !unit) return null;
  if (third) return { seconds: amount * SECONDS_PER_UNIT.hours + Number(third) + fraction };
  if (fractionText) return { seconds: amount * SECONDS_PER_UNIT.minutes + fraction };
  return unit ? { seconds: amount * SECONDS_PER_UNIT[unit] } : { notation: 'colon', amount };
}

/** '1½ h' → '1.5 h' */
function expandFraction(cell) {
  return cell.replace(
    FRACTION_PATTERN,
    (_, digit, sign) => (digit || '0') + FRACTION_DECIMALS[sign],
  );
}

/** Reads '1h 5min', '1.5 hours' and '1h30'. */
function sumQuantities(text) {
  if (text === '' || text.replace(QUANTITY_PATTERN, '') !== '') return null;
  let seconds = 0;
  let unit;
  for (const [, amountText, unitName] of text.matchAll(QUANTITY_PATTERN)) {
    unit = unitName ? findDurationUnit(unitName) : NEXT_UNITS[unit];
    if (!unit) return null;
    seconds += parseNumber(amountText) * SECONDS_PER_UNIT[unit];
  }
  return { seconds };
}

/**
 * Returns { seconds }, or { notation, amount } if the cell does not tell its unit, or null.
 * '90' has the notation 'number'. '1:30' has 'colon', and the amount 1.5.
 */
export function splitDuration(cell) {
  const text = normalizeCell(expandFraction(cell)).replace(APPROXIMATION_PATTERN, '');
  const amount = parseNumber(text) ?? parseLargeNumber(text);
  if (amount !== null) return { notation: 'number', amount };
  const colonMatch = text.match(COLON_PATTERN);
  if (colonMatch) return splitColonDuration(colonMatch);
  const range = parseTimeRange(text);
  if (range?.startMs >= MIN_CLASS_START_MS)
    return { seconds: countSecondsBetween(range.startMs, range.endMs) };
  // ISO 8601 writes 'PT1H30M'.
  return sumQuantities(text.replace(/^pt/, ''));
}
