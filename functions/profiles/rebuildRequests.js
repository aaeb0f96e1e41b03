// The session trigger skips the creation and deletion of imported sessions. The rules make each
// such commit write `rebuildRequests/{athleteId}`, which stays until a rebuild has included it.
import * as logger from 'firebase-functions/logger';
import { forEachPage } from '../shared/documents.js';
import { CONFLICT_CODES } from './athleteState.js';
import { rebuildAthlete } from './rebuildAthlete.js';

// The requests of one page are fulfilled concurrently.
const PAGE_SIZE = 25;

async function fulfillRequest(db, request, now) {
  await rebuildAthlete(db, request.id, now, { reschedulesInsights: true });
  try {
    await request.ref.delete({ lastUpdateTime: request.updateTime });
  } catch (error) {
    // A commit that the rebuild may have missed has renewed the request, so it stays.
    if (!CONFLICT_CODES.includes(error.code)) throw error;
  }
}

/** `after` is undefined for a delete. A phone sets `isDue` after its last commit. */
export async function handleRebuildRequestWrite(db, { athleteId, after, now }) {
  if (!after?.isDue) return;
  const request = await db.doc(`rebuildRequests/${athleteId}`).get();
  if (request.exists) await fulfillRequest(db, request, now);
}

/** Fulfills every request, due or not, since a phone can stop before its last commit. */
export async function fulfillRebuildRequests(db, now) {
  const fulfillOrLog = (request) =>
    fulfillRequest(db, request, now).catch((error) =>
      logger.error(`The requested rebuild failed for athleteId ${request.id}.`, error),
    );
  const pageQuery = db.collection('rebuildRequests').limit(PAGE_SIZE);
  await forEachPage(pageQuery, (requests) => Promise.all(requests.map(fulfillOrLog)));
}
