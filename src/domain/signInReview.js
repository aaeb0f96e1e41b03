// Anyone can register an address and join a team before the address's owner first signs in. That
// sign-in verifies the address in Firebase Auth, while the user document still has the earlier state.

export function hasVerifiedEmail(user, email) {
  return user.isEmailVerified === true && user.email === email;
}

/**
 * Returns whether a sign-in to a verified address must be reviewed before the account opens. `user`
 * is null before role setup, and `profile` is null for anyone but an athlete.
 */
export function needsSignInReview({ email, isLink }, { user, profile }) {
  if (user && hasVerifiedEmail(user, email)) return false;
  if (isLink) return true;
  // A password reset also hands an account over. Release 1.0.0 stored no `isEmailVerified`.
  return Boolean(profile?.teamId) && user?.isEmailVerified !== undefined;
}
