import { hasResult } from './competitions.js';
import { MEDAL_PLACINGS } from './constants.js';
import { countDaysBetween, DAYS_PER_WEEK, shiftDate } from './dates.js';
import { filterSessionsBetween, sumMinutes } from './load.js';

export const BELT_FLOORS = {
  white: 0,
  yellow: 100,
  orange: 200,
  green: 350,
  blue: 500,
  brown: 750,
  black: 1000,
};
export const BELTS = Object.keys(BELT_FLOORS);

export const MINUTES_PER_POINT = 10;
export const POINTS_PER_COMPETITION = 20;
export const POINTS_PER_MEDAL = 30;

const PACE_WINDOW_DAYS = 56;
const PACE_MIN_DAYS = 14;
const PACE_MIN_SESSIONS = 4;

function countTrainingPoints(minutes) {
  return Math.floor(minutes / MINUTES_PER_POINT);
}

export function hasMedal(competition) {
  return MEDAL_PLACINGS.includes(String(competition.placing));
}

/** Returns the totals that computeBeltStanding takes. */
export function countBeltTotals({ sessions, competitions }) {
  return {
    minutes: sumMinutes(sessions),
    competitionCount: competitions.filter(hasResult).length,
    medalCount: competitions.filter(hasMedal).length,
  };
}

/** Converts totals to the shape that profiles and the phone's cache store. */
export function toStoredTotals({ minutes, competitionCount, medalCount }) {
  return { minutes, competitions: competitionCount, medals: medalCount };
}

export function fromStoredTotals({ minutes, competitions, medals }) {
  return { minutes, competitionCount: competitions, medalCount: medals };
}

/** `progress` runs from 0 to 1 within the current belt. At black, `nextBelt` is null. */
export function computeBeltStanding({ startingBelt, minutes, competitionCount, medalCount }) {
  const sources = {
    start: BELT_FLOORS[startingBelt],
    training: countTrainingPoints(minutes),
    competitions: competitionCount * POINTS_PER_COMPETITION,
    medals: medalCount * POINTS_PER_MEDAL,
  };
  const points = sources.start + sources.training + sources.competitions + sources.medals;
  const reachedCount = BELTS.filter((belt) => BELT_FLOORS[belt] <= points).length;
  const belt = BELTS[reachedCount - 1];
  const nextBelt = BELTS[reachedCount] ?? null;
  if (!nextBelt) return { belt, points, sources, nextBelt, pointsToNext: null, progress: 1 };

  const pointsToNext = BELT_FLOORS[nextBelt] - points;
  const progress = (points - BELT_FLOORS[belt]) / (BELT_FLOORS[nextBelt] - BELT_FLOORS[belt]);
  return { belt, points, sources, nextBelt, pointsToNext, progress };
}

/** Returns the points that `totals`, which include `session`, would lose without it. */
export function countSessionPoints(session, totals) {
  return (
    countTrainingPoints(totals.minutes) - countTrainingPoints(totals.minutes - session.durationMin)
  );
}

export function isHigherBelt(belt, otherBelt) {
  return BELT_FLOORS[belt] > BELT_FLOORS[otherBelt];
}

/**
 * Returns `totals` after one record of `collection` changes from `before` to `after`.
 * `before` is null for a create and `after` is null for a delete.
 */
export function applyChangeToTotals(totals, { collection, before, after }) {
  const countRecord = (record) =>
    countBeltTotals({ sessions: [], competitions: [], [collection]: record ? [record] : [] });
  const removed = countRecord(before);
  const added = countRecord(after);
  return {
    minutes: totals.minutes - removed.minutes + added.minutes,
    competitionCount: totals.competitionCount - removed.competitionCount + added.competitionCount,
    medalCount: totals.medalCount - removed.medalCount + added.medalCount,
  };
}

/** Returns the weeks that `points` take at the pace of the last 8 weeks, or null if too few sessions. */
export function estimateWeeksToEarn(points, sessions, today) {
  const windowStart = shiftDate(today, 1 - PACE_WINDOW_DAYS);
  const recentSessions = filterSessionsBetween(sessions, windowStart, today);
  if (recentSessions.length < PACE_MIN_SESSIONS) return null;

  const hasOlderSessions = sessions.some((session) => session.localDate < windowStart);
  const firstDate = hasOlderSessions
    ? windowStart
    : recentSessions.map((session) => session.localDate).sort()[0];
  const dayCount = countDaysBetween(firstDate, today) + 1;
  if (dayCount < PACE_MIN_DAYS) return null;

  const pointsPerDay = sumMinutes(recentSessions) / MINUTES_PER_POINT / dayCount;
  return Math.max(1, Math.round(points / pointsPerDay / DAYS_PER_WEEK));
}
