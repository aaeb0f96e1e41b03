import { addUpdatedAt } from '../shared/documents.js';
import { requireUser } from '../shared/guards.js';

/** Copies a sign-in's address, and whether it is verified, to the user document. */
export function updateEmailStatus(db, { uid, email, isEmailVerified }) {
  return db.runTransaction(async (transaction) => {
    await requireUser(db, transaction, uid);
    transaction.update(db.doc(`users/${uid}`), addUpdatedAt({ email, isEmailVerified }));
  });
}
