import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { NavigationBar } from 'expo-navigation-bar';
import { shareAsync } from 'expo-sharing';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { expectText, fillInputs, launchApp, relaunchApp, tapControls } from './support/app';
import { advanceTime, dispatchEvent } from './support/device';
import { COACH } from './support/documents';
import { SIGN_IN_URL, USER } from './support/fakeAuth';

jest.mock('../../../src/screens/progress/JourneyScreen', () => ({
  default: function FailingScreen() {
    throw new Error('Render failed');
  },
}));

describe('sharing', () => {
  test('a double tap sends the card to the share sheet once, as a file URL', async () => {
    captureRef.mockResolvedValue(
      Platform.OS === 'ios' ? '/cache/card.png' : 'file:///cache/card.png',
    );
    await launchApp();
    await tapControls(/Share\s+card/);
    const shareButton = screen.getByRole('button', { name: 'Share' });

    fireEvent.press(shareButton);
    await dispatchEvent(() => fireEvent.press(shareButton));

    expect(shareAsync.mock.calls).toEqual([
      ['file:///cache/card.png', { mimeType: 'image/png', UTI: 'public.png' }],
    ]);
  });

  test('the team code goes to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await launchApp({ documents: COACH });
    await tapControls('Manage team', 'Share');
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('WQ9KLW') });
  });

  test('the team code goes to the clipboard', async () => {
    await launchApp({ documents: COACH });
    await tapControls('Manage team', 'Copy');
    expect(setStringAsync).toHaveBeenCalledWith('WQ9KLW');
  });
});

describe('a link on a cold start', () => {
  test('signs in the address that asked for it', async () => {
    await launchApp({ user: null });
    await tapControls('Email me a link');
    await fillInputs({ Email: USER.email });
    await tapControls('Send link');

    await relaunchApp({ user: null, initialUrl: SIGN_IN_URL });

    expectText(/, Aiko$/);
  });

  test('is ignored unless it is a sign-in link', async () => {
    await launchApp({ user: null, initialUrl: 'matside://other' });
    expectText('Create an account');
  });
});

test('after a render error, the app reopens with its timer running', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation();
  await launchApp();
  await tapControls('Start', /^Gym/, /^(Back|Minimi)/, 'Journey');
  expectText('Something went wrong');

  await advanceTime(60_000);
  await tapControls('Reopen Matside');

  expectText(/^01:0\d$/);
  errorLog.mockRestore();
});

test('the navigation bar follows the theme', async () => {
  await launchApp();
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light');
  await tapControls('Settings', /Clean Light/);
  expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('dark');
});

test('a tile gives the selection tick of its platform', async () => {
  await launchApp();
  await tapControls('Settings', /Forest/);
  expect({
    android: performAndroidHapticsAsync.mock.calls,
    ios: selectionAsync.mock.calls,
  }).toEqual(
    Platform.select({
      android: { android: [['clock-tick']], ios: [] },
      ios: { android: [], ios: [[]] },
    }),
  );
});

test('a screen reader finds the labelled RPE control, and not the native slider in it', async () => {
  await launchApp();
  await tapControls('Start', /^Gym/);
  expect(screen.getByRole('adjustable')).toHaveAccessibleName('RPE');
  expect(isHiddenFromAccessibility(screen.UNSAFE_getByType('RNCSlider'))).toBe(true);
});
