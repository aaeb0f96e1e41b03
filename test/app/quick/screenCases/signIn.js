import { getStringAsync } from 'expo-clipboard';
import { expectText, fillInputs, tapControls } from '../support/app';
import { ATHLETE } from '../support/documents';
import { auth, library, SIGN_IN_URL, USER } from '../support/fakeAuth';
import { callFunction } from '../support/fakeFunctions';

const PASSWORD = 'osoto-gari-42';
const SIGNED_OUT = { user: null };
const UNVERIFIED_ATHLETE = {
  ...ATHLETE,
  'users/aiko': { ...ATHLETE['users/aiko'], isEmailVerified: false },
};

async function confirmLinkAddress() {
  await fillInputs({ Email: USER.email });
  await tapControls('Continue');
}

export const SIGN_IN_CASES = {
  SignInScreen: {
    launchOptions: SIGNED_OUT,
    async runMainAction() {
      await fillInputs({ Email: USER.email, Password: PASSWORD });
      await tapControls('Sign in');
      expectText(/, Aiko$/);
    },
  },
  CreateAccountScreen: {
    launchOptions: { user: null, documents: {} },
    controlNames: ['Create an account'],
    async runMainAction() {
      await fillInputs({ Name: 'Aiko', Email: USER.email, Password: PASSWORD });
      await tapControls('Create account');
      expectText('Welcome to Matside');
    },
  },
  RoleSetupScreen: {
    launchOptions: { documents: {} },
    async runMainAction() {
      await fillInputs({ Name: 'Aiko' });
      await tapControls(/Athlete/, 'Continue');
      expect(callFunction).toHaveBeenCalledWith(
        'setUpAccount',
        expect.objectContaining({ displayName: 'Aiko', isAthlete: true }),
      );
    },
  },
  RequestLinkScreen: {
    launchOptions: SIGNED_OUT,
    controlNames: ['Email me a link'],
    async runMainAction() {
      await fillInputs({ Email: USER.email });
      await tapControls('Send link');
      expectText(/^We sent a sign-in link to aiko@/);
    },
  },
  PasteLinkScreen: {
    launchOptions: SIGNED_OUT,
    controlNames: ['Email me a link', 'Paste a link'],
    async runMainAction() {
      getStringAsync.mockResolvedValue(SIGN_IN_URL);
      await tapControls('Paste', 'Use this link');
      expectText('Finish signing in');
    },
  },
  OpenLinkScreen: {
    launchOptions: { user: null, initialUrl: SIGN_IN_URL },
    async runMainAction() {
      await confirmLinkAddress();
      expect(library.signInWithEmailLink).toHaveBeenCalledWith(auth, USER.email, SIGN_IN_URL);
    },
  },
  SignInReviewScreen: {
    launchOptions: { user: null, initialUrl: SIGN_IN_URL, documents: UNVERIFIED_ATHLETE },
    setUp: confirmLinkAddress,
    async runMainAction() {
      await tapControls('Continue');
      expectText(/, Aiko$/);
    },
  },
  ResetPasswordScreen: {
    launchOptions: SIGNED_OUT,
    controlNames: ['Forgot password?'],
    async runMainAction() {
      await fillInputs({ Email: USER.email });
      await tapControls('Send link');
      expect(library.sendPasswordResetEmail).toHaveBeenCalledWith(auth, USER.email);
    },
  },
};
