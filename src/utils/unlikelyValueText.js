import { toLocalDate } from '../../functions/domain/dates';
import { getEndInstant } from '../domain/sessionTime';
import { getLikelyShortUnit, MAX_AGE_YEARS } from '../domain/unlikelyValues';
import { UNITS_BY_SYSTEM } from '../../functions/domain/units';
import { formatDate } from './dateText';
import { formatDistanceInUnit } from './distanceText';
import { formatStartTime } from './sessionText';

// Each describer returns { message, enteredText, formatCorrection }.

function describeDate(session) {
  const enteredText = formatDate(session.localDate);
  return {
    message: `${enteredText} is over ${MAX_AGE_YEARS} years ago.`,
    enteredText,
    formatCorrection: ({ localDate }) => formatDate(localDate),
  };
}

function describeEnd(session, { now }) {
  const endTime = formatStartTime({ ...session, startedAt: getEndInstant(session) });
  function formatSpan({ durationMin, ...start }) {
    const daySuffix = start.localDate < toLocalDate(now) ? ' yesterday' : '';
    return `${durationMin} min from ${formatStartTime(start)}${daySuffix}`;
  }
  return {
    message: `${formatSpan(session)} would end at ${endTime}, which is still to come.`,
    enteredText: 'as entered',
    formatCorrection: (correction) => formatSpan({ ...session, ...correction }),
  };
}

function describeSpeed(session, { units }) {
  const longUnit = UNITS_BY_SYSTEM[units].distance;
  const shortUnit = getLikelyShortUnit(session.cardioMode, units);
  const formatDistance = ({ distanceKm }) =>
    formatDistanceInUnit(distanceKm, distanceKm <= 1 ? shortUnit : longUnit);
  return {
    message: `${formatDistance(session)} in ${session.durationMin} min would beat the world record.`,
    enteredText: formatDistance(session),
    formatCorrection: formatDistance,
  };
}

const DESCRIBERS = { date: describeDate, end: describeEnd, speed: describeSpeed };

/**
 * Returns the dialog for a finding of findUnlikelyValue. The value of an action is the fields to
 * change: none to keep the session as entered, and undefined to cancel.
 */
export function createUnlikelyValueDialog({ type, corrections }, session, context) {
  const { message, enteredText, formatCorrection } = DESCRIBERS[type](session, context);
  const correctionActions = corrections.map((correction, index) => ({
    label: formatCorrection(correction),
    value: correction,
    variant: index === 0 ? 'primary' : 'outline',
  }));
  return {
    title:
      corrections.length > 0 ? `Did you mean ${correctionActions[0].label}?` : 'Is this right?',
    message,
    hasStackedActions: true,
    actions: [
      ...correctionActions,
      { label: `Keep ${enteredText}`, value: {}, variant: 'outline' },
      { label: 'Cancel', variant: 'quiet' },
    ],
  };
}
