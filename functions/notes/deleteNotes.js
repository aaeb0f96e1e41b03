import { readActiveUser } from '../shared/guards.js';
import { deleteWithTombstone, queryByAthlete } from '../shared/documents.js';

async function deleteAthleteNotes(db, athleteId, query) {
  const notes = await query.select().get();
  if (notes.empty) return;
  await db.runTransaction(async (transaction) => {
    // A tombstone for a deleted athlete would leave their uid in the database.
    const athlete = await readActiveUser(db, transaction, athleteId);
    for (const note of notes.docs) {
      if (athlete) deleteWithTombstone({ db, transaction, athleteId }, 'coachNotes', note.id);
      else transaction.delete(note.ref);
    }
  });
}

export function deleteNotesBySession(db, { athleteId, sessionId }) {
  const query = queryByAthlete(db, 'coachNotes', athleteId).where('sessionId', '==', sessionId);
  return deleteAthleteNotes(db, athleteId, query);
}

export async function deleteNotesByCoach(db, coachId) {
  const query = db.collection('coachNotes').where('coachId', '==', coachId);
  const notes = await query.select('athleteId').get();
  for (const athleteId of new Set(notes.docs.map((note) => note.get('athleteId')))) {
    await deleteAthleteNotes(db, athleteId, query.where('athleteId', '==', athleteId));
  }
}
