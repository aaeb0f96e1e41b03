// Every caller sends the same request, so each refusal has an allowed twin that differs only in the
// caller. Where no client is allowed, the twin is the server.
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { joinTeam, leaveTeam } from '../../functions/teams/membership.js';
import {
  buildCheckIn,
  buildCoachNote,
  buildCompetition,
  buildInjury,
  buildSession,
  DEFAULT_DATE,
} from '../functions/support/documents.mjs';
import { seedMember, seedTeam, seedUser } from '../functions/support/seeding.mjs';
import {
  deleteRecord,
  isAllowed,
  saveDocument,
  SERVER_NOTE_TIMES,
  setUpRulesProject,
} from './support/rulesProject';

const { adminDb, getClient, runAsServer } = setUpRulesProject();

const UIDS = ['owner', 'teammate', 'ownCoach', 'formerCoach', 'otherCoach', 'stranger', null];
const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'];
const BY_ATHLETE = ['athleteId', '==', 'owner'];
const BY_COACH = ['coachId', '==', 'ownCoach'];

const OWNER = ['owner'];
const COACH = ['ownCoach'];
const BOTH = ['owner', 'ownCoach'];
const ATHLETE_RECORD = {
  filters: [BY_ATHLETE],
  hasTombstone: true,
  allowed: { get: BOTH, list: BOTH, create: OWNER, update: OWNER, delete: OWNER },
};
const DERIVED_RECORD = {
  data: { athleteId: 'owner' },
  filters: [BY_ATHLETE],
  allowed: { get: OWNER, list: OWNER },
};

// A target without `data` uses the document that the server created. An operation that is missing
// from `allowed` is denied to every client.
const TARGETS = [
  { path: 'sessions/record', data: buildSession('owner'), ...ATHLETE_RECORD },
  { path: 'injuries/record', data: buildInjury('owner'), ...ATHLETE_RECORD },
  { path: 'competitions/record', data: buildCompetition('owner'), ...ATHLETE_RECORD },
  { path: `checkIns/owner_${DEFAULT_DATE}`, data: buildCheckIn('owner'), ...ATHLETE_RECORD },
  {
    path: 'deletions/owner_sessions_deleted',
    data: { athleteId: 'owner', collection: 'sessions', recordId: 'deleted' },
    filters: [BY_ATHLETE],
    allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER },
  },
  {
    path: 'coachNotes/note',
    data: buildCoachNote({ sessionId: 'annotated', athleteId: 'owner', coachId: 'ownCoach' }),
    creationFields: SERVER_NOTE_TIMES,
    filters: [BY_ATHLETE, BY_COACH],
    hasTombstone: true,
    allowed: { get: BOTH, list: BOTH, create: COACH, update: COACH, delete: COACH },
  },
  {
    path: 'deletions/owner_coachNotes_withdrawn',
    data: { athleteId: 'owner', collection: 'coachNotes', recordId: 'withdrawn' },
    filters: [BY_ATHLETE],
    allowed: { get: BOTH, list: OWNER, create: COACH, update: COACH },
  },
  { path: 'insights/owner_2025-06-02', ...DERIVED_RECORD },
  { path: 'journeyEvents/owner_promotion_yellow', ...DERIVED_RECORD },
  {
    path: 'users/owner',
    filters: [['email', '==', 'owner@matside.test']],
    allowed: { get: OWNER, update: OWNER },
  },
  { path: 'athleteProfiles/owner', filters: [BY_COACH], allowed: { get: BOTH, list: COACH } },
  {
    path: 'teams/team',
    data: { name: 'Juniors', coachId: 'ownCoach', code: 'ABC234' },
    filters: [BY_COACH],
    allowed: { get: COACH, list: COACH },
  },
  { path: 'teamCodes/ABC234', data: { teamId: 'team' }, filters: [], allowed: {} },
  { path: 'joinAttempts/owner', data: { failureInstants: [] }, filters: [], allowed: {} },
  { path: 'journeyLedgers/owner', filters: [], allowed: {} },
  { path: 'insightSchedules/owner', filters: [], allowed: {} },
  { path: 'unknownCollection/owner', ...DERIVED_RECORD, allowed: {} },
];

/** The client SDK cannot send the Admin SDK's Timestamp class. */
function omitTimestamps({ createdAt, updatedAt, joinedAt, nextInsightAt, ...fields }) {
  return fields;
}

function sendRequest(client, operation, { path, data, creationFields, filters, hasTombstone }) {
  const [collectionId, recordId] = path.split('/');
  switch (operation) {
    case 'get':
      return getDocFromServer(doc(client, path));
    case 'list':
      return getDocsFromServer(
        query(collection(client, collectionId), ...filters.map((filter) => where(...filter))),
      );
    case 'delete':
      return hasTombstone
        ? deleteRecord(client, { athleteId: 'owner', collection: collectionId, recordId })
        : deleteDoc(doc(client, path));
    case 'create':
      return saveDocument(client, path, { ...data, ...creationFields });
    default:
      return saveDocument(client, path, data);
  }
}

beforeAll(async () => {
  // Everyone has both roles, so no refusal is caused by a missing role.
  const buildAccount = (uid) => ({ uid, isAthlete: true, isCoach: true });
  const team = await seedTeam(adminDb, buildAccount('ownCoach'));
  const formerTeam = await seedTeam(adminDb, buildAccount('formerCoach'));
  await seedTeam(adminDb, buildAccount('otherCoach'));
  await seedUser(adminDb, buildAccount('stranger'));
  await seedMember(adminDb, team, buildAccount('teammate'));
  await seedMember(adminDb, formerTeam, buildAccount('owner'));
  await leaveTeam(adminDb, { athleteId: 'owner' });
  await joinTeam(adminDb, { athleteId: 'owner', code: team.code });
  await adminDb.doc('sessions/annotated').set(buildSession('owner'));
});

describe.each(TARGETS)('$path', (target) => {
  const ref = adminDb.doc(target.path);
  let data;

  beforeAll(async () => {
    data = target.data ?? omitTimestamps((await ref.get()).data());
  });
  afterAll(() => ref.set(data));

  const cases = OPERATIONS.map((operation) => [operation, target.allowed[operation] ?? []]);
  test.each(cases)('%s is allowed only to the server and %j', async (operation, expectedUids) => {
    async function resetAndSend(client) {
      await (operation === 'create' ? ref.delete() : ref.set(data));
      await sendRequest(client, operation, { ...target, data });
    }

    const allowedUids = [];
    for (const uid of UIDS) {
      if (await isAllowed(resetAndSend(getClient(uid)))) allowedUids.push(uid);
    }

    expect(allowedUids).toEqual(expectedUids);
    expect(await isAllowed(runAsServer(resetAndSend))).toBe(true);
  });
});

test.each([
  ['users/owner', { readNoteKeys: ['1741543200000_note'] }, OWNER],
  ['users/owner', { dismissedRemovalId: 'removal' }, OWNER],
  ['users/ownCoach', { isCoach: false }, []],
  ['athleteProfiles/owner', { removal: { id: 'forged', reason: 'removed' } }, []],
  ['teams/team', { requestId: 'forged' }, []],
])('a change of %s to %j is allowed only to %j', async (path, fields, expectedUids) => {
  const allowedUids = [];
  for (const uid of UIDS) {
    const changes = { ...fields, updatedAt: serverTimestamp() };
    if (await isAllowed(updateDoc(doc(getClient(uid), path), changes))) allowedUids.push(uid);
  }
  expect(allowedUids).toEqual(expectedUids);
});
