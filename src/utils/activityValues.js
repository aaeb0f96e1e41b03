// The form that says what an activity of an imported file is.
import { validateChoices } from '../../functions/domain/records/session';
import { isTypeOffered, listTrainingTypes, toTypeFields } from '../../functions/domain/sports';

/** `choices` is null for an activity that the reader does not know. */
export function toActivityValues(choices, defaultSport) {
  return {
    kind: choices?.kind ?? 'training',
    sport: choices?.sport ?? defaultSport,
    types: choices ? listTrainingTypes(choices) : [],
    gymFocus: choices?.gymFocus ?? [],
    cardioMode: choices?.cardioMode ?? null,
  };
}

/** Types that were selected under another sport are dropped if `values.sport` lacks them. */
export function validateActivity({ types, ...values }) {
  const offeredTypes = types.filter((type) => isTypeOffered(values.sport, type));
  return validateChoices({ ...values, ...toTypeFields(offeredTypes) });
}
