import {
  CARDIO_MODES,
  GYM_FOCUSES,
  JUDO_TYPES,
  LIMITS,
  SESSION_KINDS,
  SPORTS,
} from '../constants.js';
import { computeLoad } from '../load.js';
import { parseDistanceKm, parseDurationMin, parseNotes, parseRoundCount } from '../parsing.js';
import { getSport, isTypeOffered, listTrainingTypes, toTypeFields } from '../sports.js';
import { combineResults, NULL_RESULT, requireChoice, requireRating } from '../validation.js';
import { applyFieldDefaults, NOTES_FIELD } from './fields.js';

export const SESSION = {
  collection: 'sessions',
  name: 'session',
  writer: 'athlete',
  isDeletionFinal: true,
  fields: {
    kind: { options: SESSION_KINDS },
    sport: { options: SPORTS, default: getSport },
    // The first type of a class in any sport, and then its other types.
    judoType: { options: JUDO_TYPES, default: null },
    extraTypes: { itemOptions: JUDO_TYPES, default: [] },
    rounds: { range: LIMITS.rounds, default: null },
    gymFocus: { itemOptions: GYM_FOCUSES, default: [] },
    cardioMode: { options: CARDIO_MODES, default: null },
    distanceKm: { default: null },
    startedAt: { isInstant: true },
    localDate: {},
    utcOffsetMin: {},
    // False if only the date is known. `startedAt` then only orders the session.
    hasStartTime: { default: true },
    durationMin: { range: LIMITS.durationMin },
    // A cardio session's exact time, used only for its pace. It rounds to `durationMin`.
    durationSec: { default: null },
    rpe: { range: LIMITS.rpe },
    // True if `rpe` is the athlete's typical one for the activity, not a rating of this session.
    isRpeEstimated: { default: false },
    load: { derive: computeLoad },
    notes: NOTES_FIELD,
    // The import that created the session. An edit clears it.
    importId: { isStoreSet: true, default: null },
  },
  mergeGroups: {
    start: ['startedAt', 'localDate', 'utcOffsetMin', 'hasStartTime'],
    activity: ['kind', 'sport', 'judoType', 'extraTypes', 'gymFocus', 'cardioMode'],
    duration: ['durationMin', 'durationSec'],
    rpe: ['rpe', 'isRpeEstimated'],
  },
  sortFields: ['localDate', 'startedAt'],
  validateRecord: (session, { now }) => validateSession(toSessionValues(session), now),
};

export function applySessionDefaults(session) {
  return applyFieldDefaults(SESSION.fields, session);
}

export function getStart({ startedAt, localDate, utcOffsetMin, hasStartTime = true }) {
  return { startedAt, localDate, utcOffsetMin, hasStartTime };
}

/** Returns the kind and its choices, which are both session fields and form values. */
export function getChoices(session) {
  const completeSession = applySessionDefaults(session);
  return Object.fromEntries(
    SESSION.mergeGroups.activity.map((field) => [field, completeSession[field]]),
  );
}

/** Returns the nearest whole minutes, and at least 1. */
export function roundToMinutes(durationSec) {
  return Math.max(LIMITS.durationMin.min, Math.round(durationSec / 60));
}

/** Returns the form values that validateSession turns back into `session`. */
export function toSessionValues(session) {
  return {
    ...session,
    start: getStart(session),
    durationMin: String(session.durationMin),
    rounds: String(session.rounds ?? ''),
    distanceKm: String(session.distanceKm ?? ''),
  };
}

function requireFocuses(selectedFocuses) {
  const value = GYM_FOCUSES.filter((focus) => selectedFocuses.includes(focus));
  return value.length > 0 ? { value } : { error: 'Choose at least one focus.' };
}

function requireTrainingTypes(form) {
  const types = [...new Set(listTrainingTypes(form))];
  return types.length > 0 && types.every((type) => isTypeOffered(form.sport, type))
    ? { value: types }
    : { error: 'Choose the type of training.' };
}

function requireChoiceFields(form) {
  const { kind } = form;
  const isTraining = kind === 'training';
  return {
    kind: requireChoice(kind, SESSION_KINDS, 'Choose Training, Gym or Cardio.'),
    sport: isTraining ? requireChoice(form.sport, SPORTS, 'Choose a sport.') : NULL_RESULT,
    judoType: isTraining ? requireTrainingTypes(form) : { value: [] },
    gymFocus: kind === 'gym' ? requireFocuses(form.gymFocus) : { value: [] },
    cardioMode:
      kind === 'cardio'
        ? requireChoice(form.cardioMode, CARDIO_MODES, 'Choose the type of cardio.')
        : NULL_RESULT,
  };
}

/** Validates only the kind and its choices. The value is as getChoices returns it. */
export function validateChoices(values) {
  const { value, errors } = combineResults(requireChoiceFields(values));
  return errors ? { errors } : { value: { ...value, ...toTypeFields(value.judoType) } };
}

/** Returns `form.durationSec`, or null unless it is a cardio time that rounds to the form's minutes. */
export function getValidDurationSec({ kind, durationSec, durationMin }) {
  if (kind !== 'cardio' || !Number.isInteger(durationSec) || durationSec < 1) return null;
  return roundToMinutes(durationSec) === parseDurationMin(durationMin).value ? durationSec : null;
}

/**
 * `durationMin`, `rounds` and `distanceKm` of `values` are text as typed. A distance typed with no
 * unit is in `values.distanceUnit`, by default km. `now` is an instant.
 */
export function validateSession(values, now) {
  const form = applySessionDefaults(values);
  const { kind } = form;
  const { value, errors } = combineResults({
    start:
      form.start.startedAt > now
        ? { error: 'This start is in the future. Choose an earlier date or time.' }
        : { value: getStart(form.start) },
    ...requireChoiceFields(form),
    rounds: kind === 'training' ? parseRoundCount(form.rounds) : NULL_RESULT,
    distanceKm:
      kind === 'cardio' ? parseDistanceKm(form.distanceKm, form.distanceUnit) : NULL_RESULT,
    durationMin: parseDurationMin(form.durationMin),
    rpe: requireRating(form.rpe, LIMITS.rpe, 'Rate how hard it was, from 1 to 10.'),
    notes: parseNotes(form.notes),
  });
  if (errors) return { errors };

  // An import validates thousands of sessions, and copying these fields by spread is much slower.
  const { judoType, extraTypes } = toTypeFields(value.judoType);
  return {
    value: {
      startedAt: value.start.startedAt,
      localDate: value.start.localDate,
      utcOffsetMin: value.start.utcOffsetMin,
      hasStartTime: value.start.hasStartTime,
      kind: value.kind,
      sport: value.sport,
      judoType,
      extraTypes,
      gymFocus: value.gymFocus,
      cardioMode: value.cardioMode,
      rounds: value.rounds,
      distanceKm: value.distanceKm,
      durationMin: value.durationMin,
      durationSec: getValidDurationSec(form),
      rpe: value.rpe,
      isRpeEstimated: form.isRpeEstimated,
      load: computeLoad(value),
      notes: value.notes,
    },
  };
}
