// A "rank" is { belt, milestoneHours, startingBelt, isFromServerTotals }. A "promotion" is what a
// phone announces: { belt, milestoneHours, isAcknowledged }, with null for a part that is not new.
import { computeBeltStanding, isHigherBelt } from '../../functions/domain/belts.js';
import { computeMilestoneStanding } from './milestones.js';

/** Returns the { belt, milestoneHours } that belt `totals` have earned. */
export function computeRank(startingBelt, totals) {
  return {
    belt: computeBeltStanding({ startingBelt, ...totals }).belt,
    milestoneHours: computeMilestoneStanding(totals.minutes).reachedHours,
  };
}

/**
 * Returns the promotion to announce, or null, after a phone's rank changes from `lastRank` to
 * `rank`. With a null `lastRank`, nothing is new. What still holds of an unacknowledged `promotion`
 * is merged into the result.
 */
export function findPromotion({ lastRank, rank, promotion }) {
  // A difference between the server's totals and the downloaded history is not new training.
  const isComparable = lastRank?.isFromServerTotals === rank.isFromServerTotals;
  const isBeltNew =
    isComparable &&
    lastRank.startingBelt === rank.startingBelt &&
    isHigherBelt(rank.belt, lastRank.belt);
  const isMilestoneNew = isComparable && rank.milestoneHours > lastRank.milestoneHours;

  const pendingPromotion = promotion?.isAcknowledged ? null : promotion;
  const hasBelt = isBeltNew || pendingPromotion?.belt === rank.belt;
  const hasMilestone = isMilestoneNew || pendingPromotion?.milestoneHours === rank.milestoneHours;
  if (!hasBelt && !hasMilestone) return null;
  return {
    belt: hasBelt ? rank.belt : null,
    milestoneHours: hasMilestone ? rank.milestoneHours : null,
    isAcknowledged: false,
  };
}
