import { FieldValue } from 'firebase-admin/firestore';
import { DEFAULT_THEME } from '../domain/constants.js';
import { createAthleteDocuments } from '../profiles/createAthleteDocuments.js';
import { addUpdatedAt } from '../shared/documents.js';
import { createCallableError } from '../shared/errors.js';

/** Idempotent: an existing account is left unchanged. */
export function createAccount(db, account) {
  const { uid, email, displayName, isAthlete, isCoach, timeZone, utcOffsetMin } = account;
  const userRef = db.doc(`users/${uid}`);
  const user = {
    email,
    isEmailVerified: account.isEmailVerified === true,
    displayName,
    isAthlete,
    isCoach,
    isDeleting: false,
    theme: DEFAULT_THEME,
    timeZone,
    utcOffsetMin,
    focusTargets: {},
    createdAt: FieldValue.serverTimestamp(),
  };

  return db.runTransaction(async (transaction) => {
    if ((await transaction.get(userRef)).exists) return;
    transaction.create(userRef, addUpdatedAt(user));
    if (isAthlete) {
      createAthleteDocuments({ db, transaction, athleteId: uid }, user, account.startingBelt);
    }
  });
}

/** An ID token outlives its Auth user by up to an hour, and must not recreate the account. */
export async function createAccountForAuthUser(db, signIn, account) {
  const { uid, email, isEmailVerified, hasAuthUser } = signIn;
  if (!hasAuthUser) {
    throw createCallableError('signed-out', `Auth user ${uid} no longer exists.`);
  }
  await createAccount(db, { ...account, uid, email, isEmailVerified });
}
