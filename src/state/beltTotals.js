import {
  applyChangeToTotals,
  countBeltTotals,
  fromStoredTotals,
} from '../../functions/domain/belts';

const totalsByState = new WeakMap();

function addTotals(totals, otherTotals) {
  return {
    minutes: totals.minutes + otherTotals.minutes,
    competitionCount: totals.competitionCount + otherTotals.competitionCount,
    medalCount: totals.medalCount + otherTotals.medalCount,
  };
}

function toChange({ collection, operation, record, base, cachedRecord, failure }) {
  const before = cachedRecord ?? base;
  if (operation === 'save') return { collection, before, after: record };
  return { collection, before, after: failure ? before : null };
}

// The profile's totals lag behind a write until its trigger has run, so they are used only while the
// history is downloading.
function computeBeltTotals(state) {
  const { profile, outboxItems, uploadedItems } = state;
  if (!state.isDownloadingHistory || !profile) {
    return state.unloadedMonthTotals
      .map(fromStoredTotals)
      .reduce(addTotals, countBeltTotals(state));
  }
  const isAwaitingTrigger = ({ receipt }) => receipt.profileTime === profile.updatedAt;
  return [...outboxItems, ...uploadedItems.filter(isAwaitingTrigger)]
    .map(toChange)
    .reduce(applyChangeToTotals, fromStoredTotals(profile.beltTotals));
}

/** Returns the belt totals of the record store's `state`, summing the history once for each state. */
export function selectBeltTotals(state) {
  if (!totalsByState.has(state)) totalsByState.set(state, computeBeltTotals(state));
  return totalsByState.get(state);
}
