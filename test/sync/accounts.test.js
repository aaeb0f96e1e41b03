import { randomUUID } from 'node:crypto';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken, signOut } from 'firebase/auth';
import { getAccountKey } from '../../src/services/sync/storage/storageKeys';
import { launchSyncedPhone, Phone } from './support/phone';
import { buildCheckIn, buildSession } from './support/records';
import { createAccount, readRecords } from './support/server';

let uid;

beforeEach(async () => {
  uid = await createAccount();
});

test('the account is unknown while offline, and null once the server has none', async () => {
  const phone = new Phone({ uid: randomUUID(), isOnline: false });
  await phone.launch();
  expect(phone.state).toMatchObject({ isLoaded: true, user: undefined, profile: undefined });

  phone.goOnline();
  await phone.waitUntilSettled();
  expect(phone.state).toMatchObject({ user: null, profile: null });
});

describe('with two pending items', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchSyncedPhone(uid);
    phone.goOffline();
    await phone.store.saveRecord('sessions', buildSession(uid));
    await phone.store.saveRecord('checkIns', buildCheckIn(uid));
  });

  test('another account sees nothing, and both sync when the first signs in again', async () => {
    await phone.switchAccount(await createAccount());
    phone.goOnline();
    await phone.waitUntilSettled();
    expect(phone.state).toMatchObject({ sessions: [], checkIns: [], outboxItems: [] });

    await phone.switchAccount(uid);
    await phone.waitUntilSettled();
    expect(await readRecords('sessions', uid)).toHaveLength(1);
    expect(await readRecords('checkIns', uid)).toHaveLength(1);
  });

  test("clearCache leaves only the account's outbox", async () => {
    const outboxKeys = phone.disk.listKeys('/outbox/');
    phone.disk.values.set(getAccountKey(uid, 'live'), '{}');
    await phone.store.clearCache();
    expect(outboxKeys).toHaveLength(2);
    expect(phone.disk.listKeys()).toEqual(outboxKeys);
  });

  test('clearAll leaves only the keys outside the account', async () => {
    const otherKeys = ['device', getAccountKey(`${uid}2`, 'live')];
    for (const key of otherKeys) phone.disk.values.set(key, '{}');
    await phone.store.clearAll();
    expect(phone.disk.listKeys()).toEqual(otherKeys);
  });
});

test('an acknowledgement that arrives after clearAll writes nothing to disk', async () => {
  const phone = await launchSyncedPhone(uid);
  await phone.store.saveRecord('sessions', buildSession(uid));
  // One turn of the event loop hands the write to the SDK; the acknowledgement takes several.
  await new Promise(setImmediate);
  await phone.store.clearAll();
  const otherPhone = await launchSyncedPhone(uid);
  await otherPhone.waitForState((state) => state.sessions.length === 1);

  expect(phone.disk.listKeys()).toEqual([]);
});

test('a closed store refuses a save', async () => {
  const phone = await launchSyncedPhone(uid);
  phone.store.close();
  await expect(phone.store.saveRecord('sessions', buildSession(uid))).rejects.toThrow('closed');
});

describe('with Firebase Auth', () => {
  let auth;
  let phone;

  // The Auth emulator accepts plain JSON as a custom token.
  const signIn = (userId) => signInWithCustomToken(auth, JSON.stringify({ uid: userId }));

  function setUpAuth(app) {
    auth = initializeAuth(app);
    connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
      disableWarnings: true,
    });
  }

  beforeEach(async () => {
    phone = new Phone({ uid });
    await phone.launch({ setUpAuth });
  });

  test('a store opened before its user is signed in syncs after the sign-in', async () => {
    await phone.store.saveRecord('sessions', buildSession(uid));
    await phone.waitForState((state) => state.syncError?.code === 'permission-denied');
    await signIn(uid);
    await phone.waitUntilSettled();

    expect(phone.state).toMatchObject({ syncError: null, sessions: [{ syncState: 'synced' }] });
  });

  test('a write refused because the user signed out stays pending', async () => {
    await signIn(uid);
    await phone.waitUntilSettled();
    await signOut(auth);
    await phone.store.saveRecord('sessions', buildSession(uid));
    await phone.waitForState((state) => state.syncError);
    // A second error follows the restart of the listeners, by when the write has been refused.
    const firstError = phone.state.syncError;
    await phone.waitForState((state) => state.syncError !== firstError);
    expect(phone.state.sessions).toMatchObject([{ syncState: 'pending' }]);

    await signIn(uid);
    phone.store.retrySync();
    await phone.waitUntilSettled();
    expect(await readRecords('sessions', uid)).toHaveLength(1);
  });
});
