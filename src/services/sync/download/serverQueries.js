import {
  collection,
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import { DELETIONS, getTombstoneId } from '../collections';

function buildOwnerQuery({ db, uid, collectionName }, ...constraints) {
  return query(collection(db, collectionName), where('athleteId', '==', uid), ...constraints);
}

/** A cursor includes the document id, because a bulk import gives many documents one timestamp. */
export function getDocumentCursor(snapshot) {
  const { seconds, nanoseconds } = snapshot.get('updatedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

export function getCursorBefore(instant) {
  const { seconds, nanoseconds } = Timestamp.fromMillis(instant - 1);
  return { seconds, nanoseconds, id: null };
}

export function getCursorTime({ seconds, nanoseconds }) {
  return Math.floor(new Timestamp(seconds, nanoseconds).toMillis());
}

/** `source` is { db, uid, collectionName }. Without `cursor`, the page is the first one. */
export function buildPageQuery(source, cursor, pageSize) {
  const page = buildOwnerQuery(
    source,
    orderBy('updatedAt'),
    orderBy(documentId()),
    limit(pageSize),
  );
  if (!cursor) return page;
  const updatedAt = new Timestamp(cursor.seconds, cursor.nanoseconds);
  return query(page, cursor.id ? startAfter(updatedAt, cursor.id) : startAfter(updatedAt));
}

/** Counts documents with `startTime` <= updatedAt < `endTime`, for one billed read per 1,000. */
export async function countUpdatedBetween(source, startTime, endTime) {
  const snapshot = await getCountFromServer(
    buildOwnerQuery(
      source,
      where('updatedAt', '>=', Timestamp.fromMillis(startTime)),
      where('updatedAt', '<', Timestamp.fromMillis(endTime)),
    ),
  );
  return snapshot.data().count;
}

/** Rejects when offline, and when Firestore's current user is not `uid`. */
export async function hasTombstoneOnServer({ db, uid }, item) {
  const snapshot = await getDocsFromServer(
    buildOwnerQuery({ db, uid, collectionName: DELETIONS }, where('recordId', '==', item.id)),
  );
  return snapshot.docs.some(({ id }) => id === getTombstoneId(uid, item.collection, item.id));
}
