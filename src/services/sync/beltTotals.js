import {
  applyChangeToTotals,
  countBeltTotals,
  fromStoredTotals,
} from '../../../functions/domain/belts';

function addTotals(totals, otherTotals) {
  return {
    minutes: totals.minutes + otherTotals.minutes,
    competitionCount: totals.competitionCount + otherTotals.competitionCount,
    medalCount: totals.medalCount + otherTotals.medalCount,
  };
}

/**
 * The profile's totals lag behind a write until its trigger has run, so the phone counts its own
 * records (`lists`). It starts from the profile only until the history is downloaded: nothing is
 * uploaded before then, so the profile does not include the outbox.
 */
export function computeBeltTotals({ cache, outbox, lists, getVisibleRecord }) {
  const { isDownloaded, profile, totalsByMonth } = cache.getIndex();
  if (isDownloaded || !profile) {
    const unloadedTotals = cache
      .listUnloadedMonths()
      .map((month) => fromStoredTotals(totalsByMonth[month]));
    return unloadedTotals.reduce(addTotals, countBeltTotals(lists));
  }
  const changes = outbox.listItems().map(({ collection, id, base }) => ({
    collection,
    before: cache.replica.getRecord(collection, id) ?? base,
    after: getVisibleRecord(collection, id),
  }));
  return changes.reduce(applyChangeToTotals, fromStoredTotals(profile.beltTotals));
}
