// Writes can commit out of timestamp order, so a document can appear behind a cursor. Reading an
// overlap again would download a whole import at each launch; comparing counts costs a few reads.
import { MS_PER_MINUTE } from '../../../../functions/domain/dates';
import { SYNCED_COLLECTIONS } from '../collections';
import { countUpdatedBetween, getCursorTime } from './serverQueries';

const OVERLAP_MS = 5 * MS_PER_MINUTE;

/**
 * Compares the cache with the server from the index's `verifiedUntil` to each cursor. Resolves to
 * the collections that lack a document, and the next `verifiedUntil` if there are none.
 */
export async function checkOverlap({ db, uid, cache }) {
  const { cursors, verifiedUntil, profile } = cache.getIndex();

  async function isIncomplete(collectionName) {
    const endTime = getCursorTime(cursors[collectionName]) + 1;
    if (endTime <= verifiedUntil) return false;
    const cachedCount = cache.replica
      .listRecords(collectionName)
      .filter(({ updatedAt }) => updatedAt >= verifiedUntil && updatedAt < endTime).length;
    const source = { db, uid, collectionName };
    return (await countUpdatedBetween(source, verifiedUntil, endTime)) > cachedCount;
  }

  const collections = SYNCED_COLLECTIONS.filter((name) => cursors[name]);
  const results = await Promise.all(collections.map(isIncomplete));
  // The phone's clock can be wrong, so only server timestamps show that the overlap has passed.
  const serverTime = Math.max(
    profile?.updatedAt ?? 0,
    ...Object.values(cursors).map(getCursorTime),
  );
  return {
    incompleteCollections: collections.filter((_, index) => results[index]),
    nextVerifiedUntil: Math.max(verifiedUntil, serverTime - OVERLAP_MS),
  };
}
