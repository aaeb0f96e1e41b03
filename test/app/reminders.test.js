import { act, screen, waitFor } from '@testing-library/react-native';
import { getApps } from 'firebase/app';
import { getAuth, signOut } from 'firebase/auth';
import { doc, getFirestore, runTransaction, serverTimestamp } from 'firebase/firestore';
import { Linking } from 'react-native';
import { toLocalDate } from '../../functions/domain/dates';
import { getCheckInId } from '../../functions/domain/wellness';
import { createCheckIn } from '../domain/support/records';
import { notificationCenter } from './support/fakeNotifications';
import { launchAthleteApp, pressControl } from './support/phoneApp';

let app;

const getFirebaseApp = () => getApps().at(-1);

async function waitForPendingRequest() {
  await waitFor(() => expect(notificationCenter.listPending()).not.toEqual([]));
  return notificationCenter.listPending()[0];
}

/** Leaves the app on the Settings screen, and returns a scheduled request. */
async function enableCheckInReminder() {
  await pressControl('switch', /Daily check-in/);
  await pressControl('button', 'Back');
  return waitForPendingRequest();
}

beforeEach(async () => {
  notificationCenter.reset();
  app = await launchAthleteApp();
  await pressControl('button', 'Settings');
  await pressControl('button', /Reminders/);
});

afterEach(() => app.close());

test('a denied permission leads to the phone’s settings', async () => {
  notificationCenter.setPermissionStatus('denied');
  await pressControl('switch', /Daily check-in/);
  await pressControl('button', 'Open phone settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a tap that launches the app opens the timer', async () => {
  await pressControl('switch', /Timer left running/);
  await pressControl('button', 'Back');
  await pressControl('button', 'Back');
  await pressControl('button', 'Start');
  await pressControl('button', /^Gym/);
  notificationCenter.setLaunchRequest(await waitForPendingRequest());
  app.relaunch();

  expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('a tap that launches the app opens the check-in', async () => {
  notificationCenter.setLaunchRequest(await enableCheckInReminder());
  app.relaunch();

  expect(await screen.findByRole('heading', { name: 'Check-in' })).toBeOnTheScreen();
});

test('a tap opens the check-in once, and not again at the next launch', async () => {
  const request = await enableCheckInReminder();
  act(() => notificationCenter.tapRequest(request));
  await screen.findByRole('heading', { name: 'Check-in' });
  app.relaunch();

  await screen.findByRole('button', { name: 'Start' });
  expect(screen.queryByRole('heading', { name: 'Check-in' })).toBeNull();
});

test('a check-in that arrives from the server withdraws its delivered reminder', async () => {
  const date = toLocalDate(Date.now());
  const { uid } = getAuth(getFirebaseApp()).currentUser;
  const request = await enableCheckInReminder();
  notificationCenter.deliverRequest({ ...request, identifier: `checkIn_${date}` });

  const reference = doc(getFirestore(getFirebaseApp()), 'checkIns', getCheckInId(uid, date));
  const checkIn = createCheckIn(date, { athleteId: uid, updatedAt: serverTimestamp() });
  // Unlike setDoc, a transaction reaches this phone's listeners only through the server.
  await act(() =>
    runTransaction(reference.firestore, async (transaction) => transaction.set(reference, checkIn)),
  );

  await waitFor(() => expect(notificationCenter.listDelivered()).toEqual([]));
});

describe('no reminder remains after', () => {
  beforeEach(enableCheckInReminder);

  test('Sign out', async () => {
    await pressControl('button', 'Sign out');

    await waitFor(() => expect(notificationCenter.listPending()).toEqual([]));
  });

  test('Firebase Auth ends the sign-in', async () => {
    await act(() => signOut(getAuth(getFirebaseApp())));

    await waitFor(() => expect(notificationCenter.listPending()).toEqual([]));
  });

  test('the account is deleted', async () => {
    await pressControl('button', 'Delete account');
    await pressControl('button', 'Delete everything');
    await screen.findByRole('button', { name: 'Create an account' });

    await waitFor(() => expect(notificationCenter.listPending()).toEqual([]));
  });
});
