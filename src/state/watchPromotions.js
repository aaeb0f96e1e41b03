import isDeepEqual from 'fast-deep-equal';
import { computeRank, findPromotion } from '../domain/promotions';
import { selectBeltTotals } from './beltTotals';

/**
 * Keeps the `promotion` preference in step with the records, whichever phone saved them.
 * `preferences` must have loaded. Returns the function that unsubscribes.
 */
export function watchPromotions({ records, preferences }) {
  function updatePromotion(state) {
    if (!state.profile) return;
    const { startingBelt } = state.profile;
    const rank = {
      ...computeRank(startingBelt, selectBeltTotals(state)),
      startingBelt,
      isFromServerTotals: state.isDownloadingHistory,
    };
    const { lastRank, promotion } = preferences.getValue();
    if (isDeepEqual(rank, lastRank)) return;
    preferences.updateValue({
      lastRank: rank,
      promotion: findPromotion({ lastRank, rank, promotion }),
    });
  }

  updatePromotion(records.getState());
  return records.subscribe(updatePromotion);
}
