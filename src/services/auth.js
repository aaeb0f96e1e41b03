import {
  checkActionCode,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  getAdditionalUserInfo,
  getIdToken,
  onAuthStateChanged,
  parseActionCodeURL,
  reauthenticateWithCredential,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  sendSignInLinkToEmail,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  signOut,
  verifyBeforeUpdateEmail,
} from 'firebase/auth';
import { expo } from '../../app.json';
import { buildContinueUrl } from './signInLinks';

/** Firebase Auth reports a link that was sent to another address as an invalid address. */
function rethrowLinkError(error) {
  if (error.code !== 'auth/invalid-email') throw error;
  throw Object.assign(new Error('email is not the recipient of the link.', { cause: error }), {
    code: 'wrong-recipient',
  });
}

/** Gives the same result with and without the project's email enumeration protection. */
function ignoreUnknownUser(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

function toIdentity(user) {
  return { uid: user.uid, email: user.email, isEmailVerified: user.emailVerified };
}

export function createAuthService(auth) {
  // The app opens an account before Firebase Auth has restored its user.
  async function waitForUser() {
    await auth.authStateReady();
    return auth.currentUser;
  }

  async function reauthenticate(credential) {
    await reauthenticateWithCredential(await waitForUser(), credential);
  }

  return {
    /** `listener` receives { uid, email, isEmailVerified } or null. Returns the unsubscribe function. */
    subscribeToAccount: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && toIdentity(user))),

    signIn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),

    signUp: ({ email, password }) => createUserWithEmailAndPassword(auth, email, password),

    sendVerificationEmail: async () => sendEmailVerification(await waitForUser()),

    /** Also renews the ID token of a verified user, because the server reads the status from it. */
    async reloadIdentity() {
      const user = await waitForUser();
      await reload(user);
      if (user.emailVerified) await getIdToken(user, true);
      return toIdentity(user);
    },

    requestEmailChange: async (email) => verifyBeforeUpdateEmail(await waitForUser(), email),

    sendSignInLink: (email) =>
      sendSignInLinkToEmail(auth, email, {
        url: buildContinueUrl(auth.config.authDomain, email),
        handleCodeInApp: true,
        iOS: { bundleId: expo.ios.bundleIdentifier },
        android: { packageName: expo.android.package },
      }),

    /** Rejects unless `url` can still sign in. Does not use the link up. */
    async checkLink(url) {
      const link = parseActionCodeURL(url);
      if (!link) throw new URIError('url has no action code.');
      await checkActionCode(auth, link.code);
    },

    async signInWithLink({ email, url }) {
      const credential = await signInWithEmailLink(auth, email, url).catch(rethrowLinkError);
      return { isNewUser: getAdditionalUserInfo(credential).isNewUser };
    },

    reauthenticateWithPassword: ({ email, password }) =>
      reauthenticate(EmailAuthProvider.credential(email, password)),

    reauthenticateWithLink: async ({ email, url }) =>
      reauthenticate(EmailAuthProvider.credentialWithLink(email, url)).catch(rethrowLinkError),

    sendPasswordReset: (email) => sendPasswordResetEmail(auth, email).catch(ignoreUnknownUser),

    signOut: () => signOut(auth),
  };
}
