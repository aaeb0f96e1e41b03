import { Timestamp } from 'firebase-admin/firestore';
import { isInstantField } from '../../functions/domain/records/recordTypes.js';
import { getCheckInId } from '../../functions/domain/wellness.js';
import { addUpdatedAt } from '../../functions/shared/documents.js';
import { buildCheckIn, buildCompetition, buildInjury, buildSession } from './records.mjs';

const BATCH_SIZE = 500;

function toDocument(collection, { id, ...fields }) {
  const document = addUpdatedAt(fields);
  for (const field of Object.keys(fields)) {
    if (isInstantField(collection, field)) document[field] = Timestamp.fromMillis(fields[field]);
  }
  return document;
}

/** Writes plain records to `collection`, replacing documents that have the same `id`. */
export async function writeRecords(db, collection, records) {
  for (let offset = 0; offset < records.length; offset += BATCH_SIZE) {
    const batch = db.batch();
    for (const record of records.slice(offset, offset + BATCH_SIZE)) {
      batch.set(db.collection(collection).doc(record.id), toDocument(collection, record));
    }
    await batch.commit();
  }
}

/**
 * Builds and writes an athlete's records from partial fields, and returns them by collection.
 * An id defaults to the record's index, so a repeated call overwrites instead of duplicating.
 */
export async function seedRecords(db, athleteId, fieldsByCollection) {
  const { sessions = [], injuries = [], competitions = [], checkIns = [] } = fieldsByCollection;
  const buildRecords = (fieldsList, buildRecord, idPrefix) =>
    fieldsList.map((fields, index) => ({
      id: fields.id ?? `${athleteId}-${idPrefix}-${index}`,
      athleteId,
      ...buildRecord(fields),
    }));

  const recordsByCollection = {
    sessions: buildRecords(sessions, buildSession, 'session'),
    injuries: buildRecords(injuries, buildInjury, 'injury'),
    competitions: buildRecords(competitions, buildCompetition, 'competition'),
    checkIns: checkIns
      .map(buildCheckIn)
      .map((checkIn) => ({ id: getCheckInId(athleteId, checkIn.date), athleteId, ...checkIn })),
  };
  for (const [collection, records] of Object.entries(recordsByCollection)) {
    await writeRecords(db, collection, records);
  }
  return recordsByCollection;
}

/** Writes the note of `coach` on `session`. Both come from seedAccount. */
export async function seedCoachNote(
  db,
  { coach, session, body, createdAt = Date.now(), isUnread },
) {
  const note = {
    id: `${session.id}-note-${coach.uid}`,
    sessionId: session.id,
    athleteId: session.athleteId,
    coachId: coach.uid,
    coachName: coach.displayName,
    body,
    createdAt,
    ...(isUnread && { writtenAt: createdAt }),
  };
  await writeRecords(db, 'coachNotes', [note]);
}
