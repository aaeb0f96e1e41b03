// The checks of a caller's sign-in, through the Functions emulator with the Auth emulator's tokens.
import { setTimeout as sleep } from 'node:timers/promises';
import { PROJECT_ID } from '../../dev/emulatorConfig.js';
import { closeClients, signUpClient } from './support/client.mjs';
import { openProject } from './support/project.mjs';
import { ACCOUNT_SETTINGS, readDocument } from './support/seeding.mjs';
import { backdateSignIn } from './support/signIn.mjs';

const { db, auth, close } = openProject(PROJECT_ID);
let client;

const readUser = () => readDocument(db, `users/${client.uid}`);
const renewToken = () => client.auth.currentUser.getIdToken(true);

async function setSignInAge(ageMin) {
  await backdateSignIn(client.uid, ageMin);
  await renewToken();
}

beforeEach(async () => {
  client = await signUpClient();
  await client.callFunction('setUpAccount', ACCOUNT_SETTINGS);
});
afterAll(() => Promise.all([closeClients(), close()]));

describe('deleteAccount', () => {
  test('accepts a sign-in of 4 minutes ago', async () => {
    await setSignInAge(4);
    await client.callFunction('deleteAccount');
    expect(await readUser()).toBeNull();
  });

  test('refuses a sign-in of 6 minutes ago, even with a new token', async () => {
    await setSignInAge(6);
    await expect(client.callFunction('deleteAccount')).rejects.toMatchObject({
      details: { reason: 'sign-in-not-recent' },
    });
    expect(await readUser()).toMatchObject({ isDeleting: false });
  });

  test('finishes an interrupted deletion with an old sign-in', async () => {
    await db.doc(`users/${client.uid}`).update({ isDeleting: true });
    await setSignInAge(60);
    await client.callFunction('deleteAccount');
    expect(await readUser()).toBeNull();
  });

  test('can be repeated after it has finished', async () => {
    await client.callFunction('deleteAccount');
    expect(await client.callFunction('deleteAccount')).toEqual({});
  });
});

test.each([
  ['deleteAccount', {}],
  ['joinTeam', { code: 'ABC234' }],
])('%s refuses a revoked token', async (name, data) => {
  // Revocation times have a resolution of one second.
  await sleep(1000);
  await auth.revokeRefreshTokens(client.uid);
  await expect(client.callFunction(name, data)).rejects.toMatchObject({
    details: { reason: 'signed-out' },
  });
});

test('a callable refuses a disabled user', async () => {
  await auth.updateUser(client.uid, { disabled: true });
  await expect(client.callFunction('leaveTeam')).rejects.toMatchObject({
    details: { reason: 'signed-out' },
  });
});

describe('updateEmailStatus, once the address is verified', () => {
  beforeEach(() => auth.updateUser(client.uid, { emailVerified: true }));

  test('does not store that for a token issued before', async () => {
    await client.callFunction('updateEmailStatus');
    expect(await readUser()).toMatchObject({ isEmailVerified: false });
  });

  test('stores that for a new token', async () => {
    await renewToken();
    await client.callFunction('updateEmailStatus');
    expect(await readUser()).toMatchObject({ email: client.email, isEmailVerified: true });
  });
});
