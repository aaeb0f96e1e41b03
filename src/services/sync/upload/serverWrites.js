import { doc, setDoc, updateDoc, writeBatch } from 'firebase/firestore';
import { DELETIONS, getTombstoneId, isDeletionFinal, USERS } from '../collections';
import { toDocument } from '../documents';
import { hasTombstoneOnServer } from '../download/serverQueries';

function commitItem({ db, uid }, { collection, id, operation, record }) {
  if (collection === USERS) return updateDoc(doc(db, USERS, uid), toDocument(record));
  if (operation === 'save') return setDoc(doc(db, collection, id), toDocument(record));

  const tombstone = toDocument({ athleteId: uid, collection, recordId: id });
  return writeBatch(db)
    .delete(doc(db, collection, id))
    .set(doc(db, DELETIONS, getTombstoneId(uid, collection, id)), tombstone)
    .commit();
}

/**
 * Resolves to null once the server has acknowledged `item`, or to its failure: 'rejected' or
 * 'deleted'. Rejects if the refusal cannot be attributed to the item, as after a sign-out.
 */
export async function writeItemToServer(account, item) {
  try {
    await commitItem(account, item);
    return null;
  } catch {
    // Only the owner may run this query, so a result proves that the credentials were valid.
    const hasTombstone = await hasTombstoneOnServer(account, item);
    const isRecreationRefused = item.operation === 'save' && isDeletionFinal(item.collection);
    return hasTombstone && isRecreationRefused ? 'deleted' : 'rejected';
  }
}
