import { LIMITS, WELLNESS_ITEMS } from './constants.js';
import { shiftDate } from './dates.js';
import { computeMedian, sumValues } from './math.js';

const REVERSED_ITEMS = ['soreness', 'stress'];
const POOR_SCORE_MAX = 2;
const WATCH_POOR_ITEM_COUNT = 3;
const WATCH_TOTAL_DROP = 4;
const BASELINE_MIN_CHECK_INS = 7;

/** A check-in is compared with the check-ins of this many days before it. */
export const BASELINE_DAYS = 28;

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

/** Returns 5 to 25. Higher is better. */
function sumScores(checkIn) {
  return sumValues(normalizeScores(checkIn));
}

export function listPoorItems(checkIn) {
  const scores = normalizeScores(checkIn);
  return WELLNESS_ITEMS.filter((_, index) => scores[index] <= POOR_SCORE_MAX);
}

/** Returns whether `checkIn` is Watch whatever the athlete's baseline. */
export function hasWatchScores(checkIn) {
  return (
    normalizeScores(checkIn).includes(LIMITS.wellnessScore.min) ||
    listPoorItems(checkIn).length >= WATCH_POOR_ITEM_COUNT
  );
}

function isBelowBaseline(checkIn, checkIns) {
  const firstDate = shiftDate(checkIn.date, -BASELINE_DAYS);
  const baseline = checkIns.filter(({ date }) => date >= firstDate && date < checkIn.date);
  if (baseline.length < BASELINE_MIN_CHECK_INS) return false;
  return computeMedian(baseline.map(sumScores)) - sumScores(checkIn) >= WATCH_TOTAL_DROP;
}

/** Returns 'watch' or 'ok'. `checkIns` must include those of the BASELINE_DAYS before `checkIn`. */
export function computeCheckInFlag(checkIn, checkIns = []) {
  return hasWatchScores(checkIn) || isBelowBaseline(checkIn, checkIns) ? 'watch' : 'ok';
}
