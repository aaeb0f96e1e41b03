import { FieldPath, FieldValue, Timestamp } from 'firebase-admin/firestore';
import { applyRecordDefaults } from '../domain/records/recordTypes.js';

/** Converts a document snapshot to a plain record: `id` added, timestamps in epoch milliseconds. */
export function toRecord(snapshot) {
  const entries = Object.entries(snapshot.data()).map(([field, value]) => [
    field,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(entries), id: snapshot.id };
}

/** Like toRecord, with the defaults of the record's type in its absent fields. */
export function toRecordWithDefaults(snapshot) {
  return applyRecordDefaults(snapshot.ref.parent.id, toRecord(snapshot));
}

/** Phones sync by `updatedAt`, so every write to a document that they read must set it. */
export function addUpdatedAt(fields) {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

export function queryByAthlete(db, collection, athleteId) {
  return db.collection(collection).where('athleteId', '==', athleteId);
}

export function queryByCoach(db, collection, coachId) {
  return db.collection(collection).where('coachId', '==', coachId);
}

/** With `direction` 'asc', the order is that of compareSessions. */
export function querySessions(db, athleteId, direction) {
  return queryByAthlete(db, 'sessions', athleteId)
    .orderBy('localDate', direction)
    .orderBy('startedAt', direction)
    .orderBy(FieldPath.documentId(), direction);
}

export async function readRecords(query) {
  const { docs } = await query.get();
  return docs.map(toRecordWithDefaults);
}

/** Awaits `processPage(snapshots)` for each page of `pageQuery`, which must have a limit. */
export async function forEachPage(pageQuery, processPage) {
  let page = await pageQuery.get();
  while (!page.empty) {
    await processPage(page.docs);
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

/**
 * Deletes a record, and writes the tombstone that removes it from the athlete's phones. `writer`
 * is a transaction or a batch.
 */
export function deleteWithTombstone({ db, writer, athleteId }, collection, recordId) {
  writer.delete(db.doc(`${collection}/${recordId}`));
  writer.set(
    db.doc(`deletions/${athleteId}_${collection}_${recordId}`),
    addUpdatedAt({ athleteId, collection, recordId }),
  );
}
