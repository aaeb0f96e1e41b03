// The server reads sessions as stored, so these functions accept one with no `sport` or `extraTypes`.
import { DEFAULT_SPORT } from './constants.js';
import { SPORT_LABELS } from './labels.js';
import { compareValues, sumShares } from './math.js';

const SHARED_LABELS = { technique: 'Technique', other: 'Other' };
const GRAPPLING_LABELS = {
  randori: 'Sparring',
  uchikomi: 'Drilling',
  newaza: 'Groundwork',
  ...SHARED_LABELS,
};
const STRIKING_LABELS = { randori: 'Sparring', uchikomi: 'Pads and bag', ...SHARED_LABELS };

const TYPE_LABELS_BY_SPORT = {
  judo: { randori: 'Randori', uchikomi: 'Uchi-komi', newaza: 'Newaza', ...SHARED_LABELS },
  bjj: { ...GRAPPLING_LABELS, randori: 'Rolling', newaza: 'Positional' },
  wrestling: { ...GRAPPLING_LABELS, randori: 'Live wrestling' },
  sambo: GRAPPLING_LABELS,
  mma: GRAPPLING_LABELS,
  boxing: STRIKING_LABELS,
  kickboxing: STRIKING_LABELS,
  karate: { ...STRIKING_LABELS, uchikomi: 'Drilling' },
  taekwondo: STRIKING_LABELS,
  other: GRAPPLING_LABELS,
};

/** Returns { [type]: label } for the types that `sport` offers. An unknown sport reads as 'other'. */
export function getTrainingTypeLabels(sport) {
  return TYPE_LABELS_BY_SPORT[sport ?? DEFAULT_SPORT] ?? TYPE_LABELS_BY_SPORT.other;
}

export function getTrainingTypeLabel(sport, type) {
  return getTrainingTypeLabels(sport)[type] ?? SHARED_LABELS.other;
}

export function isTypeOffered(sport, type) {
  return Object.keys(getTrainingTypeLabels(sport)).includes(type);
}

export function getSportLabel(sport) {
  return SPORT_LABELS[sport] ?? SPORT_LABELS.other;
}

export function requireSports(sports) {
  return sports.length > 0 ? { value: sports } : { error: 'Choose at least one sport.' };
}

/** Returns null for a gym or cardio session. */
export function getSport({ kind, sport }) {
  return kind === 'training' ? (sport ?? DEFAULT_SPORT) : null;
}

/** Returns `judoType` and then `extraTypes`. A gym or cardio session has none. */
export function listTrainingTypes({ judoType, extraTypes = [] }) {
  return judoType ? [judoType, ...extraTypes] : [];
}

function countTrainingTypes(session) {
  return listTrainingTypes(session).length;
}

/** The inverse of listTrainingTypes. */
export function toTypeFields([judoType = null, ...extraTypes]) {
  return { judoType, extraTypes };
}

/**
 * Returns [{ sport, type, minutes, sessionCount }], most minutes first. A session's minutes are
 * split evenly among its types, and are unrounded.
 */
export function sumTrainingTypeTotals(sessions) {
  const groupsByKey = new Map();
  for (const session of sessions.filter(({ kind }) => kind === 'training')) {
    const sport = getSport(session);
    for (const type of listTrainingTypes(session)) {
      const key = `${sport} ${type}`;
      if (!groupsByKey.has(key)) groupsByKey.set(key, { key, sport, type, typeSessions: [] });
      groupsByKey.get(key).typeSessions.push(session);
    }
  }
  return [...groupsByKey.values()]
    .map(({ typeSessions, ...group }) => ({
      ...group,
      sessionCount: typeSessions.length,
      minutes: sumShares(typeSessions, (session) => session.durationMin, countTrainingTypes),
    }))
    .sort(
      (first, second) => second.minutes - first.minutes || compareValues(first.key, second.key),
    );
}
