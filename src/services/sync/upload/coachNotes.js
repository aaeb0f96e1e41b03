// What the upload of a coach note adds to that of any record.
import { doc, serverTimestamp } from 'firebase/firestore';
import { SESSION } from '../../../../functions/domain/records/session';
import { USERS } from '../collections';

/** Resolves to the name and times that the rules require to replace the stored `remote` by `note`. */
export async function readServerFields({ db, uid, transaction }, note, remote) {
  if (remote) return note.body === remote.body ? {} : { writtenAt: serverTimestamp() };
  const coach = await transaction.get(doc(db, USERS, uid));
  return {
    // Null for a deleted account, whose write the rules refuse.
    coachName: coach.get('displayName') ?? null,
    createdAt: serverTimestamp(),
    writtenAt: serverTimestamp(),
  };
}

/** The server deletes the notes of a deleted session. */
export async function isSessionDeleted({ db, transaction }, { sessionId }) {
  const session = await transaction.get(doc(db, SESSION.collection, sessionId));
  return !session.exists();
}

/**
 * Each new note writes this document of its athlete. A phone's transaction cannot run a query, so
 * it reads this one to conflict with any new note.
 */
export function getNoteActivityRef(db, athleteId) {
  return doc(db, 'noteActivity', athleteId);
}

export function recordNoteActivity({ db, transaction }, athleteId) {
  transaction.set(getNoteActivityRef(db, athleteId), { updatedAt: serverTimestamp() });
}
