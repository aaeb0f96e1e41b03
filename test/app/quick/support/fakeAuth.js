// A double of the part of firebase/auth that the app calls. It accepts any credentials.
export const USER = { uid: 'aiko', email: 'aiko@matside.test', emailVerified: true };

export const SIGN_IN_URL = 'https://matside.test/__/auth/links?mode=signIn&oobCode=code';

const listeners = new Set();

export const auth = {
  config: { authDomain: 'matside.test' },
  currentUser: null,
  authStateReady: async () => {},
};

async function setCurrentUser(user) {
  auth.currentUser = user;
  listeners.forEach((listener) => listener(user));
  return { user };
}

export const library = {
  getReactNativePersistence: jest.fn(),
  onAuthStateChanged(_auth, listener) {
    listeners.add(listener);
    listener(auth.currentUser);
    return () => listeners.delete(listener);
  },
  createUserWithEmailAndPassword: jest.fn(() => setCurrentUser(USER)),
  signInWithEmailAndPassword: jest.fn(() => setCurrentUser(USER)),
  signInWithEmailLink: jest.fn(() => setCurrentUser(USER)),
  signOut: jest.fn(() => setCurrentUser(null)),
  parseActionCodeURL: () => ({ code: 'code' }),
  getAdditionalUserInfo: () => ({ isNewUser: false }),
  getIdToken: async () => 'token',
  reload: async () => {},
  verifyBeforeUpdateEmail: jest.fn(async () => {}),
  sendEmailVerification: jest.fn(async () => {}),
  sendPasswordResetEmail: jest.fn(async () => {}),
  sendSignInLinkToEmail: jest.fn(async () => {}),
};
