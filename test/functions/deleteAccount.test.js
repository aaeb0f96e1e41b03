import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { seedInsight } from '../../dev/seed/seedInsight.mjs';
import { deleteAccount } from '../../functions/accounts/deleteAccount.js';
import { runInsightSchedule } from '../../functions/insights/runInsightSchedule.js';
import { handleRecordWrite } from '../../functions/profiles/handleRecordWrite.js';
import { joinTeam, NO_TEAM } from '../../functions/teams/membership.js';
import { closeClients, signUpClient } from './support/client.mjs';
import {
  buildCheckIn,
  buildCoachNote,
  buildCompetition,
  buildInjury,
  buildSession,
  DEFAULT_DATE,
} from './support/documents.mjs';
import { openProject } from './support/project.mjs';
import {
  ACCOUNT_SETTINGS,
  listRecords,
  readDocument,
  readProfile,
  seedDocuments,
  seedHistory,
  seedMember,
  seedTeam,
} from './support/seeding.mjs';

const SESSION_COUNT = 3000;

/** Returns the path of every document in the database whose path or content includes `text`. */
async function findPathsContaining(db, text) {
  const snapshots = await Promise.all((await db.listCollections()).map((ref) => ref.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(text))
    .map((snapshot) => snapshot.ref.path);
}

describe('deleting an account with both roles and 3,000 sessions, interrupted and repeated', () => {
  const { db, auth, close } = openProject();
  let uid;
  let team;
  let memberId;
  let noteId;
  let interruptedState;

  async function seedAccount() {
    team = await seedTeam(db, { isAthlete: true });
    uid = team.coachId;
    memberId = await seedMember(db, team);
    const otherTeam = await seedTeam(db);
    await auth.createUser({ uid });
    await expect(joinTeam(db, { athleteId: uid, code: '000000' })).rejects.toThrow();
    await joinTeam(db, { athleteId: uid, code: otherTeam.code });

    const [memberSessionId] = await seedDocuments(db, 'sessions', [buildSession(memberId)]);
    await seedDocuments(db, 'injuries', [buildInjury(uid)]);
    await seedDocuments(db, 'competitions', [buildCompetition(uid)]);
    await seedDocuments(db, 'checkIns', [buildCheckIn(uid)]);
    await seedDocuments(db, 'deletions', [{ athleteId: uid, collection: 'sessions' }]);
    const history = { sessionCount: SESSION_COUNT, lastDate: DEFAULT_DATE };
    const [sessionId] = await seedHistory(db, uid, history);
    await seedInsight(db, { athleteId: uid, weekStart: '2025-06-02' });
    [noteId] = await seedDocuments(db, 'coachNotes', [
      buildCoachNote({ coachId: uid, athleteId: memberId, sessionId: memberSessionId }),
      buildCoachNote({ coachId: uid, athleteId: uid, sessionId }),
      buildCoachNote({ coachId: otherTeam.coachId, athleteId: uid, sessionId }),
    ]);
    return { collection: 'sessions', recordId: sessionId, before: buildSession(uid) };
  }

  async function deleteUntilSecondBatch() {
    const failingBatch = db.batch();
    failingBatch.commit = () => Promise.reject(new Error('Injected failure.'));
    const batches = [db.batch(), failingBatch];
    const interruptedDb = {
      doc: (path) => db.doc(path),
      collection: (path) => db.collection(path),
      runTransaction: (callback) => db.runTransaction(callback),
      batch: () => batches.shift(),
    };
    await expect(deleteAccount(interruptedDb, auth, uid)).rejects.toThrow('Injected failure.');
  }

  beforeAll(async () => {
    const lateEvent = { ...(await seedAccount()), now: Date.now() };
    await deleteUntilSecondBatch();
    await handleRecordWrite(db, lateEvent);
    interruptedState = {
      sessionCount: (await listRecords(db, 'sessions', uid)).length,
      authUser: await auth.getUser(uid),
      profile: await readProfile(db, uid),
    };
    await deleteAccount(db, auth, uid);
    await handleRecordWrite(db, lateEvent);
    await runInsightSchedule(db, Date.now());
  }, 180_000);
  afterAll(close);

  test('the interruption leaves part of the sessions, and an Auth user who can repeat it', () => {
    expect(interruptedState).toMatchObject({ sessionCount: 2500, authUser: { uid } });
  });

  test("the athlete's coach has already lost access at the interruption", () => {
    expect(interruptedState.profile).toMatchObject(NO_TEAM);
  });

  test('a scan of the whole database finds the uid nowhere, also after late triggers', async () => {
    expect(await findPathsContaining(db, memberId)).toContain(`users/${memberId}`);
    expect(await findPathsContaining(db, uid)).toEqual([]);
  });

  test('the Auth user is deleted', async () => {
    await expect(auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test("the team's code is released", async () => {
    expect(await readDocument(db, `teamCodes/${team.code}`)).toBeNull();
  });

  test('a member is detached and keeps their sessions', async () => {
    expect(await readProfile(db, memberId)).toMatchObject(NO_TEAM);
    expect(await listRecords(db, 'sessions', memberId)).toHaveLength(1);
  });

  test("a member gets a tombstone for the coach's note", async () => {
    expect(await listRecords(db, 'deletions', memberId)).toMatchObject([
      { collection: 'coachNotes', recordId: noteId },
    ]);
  });

  test('a further repeat succeeds', async () => {
    await expect(deleteAccount(db, auth, uid)).resolves.toBeUndefined();
  });
});

describe('the unexpired ID token of a deleted account', () => {
  const buildTombstone = (athleteId) => ({ athleteId, collection: 'sessions', recordId: 'absent' });
  const WRITES = [
    ['sessions', 'record', buildSession],
    ['injuries', 'record', buildInjury],
    ['competitions', 'record', buildCompetition],
    ['checkIns', DEFAULT_DATE, buildCheckIn],
    ['deletions', 'sessions_absent', buildTombstone],
  ];
  let client;

  function saveRecord(collection, idSuffix, buildRecord) {
    const ref = doc(client.db, collection, `${client.uid}_${idSuffix}`);
    return setDoc(ref, { ...buildRecord(client.uid), updatedAt: serverTimestamp() });
  }

  beforeAll(async () => {
    setLogLevel('error');
    client = await signUpClient();
    await client.callFunction('setUpAccount', { ...ACCOUNT_SETTINGS, isCoach: true });
    // The same writes succeed while the account exists.
    for (const write of WRITES) await saveRecord(...write);
    await client.callFunction('deleteAccount');
  });
  afterAll(closeClients);

  test.each(WRITES)('cannot write to %s', async (collection, idSuffix, buildRecord) => {
    await expect(saveRecord(collection, idSuffix, buildRecord)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test.each([
    ['setUpAccount', ACCOUNT_SETTINGS, 'signed-out'],
    ['addRole', { role: 'athlete', startingBelt: 'white' }, 'no-account'],
    ['createTeam', { name: 'Juniors' }, 'no-account'],
    ['joinTeam', { code: 'ABC234' }, 'no-account'],
  ])('cannot call %s', async (name, data, reason) => {
    await expect(client.callFunction(name, data)).rejects.toMatchObject({ details: { reason } });
  });
});
