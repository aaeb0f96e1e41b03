import { isBodyWeight } from '../../functions/domain/bodyWeight.js';
import { findNextCompetition } from '../../functions/domain/competitions.js';
import { normalizeInput } from '../../functions/domain/parsing.js';
import { convertToKg, findUnit, WEIGHT_UNITS } from '../../functions/domain/units.js';

const UNLIMITED_PATTERN = /^(\+|>|o|over|plus|above)$/i;
const MINUS_PATTERN = /^[-−–—]$/;
// A number, with the word or sign on each side of it.
const NUMBER_PATTERN = /([a-z]+|[-−–—+>])?\s*(\d+(?:[.,]\d+)?)(?=\s*([a-z]*)(\+?))/gi;
// As a fraction of body weight. No number is this close in both kilograms and pounds.
const MAX_UNITLESS_DEVIATION = 0.35;

function listNumbers(text) {
  return [...normalizeInput(text).matchAll(NUMBER_PATTERN)].map(
    ([, prefix = '', digits, suffix, plusSign]) => ({
      value: Number(digits.replace(',', '.')),
      unit: findUnit(WEIGHT_UNITS, suffix),
      hasMinus: MINUS_PATTERN.test(prefix),
      isUnlimited: [prefix, suffix, plusSign].some((part) => UNLIMITED_PATTERN.test(part)),
    }),
  );
}

/** Returns the unit in which `value` is close to `bodyWeightKg`, or undefined. */
function inferUnit(value, bodyWeightKg) {
  return Object.keys(WEIGHT_UNITS).find(
    (unit) => Math.abs(convertToKg(value, unit) / bodyWeightKg - 1) <= MAX_UNITLESS_DEVIATION,
  );
}

/**
 * Returns the upper limit of a free-text weight class, or null if it has none, as in '+78 kg'.
 * A number with no unit counts only if it is close to `bodyWeightKg` in kilograms or in pounds.
 */
export function parseClassLimitKg(weightClass, bodyWeightKg) {
  const numbers = listNumbers(weightClass);
  // An age group may be part of the text, as in '63 U21'.
  const plausibleNumbers = numbers
    .map((number) => ({ ...number, unit: inferUnit(number.value, bodyWeightKg) }))
    .filter(({ unit }) => unit);
  const limit =
    numbers.findLast(({ unit }) => unit) ??
    plausibleNumbers.findLast(({ hasMinus }) => hasMinus) ??
    plausibleNumbers.at(-1);
  if (!limit || limit.isUnlimited) return null;

  const limitKg = convertToKg(limit.value, limit.unit);
  return isBodyWeight(limitKg) ? limitKg : null;
}

/** Returns the { name, limitKg } of the next competition that has a class limit, or undefined. */
export function findNextClassLimit(competitions, today, bodyWeightKg) {
  const limitedCompetitions = competitions
    .map((competition) => ({
      ...competition,
      limitKg: parseClassLimitKg(competition.weightClass, bodyWeightKg),
    }))
    .filter(({ limitKg }) => limitKg !== null);
  return findNextCompetition(limitedCompetitions, today);
}
