import { parseWeightKg } from '../bodyWeight.js';
import { LIMITS, WELLNESS_ITEMS } from '../constants.js';
import { combineResults, requirePastDate, requireRating } from '../validation.js';

function mapItems(getValue) {
  return Object.fromEntries(WELLNESS_ITEMS.map((item) => [item, getValue(item)]));
}

export const CHECK_IN = {
  collection: 'checkIns',
  name: 'check-in',
  writer: 'athlete',
  // The id is the athlete and the date, so a deleted one must be usable again.
  isDeletionFinal: false,
  fields: {
    date: {},
    ...mapItems(() => ({ range: LIMITS.wellnessScore })),
    weightKg: { default: null },
  },
  mergeGroups: { scores: WELLNESS_ITEMS },
  creationBase: { weightKg: null },
  sortFields: ['date'],
  validateRecord: (checkIn, { today }) => validateCheckIn(toCheckInValues(checkIn), today),
};

/** Returns the form values that validateCheckIn turns back into `checkIn`. */
export function toCheckInValues(checkIn) {
  return { ...checkIn, weightKg: String(checkIn.weightKg ?? '') };
}

/** `form.weightKg` is text as typed. With no unit it is in `form.weightUnit`, by default kg. */
export function validateCheckIn(form, today) {
  return combineResults({
    date: requirePastDate(form.date, today),
    ...mapItems((item) =>
      requireRating(form[item], LIMITS.wellnessScore, `Choose a number for ${item}.`),
    ),
    weightKg: parseWeightKg(form.weightKg, form.weightUnit),
  });
}
