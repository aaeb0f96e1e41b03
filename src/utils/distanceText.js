import { convertFromKm, DISTANCE_UNITS, UNITS_BY_SYSTEM } from '../../functions/domain/units';

const DISTANCE_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 });
const DECIMAL_COUNTS = { km: 3, mi: 2, m: 0, yd: 0 };

/** Returns `distanceKm` in `unit`, rounded for display but never to 0. */
export function roundDistance(distanceKm, unit) {
  const distance = convertFromKm(distanceKm, unit);
  return Number(distance.toFixed(DECIMAL_COUNTS[unit])) || Number(distance.toPrecision(1));
}

/** (0.8, 'm') → '800 m'. parseDistanceKm accepts the result. */
export function formatDistanceInUnit(distanceKm, unit) {
  const distance = roundDistance(distanceKm, unit);
  return `${DISTANCE_UNITS[unit].isShort ? DISTANCE_FORMAT.format(distance) : distance} ${unit}`;
}

/** '4.3 km' or '2.67 mi'. A swim, or a metric distance under 1 km, is in metres or yards. */
export function formatDistance({ cardioMode, distanceKm }, units) {
  const { distance, shortDistance } = UNITS_BY_SYSTEM[units];
  const isShort = cardioMode === 'swim' || (units === 'metric' && distanceKm < 1);
  return formatDistanceInUnit(distanceKm, isShort ? shortDistance : distance);
}
