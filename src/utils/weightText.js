import { convertFromKg, UNITS_BY_SYSTEM } from '../../functions/domain/units';

const DECIMAL_COUNTS = { kg: 2, lb: 1 };

function roundWeight(weightKg, unit) {
  return Number(convertFromKg(weightKg, unit).toFixed(DECIMAL_COUNTS[unit]));
}

/** '63.4 kg' or '139.8 lb'. `units` is the setting. */
export function formatWeight(weightKg, units) {
  const unit = UNITS_BY_SYSTEM[units].weight;
  return `${roundWeight(weightKg, unit)} ${unit}`;
}

/**
 * Returns { text, unit } for the weight input. Until an edit sets `weightUnit`, the form holds the
 * stored kilograms and only their display is converted, so a save leaves them exact.
 */
export function getWeightInput({ weightKg: text, weightUnit }, displayUnit) {
  if (weightUnit) return { text, unit: weightUnit };
  const displayText = text === '' ? '' : String(roundWeight(Number(text), displayUnit));
  return { text: displayText, unit: displayUnit };
}
