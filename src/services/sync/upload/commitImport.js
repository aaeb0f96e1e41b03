import { doc } from 'firebase/firestore';
import { SESSION } from '../../../../functions/domain/records/session';
import { DELETIONS, getTombstoneId } from '../collections';
import { toDocument } from '../documents';
import { countNotes } from '../download/serverQueries';
import { IMPORT_WRITE_ID } from '../outboxItem';
import { getNoteActivityRef } from './coachNotes';
import { requestRebuild } from './rebuildRequests';
import { runAbortableTransaction } from './requests';

// The rules may look up 20 documents for a commit: the user, the rebuild request, and one for each
// creation or two for each removal.
export const MAX_CREATIONS_PER_COMMIT = 18;
export const MAX_REMOVALS_PER_COMMIT = 9;

/** Reads nothing. The rules refuse the commit if one of its sessions exists or has been deleted. */
export function commitCreations(account, creations) {
  const { collection } = SESSION;
  return runAbortableTransaction(account, (scope) => {
    for (const { id, session } of creations) {
      const document = toDocument(collection, { ...session, writeIds: [IMPORT_WRITE_ID] });
      scope.transaction.set(doc(scope.db, collection, id), document);
    }
    requestRebuild(scope, { isDue: false });
  });
}

async function listAnnotatedIds(account, sessionIds) {
  if ((await countNotes(account, sessionIds)) === 0) return [];
  const noteCounts = await Promise.all(sessionIds.map((id) => countNotes(account, [id])));
  return sessionIds.filter((_, index) => noteCounts[index] > 0);
}

/** An absent session gets its tombstone too, because its creation may still be on its way. */
function deleteSession({ db, uid, transaction }, { id, month }) {
  const { collection } = SESSION;
  const tombstone = toDocument(DELETIONS, { athleteId: uid, collection, recordId: id, month });
  transaction
    .delete(doc(db, collection, id))
    .set(doc(db, DELETIONS, getTombstoneId(uid, collection, id)), tombstone, { merge: true });
}

/**
 * Deletes the sessions of `removals` that have no edit and no coach note, and resolves to the other
 * removals. The commit fails if an edit or a note arrives after the reads.
 */
export function commitRemovals(account, removals) {
  const sessionIds = removals.map(({ id }) => id);
  return runAbortableTransaction(account, async (scope) => {
    const { db, uid, transaction } = scope;
    await transaction.get(getNoteActivityRef(db, uid));
    const [annotatedIds, ...snapshots] = await Promise.all([
      listAnnotatedIds(account, sessionIds),
      ...sessionIds.map((id) => transaction.get(doc(db, SESSION.collection, id))),
    ]);
    const editedIds = snapshots
      .filter((snapshot) => snapshot.exists() && !snapshot.get('importId'))
      .map(({ id }) => id);
    const isKept = ({ id }) => annotatedIds.includes(id) || editedIds.includes(id);
    for (const removal of removals) {
      if (!isKept(removal)) deleteSession(scope, removal);
    }
    requestRebuild(scope, { isDue: false });
    return removals.filter(isKept);
  });
}

export function commitDueRebuildRequest(account) {
  return runAbortableTransaction(account, (scope) => requestRebuild(scope, { isDue: true }));
}
