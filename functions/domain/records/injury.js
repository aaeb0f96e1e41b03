import {
  BODY_PARTS,
  BODY_SIDES,
  INJURY_AVAILABILITIES,
  INJURY_SEVERITIES,
  INJURY_STATUSES,
} from '../constants.js';
import { hasBodySide } from '../injuries.js';
import { parseNotes } from '../parsing.js';
import { combineResults, NULL_RESULT, requireChoice, requirePastDate } from '../validation.js';
import { NOTES_FIELD } from './fields.js';

export const INJURY = {
  collection: 'injuries',
  name: 'injury',
  writer: 'athlete',
  isDeletionFinal: true,
  fields: {
    bodyPart: { options: BODY_PARTS },
    side: { default: null },
    severity: { options: INJURY_SEVERITIES },
    status: { options: INJURY_STATUSES },
    // How the athlete can train while the injury is active.
    availability: { options: INJURY_AVAILABILITIES, default: null },
    onsetDate: {},
    expectedReturn: { default: null },
    healedDate: { default: null },
    notes: NOTES_FIELD,
  },
  mergeGroups: { status: ['status', 'healedDate'] },
  sortFields: ['onsetDate'],
  validateRecord: (injury, { today }) => validateInjury(injury, today),
};

function requireOnOrAfterOnset(result, onsetDate, dateName) {
  return result.value && result.value < onsetDate
    ? { error: `The ${dateName} date must be on or after the onset date.` }
    : result;
}

/** `savedInjury` is the record being edited, if any. */
export function validateInjury(form, today, savedInjury) {
  const { onsetDate } = form;
  const savedDates = [savedInjury?.onsetDate, savedInjury?.healedDate];
  return combineResults({
    bodyPart: requireChoice(form.bodyPart, BODY_PARTS, 'Choose a body part.'),
    side: {
      value: hasBodySide(form.bodyPart) && BODY_SIDES.includes(form.side) ? form.side : null,
    },
    severity: requireChoice(form.severity, INJURY_SEVERITIES, 'Choose how severe it is.'),
    status: requireChoice(form.status, INJURY_STATUSES, 'Choose a status.'),
    availability: form.availability
      ? requireChoice(form.availability, INJURY_AVAILABILITIES, 'Choose how you can train.')
      : NULL_RESULT,
    onsetDate: requirePastDate(onsetDate, today, savedDates),
    expectedReturn: requireOnOrAfterOnset({ value: form.expectedReturn }, onsetDate, 'return'),
    healedDate:
      form.status === 'healed'
        ? requireOnOrAfterOnset(
            requirePastDate(form.healedDate, today, savedDates),
            onsetDate,
            'healed',
          )
        : NULL_RESULT,
    notes: parseNotes(form.notes),
  });
}
