import { needsSignInReview } from '../domain/signInReview';

/** Keeps the `unreviewedSignIn` of the `device` store, and pauses uploads while there is one. */
export function createSignInReview({ device, getAccount }) {
  /** Call before the sign-in is sent, so that no kill can skip its review. */
  function recordSignIn({ email, isLink }) {
    return device.updateValue({ unreviewedSignIn: { email, isLink } });
  }

  /** Returns the recorded sign-in if it led to `identity` and may need a review, or else null. */
  function findUnreviewedSignIn(identity) {
    const signIn = device.getValue().unreviewedSignIn;
    // Whoever signs in to an unverified address has the password that it was registered with.
    return identity.isEmailVerified && signIn?.email === identity.email ? signIn : null;
  }

  async function finishReview() {
    await device.updateValue({ unreviewedSignIn: null });
    getAccount()?.records.setUploadsPaused(false);
  }

  /** Uploads nothing until the user has reviewed the sign-in, or the account shows no need to. */
  function beginReview(records) {
    const signIn = device.getValue().unreviewedSignIn;
    if (!signIn) return;

    records.setUploadsPaused(true);
    const unsubscribe = records.subscribe(({ user, profile }) => {
      if (user === undefined || profile === undefined) return;
      unsubscribe();
      if (!needsSignInReview(signIn, { user, profile })) finishReview();
    });
  }

  return { recordSignIn, findUnreviewedSignIn, beginReview, finishReview };
}
