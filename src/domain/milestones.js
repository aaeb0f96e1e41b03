import { MINUTES_PER_POINT } from '../../functions/domain/belts.js';
import { compareSessions } from '../../functions/domain/journey.js';
import { compareValues } from '../../functions/domain/math.js';

export const MILESTONE_HOURS = [100, 250, 500, 1000, 2500, 5000, 10_000];

export function countWholeHours(minutes) {
  return Math.floor(minutes / 60);
}

/**
 * `reachedHours` is the last milestone, or 0 before the first. `nextHours` is null after the last.
 * `progress` runs from 0 to 1 between the two.
 */
export function computeMilestoneStanding(minutes) {
  const hours = countWholeHours(minutes);
  const reachedHours = MILESTONE_HOURS.findLast((milestone) => milestone <= hours) ?? 0;
  const nextHours = MILESTONE_HOURS.find((milestone) => milestone > hours) ?? null;
  const progress = nextHours ? (hours - reachedHours) / (nextHours - reachedHours) : 1;
  return { hours, reachedHours, nextHours, progress };
}

/** Returns the points to the next belt or, at black, the next milestone. Null after the last. */
export function countRemainingPoints({ nextBelt, pointsToNext, milestone, totals }) {
  if (nextBelt) return pointsToNext;
  if (!milestone.nextHours) return null;
  return (milestone.nextHours * 60 - totals.minutes) / MINUTES_PER_POINT;
}

/** Returns one journey event for each milestone, dated by the session that reached it. */
function findMilestoneEvents(sessions) {
  const remainingHours = [...MILESTONE_HOURS];
  const events = [];
  let minutes = 0;
  for (const { id, localDate, durationMin } of [...sessions].sort(compareSessions)) {
    minutes += durationMin;
    if (remainingHours.length > 0 && countWholeHours(minutes) >= remainingHours[0]) {
      const hours = remainingHours.shift();
      const key = `milestone_${hours}`;
      events.unshift({ key, type: 'milestone', refId: id, date: localDate, hours });
    }
  }
  return events;
}

/** Merges the milestones of `sessions` into `journeyEvents`. Both lists are newest first. */
export function addMilestoneEvents(journeyEvents, sessions) {
  return [...findMilestoneEvents(sessions), ...journeyEvents].sort((first, second) =>
    compareValues(second.date, first.date),
  );
}
