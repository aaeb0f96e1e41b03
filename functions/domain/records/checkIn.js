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
  },
  mergeGroups: { scores: WELLNESS_ITEMS },
  sortFields: ['date'],
  validateRecord: (checkIn, { today }) => validateCheckIn(checkIn, today),
};

export function validateCheckIn(form, today) {
  return combineResults({
    date: requirePastDate(form.date, today),
    ...mapItems((item) =>
      requireRating(form[item], LIMITS.wellnessScore, `Choose a number for ${item}.`),
    ),
  });
}
