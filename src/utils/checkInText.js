import { hasWatchScores, listPoorItems } from '../../functions/domain/wellness';

/** Completes 'Flagged for …' for a check-in whose flag is 'watch'. */
export function describeWatchCause(checkIn) {
  return hasWatchScores(checkIn) ? listPoorItems(checkIn).join(', ') : 'feeling worse than usual';
}
