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
import { shiftMonth } from '../../../../functions/domain/dates';
import { COACH_NOTE } from '../../../../functions/domain/records/coachNote';
import { isInstantField } from '../../../../functions/domain/records/recordTypes';
import { DELETIONS, getSortFields, SYNCED_COLLECTIONS } from '../collections';
import { toRecord } from '../documents';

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

/** Counts the coach notes on `sessionIds`. Unlike a plain read, no listener can answer a count. */
export async function countNotes({ db, uid }, sessionIds) {
  const source = { db, uid, collectionName: COACH_NOTE.collection };
  const snapshot = await getCountFromServer(
    buildOwnerQuery(source, where('sessionId', 'in', sessionIds)),
  );
  return snapshot.data().count;
}

async function fetchMonthRecords(source, month) {
  const { collectionName } = source;
  const sortFields = getSortFields(collectionName);
  const [dateField] = sortFields;
  const isInstant = collectionName === DELETIONS || isInstantField(collectionName, dateField);
  const toBound = (boundMonth) => (isInstant ? new Date(`${boundMonth}-01`) : `${boundMonth}-01`);
  const snapshot = await getDocsFromServer(
    buildOwnerQuery(
      source,
      where(dateField, '>=', toBound(month)),
      where(dateField, '<', toBound(shiftMonth(month, 1))),
      ...sortFields.map((field) => orderBy(field)),
    ),
  );
  return snapshot.docs.map(toRecord);
}

/** Resolves to the records and tombstones of the YYYY-MM cache `month`, by collection. */
export async function fetchMonth({ db, uid }, month) {
  const entries = SYNCED_COLLECTIONS.map(async (collectionName) => [
    collectionName,
    await fetchMonthRecords({ db, uid, collectionName }, month),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
