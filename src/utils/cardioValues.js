// Converts between the session form's values and what its cardio fields show.
import { normalizeInput, parseDistanceKm } from '../../functions/domain/parsing';
import { getValidDurationSec, roundToMinutes } from '../../functions/domain/records/session';
import { UNITS_BY_SYSTEM } from '../../functions/domain/units';
import { getDisplayUnit, roundDistance } from './distanceText';

/**
 * Returns { text, unit } for the distance input. Until an edit sets `values.distanceUnit`, the form
 * holds the stored kilometres and only their display is converted, so a save leaves them exact.
 */
export function getDistanceInput(values, units) {
  const { cardioMode, distanceKm: text, distanceUnit } = values;
  if (distanceUnit) return { text, unit: distanceUnit };

  const distanceKm = parseDistanceKm(text).value;
  if (!distanceKm) return { text, unit: UNITS_BY_SYSTEM[units].distance };
  const unit = getDisplayUnit({ cardioMode, distanceKm }, units);
  return { text: String(roundDistance(distanceKm, unit)), unit };
}

/** Returns 0 for empty text, and NaN unless `text` is an unsigned decimal number. */
export function parseTimePart(text) {
  const digits = normalizeInput(text).replace(',', '.');
  return /^[\d.]*$/.test(digits) ? Number(digits) : NaN;
}

/** Returns { minutes, seconds } as text. `seconds` is empty if the form has no valid exact time. */
export function toExactTime(values) {
  const durationSec = getValidDurationSec(values);
  if (durationSec === null) return { minutes: values.durationMin, seconds: '' };
  return { minutes: String(Math.floor(durationSec / 60)), seconds: String(durationSec % 60) };
}

/** The inverse of toExactTime: returns the form values `durationMin` and `durationSec`. */
export function toDurationValues({ minutes, seconds }) {
  const durationSec = Math.round(parseTimePart(minutes) * 60 + parseTimePart(seconds));
  if (seconds === '' || durationSec === 0) return { durationMin: minutes, durationSec: null };
  return { durationMin: String(roundToMinutes(durationSec)), durationSec };
}
