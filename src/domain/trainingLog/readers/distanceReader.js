// Decides the unit of each cardio distance. Apps write swims and track runs in metres or yards, in
// the column that has other distances in kilometres or miles.
import { LIMITS } from '../../../../functions/domain/constants.js';
import { convertToKm, DISTANCE_UNITS, findUnit } from '../../../../functions/domain/units.js';
import { NULL_RESULT } from '../../../../functions/domain/validation.js';
import {
  hasThousandsSeparator,
  isMissingOrZero,
  parseLargeNumber,
  parseNumber,
} from '../cells/numbers.js';
import { normalizeCell, refuseCell } from '../cells/text.js';
import { findMetresIndex } from '../formats.js';

const DISTANCE_PATTERN = /^(.*\d) ?([a-z]*)$/;
// One length of a pool, in metres or yards.
const MIN_SHORT_DISTANCE = 25;
const MAX_KM_PER_MINUTE = 3;
const UNIT_OPTIONS = [
  { value: 'km', long: 'km', swim: 'm' },
  { value: 'mi', long: 'mi', swim: 'yd' },
  { value: 'miWithMetres', long: 'mi', swim: 'm' },
];
// By the scales whose unit is unknown. Each label belongs to the option at its index.
const QUESTIONS_BY_SCALES = {
  long: { text: 'Are the distances in km or miles?', labels: ['Kilometres', 'Miles'] },
  swim: { text: 'Are the swims in metres or yards?', labels: ['Metres', 'Yards'] },
  'long,swim': {
    text: 'Are the distances in km or miles?',
    labels: ['Kilometres, swims in metres', 'Miles, swims in yards', 'Miles, swims in metres'],
  },
};

function findColumnUnit({ headers, columns, format }) {
  if (columns.distance === null) return undefined;
  if (findMetresIndex({ headers, format }, columns.distance) === columns.distance) return 'm';
  return headers[columns.distance].words
    .map((word) => findUnit(DISTANCE_UNITS, word))
    .find(Boolean);
}

/** Returns { numberText, unit }, or { numberText, scale } if the unit must be asked, or null. */
function splitDistance({ cell, cardioMode, durationMin }, { columnUnit, format }) {
  const [, numberText = '', unitName] = normalizeCell(cell).match(DISTANCE_PATTERN) ?? [];
  const amount = parseNumber(numberText) ?? parseLargeNumber(numberText);
  const statedUnit = unitName ? findUnit(DISTANCE_UNITS, unitName) : columnUnit;
  if (amount === null || (unitName && !statedUnit)) return null;
  if (statedUnit) return { numberText, unit: statedUnit };

  const isGrouped = hasThousandsSeparator(numberText);
  if (cardioMode === 'swim') {
    return { numberText, scale: isGrouped || amount >= MIN_SHORT_DISTANCE ? 'swim' : 'long' };
  }
  const isMetres =
    (isGrouped && (format.hasGroupedMetres || cardioMode === 'row')) ||
    (amount >= MIN_SHORT_DISTANCE && amount > durationMin * MAX_KM_PER_MINUTE);
  return isMetres ? { numberText, unit: 'm' } : { numberText, scale: 'long' };
}

/** Returns an item of UNIT_OPTIONS, or undefined if none is needed or chosen. */
function askUnits(scales, askQuestion) {
  const question = QUESTIONS_BY_SCALES[[...new Set(scales)].filter(Boolean).sort().join()];
  if (!question) return undefined;
  const answer = askQuestion({
    id: 'distanceUnit',
    text: question.text,
    options: question.labels.map((label, index) => ({ value: UNIT_OPTIONS[index].value, label })),
  });
  return UNIT_OPTIONS.find(({ value }) => value === answer);
}

/**
 * Returns { value } in kilometres or { error } for each of `items`: { cell, cardioMode, durationMin }.
 * The value is null where there is no distance, and while its unit is asked.
 */
export function readDistances(items, context) {
  const options = { columnUnit: findColumnUnit(context), format: context.format };
  const hasDistance = ({ cell, cardioMode }) => cardioMode && !isMissingOrZero(cell);
  const distances = items.map((item) => (hasDistance(item) ? splitDistance(item, options) : {}));
  const unitsByScale = askUnits(
    distances.map((distance) => distance?.scale),
    context.askQuestion,
  );

  return items.map(({ cell, durationMin }, index) => {
    if (!distances[index]) return refuseCell('distance', cell);
    const { numberText, scale, unit = unitsByScale?.[scale] } = distances[index];
    if (!unit) return NULL_RESULT;
    const { isShort, name } = DISTANCE_UNITS[unit];
    const amount = (isShort ? null : parseNumber(numberText)) ?? parseLargeNumber(numberText);
    // Strava writes metres with a binary rounding error: 2432.77001953125.
    const distanceKm = convertToKm(isShort ? Math.round(amount * 10) / 10 : amount, unit);
    const maxDistanceKm = Math.min(LIMITS.distanceKm.max, durationMin * MAX_KM_PER_MINUTE);
    return distanceKm > maxDistanceKm
      ? refuseCell('distance', cell, `which is too many ${name} for ${durationMin} min`)
      : { value: distanceKm || null };
  });
}
