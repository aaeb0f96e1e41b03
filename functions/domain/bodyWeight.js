import { LIMITS } from './constants.js';
import { normalizeInput } from './parsing.js';
import { convertFromKg, convertToKg, findUnit, WEIGHT_UNITS } from './units.js';

const WEIGHT_PATTERN = /^(\d+[.,]?\d*)\s*([a-z]*)\.?$/i;

/** '140 lbs' → { numberText: '140', unit: 'lb' }. `unit` is undefined if the typed unit is unknown. */
export function splitWeightText(text, defaultUnit) {
  const [, numberText = '', unitText] = normalizeInput(text).match(WEIGHT_PATTERN) ?? [];
  return { numberText, unit: unitText ? findUnit(WEIGHT_UNITS, unitText) : defaultUnit };
}

export function isBodyWeight(weightKg) {
  return weightKg >= LIMITS.weightKg.min && weightKg <= LIMITS.weightKg.max;
}

/**
 * Returns { value } in kilograms, or { error }. A number typed with no unit is in `defaultUnit`, a
 * key of WEIGHT_UNITS. Empty text gives { value: null }.
 */
export function parseWeightKg(text, defaultUnit = 'kg') {
  if (normalizeInput(text) === '') return { value: null };

  const { numberText, unit } = splitWeightText(text, defaultUnit);
  if (!numberText || !unit) {
    const { name, example } = WEIGHT_UNITS[defaultUnit];
    return { error: `Enter your weight as a number of ${name}, like ${example}.` };
  }
  const value = convertToKg(Number(numberText.replace(',', '.')), unit);
  if (isBodyWeight(value)) return { value };

  const min = Math.ceil(convertFromKg(LIMITS.weightKg.min, unit));
  const max = Math.floor(convertFromKg(LIMITS.weightKg.max, unit));
  return { error: `Enter a weight from ${min} to ${max} ${unit}.` };
}
