import { isBodyWeight } from '../../functions/domain/bodyWeight.js';
import { normalizeInput } from '../../functions/domain/parsing.js';
import { convertToKg, findUnit, WEIGHT_UNITS } from '../../functions/domain/units.js';

const UNLIMITED_PATTERN = /^(\+|>|o|over|plus|above)$/i;
const MINUS_PATTERN = /^[-−–—]$/;
// A number, with the word or sign on each side of it.
const NUMBER_PATTERN = /([a-z]+|[-−–—+>])?\s*(\d+(?:[.,]\d+)?)(?=\s*([a-z]*)(\+?))/gi;
// The heaviest judo limit. Adult classes in pounds start above it.
const MAX_UNITLESS_KG = 100;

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

/**
 * Returns the upper limit of a free-text weight class, or null if it has none, as in '+78 kg'.
 * With the `units` setting 'imperial', a number over MAX_UNITLESS_KG with no unit is in pounds.
 */
export function parseClassLimitKg(weightClass, units) {
  const numbers = listNumbers(weightClass);
  // An age group may be part of the text, as in 'U21 −63 kg'.
  const limit =
    numbers.findLast(({ unit }) => unit) ??
    numbers.findLast(({ hasMinus }) => hasMinus) ??
    numbers.at(-1);
  if (!limit || limit.isUnlimited) return null;

  const defaultUnit = units === 'imperial' && limit.value > MAX_UNITLESS_KG ? 'lb' : 'kg';
  const limitKg = convertToKg(limit.value, limit.unit ?? defaultUnit);
  return isBodyWeight(limitKg) ? limitKg : null;
}
