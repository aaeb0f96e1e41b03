// Stored values are metric. The `units` setting changes only what is typed and shown.

/** The unit of each quantity, for each value of the `units` setting. */
export const UNITS_BY_SYSTEM = {
  metric: { distance: 'km', shortDistance: 'm', speed: 'km/h', weight: 'kg' },
  imperial: { distance: 'mi', shortDistance: 'yd', speed: 'mph', weight: 'lb' },
};

// In a short unit, '1,500' is 1500 rather than 1.5.
export const DISTANCE_UNITS = {
  km: { km: 1, name: 'kilometres', example: '4.3', pattern: /^(k|kms?|kilomet(re|er)s?)$/i },
  mi: { km: 1.609344, name: 'miles', example: '3.1', pattern: /^(mi|miles?)$/i },
  m: { km: 0.001, name: 'metres', example: '800', pattern: /^(m|met(re|er)s?)$/i, isShort: true },
  yd: {
    km: 0.0009144,
    name: 'yards',
    example: '800',
    pattern: /^(y|yds?|yards?)$/i,
    isShort: true,
  },
};

export const WEIGHT_UNITS = {
  kg: { kg: 1, name: 'kilograms', example: '63.4', pattern: /^(k|kgs?|kilos?|kilograms?)$/i },
  lb: { kg: 0.45359237, name: 'pounds', example: '139.8', pattern: /^(lbs?|pounds?)$/i },
};

/** Returns the key of `units` whose pattern matches `text`, or undefined. */
export function findUnit(units, text) {
  return Object.keys(units).find((unit) => units[unit].pattern.test(text));
}

/** Removes the binary rounding error of a conversion: 0.7000000000000001 → 0.7. */
function roundConversion(value) {
  return Number(value.toPrecision(12));
}

export function convertToKm(distance, unit) {
  return unit === 'km' ? distance : roundConversion(distance * DISTANCE_UNITS[unit].km);
}

export function convertFromKm(distanceKm, unit) {
  return roundConversion(distanceKm / DISTANCE_UNITS[unit].km);
}

export function convertToKg(weight, unit) {
  return unit === 'kg' ? weight : roundConversion(weight * WEIGHT_UNITS[unit].kg);
}

export function convertFromKg(weightKg, unit) {
  return roundConversion(weightKg / WEIGHT_UNITS[unit].kg);
}
