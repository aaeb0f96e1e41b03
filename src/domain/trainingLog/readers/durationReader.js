// Decides the unit of a column's durations, and asks where they could mean two things.
import { LIMITS } from '../../../../functions/domain/constants.js';
import { computeMedian } from '../../../../functions/domain/math.js';
import { PENDING_RESULT } from '../answers.js';
import { splitDuration } from '../cells/durations.js';
import { parseLargeNumber } from '../cells/numbers.js';
import { memoizeByText, refuseCell, toExcerpt } from '../cells/text.js';
import { findDurationUnit, SECONDS_PER_UNIT } from '../vocabulary/units.js';

const MAX_HOURS = LIMITS.durationMin.max / 60;
// An amount below this is a usual session in hours, and no session in minutes.
const MAX_USUAL_HOURS = 5;
const QUARTER_HOUR_PATTERN = /^\d[.,](15|30|45)$/;
const DOTTED_TIME_PATTERN = /^(\d)[.,]([0-5]\d)$/;
const UNIT_LABELS_BY_NOTATION = {
  number: { minutes: 'Minutes', hours: 'Hours', seconds: 'Seconds' },
  colon: { hours: 'Hours and minutes', minutes: 'Minutes and seconds' },
};
const QUESTION_IDS_BY_NOTATION = { number: 'durationUnit', colon: 'colonDurationUnit' };

function findHeaderUnits({ words }) {
  const text = words.join('');
  const unit = words.map(findDurationUnit).find((name) => name && name !== 'days');
  if (/hmm$/.test(text)) return { colon: 'hours' };
  if (/[^h]mmss$/.test(text)) return { colon: 'minutes' };
  if (/hmmss$/.test(text)) return {};
  return { number: unit, colon: unit === 'hours' ? unit : undefined };
}

function inferNumberUnit(amounts) {
  const median = computeMedian(amounts);
  const isPlausible = median > MAX_HOURS && median <= LIMITS.durationMin.max;
  return isPlausible ? 'minutes' : undefined;
}

function inferColonUnit(amounts) {
  const smallCount = amounts.filter((amount) => amount < MAX_USUAL_HOURS).length;
  if (smallCount > amounts.length / 2) return 'hours';
  return smallCount === 0 && amounts.some((amount) => amount > MAX_HOURS) ? 'minutes' : undefined;
}

/** Returns the unit of `durations`, which all have `notation`, or null while it is asked. */
function chooseUnit(durations, notation, { askQuestion, headerUnits }) {
  if (durations.length === 0) return 'minutes';
  const amounts = durations.map(({ amount }) => amount);
  const inferredUnit = notation === 'number' ? inferNumberUnit(amounts) : inferColonUnit(amounts);
  // Under the header 'Mins', '1:30' could also be 90 seconds.
  const contradictsHeader = inferredUnit === 'hours' && headerUnits.number === 'minutes';
  if (inferredUnit && !contradictsHeader) return inferredUnit;

  const { cell } = durations.find(({ amount }) => amount <= MAX_HOURS) ?? durations[0];
  return askQuestion({
    id: QUESTION_IDS_BY_NOTATION[notation],
    type: 'durationUnit',
    text: `What is the duration "${toExcerpt(cell)}" in?`,
    options: Object.entries(UNIT_LABELS_BY_NOTATION[notation]).map(([value, label]) => ({
      value,
      label,
    })),
  });
}

/** Returns whether hours such as '1.30' have 'minutes' or a 'decimal' part, or null while asked. */
function chooseHourFraction(cells, askQuestion) {
  const cell = cells.find((text) => QUARTER_HOUR_PATTERN.test(text));
  if (!cell) return 'decimal';
  const [, hours, digits] = cell.match(DOTTED_TIME_PATTERN);
  return askQuestion({
    id: 'hourFraction',
    type: 'durationUnit',
    text: `How long is "${cell}" hours?`,
    options: [
      { value: 'minutes', label: `${hours} h ${digits} min` },
      { value: 'decimal', label: `${hours} h ${Math.round((digits / 100) * 60)} min` },
    ],
  });
}

/** Returns a function from one of `cells` to { value } in seconds, { error } or PENDING_RESULT. */
export function createDurationReader(cells, { headers, columns, format, askQuestion }) {
  const getDuration = memoizeByText((cell) => ({ cell, ...splitDuration(cell) }));
  const headerUnits = findHeaderUnits(headers[columns.duration] ?? { words: [] });
  const getStatedUnit = (notation) => headerUnits[notation] ?? format.durationUnits?.[notation];
  const getUnit = (notation) =>
    getStatedUnit(notation) ??
    chooseUnit(
      cells
        .map(getDuration)
        .filter((duration) => duration.notation === notation && duration.amount > 0),
      notation,
      { askQuestion, headerUnits },
    );
  const units = { number: getUnit('number'), colon: getUnit('colon') };
  const hourFraction =
    units.number === 'hours' ? chooseHourFraction(cells, askQuestion) : 'decimal';
  // Among '90' and '60' under a header with no unit, '1.5' is probably hours.
  const mayMixUnits =
    !getStatedUnit('number') &&
    units.number === 'minutes' &&
    cells.some((cell) => getDuration(cell).amount > MAX_HOURS);

  function readNumber(cell, amount) {
    if (units.number === 'seconds') return { value: parseLargeNumber(cell) };
    if (units.number === 'minutes' && /^[1-9],\d{3}$/.test(cell))
      return refuseCell('duration', cell);
    if (mayMixUnits && amount > 0 && amount < MAX_USUAL_HOURS) {
      return refuseCell('duration', cell, 'which could be hours or minutes');
    }
    const [, hours, minutes] = cell.match(DOTTED_TIME_PATTERN) ?? [];
    if (!minutes || hourFraction === 'decimal')
      return { value: amount * SECONDS_PER_UNIT[units.number] };
    if (hourFraction === null) return PENDING_RESULT;
    return { value: hours * SECONDS_PER_UNIT.hours + minutes * SECONDS_PER_UNIT.minutes };
  }

  return memoizeByText((cell) => {
    const { seconds, notation, amount } = getDuration(cell);
    if (seconds !== undefined) return { value: seconds };
    if (!notation) return refuseCell('duration', cell);
    if (units[notation] === null) return PENDING_RESULT;
    return notation === 'number'
      ? readNumber(cell, amount)
      : { value: amount * SECONDS_PER_UNIT[units.colon] };
  });
}
