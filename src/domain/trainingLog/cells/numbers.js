import { LIMITS } from '../../../../functions/domain/constants.js';
import { NULL_RESULT } from '../../../../functions/domain/validation.js';
import { isMissing, normalizeCell, refuseCell } from './text.js';

const NUMBER_PATTERN = /^\+?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?$/;
// '5,203.4', '5 203,4' and '5.203,4'.
const THOUSANDS_PATTERN = /^[1-9](\d{0,2}(,\d{3}(\.\d+)?|[ '’]\d{3}([.,]\d+)?)|\d?\.\d{3}(,\d+)?)$/;
// The ends of '7/10', '7 - hard' and '7 (hard)'.
const RPE_SUFFIX_PATTERN = / ?(\/ ?10|[-(] ?[a-z][a-z )]*)$/;

/** Returns the non-negative number in `cell`, or null. A comma is a decimal separator. */
export function parseNumber(cell) {
  const text = normalizeCell(cell);
  return NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

export function hasThousandsSeparator(cell) {
  return THOUSANDS_PATTERN.test(normalizeCell(cell));
}

/** Like parseNumber for seconds, metres and yards, where '1,500' is 1500 rather than 1.5. */
export function parseLargeNumber(cell) {
  return parseNumber(hasThousandsSeparator(cell) ? normalizeCell(cell).replace(/\D/, '') : cell);
}

export function isMissingOrZero(cell) {
  return isMissing(cell) || /^[0:.,]+$/.test(cell) || parseNumber(cell) === 0;
}

export function requireRange(value, { min, max }, { name, cell }) {
  return Number.isInteger(value) && value >= min && value <= max
    ? { value }
    : refuseCell(name, cell, `not a number from ${min} to ${max}`);
}

export function parseRpe(cell) {
  if (isMissing(cell)) return NULL_RESULT;
  const rpe = parseNumber(normalizeCell(cell).replace(RPE_SUFFIX_PATTERN, ''));
  return requireRange(Math.round(rpe), LIMITS.rpe, { name: 'RPE', cell });
}

export function parseRounds(cell) {
  if (isMissingOrZero(cell)) return NULL_RESULT;
  // '6x5' is six rounds of five minutes.
  const [countText] = normalizeCell(cell).split(/ ?[x×]/);
  return requireRange(parseNumber(countText), LIMITS.rounds, { name: 'round count', cell });
}
