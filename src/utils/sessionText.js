import { formatCount, formatInteger, formatMinutes } from '../../functions/domain/formatting';
import { CARDIO_MODE_LABELS, FOCUS_LABELS, KIND_LABELS } from '../../functions/domain/labels';
import {
  getSport,
  getSportLabel,
  getTrainingTypeLabel,
  listTrainingTypes,
} from '../../functions/domain/sports';
import { countWholeHours } from '../domain/milestones';
import { getMinuteOfDay, hasClockTime } from '../domain/sessionTime';
import { formatClockTime } from './dateText';

// Adapted from the CR-10 scale. The index is the RPE minus 1.
const RPE_WORDS = [
  'Very easy',
  'Easy',
  'Moderate',
  'Somewhat hard',
  'Hard',
  'Hard',
  'Very hard',
  'Very hard',
  'Near maximal',
  'Maximal',
];

// Judo's types name the sport by themselves, and 'other' has no name.
const UNNAMED_SPORTS = ['judo', 'other'];

// A total of at least this many minutes is shown in whole hours.
export const WHOLE_HOURS_THRESHOLD_MIN = 600;

export const RPE_VALUES = RPE_WORDS.map((_, index) => index + 1);

export function getRpeWord(rpe) {
  return RPE_WORDS[rpe - 1];
}

/** '7 · Very hard' or '7 · estimated' */
export function formatRpe({ rpe, isRpeEstimated }) {
  return `${rpe} · ${isRpeEstimated ? 'estimated' : getRpeWord(rpe)}`;
}

/** 'RPE 7' or 'estimated RPE 7' */
export function formatLabelledRpe({ rpe, isRpeEstimated }) {
  return isRpeEstimated ? `estimated RPE ${rpe}` : `RPE ${rpe}`;
}

export function formatStartTime(start) {
  return formatClockTime(getMinuteOfDay(start));
}

/** Returns `text` unchanged if `start` has no clock time. */
export function appendStartTime(text, separator, start) {
  return hasClockTime(start) ? `${text}${separator}${formatStartTime(start)}` : text;
}

/** 'Rolling, drilling' */
export function formatTrainingTypes(sport, types) {
  return types
    .map((type) => getTrainingTypeLabel(sport, type))
    .map((label, index) => (index === 0 ? label : label.toLowerCase()))
    .join(', ');
}

/** 'Randori, newaza' or 'BJJ · Rolling'. Type 'other' is left out. */
export function getTrainingTitle(sport, types) {
  const namedTypes = types.filter((type) => type !== 'other');
  const sportLabel = UNNAMED_SPORTS.includes(sport) ? '' : getSportLabel(sport);
  const title = [sportLabel, formatTrainingTypes(sport, namedTypes)].filter(Boolean).join(' · ');
  return title || KIND_LABELS.training;
}

/** 'Randori, newaza', 'Boxing · Sparring', 'Gym' or 'Run' */
export function getSessionTitle(session) {
  const { kind, cardioMode } = session;
  if (kind === 'training') return getTrainingTitle(getSport(session), listTrainingTypes(session));
  if (kind === 'cardio' && cardioMode !== 'other') return CARDIO_MODE_LABELS[cardioMode];
  return KIND_LABELS[kind];
}

/** 'Randori · 18:30 · 90 min' */
export function describeSessionSlot(session) {
  return `${appendStartTime(getSessionTitle(session), ' · ', session)} · ${session.durationMin} min`;
}

/** 'Randori, newaza · 19:00' or 'Gym · Hypertrophy, Mobility · 07:00' */
export function describeUsualSlot(slot) {
  const focuses = slot.gymFocus.map((focus) => FOCUS_LABELS[focus]).join(', ');
  return [getSessionTitle(slot), focuses, formatStartTime(slot)].filter(Boolean).join(' · ');
}

/** '60 min × RPE 7' */
export function formatLoadFactors(session) {
  return `${session.durationMin} min × ${formatLabelledRpe(session)}`;
}

/** '3 sessions · 4 h' */
export function formatVolume({ sessionCount, minutes }) {
  return `${formatCount(sessionCount, 'session')} · ${formatMinutes(minutes)}`;
}

/** '112 h' or '2 h 35 min' */
export function formatTotalTime(minutes) {
  if (minutes < WHOLE_HOURS_THRESHOLD_MIN) return formatMinutes(minutes);
  return `${formatInteger(countWholeHours(minutes))} h`;
}
