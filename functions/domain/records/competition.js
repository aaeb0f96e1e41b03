import { COMPETITION_LEVELS, LIMITS, PLACINGS } from '../constants.js';
import { parseBoutCount, parseEventName, parseNotes, parseWeightClass } from '../parsing.js';
import { combineResults, requireChoice, requirePastDate } from '../validation.js';
import { NOTES_FIELD } from './fields.js';

export const COMPETITION = {
  collection: 'competitions',
  name: 'competition',
  writer: 'athlete',
  isDeletionFinal: true,
  fields: {
    name: { length: LIMITS.eventName, isSingleLine: true },
    date: {},
    level: { options: COMPETITION_LEVELS },
    weightClass: { length: LIMITS.weightClass, isSingleLine: true, default: '' },
    // A bout count is null if it is unknown.
    wins: { range: LIMITS.bouts, default: null },
    losses: { range: LIMITS.bouts, default: null },
    placing: { options: PLACINGS },
    notes: NOTES_FIELD,
  },
  mergeGroups: {},
  sortFields: ['date'],
  validateRecord: (competition, { today }) =>
    validateCompetition(toCompetitionValues(competition), today),
};

/** Returns the form values that validateCompetition turns back into `competition`. */
export function toCompetitionValues(competition) {
  return {
    ...competition,
    wins: String(competition.wins ?? ''),
    losses: String(competition.losses ?? ''),
  };
}

/** `savedCompetition` is the record being edited, if any. */
export function validateCompetition(form, today, savedCompetition) {
  return combineResults({
    name: parseEventName(form.name),
    date: requirePastDate(form.date, today, [savedCompetition?.date]),
    level: requireChoice(form.level, COMPETITION_LEVELS, 'Choose a level.'),
    weightClass: parseWeightClass(form.weightClass),
    wins: parseBoutCount(form.wins),
    losses: parseBoutCount(form.losses),
    placing: requireChoice(form.placing, PLACINGS, 'Choose your placing.'),
    notes: parseNotes(form.notes),
  });
}
