import { hasResult } from '../competitions.js';
import { COMPETITION_LEVELS, LIMITS, PLACINGS } from '../constants.js';
import { findLatestDate } from '../dates.js';
import { parseBoutCount, parseEventName, parseNotes, parseWeightClass } from '../parsing.js';
import { combineResults, NULL_RESULT, requireChoice } from '../validation.js';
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
    // Null until there is a result. Only then must the date have come.
    placing: { options: PLACINGS, default: null },
    notes: NOTES_FIELD,
  },
  mergeGroups: {},
  sortFields: ['date'],
  validateRecord: (competition, { today }) =>
    validateFields(toCompetitionValues(competition), { today, needsResult: false }),
  findLatestPastDate: findLatestResultDate,
};

/** Returns the form values that validateCompetition turns back into `competition`. */
export function toCompetitionValues(competition) {
  return {
    ...competition,
    wins: String(competition.wins ?? ''),
    losses: String(competition.losses ?? ''),
  };
}

function findLatestResultDate(competitions) {
  return findLatestDate(competitions.filter(hasResult).map(({ date }) => date));
}

function requireCompetitionDate(form, today) {
  if (!form.date) return { error: 'Choose a date.' };
  return hasResult(form) && form.date > today
    ? { error: 'A result can’t be dated in the future. Change the date, or clear the result.' }
    : { value: form.date };
}

function validateFields(form, { today, needsResult }) {
  const wins = parseBoutCount(form.wins);
  const losses = parseBoutCount(form.losses);
  const hasBoutCount = wins.value !== null || losses.value !== null;
  return combineResults({
    name: parseEventName(form.name),
    date: requireCompetitionDate(form, today),
    level: requireChoice(form.level, COMPETITION_LEVELS, 'Choose a level.'),
    weightClass: parseWeightClass(form.weightClass),
    wins,
    losses,
    placing:
      needsResult || hasBoutCount || hasResult(form)
        ? requireChoice(form.placing, PLACINGS, 'Choose your placing.')
        : NULL_RESULT,
    notes: parseNotes(form.notes),
  });
}

/**
 * `savedCompetition` is the record being edited, if any. A date before today needs a result, unless
 * `savedCompetition` is still waiting for one.
 */
export function validateCompetition(form, today, savedCompetition) {
  if (savedCompetition && !hasResult(savedCompetition)) {
    return validateFields(form, { today, needsResult: false });
  }
  // A result saved in another time zone can be dated after `today`.
  const latestDate = findLatestDate([today, savedCompetition?.date]);
  return validateFields(form, { today: latestDate, needsResult: form.date < today });
}
