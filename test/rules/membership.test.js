import { doc, getDocFromServer, serverTimestamp, updateDoc } from 'firebase/firestore';
import { addRole } from '../../functions/accounts/addRole.js';
import { joinTeam, leaveTeam, removeMember } from '../../functions/teams/membership.js';
import { buildCoachNote, buildSession } from '../functions/support/documents.mjs';
import { createId } from '../functions/support/project.mjs';
import { seedDocuments, seedMember, seedTeam, seedUser } from '../functions/support/seeding.mjs';
import { isAllowed, saveDocument, setUpRulesProject } from './support/rulesProject';

const { adminDb, getClient } = setUpRulesProject();
let coachId;
let athleteId;
let sessionId;
let notePath;

function canRead(uid, path) {
  return isAllowed(getDocFromServer(doc(getClient(uid), path)));
}

function canSaveNote(fields = {}, path = `coachNotes/${createId('note')}`) {
  const note = buildCoachNote({ sessionId, athleteId, coachId, ...fields });
  return isAllowed(saveDocument(getClient(coachId), path, note));
}

function canLogSession(uid) {
  return isAllowed(saveDocument(getClient(uid), `sessions/${createId('new')}`, buildSession(uid)));
}

beforeEach(async () => {
  const team = await seedTeam(adminDb);
  coachId = team.coachId;
  athleteId = await seedMember(adminDb, team);
  [sessionId] = await seedDocuments(adminDb, 'sessions', [buildSession(athleteId)]);
  notePath = `coachNotes/${createId('note')}`;
  await adminDb.doc(notePath).set(buildCoachNote({ sessionId, athleteId, coachId }));
});

describe.each([
  ['leaveTeam', leaveTeam],
  ['removeMember', removeMember],
])('%s', (_, endMembership) => {
  test("revokes all of the coach's access at once", async () => {
    const checkAccess = async () => [
      await canRead(coachId, `athleteProfiles/${athleteId}`),
      await canRead(coachId, `sessions/${sessionId}`),
      await canRead(coachId, notePath),
      await canSaveNote(),
    ];
    expect(await checkAccess()).toEqual([true, true, true, true]);
    await endMembership(adminDb, { coachId, athleteId });
    expect(await checkAccess()).toEqual([false, false, false, false]);
  });

  test("leaves the coach's note readable by the athlete", async () => {
    await endMembership(adminDb, { coachId, athleteId });
    expect(await canRead(athleteId, notePath)).toBe(true);
  });
});

describe('coach notes', () => {
  test("a later coach reads the session but not an earlier coach's note", async () => {
    const laterTeam = await seedTeam(adminDb);
    await leaveTeam(adminDb, { athleteId });
    await joinTeam(adminDb, { athleteId, code: laterTeam.code });

    expect(await canRead(laterTeam.coachId, `sessions/${sessionId}`)).toBe(true);
    expect(await canRead(laterTeam.coachId, notePath)).toBe(false);
  });

  test.each([
    ['a forged author', { coachId: 'other' }],
    ['a session that does not exist', { sessionId: 'absent' }],
    ['an unknown field', { isPinned: true }],
    ['an empty coachName', { coachName: '' }],
    ['a future createdAt', { createdAt: new Date('2999-01-01') }],
    ['a client-side updatedAt', { updatedAt: new Date() }],
  ])('a note with %s is refused', async (_, refusedFields) => {
    expect(await canSaveNote()).toBe(true);
    expect(await canSaveNote(refusedFields)).toBe(false);
  });

  test("a note on a non-member's session is refused", async () => {
    const strangerSession = buildSession(await seedUser(adminDb));
    const [strangerSessionId] = await seedDocuments(adminDb, 'sessions', [strangerSession]);

    expect(await canSaveNote({ sessionId })).toBe(true);
    expect(await canSaveNote({ sessionId: strangerSessionId })).toBe(false);
  });

  test('a replay cannot move a note to another session', async () => {
    const [otherSessionId] = await seedDocuments(adminDb, 'sessions', [buildSession(athleteId)]);

    expect(await canSaveNote({ sessionId }, notePath)).toBe(true);
    expect(await canSaveNote({ sessionId: otherSessionId }, notePath)).toBe(false);
  });
});

test('a coach reads a deleted session as missing', async () => {
  await adminDb.doc(`sessions/${sessionId}`).delete();
  const snapshot = await getDocFromServer(doc(getClient(coachId), `sessions/${sessionId}`));
  expect(snapshot.exists()).toBe(false);
});

test('logging a session needs the athlete role', async () => {
  expect(await canLogSession(coachId)).toBe(false);
  await addRole(adminDb, { uid: coachId, role: 'athlete', startingBelt: 'white' });
  expect(await canLogSession(coachId)).toBe(true);
});

test('an account whose deletion has begun can write nothing', async () => {
  const userRef = doc(getClient(athleteId), `users/${athleteId}`);
  const checkAccess = async () => [
    await canLogSession(athleteId),
    await isAllowed(updateDoc(userRef, { theme: 'dark', updatedAt: serverTimestamp() })),
    await canSaveNote(),
  ];
  expect(await checkAccess()).toEqual([true, true, true]);
  await adminDb.doc(`users/${athleteId}`).update({ isDeleting: true });
  await adminDb.doc(`users/${coachId}`).update({ isDeleting: true });
  expect(await checkAccess()).toEqual([false, false, false]);
});
