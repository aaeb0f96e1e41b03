import { UNSIDED_BODY_PARTS } from './constants.js';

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
