import { CARDIO_MODES, GYM_FOCUSES, JUDO_TYPES, LIMITS, SESSION_KINDS } from '../constants.js';
import { computeLoad } from '../load.js';
import { parseDistanceKm, parseDurationMin, parseNotes } from '../parsing.js';
import { combineResults, NULL_RESULT, requireChoice, requireRating } from '../validation.js';
import { applyFieldDefaults, NOTES_FIELD } from './fields.js';

export const SESSION = {
  collection: 'sessions',
  name: 'session',
  writer: 'athlete',
  isDeletionFinal: true,
  fields: {
    kind: { options: SESSION_KINDS },
    judoType: { options: JUDO_TYPES, default: null },
    gymFocus: { itemOptions: GYM_FOCUSES, default: [] },
    cardioMode: { options: CARDIO_MODES, default: null },
    distanceKm: { default: null },
    startedAt: { isInstant: true },
    localDate: {},
    utcOffsetMin: {},
    durationMin: { range: LIMITS.durationMin },
    rpe: { range: LIMITS.rpe },
    load: { derive: computeLoad },
    notes: NOTES_FIELD,
  },
  mergeGroups: {
    start: ['startedAt', 'localDate', 'utcOffsetMin'],
    activity: ['kind', 'judoType', 'gymFocus', 'cardioMode'],
  },
  sortFields: ['localDate', 'startedAt'],
  validateRecord: (session, { now }) => validateSession(toSessionValues(session), now),
};

export function applySessionDefaults(session) {
  return applyFieldDefaults(SESSION.fields, session);
}

export function getStart({ startedAt, localDate, utcOffsetMin }) {
  return { startedAt, localDate, utcOffsetMin };
}

/** Returns the form values that validateSession turns back into `session`. */
export function toSessionValues(session) {
  return {
    ...session,
    start: getStart(session),
    durationMin: String(session.durationMin),
    distanceKm: String(session.distanceKm ?? ''),
  };
}

function requireFocuses(selectedFocuses) {
  const value = GYM_FOCUSES.filter((focus) => selectedFocuses.includes(focus));
  return value.length > 0 ? { value } : { error: 'Choose at least one focus.' };
}

/** `form.durationMin` and `form.distanceKm` are text as typed. `now` is an instant. */
export function validateSession(form, now) {
  const { kind } = form;
  const { value, errors } = combineResults({
    kind: requireChoice(kind, SESSION_KINDS, 'Choose Training, Gym or Cardio.'),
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
  return { value: { ...start, ...fields, load: computeLoad(fields) } };
}
