import isDeepEqual from 'fast-deep-equal';
import { computeRank, findArrivingImportId, findPromotion } from '../domain/promotions';
import { selectBeltTotals } from './beltTotals';

/**
 * Keeps the `promotion` preference in step with the records, whichever phone saved them. An import
 * is announced once, although another phone's arrives in pages.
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
    const { lastRank, promotion, announcedImportId } = preferences.getValue();
    if (isDeepEqual(rank, lastRank)) return;

    const importId = findArrivingImportId(previousState.sessions, state.sessions);
    const isDialogOpen = promotion?.isAcknowledged === false;
    const isRepeat = importId !== null && importId === announcedImportId && !isDialogOpen;
    const nextPromotion = isRepeat ? null : findPromotion({ lastRank, rank, promotion });
    preferences.updateValue({
      lastRank: rank,
      promotion: nextPromotion,
      announcedImportId: nextPromotion && importId ? importId : announcedImportId,
    });
  }

  updatePromotion(records.getState());
  return records.subscribe(updatePromotion);
}
