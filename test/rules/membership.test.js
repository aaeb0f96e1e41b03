import { deleteDoc, doc, getDocFromServer, serverTimestamp, updateDoc } from 'firebase/firestore';
import { addRole } from '../../functions/accounts/addRole.js';
import { joinTeam, leaveTeam, removeMember } from '../../functions/teams/membership.js';
import { deleteTeam } from '../../functions/teams/teams.js';
import { buildCoachNote, buildSession } from '../functions/support/documents.mjs';
import { createId } from '../functions/support/project.mjs';
import { seedDocuments, seedMember, seedTeam, seedUser } from '../functions/support/seeding.mjs';
import {
  deleteRecord,
  isAllowed,
  saveDocument,
  SERVER_NOTE_TIMES,
  setUpRulesProject,
} from './support/rulesProject';

const { adminDb, getClient } = setUpRulesProject();
let coachId;
let teamId;
let athleteId;
let sessionId;
let notePath;

function canRead(uid, path) {
  return isAllowed(getDocFromServer(doc(getClient(uid), path)));
}

function canSaveNote(fields = {}, path = `coachNotes/${createId('note')}`) {
  const note = buildCoachNote({ sessionId, athleteId, coachId, ...SERVER_NOTE_TIMES, ...fields });
  return isAllowed(saveDocument(getClient(coachId), path, note));
}

function canEditNote(fields, uid = coachId) {
  const times = { writtenAt: serverTimestamp(), updatedAt: serverTimestamp() };
  const changes = { body: createId('edit'), ...times, ...fields };
  return isAllowed(updateDoc(doc(getClient(uid), notePath), changes));
}

function canWithdrawNote(uid = coachId) {
  const [collection, recordId] = notePath.split('/');
  return isAllowed(deleteRecord(getClient(uid), { athleteId, collection, recordId }));
}

function canLogSession(uid) {
  return isAllowed(saveDocument(getClient(uid), `sessions/${createId('new')}`, buildSession(uid)));
}

beforeEach(async () => {
  const team = await seedTeam(adminDb);
  ({ coachId, teamId } = team);
  athleteId = await seedMember(adminDb, team);
  [sessionId] = await seedDocuments(adminDb, 'sessions', [buildSession(athleteId)]);
  notePath = `coachNotes/${createId('note')}`;
  await adminDb.doc(notePath).set(buildCoachNote({ sessionId, athleteId, coachId }));
});

describe.each([
  ['leaveTeam', leaveTeam],
  ['removeMember', removeMember],
  ['deleteTeam', deleteTeam],
])('%s', (_, endMembership) => {
  test("revokes all of the coach's access at once", async () => {
    const checkAccess = async () => [
      await canRead(coachId, `athleteProfiles/${athleteId}`),
      await canRead(coachId, `sessions/${sessionId}`),
      await canRead(coachId, notePath),
      await canSaveNote(),
      await canEditNote(),
    ];
    expect(await checkAccess()).toEqual([true, true, true, true, true]);
    await endMembership(adminDb, { coachId, teamId, athleteId });
    expect(await checkAccess()).toEqual([false, false, false, false, false]);
    expect(await canWithdrawNote()).toBe(false);
  });

  test("leaves the coach's note readable by the athlete", async () => {
    await endMembership(adminDb, { coachId, teamId, athleteId });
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

  test("a later coach can neither edit nor withdraw an earlier coach's note", async () => {
    const laterTeam = await seedTeam(adminDb);
    await leaveTeam(adminDb, { athleteId });
    await joinTeam(adminDb, { athleteId, code: laterTeam.code });

    expect(await canEditNote({ coachId: laterTeam.coachId }, laterTeam.coachId)).toBe(false);
    expect(await canWithdrawNote(laterTeam.coachId)).toBe(false);
  });

  test.each([
    ['changes coachName', { coachName: 'Team doctor' }],
    ['changes createdAt', { createdAt: serverTimestamp() }],
    ['keeps writtenAt', { writtenAt: null }],
  ])('an edit that %s is refused', async (_, refusedFields) => {
    expect(await canEditNote(refusedFields)).toBe(false);
    expect(await canEditNote()).toBe(true);
  });

  test('a withdrawal needs a tombstone', async () => {
    expect(await isAllowed(deleteDoc(doc(getClient(coachId), notePath)))).toBe(false);
    expect(await canWithdrawNote()).toBe(true);
  });

  test("a withdrawn note's id cannot be used again", async () => {
    expect(await canWithdrawNote()).toBe(true);
    expect(await canSaveNote({}, notePath)).toBe(false);
  });

  test('a note on a session whose id has a dot is accepted', async () => {
    await adminDb.doc('sessions/anna.club-session-0').set(buildSession(athleteId));
    expect(await canSaveNote({ sessionId: 'anna.club-session-0' })).toBe(true);
  });

  test.each([
    ['a forged author', { coachId: 'other' }],
    ['a session that does not exist', { sessionId: 'absent' }],
    ['an unknown field', { isPinned: true }],
    ["another person's coachName", { coachName: 'Team doctor' }],
    ['a past createdAt', { createdAt: new Date('2001-01-01') }],
    ['a client-side writtenAt', { writtenAt: new Date() }],
    ['a null writtenAt', { writtenAt: null }],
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

  test('an edit cannot move a note to another session', async () => {
    const [otherSessionId] = await seedDocuments(adminDb, 'sessions', [buildSession(athleteId)]);

    expect(await canEditNote({ sessionId })).toBe(true);
    expect(await canEditNote({ sessionId: otherSessionId })).toBe(false);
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
