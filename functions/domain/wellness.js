import { LIMITS, WELLNESS_ITEMS } from './constants.js';
import { sumValues } from './math.js';

const REVERSED_ITEMS = ['soreness', 'stress'];
const WATCH_MAX_TOTAL = 12;

export function getCheckInId(athleteId, date) {
  return `${athleteId}_${date}`;
}

/** Returns the scores in WELLNESS_ITEMS order, with soreness and stress reversed so 5 is best. */
export function normalizeScores(checkIn) {
  const { min, max } = LIMITS.wellnessScore;
  return WELLNESS_ITEMS.map((item) =>
    REVERSED_ITEMS.includes(item) ? min + max - checkIn[item] : checkIn[item],
  );
}

/** Returns 'watch' or 'ok'. */
export function computeCheckInFlag(checkIn) {
  const scores = normalizeScores(checkIn);
  const hasLowestScore = scores.includes(LIMITS.wellnessScore.min);
  return hasLowestScore || sumValues(scores) <= WATCH_MAX_TOTAL ? 'watch' : 'ok';
}
