import isDeepEqual from 'fast-deep-equal';
import { isImportedSessionId } from '../domain/imports';
import { computeRank, findPromotion } from '../domain/promotions';
import { selectBeltTotals } from './beltTotals';

/**
 * Returns true if the update from `previousState` may be one of several that deliver an import. During
 * the first download the rank follows the server's totals, which do not say what raised them.
 */
function isHistoryUpdate(state, previousState) {
  if (state.isDownloadingHistory) {
    return !isDeepEqual(state.profile.beltTotals, previousState.profile?.beltTotals);
  }
  const previousIds = new Set(previousState.sessions.map(({ id }) => id));
  return state.sessions.some(
    ({ id, syncState }) =>
      syncState === 'synced' && isImportedSessionId(id) && !previousIds.has(id),
  );
}

/**
 * Keeps the `promotion` preference in step with the records, whichever phone saved them. Only the
 * phone that makes an import announces it: another receives it in pages, and cannot tell the last.
 * `preferences` must have loaded. Returns the function that unsubscribes.
 */
export function watchPromotions({ records, preferences }) {
  function updatePromotion(state, previousState = state) {
    if (!state.profile) return;
    const { startingBelt } = state.profile;
    const rank = {
      ...computeRank(startingBelt, selectBeltTotals(state)),
      startingBelt,
      isFromServerTotals: state.isDownloadingHistory,
    };
    const { lastRank, promotion } = preferences.getValue();
    if (isDeepEqual(rank, lastRank)) return;

    const comparedRank = isHistoryUpdate(state, previousState) ? null : lastRank;
    preferences.updateValue({
      lastRank: rank,
      promotion: findPromotion({ lastRank: comparedRank, rank, promotion }),
    });
  }

  updatePromotion(records.getState());
  return records.subscribe(updatePromotion);
}
