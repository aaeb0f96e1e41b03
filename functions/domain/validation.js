// Each validator takes a form's values and returns { value } or { errors: { [field]: message } }.
import {
  BODY_PARTS,
  BODY_SIDES,
  CARDIO_MODES,
  COMPETITION_LEVELS,
  GYM_FOCUSES,
  INJURY_SEVERITIES,
  INJURY_STATUSES,
  JUDO_TYPES,
  LIMITS,
  PLACINGS,
  WELLNESS_ITEMS,
} from './constants.js';
import { hasBodySide } from './injuries.js';
import { computeLoad } from './load.js';
import {
  parseBoutCount,
  parseDistanceKm,
  parseDurationMin,
  parseEmail,
  parseEventName,
  parseNotes,
  parseWeightClass,
} from './parsing.js';

const NULL_RESULT = { value: null };

/** Combines { [field]: { value } | { error } } into { value } or { errors }. */
export function combineResults(resultsByField) {
  const entries = Object.entries(resultsByField);
  const failures = entries.filter(([, result]) => result.error);
  if (failures.length > 0) {
    return { errors: Object.fromEntries(failures.map(([field, { error }]) => [field, error])) };
  }
  return { value: Object.fromEntries(entries.map(([field, { value }]) => [field, value])) };
}

function requireChoice(value, options, error) {
  return options.includes(value) ? { value } : { error };
}

function requireRating(value, { min, max }, error) {
  return Number.isInteger(value) && value >= min && value <= max ? { value } : { error };
}

function requireFocuses(selectedFocuses) {
  const value = GYM_FOCUSES.filter((focus) => selectedFocuses.includes(focus));
  return value.length > 0 ? { value } : { error: 'Choose at least one focus.' };
}

function requirePastDate(date, today) {
  if (!date) return { error: 'Choose a date.' };
  return date > today ? { error: 'This date is in the future.' } : { value: date };
}

function requireOnOrAfterOnset(result, onsetDate, dateName) {
  return result.value && result.value < onsetDate
    ? { error: `The ${dateName} date must be on or after the onset date.` }
    : result;
}

/** `form.durationMin` and `form.distanceKm` are text as typed. `now` is an instant. */
export function validateSession(form, now) {
  const { kind } = form;
  const { value, errors } = combineResults({
    start:
      form.start.startedAt > now
        ? { error: 'This start is in the future. Choose an earlier date or time.' }
        : { value: form.start },
    judoType:
      kind === 'training'
        ? requireChoice(form.judoType, JUDO_TYPES, 'Choose the type of training.')
        : NULL_RESULT,
    gymFocus: kind === 'gym' ? requireFocuses(form.gymFocus) : { value: [] },
    cardioMode:
      kind === 'cardio'
        ? requireChoice(form.cardioMode, CARDIO_MODES, 'Choose the type of cardio.')
        : NULL_RESULT,
    distanceKm: kind === 'cardio' ? parseDistanceKm(form.distanceKm) : NULL_RESULT,
    durationMin: parseDurationMin(form.durationMin),
    rpe: requireRating(form.rpe, LIMITS.rpe, 'Rate how hard it was, from 1 to 10.'),
    notes: parseNotes(form.notes),
  });
  if (errors) return { errors };

  const { start, ...fields } = value;
  return { value: { kind, ...start, ...fields, load: computeLoad(fields) } };
}

export function validateInjury(form, today) {
  const { onsetDate } = form;
  return combineResults({
    bodyPart: requireChoice(form.bodyPart, BODY_PARTS, 'Choose a body part.'),
    side: {
      value: hasBodySide(form.bodyPart) && BODY_SIDES.includes(form.side) ? form.side : null,
    },
    severity: requireChoice(form.severity, INJURY_SEVERITIES, 'Choose how severe it is.'),
    status: requireChoice(form.status, INJURY_STATUSES, 'Choose a status.'),
    onsetDate: requirePastDate(onsetDate, today),
    expectedReturn: requireOnOrAfterOnset({ value: form.expectedReturn }, onsetDate, 'return'),
    healedDate:
      form.status === 'healed'
        ? requireOnOrAfterOnset(requirePastDate(form.healedDate, today), onsetDate, 'healed')
        : NULL_RESULT,
    notes: parseNotes(form.notes),
  });
}

export function validateCompetition(form, today) {
  return combineResults({
    name: parseEventName(form.name),
    date: requirePastDate(form.date, today),
    level: requireChoice(form.level, COMPETITION_LEVELS, 'Choose a level.'),
    weightClass: parseWeightClass(form.weightClass),
    wins: parseBoutCount(form.wins),
    losses: parseBoutCount(form.losses),
    placing: requireChoice(form.placing, PLACINGS, 'Choose your placing.'),
    notes: parseNotes(form.notes),
  });
}

export function validateCheckIn(form) {
  return combineResults(
    Object.fromEntries(
      WELLNESS_ITEMS.map((item) => [
        item,
        requireRating(form[item], LIMITS.wellnessScore, `Choose a number for ${item}.`),
      ]),
    ),
  );
}

export function validateEmailForm(form) {
  return combineResults({ email: parseEmail(form.email) });
}
