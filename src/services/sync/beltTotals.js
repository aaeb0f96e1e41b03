// The profile's totals lag behind a write until its trigger has run, so the phone counts its own
// records. Until it has all of them, it counts from a baseline: the profile's totals, frozen before
// this phone's first write, plus the version of each record that those totals include.
import { applyChangeToTotals, countBeltTotals } from '../../../functions/domain/belts';
import { getRecordPath } from './collections';

const isCounted = ({ collection }) => collection === 'sessions' || collection === 'competitions';

function addTotals(totals, otherTotals) {
  return {
    minutes: totals.minutes + otherTotals.minutes,
    competitions: totals.competitions + otherTotals.competitions,
    medals: totals.medals + otherTotals.medals,
  };
}

/** Returns the baseline extended by `items`, or null if the phone's own count applies. */
function getBaseline({ isDownloaded, beltBaseline, profile }, items) {
  const totals = beltBaseline?.totals ?? profile?.beltTotals;
  if (isDownloaded || !totals) return null;
  const originals = items
    .filter(isCounted)
    .map(({ collection, id, base }) => [getRecordPath(collection, id), { collection, id, base }]);
  return { totals, originals: { ...Object.fromEntries(originals), ...beltBaseline?.originals } };
}

/** Call before sending `item`, whose write will change the profile's totals at an unknown time. */
export async function freezeBeltBaseline(cache, item) {
  const beltBaseline = getBaseline(cache.getIndex(), [item]);
  if (!beltBaseline || !isCounted(item)) return;
  cache.updateIndex({ beltBaseline });
  await cache.flush();
}

/** `lists` holds the visible `sessions` and `competitions`. */
export function computeBeltTotals({ cache, outbox, lists, getVisibleRecord }) {
  const index = cache.getIndex();
  const baseline = getBaseline(index, outbox.listItems());
  if (!baseline) {
    const unloadedTotals = cache.listUnloadedMonths().map((month) => index.totalsByMonth[month]);
    return unloadedTotals.reduce(addTotals, countBeltTotals(lists));
  }
  return Object.values(baseline.originals)
    .map(({ collection, id, base }) => ({
      collection,
      before: base,
      after: getVisibleRecord(collection, id),
    }))
    .reduce(applyChangeToTotals, baseline.totals);
}
