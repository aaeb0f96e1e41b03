import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  signOut,
} from 'firebase/auth';
import { expo } from '../../app.json';

export function createAuthService(auth) {
  return {
    /** `listener` receives { uid, email } or null. Returns the unsubscribe function. */
    subscribeToAccount: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { uid: user.uid, email: user.email })),

    signIn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),

    signUp: ({ email, password }) => createUserWithEmailAndPassword(auth, email, password),

    sendVerificationEmail: () => sendEmailVerification(auth.currentUser),

    sendSignInLink: (email) =>
      sendSignInLinkToEmail(auth, email, {
        url: `https://${auth.config.authDomain}`,
        handleCodeInApp: true,
        iOS: { bundleId: expo.ios.bundleIdentifier },
        android: { packageName: expo.android.package },
      }),

    signInWithLink: ({ email, url }) => signInWithEmailLink(auth, email, url),

    sendPasswordReset: (email) => sendPasswordResetEmail(auth, email),

    signOut: () => signOut(auth),
  };
}
