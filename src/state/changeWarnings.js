// `state` is the record store's state. `change` is { collection, before, after }.
import {
  applyChangeToTotals,
  computeBeltStanding,
  isHigherBelt,
} from '../../functions/domain/belts';
import { findOverlappingSession } from '../domain/sessionTime';
import { describeSessionSlot } from '../utils/sessionText';
import { selectBeltTotals } from './beltTotals';

export function previewBelts(state, change) {
  const { profile } = state;
  const beltTotals = selectBeltTotals(state);
  const getBelt = (totals) =>
    computeBeltStanding({ startingBelt: profile.startingBelt, ...totals }).belt;
  return {
    currentBelt: getBelt(beltTotals),
    nextBelt: getBelt(applyChangeToTotals(beltTotals, change)),
  };
}

export function describeDemotion(state, change) {
  if (!state.profile) return null;
  const { currentBelt, nextBelt } = previewBelts(state, change);
  if (!isHigherBelt(currentBelt, nextBelt)) return null;
  return `This takes your belt back from ${currentBelt} to ${nextBelt}, and removes that promotion from your Journey.`;
}

/** An overlap that existed before the edit was already accepted, so it is not reported again. */
export function describeNewOverlap({ sessions }, { collection, before, after }) {
  if (collection !== 'sessions') return null;
  const other = findOverlappingSession(sessions, after);
  if (!other || (before && findOverlappingSession([other], before))) return null;
  return `This overlaps another session: ${describeSessionSlot(other)}.`;
}

export function joinSentences(sentences) {
  return sentences.filter(Boolean).join(' ');
}
