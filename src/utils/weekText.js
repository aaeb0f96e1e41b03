import { formatInteger } from '../../functions/domain/formatting';
import { isSimilarLoad } from '../../functions/domain/load';

/** Words a result of compareWithPreviousWeek. A lower load is never worded as a decline. */
export function describeComparison({ previousLoad, changePercent, trend }, isWeekInProgress) {
  const period = isWeekInProgress ? 'by this day last week' : 'the week before';
  const reference = `${formatInteger(previousLoad)} ${period}`;
  const qualifier = isWeekInProgress ? ' so far' : '';

  if (trend === 'taper') return `A lighter week${qualifier}: a taper after ${reference}.`;
  if (trend === 'lighter') return `A lighter week${qualifier}, after ${reference}.`;
  if (isSimilarLoad(changePercent)) return `In line with ${reference}.`;
  return `That compares with ${reference}.`;
}
