import { randomInt } from 'node:crypto';
import { deleteAccount } from '../../functions/accounts/deleteAccount.js';
import { removeCoachRole } from '../../functions/accounts/removeCoachRole.js';
import { TEAM_CODE_ALPHABET } from '../../functions/domain/constants.js';
import { MS_PER_MINUTE } from '../../functions/domain/dates.js';
import { MAX_TEAMS_PER_COACH } from '../../functions/domain/teams.js';
import { joinTeam, leaveTeam, NO_TEAM, removeMember } from '../../functions/teams/membership.js';
import {
  createTeam,
  deleteTeam,
  regenerateTeamCode,
  renameTeam,
} from '../../functions/teams/teams.js';
import { openProject } from './support/project.mjs';
import { readDocument, readProfile, seedMember, seedTeam, seedUser } from './support/seeding.mjs';

jest.mock('node:crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return { ...crypto, randomInt: jest.fn(crypto.randomInt) };
});

// No generated code contains a zero.
const UNKNOWN_CODE = '000000';
const NOW = Date.parse('2025-06-10T12:00Z');

const { db, auth, close } = openProject();
let team;
let athleteId;

/** Returns 'joined', or the reason for the refusal. */
async function attemptJoin(options) {
  try {
    await joinTeam(db, { athleteId, code: team.code, now: NOW, ...options });
    return 'joined';
  } catch (error) {
    if (!error.details?.reason) throw error;
    return error.details.reason;
  }
}

async function enterUnknownCodes(count) {
  for (let index = 0; index < count; index += 1) {
    expect(await attemptJoin({ code: UNKNOWN_CODE })).toBe('code-not-found');
  }
}

beforeEach(async () => {
  [team, athleteId] = await Promise.all([seedTeam(db), seedUser(db)]);
});
afterAll(close);

describe('codes', () => {
  test('a code has 6 characters from A–Z and 2–9', () => {
    expect(team.code).toMatch(/^[A-Z2-9]{6}$/);
  });

  test("a generated code that collides with another team's is generated again", async () => {
    for (const character of team.code) {
      randomInt.mockReturnValueOnce(TEAM_CODE_ALPHABET.indexOf(character));
    }
    randomInt.mockClear();
    const otherTeam = await seedTeam(db);

    expect(randomInt).toHaveBeenCalledTimes(2 * team.code.length);
    expect(otherTeam.code).not.toBe(team.code);
  });

  test('a regenerated code admits new members', async () => {
    const { code } = await regenerateTeamCode(db, team);
    expect(await attemptJoin({ code })).toBe('joined');
  });

  test('regenerating the code keeps the members', async () => {
    const memberId = await seedMember(db, team);
    await regenerateTeamCode(db, team);
    expect(await readProfile(db, memberId)).toMatchObject({ teamId: team.teamId });
  });
});

describe('joining', () => {
  test('stores the team and its coach on the profile', async () => {
    await attemptJoin();
    expect(await readProfile(db, athleteId)).toMatchObject({
      teamId: team.teamId,
      teamName: 'Seniors',
      coachId: team.coachId,
      coachName: 'Sensei',
      joinedAt: expect.any(Number),
    });
  });

  test('a member must leave one team before joining another', async () => {
    await attemptJoin({ code: (await seedTeam(db)).code });
    expect(await attemptJoin()).toBe('already-member');
    await leaveTeam(db, { athleteId });
    expect(await attemptJoin()).toBe('joined');
  });

  test('a repeated join succeeds and changes nothing', async () => {
    await attemptJoin();
    const profile = await readProfile(db, athleteId);
    expect(await attemptJoin()).toBe('joined');
    expect(await readProfile(db, athleteId)).toEqual(profile);
  });

  test('a coach may join their own team', async () => {
    const { coachId, code } = await seedTeam(db, { isAthlete: true });
    expect(await attemptJoin({ athleteId: coachId, code })).toBe('joined');
  });
});

test('a repeated removal succeeds', async () => {
  await attemptJoin();
  await removeMember(db, { coachId: team.coachId, athleteId });
  await expect(removeMember(db, { coachId: team.coachId, athleteId })).resolves.toBeUndefined();
});

describe('a coach at the limit on teams', () => {
  const addTeam = (name) => createTeam(db, { coachId: team.coachId, name, requestId: 'request' });

  beforeEach(async () => {
    for (let count = 2; count <= MAX_TEAMS_PER_COACH; count += 1) await addTeam(`Team ${count}`);
  });

  test('is refused another team', async () => {
    await expect(addTeam('Extra')).rejects.toMatchObject({ details: { reason: 'too-many-teams' } });
  });

  test('can repeat the creation of an existing team', async () => {
    const { teamId } = await addTeam('Team 2');
    expect(await readDocument(db, `teams/${teamId}`)).toMatchObject({ name: 'Team 2' });
  });
});

describe('the limit on unknown codes', () => {
  test('nine unknown codes do not block a valid one', async () => {
    await enterUnknownCodes(9);
    expect(await attemptJoin()).toBe('joined');
  });

  test('ten unknown codes block a valid one for an hour', async () => {
    await enterUnknownCodes(10);
    expect(await attemptJoin({ now: NOW + 59 * MS_PER_MINUTE })).toBe('too-many-attempts');
    expect(await attemptJoin({ now: NOW + 60 * MS_PER_MINUTE })).toBe('joined');
  });

  test('joining and leaving a team does not reset the count', async () => {
    await enterUnknownCodes(9);
    await attemptJoin();
    await leaveTeam(db, { athleteId });
    await enterUnknownCodes(1);
    expect(await attemptJoin()).toBe('too-many-attempts');
  });
});

describe('races', () => {
  test('a join that races a regenerate either succeeds or changes nothing', async () => {
    const [outcome] = await Promise.all([attemptJoin(), regenerateTeamCode(db, team)]);
    const { teamId } = await readProfile(db, athleteId);
    expect([
      { outcome: 'joined', teamId: team.teamId },
      { outcome: 'code-not-found', teamId: null },
    ]).toContainEqual({ outcome, teamId });
  });

  test("joins that race the team's deletion leave no one in it", async () => {
    const athleteIds = await Promise.all(Array.from({ length: 8 }, () => seedUser(db)));

    await Promise.all([
      ...athleteIds.map((id) => attemptJoin({ athleteId: id })),
      deleteAccount(db, auth, team.coachId),
    ]);

    const profiles = await Promise.all(athleteIds.map((id) => readProfile(db, id)));
    expect(profiles).toMatchObject(athleteIds.map(() => NO_TEAM));
  });

  test('a join that read the team just before its deletion is detached with it', async () => {
    let deletion;
    const runTransaction = db.runTransaction.bind(db);
    jest.spyOn(db, 'runTransaction').mockImplementationOnce((runJoin) =>
      runTransaction(async (transaction) => {
        const result = await runJoin(transaction);
        deletion ??= deleteAccount(db, auth, team.coachId);
        return result;
      }),
    );

    await attemptJoin();
    await deletion;

    expect(await readProfile(db, athleteId)).toMatchObject(NO_TEAM);
  });

  test("a code is unknown once the deletion of the coach's account has begun", async () => {
    await db.doc(`users/${team.coachId}`).update({ isDeleting: true });
    expect(await attemptJoin()).toBe('code-not-found');
  });
});

test('a repeated createTeam returns the first team', async () => {
  const request = { coachId: team.coachId, name: 'Juniors', requestId: 'request' };
  const firstResult = await createTeam(db, request);
  expect(await createTeam(db, request)).toEqual(firstResult);
});

describe('team names', () => {
  const NAME_TAKEN = { details: { reason: 'team-name-taken' } };

  test.each(['Seniors', 'SENIORS'])('a second team named %s is refused', async (name) => {
    await expect(createTeam(db, { ...team, name })).rejects.toMatchObject(NAME_TAKEN);
  });

  test("a rename to the name of the coach's other team is refused", async () => {
    await createTeam(db, { ...team, name: 'Juniors' });
    await expect(renameTeam(db, { ...team, name: 'juniors' })).rejects.toMatchObject(NAME_TAKEN);
  });

  test('a rename may change only the case', async () => {
    await renameTeam(db, { ...team, name: 'SENIORS' });
    expect(await readDocument(db, `teams/${team.teamId}`)).toMatchObject({ name: 'SENIORS' });
  });
});

describe('deleteTeam', () => {
  test('deletes the team and its code', async () => {
    await deleteTeam(db, team);
    expect(await readDocument(db, `teams/${team.teamId}`)).toBeNull();
    expect(await attemptJoin()).toBe('code-not-found');
  });

  test("keeps the members of the coach's other team", async () => {
    const otherTeam = await createTeam(db, { ...team, name: 'Juniors' });
    const memberId = await seedMember(db, otherTeam);
    await deleteTeam(db, team);
    expect(await readProfile(db, memberId)).toMatchObject({ teamId: otherTeam.teamId });
  });

  test('can be repeated', async () => {
    await deleteTeam(db, team);
    await expect(deleteTeam(db, team)).resolves.toBeUndefined();
  });
});

describe("a profile's removal", () => {
  beforeEach(() => attemptJoin());

  test.each([
    ['removed', () => removeMember(db, { ...team, athleteId })],
    ['team-deleted', () => deleteTeam(db, team)],
    ['coach-deleted', () => deleteAccount(db, auth, team.coachId)],
  ])('has the reason %s', async (reason, endMembership) => {
    await endMembership();
    expect(await readProfile(db, athleteId)).toMatchObject({
      ...NO_TEAM,
      removal: { id: expect.any(String), reason, teamName: 'Seniors' },
    });
  });

  test('is null after leaving by choice, even if the coach then removes the athlete', async () => {
    await leaveTeam(db, { athleteId });
    await removeMember(db, { ...team, athleteId });
    expect(await readProfile(db, athleteId)).toMatchObject({ removal: null });
  });

  test('is cleared by the next join', async () => {
    await removeMember(db, { ...team, athleteId });
    await attemptJoin();
    expect(await readProfile(db, athleteId)).toMatchObject({ removal: null });
  });

  test('is null for a coach who deletes a team that they train in', async () => {
    const ownTeam = await seedTeam(db, { isAthlete: true });
    await joinTeam(db, { athleteId: ownTeam.coachId, code: ownTeam.code });
    await deleteTeam(db, ownTeam);
    expect(await readProfile(db, ownTeam.coachId)).toMatchObject({ ...NO_TEAM, removal: null });
  });
});

describe('removeCoachRole', () => {
  beforeEach(async () => {
    team = await seedTeam(db, { isAthlete: true });
  });

  test('refuses a coach who has a team', async () => {
    await expect(removeCoachRole(db, team.coachId)).rejects.toMatchObject({
      details: { reason: 'has-teams' },
    });
  });

  test('drops the role of a coach with no team, also when repeated', async () => {
    await deleteTeam(db, team);
    await removeCoachRole(db, team.coachId);
    await removeCoachRole(db, team.coachId);
    expect(await readDocument(db, `users/${team.coachId}`)).toMatchObject({ isCoach: false });
  });
});
