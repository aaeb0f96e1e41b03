import { formatDecimal } from '../../functions/domain/formatting';
import { convertFromKm, DISTANCE_UNITS, UNITS_BY_SYSTEM } from '../../functions/domain/units';
import { formatSeconds } from './dateText';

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

/** A swim, or a metric distance under 1 km, is shown in metres or yards. */
export function getDisplayUnit({ cardioMode, distanceKm }, units) {
  const { distance, shortDistance } = UNITS_BY_SYSTEM[units];
  const isShort = cardioMode === 'swim' || (units === 'metric' && distanceKm < 1);
  return isShort ? shortDistance : distance;
}

/** '4.3 km', '2.67 mi' or '800 m'. `units` is the setting. */
export function formatDistance(session, units) {
  return formatDistanceInUnit(session.distanceKm, getDisplayUnit(session, units));
}

/** Returns the distance that a pace is timed over, or undefined for a mode that shows speed. */
function getPaceInterval(cardioMode, units) {
  const { distance, shortDistance } = UNITS_BY_SYSTEM[units];
  return {
    run: { length: 1, unit: distance },
    // Rowing machines show a 500 m split in every country.
    row: { length: 500, unit: 'm' },
    swim: { length: 100, unit: shortDistance },
  }[cardioMode];
}

/** '5:00 /km', '1:51 /500 m' or '17.1 mph' */
export function formatPace({ cardioMode, distanceKm, durationMin, durationSec }, units) {
  const seconds = durationSec ?? durationMin * 60;
  const interval = getPaceInterval(cardioMode, units);
  if (!interval) {
    const { distance, speed } = UNITS_BY_SYSTEM[units];
    return `${formatDecimal((convertFromKm(distanceKm, distance) * 3600) / seconds)} ${speed}`;
  }
  const { length, unit } = interval;
  const paceSec = (seconds * length) / convertFromKm(distanceKm, unit);
  return `${formatSeconds(paceSec)} /${length === 1 ? unit : `${length} ${unit}`}`;
}
