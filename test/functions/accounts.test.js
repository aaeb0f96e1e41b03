import { addRole } from '../../functions/accounts/addRole.js';
import { handleUserUpdate } from '../../functions/accounts/handleUserUpdate.js';
import { openProject } from './support/project.mjs';
import { readDocument, readProfile, seedMember, seedTeam, seedUser } from './support/seeding.mjs';

const { db, close } = openProject();
afterAll(close);

/** Updates a user document and returns the trigger event. */
async function updateUser(uid, fields) {
  const before = await readDocument(db, `users/${uid}`);
  await db.doc(`users/${uid}`).update(fields);
  return { uid, before, after: { ...before, ...fields } };
}

test("a new athlete's profile starts at the floor of the starting belt", async () => {
  const uid = await seedUser(db, { startingBelt: 'blue', utcOffsetMin: 540 });
  expect(await readProfile(db, uid)).toEqual({
    id: uid,
    userId: uid,
    displayName: 'Aiko',
    grade: '',
    utcOffsetMin: 540,
    startingBelt: 'blue',
    belt: 'blue',
    beltPoints: 500,
    beltTotals: { minutes: 0, competitions: 0, medals: 0 },
    teamId: null,
    teamName: null,
    coachId: null,
    coachName: null,
    joinedAt: null,
    loadByDate: {},
    lastSessionDate: null,
    activeInjuryCount: 0,
    latestCheckIn: null,
    previousCheckIn: null,
    injuries: [],
    competitions: [],
    version: 2,
    updatedAt: expect.any(Number),
  });
});

test('a coach who is not an athlete has no profile', async () => {
  const uid = await seedUser(db, { isAthlete: false, isCoach: true, startingBelt: null });
  expect(await readProfile(db, uid)).toBeNull();
});

test('a repeated set-up does not overwrite the account', async () => {
  const uid = await seedUser(db);
  const user = await readDocument(db, `users/${uid}`);
  await seedUser(db, { uid, displayName: 'Other', isCoach: true });
  expect(await readDocument(db, `users/${uid}`)).toEqual(user);
});

test('adding the coach role keeps the athlete role', async () => {
  const uid = await seedUser(db);
  await addRole(db, { uid, role: 'coach', startingBelt: null });
  expect(await readDocument(db, `users/${uid}`)).toMatchObject({ isAthlete: true, isCoach: true });
});

test('adding the athlete role again does not reset the profile', async () => {
  const uid = await seedUser(db, { startingBelt: 'blue' });
  await addRole(db, { uid, role: 'athlete', startingBelt: 'white' });
  expect(await readProfile(db, uid)).toMatchObject({ belt: 'blue' });
});

test("the profile follows the user's UTC offset", async () => {
  const uid = await seedUser(db);
  await handleUserUpdate(db, await updateUser(uid, { utcOffsetMin: 345 }));
  expect(await readProfile(db, uid)).toMatchObject({ utcOffsetMin: 345 });
});

test.each(['1st dan', ''])('the profile follows a grade that changes to %j', async (grade) => {
  const uid = await seedUser(db);
  await handleUserUpdate(db, await updateUser(uid, { grade: '1st kyu' }));
  await handleUserUpdate(db, await updateUser(uid, { grade }));
  expect(await readProfile(db, uid)).toMatchObject({ grade });
});

test('the profile keeps the latest name when rename events arrive in reverse order', async () => {
  const uid = await seedUser(db);
  const firstEvent = await updateUser(uid, { displayName: 'First' });
  await handleUserUpdate(db, await updateUser(uid, { displayName: 'Second' }));
  await handleUserUpdate(db, firstEvent);
  expect(await readProfile(db, uid)).toMatchObject({ displayName: 'Second' });
});

test("a member's profile follows the coach's name", async () => {
  const team = await seedTeam(db);
  const athleteId = await seedMember(db, team);
  await handleUserUpdate(db, await updateUser(team.coachId, { displayName: 'Renamed' }));
  expect(await readProfile(db, athleteId)).toMatchObject({ coachName: 'Renamed' });
});
