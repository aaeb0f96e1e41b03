// The ticks and labels of the long view's axes.
import { countDaysBetween, DAYS_PER_WEEK, shiftMonth, toMonth } from '../../functions/domain/dates';
import { formatDate } from './dateText';

const MONTHS_PER_YEAR = 12;
const DAYS_PER_MONTH = 365.25 / MONTHS_PER_YEAR;
const SUB_YEAR_STEPS = [1, 2, 3, 4, 6];
const MAX_LOAD_STEP_COUNT = 3;
/** The width in points of a month or a year, with the gap to the next label. */
export const TIME_LABEL_WIDTH = 34;

/** Returns [{ value, label }] at round loads from 0 up to `maxLoad`. */
export function listLoadTicks(maxLoad) {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(maxLoad / MAX_LOAD_STEP_COUNT)));
  const step = [1, 2, 5, 10]
    .map((factor) => factor * magnitude)
    .find((candidate) => Math.floor(maxLoad / candidate) <= MAX_LOAD_STEP_COUNT);
  return Array.from({ length: Math.floor(maxLoad / step) + 1 }, (_, index) => {
    const value = index * step;
    return { value, label: value < 1000 ? String(value) : `${value / 1000}k` };
  });
}

/**
 * Returns [{ x, label }] for as many months as fit. `x` is the label's centre, in points from the
 * left of the first period. If months are skipped, January is labelled with its year.
 */
export function listTimeLabels({ unit, periods }, plotWidth) {
  const { firstDate } = periods[0];
  // The first month has a whole column, although its period starts at the first record.
  const axisStart = unit === 'week' ? firstDate : `${toMonth(firstDate)}-01`;
  const dayCount = periods.length * (unit === 'week' ? DAYS_PER_WEEK : DAYS_PER_MONTH);
  const dayWidth = plotWidth / dayCount;
  const minStep = TIME_LABEL_WIDTH / (dayWidth * DAYS_PER_MONTH);
  const monthStep =
    SUB_YEAR_STEPS.find((step) => step >= minStep) ??
    Math.ceil(minStep / MONTHS_PER_YEAR) * MONTHS_PER_YEAR;
  const getCenterX = (month) => countDaysBetween(axisStart, `${month}-15`) * dayWidth;

  const labels = [];
  let month = `${firstDate.slice(0, 4)}-01`;
  while (getCenterX(month) <= plotWidth) {
    const isYearLabel = monthStep > 1 && month.endsWith('-01');
    labels.push({ x: getCenterX(month), label: formatDate(month, isYearLabel ? 'yyyy' : 'MMM') });
    month = shiftMonth(month, monthStep);
  }
  return labels.filter(({ x }) => x >= 0);
}
