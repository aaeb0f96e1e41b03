// Compares sessions, slots and drafts by their choices and their time of the week.
import { countDaysBetween, DAYS_PER_WEEK, MS_PER_MINUTE } from '../../functions/domain/dates.js';
import { getSport, listTrainingTypes } from '../../functions/domain/sports.js';
import { hasClockTime } from './sessionTime.js';

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY;
const MAX_MATCH_DISTANCE_MIN = 3 * 60;

/** Equal for the same kind and choices, in whatever order they were picked. */
export function toChoiceKey(session) {
  const { kind, gymFocus = [], cardioMode } = session;
  const choicesByKind = {
    training: [getSport(session), ...listTrainingTypes(session).sort()],
    gym: [...gymFocus].sort(),
    cardio: [cardioMode],
  };
  return `${kind} ${choicesByKind[kind]}`;
}

/** Returns the unsigned number of days between two dates. */
export function countDaysApart(firstDate, secondDate) {
  return Math.abs(countDaysBetween(firstDate, secondDate));
}

export function isSameWeekday(first, second) {
  return countDaysApart(first.localDate, second.localDate) % DAYS_PER_WEEK === 0;
}

/**
 * Returns the minutes between two starts in a weekly timetable, each at its own clock time. A start
 * with no clock time is the weakest match for any start on its weekday, and no match for another.
 */
export function getWeeklyDistanceMin(first, second) {
  if (!hasClockTime(first) || !hasClockTime(second)) {
    return isSameWeekday(first, second) ? MAX_MATCH_DISTANCE_MIN : Infinity;
  }
  const toClockMinutes = (start) => start.startedAt / MS_PER_MINUTE + start.utcOffsetMin;
  const distanceMin = Math.abs(toClockMinutes(first) - toClockMinutes(second)) % MINUTES_PER_WEEK;
  return Math.min(distanceMin, MINUTES_PER_WEEK - distanceMin);
}

/**
 * Pairs sessions with `targets` of their kind within 3 hours, one to one and nearest pair first.
 * Returns a Map from each paired session to its target.
 */
export function matchNearest(sessions, targets) {
  const pairs = sessions
    .flatMap((session) =>
      targets
        .filter((target) => target.kind === session.kind)
        .map((target) => ({ session, target, distanceMin: getWeeklyDistanceMin(session, target) })),
    )
    .filter(({ distanceMin }) => distanceMin <= MAX_MATCH_DISTANCE_MIN)
    .sort((first, second) => first.distanceMin - second.distanceMin);

  const matches = new Map();
  const matchedTargets = new Set();
  for (const { session, target } of pairs) {
    if (matches.has(session) || matchedTargets.has(target)) continue;
    matches.set(session, target);
    matchedTargets.add(target);
  }
  return matches;
}
