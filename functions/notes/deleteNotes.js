import { readActiveUser } from '../shared/guards.js';
import { deleteWithTombstone, queryByAthlete, queryByCoach } from '../shared/documents.js';

async function deleteAthleteNotes(db, athleteId, query) {
  const notes = await query.select().get();
  if (notes.empty) return;
  await db.runTransaction(async (transaction) => {
    // A tombstone for a deleted athlete would leave their uid in the database.
    const athlete = await readActiveUser(db, transaction, athleteId);
    const scope = { db, writer: transaction, athleteId };
    for (const note of notes.docs) {
      if (athlete) deleteWithTombstone(scope, 'coachNotes', note.id);
      else transaction.delete(note.ref);
    }
  });
}

export function deleteNotesBySession(db, { athleteId, sessionId }) {
  const query = queryByAthlete(db, 'coachNotes', athleteId).where('sessionId', '==', sessionId);
  return deleteAthleteNotes(db, athleteId, query);
}

/** Deletes the notes on an athlete's sessions that no longer exist. */
export async function deleteOrphanedNotes(db, athleteId) {
  const notes = await queryByAthlete(db, 'coachNotes', athleteId).select('sessionId').get();
  if (notes.empty) return;
  const sessionIds = new Set(notes.docs.map((note) => note.get('sessionId')));
  const sessionRefs = [...sessionIds].map((sessionId) => db.doc(`sessions/${sessionId}`));
  for (const session of await db.getAll(...sessionRefs)) {
    if (!session.exists) await deleteNotesBySession(db, { athleteId, sessionId: session.id });
  }
}

export async function deleteNotesByCoach(db, coachId) {
  const query = queryByCoach(db, 'coachNotes', coachId);
  const notes = await query.select('athleteId').get();
  for (const athleteId of new Set(notes.docs.map((note) => note.get('athleteId')))) {
    await deleteAthleteNotes(db, athleteId, query.where('athleteId', '==', athleteId));
  }
}
