// The deployed triggers, run by the Functions emulator after writes from a signed-in client.
import { addDoc, collection, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { PROJECT_ID } from '../../dev/emulatorConfig.js';
import { shiftDate, toDateAtOffset } from '../../functions/domain/dates.js';
import { closeClients, signUpClient } from '../functions/support/client.mjs';
import { computeExpectedState, readStoredState } from '../functions/support/derivedState';
import {
  buildCheckIn,
  buildCompetition,
  buildInjury,
  buildSession,
  DEFAULT_DATE,
} from '../functions/support/documents.mjs';
import { openProject } from '../functions/support/project.mjs';
import { readProfile, seedUser } from '../functions/support/seeding.mjs';
import { waitForAssertion } from '../sync/support/waitUntil';

const POLL_OPTIONS = { timeoutMs: 150_000, intervalMs: 200 };

const { db, close } = openProject(PROJECT_ID);
let client;

function waitForProfile(expectedFields) {
  return waitForAssertion(
    async () => expect(await readProfile(db, client.uid)).toMatchObject(expectedFields),
    POLL_OPTIONS,
  );
}

beforeEach(async () => {
  client = await signUpClient();
  await seedUser(db, { uid: client.uid });
});
afterAll(() => Promise.all([closeClients(), close()]));

test.each([
  ['competitions', buildCompetition, { beltPoints: 20 }],
  ['injuries', buildInjury, { activeInjuryCount: 1 }],
  ['checkIns', buildCheckIn, { latestCheckIn: { date: DEFAULT_DATE } }],
])('a write to %s updates the profile', async (collectionId, buildRecord, expectedFields) => {
  const ref = doc(client.db, collectionId, `${client.uid}_${DEFAULT_DATE}`);
  await setDoc(ref, { ...buildRecord(client.uid), updatedAt: serverTimestamp() });
  await waitForProfile(expectedFields);
});

test('a write to users updates the profile', async () => {
  const ref = doc(client.db, 'users', client.uid);
  await updateDoc(ref, { displayName: 'Renamed', updatedAt: serverTimestamp() });
  await waitForProfile({ displayName: 'Renamed' });
});

test('200 queued sessions that arrive at once settle on the exact total', async () => {
  const today = toDateAtOffset(Date.now(), 0);
  const sessions = Array.from({ length: 200 }, (_, index) =>
    buildSession(client.uid, { localDate: shiftDate(today, -index), durationMin: 45 }),
  );

  await Promise.all(
    sessions.map((session) =>
      addDoc(collection(client.db, 'sessions'), { ...session, updatedAt: serverTimestamp() }),
    ),
  );

  const expectedState = await computeExpectedState(db, client.uid, today);
  expect(expectedState.points).toBe(900);
  await waitForAssertion(
    async () => expect(await readStoredState(db, client.uid, today)).toEqual(expectedState),
    POLL_OPTIONS,
  );
});
