// `state` is the record store's state. `change` is { collection, before, after }.
import { applyChangeToTotals, BELTS } from '../../functions/domain/belts';
import { computeRank } from '../domain/promotions';
import { findOverlappingSession } from '../domain/sessionTime';
import { formatTrainingHours } from '../utils/beltText';
import { joinSentences } from '../utils/commonText';
import { describeSessionSlot } from '../utils/sessionText';
import { selectBeltTotals } from './beltTotals';

function describeRankLoss(state, changeTotals) {
  if (!state.profile) return '';
  const { startingBelt } = state.profile;
  const totals = selectBeltTotals(state);
  const rank = computeRank(startingBelt, totals);
  const nextRank = computeRank(startingBelt, changeTotals(totals));
  const lostBeltCount = BELTS.indexOf(rank.belt) - BELTS.indexOf(nextRank.belt);
  const promotionText = lostBeltCount === 1 ? 'that promotion' : 'those promotions';
  return joinSentences([
    lostBeltCount > 0 &&
      `This takes your training belt back from ${rank.belt} to ${nextRank.belt}, and removes ${promotionText} from your Journey.`,
    rank.milestoneHours > nextRank.milestoneHours &&
      `You drop below ${formatTrainingHours(rank.milestoneHours)}, and lose that milestone.`,
  ]);
}

/** Returns '' unless `change` takes back a training belt or a milestone. */
export function describeDemotion(state, change) {
  return describeRankLoss(state, (totals) => applyChangeToTotals(totals, change));
}

/** Like describeDemotion, for the removal of sessions that last `minutes` in all. */
export function describeBulkDemotion(state, minutes) {
  return describeRankLoss(state, (totals) => ({ ...totals, minutes: totals.minutes - minutes }));
}

/** An overlap that existed before the edit was already accepted, so it is not reported again. */
export function describeNewOverlap({ sessions }, { collection, before, after }) {
  if (collection !== 'sessions') return null;
  const other = findOverlappingSession(sessions, after);
  if (!other || (before && findOverlappingSession([other], before))) return null;
  return `This overlaps another session: ${describeSessionSlot(other)}.`;
}

/** Returns '' unless deleting `before` also deletes coach notes. */
export function describeLostNotes({ coachNotes }, { collection, before }) {
  const noteCount = coachNotes.filter(({ sessionId }) => sessionId === before.id).length;
  if (collection !== 'sessions' || noteCount === 0) return '';
  return `This also deletes its ${noteCount === 1 ? 'coach note' : `${noteCount} coach notes`}.`;
}
