import { createAthleteDocuments } from '../profiles/createAthleteDocuments.js';
import { addUpdatedAt } from '../shared/documents.js';
import { requireUser } from '../shared/guards.js';

/** Idempotent: a role that the user already has is left unchanged. */
export function addRole(db, { uid, role, startingBelt }) {
  const roleField = role === 'athlete' ? 'isAthlete' : 'isCoach';
  return db.runTransaction(async (transaction) => {
    const user = await requireUser(db, transaction, uid);
    if (user[roleField]) return;
    transaction.update(db.doc(`users/${uid}`), addUpdatedAt({ [roleField]: true }));
    if (role === 'athlete') {
      createAthleteDocuments({ db, transaction, athleteId: uid }, user, startingBelt);
    }
  });
}
