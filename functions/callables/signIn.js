// onCall checks only an ID token's signature and expiry, so a revoked one passes for up to an hour.
import { MS_PER_MINUTE } from '../domain/dates.js';
import { createCallableError } from '../shared/errors.js';

const MAX_SIGN_IN_AGE_MIN = 5;

/**
 * Returns the sign-in of the decoded ID `token`, or throws if it was revoked. `hasAuthUser` is false
 * once the account has been deleted.
 */
export async function verifySignIn(auth, token) {
  const { uid } = token;
  const [authUser] = (await auth.getUsers([{ uid }])).users;
  // A revoked sign-in gets no new token, so each of its tokens was issued before the revocation.
  if (authUser?.disabled || token.iat * 1000 < Date.parse(authUser?.tokensValidAfterTime)) {
    throw createCallableError('signed-out', `The sign-in of user ${uid} was revoked.`);
  }
  return {
    uid,
    signedInAt: token.auth_time * 1000,
    hasAuthUser: authUser !== undefined,
    email: token.email,
    isEmailVerified: token.email_verified === true,
  };
}

/** A deletion needs a recent sign-in to begin. Repeating one that has begun or finished does not. */
export async function authorizeDeletion(db, { uid, signedInAt, hasAuthUser }, now) {
  if (!hasAuthUser || now - signedInAt <= MAX_SIGN_IN_AGE_MIN * MS_PER_MINUTE) return;
  if ((await db.doc(`users/${uid}`).get()).get('isDeleting')) return;
  throw createCallableError(
    'sign-in-not-recent',
    `User ${uid} signed in more than ${MAX_SIGN_IN_AGE_MIN} minutes ago.`,
  );
}
