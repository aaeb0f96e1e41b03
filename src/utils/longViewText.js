// `summary` is a result of summarizeLongView.
import {
  formatCount,
  formatInjurySite,
  formatInteger,
  formatMinutes,
} from '../../functions/domain/formatting';
import { KIND_LABELS } from '../../functions/domain/labels';
import { apportionTotal } from '../../functions/domain/math';
import { getSportLabel } from '../../functions/domain/sports';
import { countWholeHours } from '../domain/milestones';
import { joinSentences } from './commonText';
import { formatDate } from './dateText';
import { WHOLE_HOURS_THRESHOLD_MIN } from './sessionText';

const MAX_SPOKEN_EVENT_COUNT = 5;

/** 'Jul 2026 – Jan 2027' */
export function formatMonthRange(firstDate, lastDate) {
  return [firstDate, lastDate].map((date) => formatDate(date, 'MMM yyyy')).join(' – ');
}

/** '118 sessions · 264 rounds' */
export function formatCounts({ sessionCount, roundCount }) {
  const sessionText = formatCount(sessionCount, 'session');
  return roundCount > 0 ? `${sessionText} · ${formatCount(roundCount, 'round')}` : sessionText;
}

/** Returns [{ activity, label, minutes, timeText }]. Whole hours add up to formatTotalTime's. */
export function listActivityRows(summary) {
  const isInWholeHours = summary.minutes >= WHOLE_HOURS_THRESHOLD_MIN;
  const hours = apportionTotal(
    countWholeHours(summary.minutes),
    summary.activities.map(({ minutes }) => minutes),
  );
  return summary.activities.map(({ activity, minutes }, index) => ({
    activity,
    label: KIND_LABELS[activity] ?? getSportLabel(activity),
    minutes,
    timeText:
      isInWholeHours && hours[index] > 0
        ? `${formatInteger(hours[index])} h`
        : formatMinutes(minutes),
  }));
}

/** Describes `values`, which has a number or null for each period, for a screen reader. */
export function describeSeries({ unit, periods }, values, formatValue) {
  const pattern = unit === 'week' ? "'the week of' d MMMM yyyy" : 'MMMM yyyy';
  const describeValue = (value) =>
    `${formatValue(value)} in ${formatDate(periods[values.lastIndexOf(value)].firstDate, pattern)}`;
  const knownValues = values.filter((value) => value !== null);
  const latestText = `Latest ${describeValue(knownValues.at(-1))}.`;
  const maxValue = Math.max(...knownValues);
  const minValue = Math.min(...knownValues);
  if (maxValue === minValue) return latestText;
  return `${latestText} Highest ${describeValue(maxValue)}. Lowest ${describeValue(minValue)}.`;
}

/** Returns null for no `records`, which are newest first. */
function describeEvents(title, records, describeRecord) {
  if (records.length === 0) return null;
  const texts = records.slice(0, MAX_SPOKEN_EVENT_COUNT).map(describeRecord);
  const omittedCount = records.length - texts.length;
  if (omittedCount > 0) texts.push(`and ${omittedCount} earlier`);
  return `${title}: ${texts.join('; ')}.`;
}

export function describeLoadChart(summary) {
  const loads = summary.periods.map(({ weeklyLoad }) => weeklyLoad);
  const newestPeriods = [...summary.periods].reverse();
  const { usualLoad } = newestPeriods[0];
  return joinSentences([
    describeSeries(summary, loads, formatInteger),
    usualLoad && `Usual week ${formatInteger(usualLoad)} at the start of this ${summary.unit}.`,
    describeEvents(
      'Competitions',
      newestPeriods.flatMap(({ competitions }) => competitions),
      ({ name, date }) => `${name}, ${formatDate(date)}`,
    ),
    describeEvents(
      'Injuries',
      newestPeriods.flatMap(({ injuries }) => injuries),
      (injury) => `${formatInjurySite(injury)}, ${formatDate(injury.onsetDate)}`,
    ),
  ]);
}
