// Guards read inside the caller's transaction, so no write can commit after a deletion has begun.
import { createCallableError } from './errors.js';

/** Returns the user document's data, or null if it is absent or its deletion has begun. */
export async function readActiveUser(db, transaction, uid) {
  const user = (await transaction.get(db.doc(`users/${uid}`))).data();
  return user && !user.isDeleting ? user : null;
}

export async function requireUser(db, transaction, uid) {
  const user = await readActiveUser(db, transaction, uid);
  if (!user) throw createCallableError('no-account', `User ${uid} has no active account.`);
  return user;
}

export async function requireCoach(db, transaction, uid) {
  const user = await requireUser(db, transaction, uid);
  if (!user.isCoach) throw createCallableError('not-a-coach', `User ${uid} is not a coach.`);
}

/** Returns the snapshot of the athlete's profile. */
export async function requireAthleteProfile(db, transaction, uid) {
  const user = await requireUser(db, transaction, uid);
  if (!user.isAthlete) {
    throw createCallableError('not-an-athlete', `User ${uid} is not an athlete.`);
  }
  return transaction.get(db.doc(`athleteProfiles/${uid}`));
}
