import { UNSIDED_BODY_PARTS } from './constants.js';
import { compareValues } from './math.js';

const INJURY_URGENCIES = ['offMat', 'significantInjury', 'minorInjury', 'healed'];

/** Status 'recovering' counts as active. */
export function isInjuryActive(injury) {
  return injury.status !== 'healed';
}

export function hasBodySide(bodyPart) {
  return !UNSIDED_BODY_PARTS.includes(bodyPart);
}

/** Returns whether any injury was active on a day from `firstDate` to `lastDate`, inclusive. */
export function wasInjuredBetween(injuries, firstDate, lastDate) {
  return injuries.some(
    (injury) =>
      injury.onsetDate <= lastDate && (isInjuryActive(injury) || injury.healedDate >= firstDate),
  );
}

/** Returns one of INJURY_URGENCIES. */
export function getInjuryUrgency(injury) {
  if (!isInjuryActive(injury)) return 'healed';
  if (injury.availability === 'off') return 'offMat';
  const isSignificant =
    ['head', 'neck'].includes(injury.bodyPart) ||
    injury.severity !== 'minor' ||
    injury.availability === 'modified';
  return isSignificant ? 'significantInjury' : 'minorInjury';
}

/** Sort comparator: the most urgent first, then the latest onset. */
export function compareInjuryUrgency(first, second) {
  const getRank = (injury) => INJURY_URGENCIES.indexOf(getInjuryUrgency(injury));
  return getRank(first) - getRank(second) || compareValues(second.onsetDate, first.onsetDate);
}
