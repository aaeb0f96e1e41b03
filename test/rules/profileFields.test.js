import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore';
import { joinTeam, leaveTeam } from '../../functions/teams/membership.js';
import { seedMember, seedTeam } from '../functions/support/seeding.mjs';
import { isAllowed, setUpRulesProject } from './support/rulesProject';

const { adminDb, getClient, runAsServer } = setUpRulesProject();

const PATH = 'athleteProfiles/owner';
const UIDS = ['owner', 'teammate', 'ownCoach', 'formerCoach', null];

async function listAllowedUids(sendRequest) {
  const results = await Promise.all(UIDS.map((uid) => isAllowed(sendRequest(getClient(uid)))));
  return UIDS.filter((_, index) => results[index]);
}

beforeAll(async () => {
  const team = await seedTeam(adminDb, { uid: 'ownCoach' });
  await seedMember(adminDb, team, { uid: 'teammate' });
  await seedMember(adminDb, await seedTeam(adminDb, { uid: 'formerCoach' }), { uid: 'owner' });
  await leaveTeam(adminDb, { athleteId: 'owner' });
  await joinTeam(adminDb, { athleteId: 'owner', code: team.code });
});

test.each([
  ['version', 99],
  ['loadByDate', { '2025-06-02': 1 }],
  ['previousCheckIn', { flag: 'ok' }],
  ['injuries', [{ bodyPart: 'head' }]],
  ['competitions', [{ placing: '1' }]],
])('only the server writes %s', async (field, value) => {
  const writeField = (client) =>
    updateDoc(doc(client, PATH), { [field]: value, updatedAt: serverTimestamp() });
  expect(await listAllowedUids(writeField)).toEqual([]);
  expect(await isAllowed(runAsServer(writeField))).toBe(true);
});

test('only the athlete and the current coach read those fields', async () => {
  const readProfile = (client) => getDocFromServer(doc(client, PATH));
  expect(await listAllowedUids(readProfile)).toEqual(['owner', 'ownCoach']);
});

// An allowed probe would be billed as a read.
test('the stream probe is refused to everyone', async () => {
  const sendProbe = (client) => getDocsFromServer(collection(client, 'streamProbes'));
  expect(await listAllowedUids(sendProbe)).toEqual([]);
});
