import { addUpdatedAt, queryByCoach } from '../shared/documents.js';
import { createCallableError } from '../shared/errors.js';
import { requireAthleteProfile } from '../shared/guards.js';

/** Idempotent. It needs the athlete role, because an account must keep one role. */
export function removeCoachRole(db, uid) {
  return db.runTransaction(async (transaction) => {
    await requireAthleteProfile(db, transaction, uid);
    const teams = await transaction.get(queryByCoach(db, 'teams', uid));
    if (!teams.empty) throw createCallableError('has-teams', `Coach ${uid} still owns a team.`);
    transaction.update(db.doc(`users/${uid}`), addUpdatedAt({ isCoach: false }));
  });
}
