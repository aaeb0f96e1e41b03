import { formatDecimal, formatInteger } from '../../functions/domain/formatting';
import { BASELINE_WEEKS, getBaselineStart, MIN_BASELINE_WEEKS } from '../../functions/domain/load';
import { isSimilarLoad } from '../../functions/domain/weekComparison';
import { formatDate } from './dateText';

const CAPITALIZED_POSSESSIVES = { your: 'Your', their: 'Their' };
const USUAL_RELATIONS = { aboveUsual: 'still above', atUsual: 'in line with' };

/** 1.66 → '1.7×' */
export function formatRatio(ratio) {
  return `${formatDecimal(ratio)}×`;
}

function describeFinishedWeek({ load, previousLoad, usualLoad, trend }, possessive) {
  const reference = `${formatInteger(previousLoad)} the week before`;
  if (trend === 'taper') return `A lighter week: a taper after ${reference}.`;
  if (trend === 'lighter') return `A lighter week, after ${reference}.`;
  if (trend) {
    return `Lighter than ${reference}, ${USUAL_RELATIONS[trend]} ${possessive} usual ${formatInteger(usualLoad)}.`;
  }
  if (isSimilarLoad(load, previousLoad)) return `In line with ${reference}.`;
  return `That compares with ${reference}.`;
}

function describeWeekInProgress({ load, previousLoad, trend }, lastDate, possessive) {
  const reference = `${formatInteger(previousLoad)} by ${formatDate(lastDate, 'EEEE')}`;
  if (trend === 'taper') return `A lighter week so far: a taper after ${reference} last week.`;
  if (trend === 'lighter') return `A lighter week so far, after ${reference} last week.`;
  if (trend) {
    return `Lighter than last week’s ${reference}, with ${possessive} last 7 days ${USUAL_RELATIONS[trend]} ${possessive} usual week.`;
  }
  if (isSimilarLoad(load, previousLoad)) return `In line with last week’s ${reference}.`;
  return `That compares with last week’s ${reference}.`;
}

/** Words a result of compareWithPreviousWeek. A lower load is never worded as a decline. */
export function describeComparison(
  comparison,
  { lastDate, isWeekInProgress, possessive = 'your' },
) {
  return isWeekInProgress
    ? describeWeekInProgress(comparison, lastDate, possessive)
    : describeFinishedWeek(comparison, possessive);
}

/** Words a result of compareWithUsualWeek that has a usual week. */
export function describeRatio({ load, usualLoad }, { lastDate, isWeekInProgress, possessive }) {
  const period = isWeekInProgress
    ? `in the 7 days to ${formatDate(lastDate, 'EEEE')}`
    : 'that week';
  return `${formatInteger(load)} ${period}, against ${possessive} usual ${formatInteger(usualLoad)} from the ${BASELINE_WEEKS} weeks before.`;
}

/** Explains why the 7 days that end on `lastDate` have no usual week. */
export function describeMissingBaseline(sessions, lastDate, possessive = 'your') {
  const baselineStart = getBaselineStart(lastDate);
  const hasOlderSessions = sessions.some(({ localDate }) => localDate < baselineStart);
  const status = hasOlderSessions
    ? `${CAPITALIZED_POSSESSIVES[possessive]} baseline is rebuilding`
    : `Building ${possessive} baseline`;
  return `${status}. It needs training in ${MIN_BASELINE_WEEKS} of the ${BASELINE_WEEKS} weeks before.`;
}
