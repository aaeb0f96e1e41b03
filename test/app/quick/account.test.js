import { Platform } from 'react-native';
import {
  expectNoText,
  expectText,
  fillInputs,
  launchApp,
  relaunchApp,
  tapControls,
} from './support/app';
import { advanceTime, changeAppState, pressHardwareBack } from './support/device';
import { COACH, NEW_ATHLETE } from './support/documents';
import { auth, library, SIGN_IN_URL, USER } from './support/fakeAuth';
import { callFunction } from './support/fakeFunctions';

function buildDocuments(userFields) {
  return { ...NEW_ATHLETE, 'users/aiko': { ...NEW_ATHLETE['users/aiko'], ...userFields } };
}

describe('the profile shows an address that was changed by its link', () => {
  const changedUser = { ...USER, email: 'mori@matside.test' };

  test('on the return to the app', async () => {
    await launchApp({
      documents: buildDocuments({ isEmailVerified: false }),
      user: { ...USER, emailVerified: false },
    });
    await tapControls('Settings', /@matside/);
    auth.currentUser = changedUser;

    await changeAppState('active');

    expectText(changedUser.email);
  });

  test('after a relaunch', async () => {
    await launchApp();

    await relaunchApp({ user: changedUser });
    await tapControls('Settings', /@matside/);

    expectText(changedUser.email);
  });
});

test.each([
  [false, /^This account was made before/],
  [undefined, /^This account may have been made before/],
])('the sign-in review for isEmailVerified %s says %s', async (isEmailVerified, expectedText) => {
  const documents = buildDocuments({ isEmailVerified });
  await launchApp({ documents, user: null, initialUrl: SIGN_IN_URL });
  await fillInputs({ Email: USER.email });
  await tapControls('Continue');
  expectText(expectedText);
});

describe('a sign-in link that this phone requested', () => {
  async function openRequestedLink() {
    await fillInputs({ Email: USER.email });
    await tapControls('Email me a link', 'Send link', 'Paste a link');
    await fillInputs({ Link: SIGN_IN_URL });
    await tapControls('Use this link');
  }

  beforeEach(() => launchApp({ user: null }));

  test('shows progress during the sign-in', async () => {
    library.signInWithEmailLink.mockReturnValueOnce(new Promise(() => {}));
    await openRequestedLink();
    expectText('Signing you in');
  });

  test('offers only a new link if it has expired', async () => {
    library.signInWithEmailLink.mockRejectedValueOnce({ code: 'auth/expired-action-code' });
    await openRequestedLink();
    expectText('Get a new link');
    expectNoText('Continue');
  });

  test('can be retried after a network failure', async () => {
    library.signInWithEmailLink.mockRejectedValueOnce({ code: 'auth/network-request-failed' });
    await openRequestedLink();
    await tapControls('Continue');
    expect(library.signInWithEmailLink).toHaveBeenCalledTimes(2);
  });
});

describe('the confirmation of an account deletion', () => {
  test('warns a coach about their teams', async () => {
    await launchApp({ documents: COACH });
    await tapControls('Settings', 'Delete account');
    expectText(/Teams you coach/);
  });

  test('mentions no teams to an athlete', async () => {
    await launchApp();
    await tapControls('Settings', 'Delete account');
    expectNoText(/Teams you coach/);
  });
});

test('a sign-out with an unreachable server does not say that the phone is offline', async () => {
  await launchApp({ connectionState: 'dead' });
  await advanceTime(10_000);
  await tapControls('Sign out');
  expectText(/until Matside can be reached/);
  expectNoText(/offline/);
});

describe('a deletion that needs a new sign-in', () => {
  beforeEach(async () => {
    await launchApp();
    callFunction.mockRejectedValueOnce({ details: { reason: 'sign-in-not-recent' } });
    await tapControls('Settings', 'Delete account', 'Delete everything');
    expectText('Confirm it’s you');
  });

  test('can request another link', async () => {
    await tapControls('Email me a link', 'Get a new link');
    expect(library.sendSignInLinkToEmail).toHaveBeenCalledTimes(2);
  });

  if (Platform.OS === 'android') {
    test('is cancelled by hardware Back', async () => {
      await pressHardwareBack();
      expectText(/, Aiko$/);
    });
  }
});
