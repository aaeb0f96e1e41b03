// Decides the unit of a column's durations, and asks where they could mean two things.
import { LIMITS } from '../../../../functions/domain/constants.js';
import { formatCount, formatMinutes } from '../../../../functions/domain/formatting.js';
import { computeMedian } from '../../../../functions/domain/math.js';
import { PENDING_RESULT } from '../answers.js';
import { MS_PER_SECOND } from '../cells/dates.js';
import { MAX_USUAL_HOURS, splitDuration } from '../cells/durations.js';
import { parseLargeNumber } from '../cells/numbers.js';
import { memoizeByText, refuseCell, toExcerpt, toKey } from '../cells/text.js';
import { findDurationUnit, SECONDS_PER_UNIT } from '../vocabulary/units.js';

const MAX_HOURS = LIMITS.durationMin.max / 60;
const DOTTED_TIME_PATTERN = /^(\d)[.,]([0-5]\d)(\D*)$/;
// As a decimal part of an hour, these would be unusual.
const LIKELY_MINUTES = ['10', '15', '20', '30', '40', '45'];
const UNIT_LABELS_BY_NOTATION = {
  number: { minutes: 'Minutes', hours: 'Hours', seconds: 'Seconds' },
  colon: { hours: 'Hours and minutes', minutes: 'Minutes and seconds' },
};

function findHeaderUnits({ words }) {
  const text = words.join('');
  const unit = words.map(findDurationUnit).find((name) => name && name !== 'days');
  if (/hmm$/.test(text)) return { colon: 'hours' };
  if (/[^h]mmss$/.test(text)) return { colon: 'minutes' };
  if (/hmmss$/.test(text)) return {};
  return { number: unit, colon: unit === 'hours' ? unit : undefined };
}

function askUnit(id, durations, askQuestion) {
  const { cell, notation } = durations.find(({ amount }) => amount <= MAX_HOURS) ?? durations[0];
  return askQuestion({
    id,
    type: 'durationUnit',
    text: `What is the duration "${toExcerpt(cell)}" in?`,
    options: Object.entries(UNIT_LABELS_BY_NOTATION[notation]).map(([value, label]) => ({
      value,
      label,
    })),
  });
}

function filterByNotation(durations, notation) {
  return durations.filter((duration) => duration.notation === notation && duration.amount > 0);
}

/** Returns the unit of cells such as '90', or null while it is asked. */
function chooseNumberUnit(durations, askQuestion) {
  const numbers = filterByNotation(durations, 'number');
  if (numbers.length === 0) return 'minutes';
  const median = computeMedian(numbers.map(({ amount }) => amount));
  const isMinutes = median > MAX_HOURS && median <= LIMITS.durationMin.max;
  return isMinutes ? 'minutes' : askUnit('durationUnit', numbers, askQuestion);
}

/** Returns the units of `short` cells such as '1:30' and `long` ones such as '7:10'. Null is asked. */
function chooseColonUnits(durations, { headerUnits, format, askQuestion }) {
  const toUnits = (unit) => ({ short: unit, long: unit });
  const colonDurations = filterByNotation(durations, 'colon');
  if (headerUnits.colon || colonDurations.length === 0)
    return toUnits(headerUnits.colon ?? 'minutes');

  const longDurations = colonDurations.filter(({ amount }) => amount >= MAX_USUAL_HOURS);
  const shortCount = colonDurations.length - longDurations.length;
  const isMostlyShort = shortCount > durations.filter(({ cell }) => cell.includes(':')).length / 2;
  if (format.defaultColonUnit) return toUnits(isMostlyShort ? 'hours' : format.defaultColonUnit);
  // Under the header 'Mins', '1:30' could also be 90 seconds.
  if (isMostlyShort && headerUnits.number !== 'minutes') {
    if (longDurations.length === 0) return toUnits('hours');
    return { short: 'hours', long: askUnit('colonDurationUnit', longDurations, askQuestion) };
  }
  const isMinutes = shortCount === 0 && longDurations.some(({ amount }) => amount > MAX_HOURS);
  return toUnits(isMinutes ? 'minutes' : askUnit('colonDurationUnit', colonDurations, askQuestion));
}

/** '1.30 h', or '1.30' if `numberUnit` is hours → { hours: '1', digits: '30' }. Other cells give null. */
function splitDottedHours(cell, numberUnit) {
  const [, hours, digits, unitName] = cell.match(DOTTED_TIME_PATTERN) ?? [];
  const unit = unitName ? findDurationUnit(toKey(unitName)) : numberUnit;
  return digits && unit === 'hours' ? { hours, digits } : null;
}

/** Returns whether hours such as '1.30' have 'minutes' or a 'decimal' part, or null while asked. */
function chooseHourFraction(cells, { numberUnit, askQuestion }) {
  const cell = cells.find((text) =>
    LIKELY_MINUTES.includes(splitDottedHours(text, numberUnit)?.digits),
  );
  if (!cell) return 'decimal';
  const { hours, digits } = splitDottedHours(cell, numberUnit);
  return askQuestion({
    id: 'hourFraction',
    type: 'durationUnit',
    text: `How long is the duration "${toExcerpt(cell)}"?`,
    options: [
      { value: 'minutes', label: `${hours} h ${digits} min` },
      { value: 'decimal', label: `${hours} h ${Math.round((digits / 100) * 60)} min` },
    ],
  });
}

/**
 * Returns a function from one of `cells`, which are under `header`, to { value } in seconds,
 * { error } or PENDING_RESULT.
 */
export function createDurationReader(cells, header, { format, askQuestion }) {
  const getDuration = memoizeByText((cell) => ({ cell, ...splitDuration(cell) }));
  const durations = cells.map(getDuration);
  const headerUnits = header ? findHeaderUnits(header) : {};
  const statedUnit = headerUnits.number ?? format.numberUnit;
  const numberUnit = statedUnit ?? chooseNumberUnit(durations, askQuestion);
  const colonUnits = chooseColonUnits(durations, { headerUnits, format, askQuestion });
  const hourFraction = chooseHourFraction([...new Set(cells)], { numberUnit, askQuestion });
  // Among '90' and '60' under a header with no unit, '1.5' is probably hours.
  const mayMixUnits =
    !statedUnit && numberUnit === 'minutes' && durations.some(({ amount }) => amount > MAX_HOURS);

  return memoizeByText((cell) => {
    const dottedHours = hourFraction === 'decimal' ? null : splitDottedHours(cell, numberUnit);
    if (dottedHours) {
      const minutes = Number(dottedHours.hours) * 60 + Number(dottedHours.digits);
      return hourFraction === null ? PENDING_RESULT : { value: minutes * SECONDS_PER_UNIT.minutes };
    }
    const { seconds, notation, amount } = getDuration(cell);
    if (seconds !== undefined) return { value: seconds };
    if (!notation) return refuseCell('duration', cell);

    const isShort = amount < MAX_USUAL_HOURS;
    const unit = notation === 'number' ? numberUnit : colonUnits[isShort ? 'short' : 'long'];
    if (unit === null) return PENDING_RESULT;
    if (unit === 'seconds') return { value: parseLargeNumber(cell) };
    if (unit === 'minutes' && /^[1-9],\d{3}$/.test(cell)) return refuseCell('duration', cell);
    if (notation === 'number' && mayMixUnits && isShort && amount > 0) {
      return refuseCell('duration', cell, 'which could be hours or minutes');
    }
    return { value: amount * SECONDS_PER_UNIT[unit] };
  });
}

/** Returns { value: { durationMin, durationSec } } or { error }. Whole minutes have no `durationSec`. */
export function roundDuration(seconds) {
  const { min, max } = LIMITS.durationMin;
  // Rounding to milliseconds removes the binary error of decimal hours.
  const exactSeconds = Math.round(seconds * MS_PER_SECOND) / MS_PER_SECOND;
  const durationMin = Math.round(exactSeconds / 60);
  if (seconds < 0) return { error: 'it ends before it starts' };
  if (durationMin < min) return { error: 'the duration is under a minute' };
  if (durationMin > max) {
    return {
      error: `the duration is ${formatCount(durationMin, 'minute')}, and the limit is ${formatMinutes(max)}`,
    };
  }
  // 26:29.6 is 26 minutes, so its seconds must not round up to 26:30.
  const durationSec = Math.min(Math.round(exactSeconds), durationMin * 60 + 29);
  return { value: { durationMin, durationSec: durationSec % 60 === 0 ? null : durationSec } };
}
