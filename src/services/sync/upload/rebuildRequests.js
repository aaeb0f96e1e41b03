import { doc, serverTimestamp } from 'firebase/firestore';

/**
 * The rules require this write in each commit that creates or deletes an imported session. The
 * server rebuilds the athlete at once if `isDue`, and otherwise at its next scheduled run.
 */
export function requestRebuild({ db, uid, transaction }, { isDue }) {
  transaction.set(doc(db, 'rebuildRequests', uid), { isDue, updatedAt: serverTimestamp() });
}
