// Finds values of a session that are valid but probably mistyped. A finding is { type, corrections },
// and a correction holds the fields of one likely meaning.
import { addYears } from 'date-fns/addYears';
import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { MS_PER_MINUTE, toLocalDate } from '../../functions/domain/dates.js';
import { convertFromKm, convertToKm, UNITS_BY_SYSTEM } from '../../functions/domain/units.js';
import { createStart, getEndInstant, hasClockTime, moveStart } from './sessionTime.js';

export const MAX_AGE_YEARS = 10;
const END_TOLERANCE_MS = 15 * MS_PER_MINUTE;
// From this duration on, an extra 0 is likelier than a session of that length.
const MIN_MISTYPED_DURATION_MIN = 200;
// One length of a pool, in metres or yards.
const MIN_SHORT_DISTANCE = 25;
const MAX_SPRINT_MIN = 15;
// Just above the world records, in km/h.
const MAX_SPEEDS = {
  run: { sprint: 38, endurance: 24 },
  bike: { sprint: 80, endurance: 60 },
  row: { sprint: 29, endurance: 25 },
  swim: { sprint: 9, endurance: 6.5 },
  other: { sprint: 80, endurance: 60 },
};

function shiftYears(date, yearCount) {
  return toLocalDate(addYears(parseISO(date), yearCount));
}

function isTooOld({ localDate }, now) {
  return localDate < shiftYears(toLocalDate(now), -MAX_AGE_YEARS);
}

/** Moves the session to the latest year in which its day and time have passed. */
function listDateCorrections(session, { now }) {
  const localDate = shiftYears(session.localDate, differenceInYears(now, session.startedAt));
  return [moveStart(session, { localDate })].filter(({ startedAt }) => startedAt <= now);
}

export function endsInFuture(session, now) {
  return hasClockTime(session) && getEndInstant(session) > now + END_TOLERANCE_MS;
}

function listEndCorrections(session, { now }) {
  const { durationMin } = session;
  const earlierStart = createStart(now - (now % MS_PER_MINUTE) - durationMin * MS_PER_MINUTE);
  const shorterDuration = { durationMin: durationMin / 10, durationSec: null };
  const hasExtraZero =
    durationMin >= MIN_MISTYPED_DURATION_MIN &&
    durationMin % 10 === 0 &&
    !endsInFuture({ ...session, ...shorterDuration }, now);
  return hasExtraZero ? [shorterDuration, earlierStart] : [earlierStart];
}

function isTooFast({ cardioMode, distanceKm, durationMin, durationSec }) {
  if (!distanceKm) return false;
  const { sprint, endurance } = MAX_SPEEDS[cardioMode];
  const hours = (durationSec ?? durationMin * 60) / 3600;
  return distanceKm / hours > (durationMin <= MAX_SPRINT_MIN ? sprint : endurance);
}

/** Tracks and rowing machines are metric in every country. Pools follow the `units` setting. */
export function getLikelyShortUnit(cardioMode, units) {
  return cardioMode === 'swim' ? UNITS_BY_SYSTEM[units].shortDistance : 'm';
}

/** A whole number either lacks its decimal separator, or is in metres or yards. */
function listDistanceCorrections(session, { units, acceptedSessions }) {
  const longUnit = UNITS_BY_SYSTEM[units].distance;
  const typedNumber = convertFromKm(session.distanceKm, longUnit);
  const isDistanceNew = acceptedSessions.every((other) => other.distanceKm !== session.distanceKm);
  if (!isDistanceNew || !Number.isInteger(typedNumber)) return [];

  const tenth = { distanceKm: convertToKm(typedNumber / 10, longUnit) };
  if (typedNumber > 10 && !isTooFast({ ...session, ...tenth })) return [tenth];
  if (typedNumber < MIN_SHORT_DISTANCE) return [];
  return [{ distanceKm: convertToKm(typedNumber, getLikelyShortUnit(session.cardioMode, units)) }];
}

// `hasSameValue` tells whether an accepted version of the session covers this one.
const CHECKS = {
  date: {
    isUnlikely: isTooOld,
    hasSameValue: (session, accepted) => session.localDate === accepted.localDate,
    listCorrections: listDateCorrections,
  },
  end: {
    isUnlikely: endsInFuture,
    hasSameValue: (session, accepted) => !endsInFuture(session, getEndInstant(accepted)),
    listCorrections: listEndCorrections,
  },
  speed: {
    isUnlikely: isTooFast,
    hasSameValue: (session, accepted) => session.distanceKm === accepted.distanceKm,
    listCorrections: listDistanceCorrections,
  },
};

/** In the order of asking: a correction can make only a later type unlikely. */
export const UNLIKELY_VALUE_TYPES = Object.keys(CHECKS);

/**
 * Returns the finding of `type` for `session`, or null. `acceptedSessions` are versions of it whose
 * value of that type the athlete has accepted, and `units` is the setting.
 */
export function findUnlikelyValue(type, session, { now, units, acceptedSessions }) {
  const { isUnlikely, hasSameValue, listCorrections } = CHECKS[type];
  const isAccepted = acceptedSessions.some(
    (accepted) => isUnlikely(accepted, now) && hasSameValue(session, accepted),
  );
  if (isAccepted || !isUnlikely(session, now)) return null;
  return { type, corrections: listCorrections(session, { now, units, acceptedSessions }) };
}
