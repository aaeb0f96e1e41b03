import { MS_PER_MINUTE } from '../../functions/domain/dates';
import { formatCount, formatDecimal, formatMinutes } from '../../functions/domain/formatting';
import { CARDIO_MODE_LABELS, JUDO_TYPE_LABELS, KIND_LABELS } from '../../functions/domain/labels';
import { getMinuteOfDay } from '../domain/sessionTime';
import { formatClockTime, formatElapsed } from './dateText';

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

// Modes without an entry show speed in km/h.
const PACE_UNITS = {
  run: { distanceKm: 1, label: '/km' },
  row: { distanceKm: 0.5, label: '/500 m' },
  swim: { distanceKm: 0.1, label: '/100 m' },
};

export function formatRpe(rpe) {
  return `${rpe} · ${RPE_WORDS[rpe - 1]}`;
}

export function formatStartTime(start) {
  return formatClockTime(getMinuteOfDay(start));
}

/** 'Randori', 'Gym' or 'Run'. Type 'other' gives the name of the kind. */
export function getSessionTitle({ kind, judoType, cardioMode }) {
  if (kind === 'training' && judoType !== 'other') return JUDO_TYPE_LABELS[judoType];
  if (kind === 'cardio' && cardioMode !== 'other') return CARDIO_MODE_LABELS[cardioMode];
  return KIND_LABELS[kind];
}

/** 'Randori · 18:30 · 90 min' */
export function describeSessionSlot(session) {
  return `${getSessionTitle(session)} · ${formatStartTime(session)} · ${session.durationMin} min`;
}

/** '60 min × RPE 7' */
export function formatLoadFactors({ durationMin, rpe }) {
  return `${durationMin} min × RPE ${rpe}`;
}

/** '3 sessions · 4 h' */
export function formatVolume({ sessionCount, minutes }) {
  return `${formatCount(sessionCount, 'session')} · ${formatMinutes(minutes)}`;
}

/** '5:00 /km' or '27.5 km/h' */
export function formatPace({ cardioMode, distanceKm, durationMin }) {
  const unit = PACE_UNITS[cardioMode];
  if (!unit) return `${formatDecimal((distanceKm * 60) / durationMin)} km/h`;
  const paceMs = (durationMin * MS_PER_MINUTE * unit.distanceKm) / distanceKm;
  const pace = formatElapsed(Math.round(paceMs / 1000) * 1000).replace(/^0/, '');
  return `${pace} ${unit.label}`;
}
