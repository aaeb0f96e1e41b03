// The deployed callables, called through the Functions emulator with real ID tokens.
import { PROJECT_ID } from '../../dev/emulatorConfig.js';
import { SCHEMAS } from '../../functions/callables/schemas.js';
import { closeClients, openClient, signUpClient } from './support/client.mjs';
import { openProject } from './support/project.mjs';
import {
  ACCOUNT_SETTINGS,
  readDocument,
  readProfile,
  seedMember,
  seedTeam,
  seedUser,
} from './support/seeding.mjs';

const WELL_FORMED_ARGUMENTS = {
  setUpAccount: ACCOUNT_SETTINGS,
  addRole: { role: 'coach', startingBelt: null },
  removeCoachRole: {},
  setStartingBelt: { startingBelt: 'green' },
  updateEmailStatus: {},
  deleteAccount: {},
  createTeam: { name: 'Juniors' },
  renameTeam: { teamId: 'team', name: 'Juniors' },
  regenerateTeamCode: { teamId: 'team' },
  deleteTeam: { teamId: 'team' },
  joinTeam: { code: 'ABC234' },
  leaveTeam: {},
  removeMember: { athleteId: 'athlete' },
};

const { db, close } = openProject(PROJECT_ID);
afterAll(() => Promise.all([closeClients(), close()]));

async function signUpAthlete() {
  const client = await signUpClient();
  await seedUser(db, { uid: client.uid });
  return client;
}

async function signUpCoach() {
  const client = await signUpClient();
  return { ...client, team: await seedTeam(db, { uid: client.uid }) };
}

describe('guards', () => {
  const callers = {};

  function callAs(callerName, name, overrides) {
    return callers[callerName].callFunction(name, { ...WELL_FORMED_ARGUMENTS[name], ...overrides });
  }

  beforeAll(async () => {
    callers.signedOut = openClient();
    callers.noAccount = await signUpClient();
    callers.athlete = await signUpAthlete();
    callers.coach = await signUpCoach();
  });

  describe.each(Object.keys(SCHEMAS))('%s', (name) => {
    test('refuses a signed-out caller', async () => {
      await expect(callAs('signedOut', name)).rejects.toMatchObject({
        code: 'functions/unauthenticated',
        details: { reason: 'signed-out' },
      });
    });

    test("refuses another user's uid as an argument", async () => {
      await expect(callAs('athlete', name, { uid: callers.coach.uid })).rejects.toMatchObject({
        code: 'functions/invalid-argument',
        message: expect.stringContaining('uid'),
      });
    });

    test('refuses data that is not an object', async () => {
      await expect(callers.athlete.callFunction(name, 'text')).rejects.toMatchObject({
        code: 'functions/invalid-argument',
      });
    });
  });

  test.each([
    ['setUpAccount', 'displayName', '   '],
    ['setUpAccount', 'displayName', '🥋'.repeat(61)],
    ['setUpAccount', 'displayName', '\u200b'],
    ['setUpAccount', 'isCoach', 'yes'],
    ['setUpAccount', 'isAthlete', false],
    ['setUpAccount', 'startingBelt', 'purple'],
    ['setUpAccount', 'timeZone', 1],
    ['setUpAccount', 'utcOffsetMin', 841],
    ['addRole', 'role', 'admin'],
    ['setStartingBelt', 'startingBelt', null],
    ['createTeam', 'name', 'J'],
    ['createTeam', 'name', '\u3164\u3164'],
    ['renameTeam', 'name', 'J'.repeat(41)],
    ['regenerateTeamCode', 'teamId', 'teams/nested'],
    ['joinTeam', 'code', 'ABC23'],
    ['joinTeam', 'code', 234567],
    ['removeMember', 'athleteId', ''],
    ['removeMember', 'athleteId', '..'],
    ['removeMember', 'athleteId', '__reserved__'],
  ])('%s refuses %s = %j and names the argument', async (name, field, value) => {
    await expect(callAs('coach', name, { [field]: value })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
      message: expect.stringContaining(field),
    });
  });

  test.each([
    ['addRole', 'noAccount', 'no-account'],
    ['createTeam', 'noAccount', 'no-account'],
    ['joinTeam', 'noAccount', 'no-account'],
    ['setStartingBelt', 'coach', 'not-an-athlete'],
    ['joinTeam', 'coach', 'not-an-athlete'],
    ['leaveTeam', 'coach', 'not-an-athlete'],
    ['removeCoachRole', 'coach', 'not-an-athlete'],
    ['deleteTeam', 'athlete', 'not-a-coach'],
    ['createTeam', 'athlete', 'not-a-coach'],
    ['renameTeam', 'athlete', 'not-a-coach'],
    ['regenerateTeamCode', 'athlete', 'not-a-coach'],
    ['removeMember', 'athlete', 'not-a-coach'],
  ])('%s refuses the caller %s with the reason %s', async (name, callerName, reason) => {
    await expect(callAs(callerName, name)).rejects.toMatchObject({ details: { reason } });
  });

  test.each(['renameTeam', 'regenerateTeamCode', 'deleteTeam'])(
    "%s refuses another team's coach",
    async (name) => {
      const { teamId } = await seedTeam(db);
      await expect(callAs('coach', name, { teamId })).rejects.toMatchObject({
        details: { reason: 'not-team-coach' },
      });
    },
  );

  test("removeMember refuses another team's coach", async () => {
    const athleteId = await seedMember(db, await seedTeam(db));
    await expect(callAs('coach', 'removeMember', { athleteId })).rejects.toMatchObject({
      details: { reason: 'not-a-member' },
    });
  });
});

describe('accounts', () => {
  test("setUpAccount stores the trimmed name and the Auth user's email", async () => {
    const { uid, email, callFunction } = await signUpClient();
    await callFunction('setUpAccount', { ...ACCOUNT_SETTINGS, displayName: ' 愛子 ' });
    expect(await readDocument(db, `users/${uid}`)).toMatchObject({ email, displayName: '愛子' });
  });

  test("addRole gives a coach a profile at the starting belt's floor", async () => {
    const { uid, callFunction } = await signUpCoach();
    await callFunction('addRole', { role: 'athlete', startingBelt: 'brown' });
    expect(await readProfile(db, uid)).toMatchObject({ belt: 'brown', beltPoints: 750 });
  });

  test('setStartingBelt moves the points to the new floor', async () => {
    const { uid, callFunction } = await signUpAthlete();
    await callFunction('setStartingBelt', { startingBelt: 'green' });
    expect(await readProfile(db, uid)).toMatchObject({ belt: 'green', beltPoints: 350 });
  });
});

describe('teams', () => {
  let coach;
  let athlete;
  const joinTeam = () => athlete.callFunction('joinTeam', { code: coach.team.code });

  beforeEach(async () => {
    [coach, athlete] = await Promise.all([signUpCoach(), signUpAthlete()]);
  });

  test("joinTeam accepts createTeam's code in lower case with a dash", async () => {
    const { teamId, code } = await coach.callFunction('createTeam', { name: 'Juniors' });
    const typedCode = `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase();
    const result = await athlete.callFunction('joinTeam', { code: typedCode });
    expect(result).toEqual({ teamId, teamName: 'Juniors', coachName: 'Sensei' });
  });

  test('removeMember accepts a uid with a dot', async () => {
    const athleteId = await seedMember(db, coach.team, { uid: `anna.${coach.uid}` });
    await coach.callFunction('removeMember', { athleteId });
    expect(await readProfile(db, athleteId)).toMatchObject({ teamId: null });
  });

  test('after regenerateTeamCode, the old code gets "Code not found"', async () => {
    await coach.callFunction('regenerateTeamCode', { teamId: coach.team.teamId });
    await expect(joinTeam()).rejects.toMatchObject({
      code: 'functions/not-found',
      message: expect.stringContaining('Code not found'),
      details: { reason: 'code-not-found' },
    });
  });

  test("renameTeam updates the members' profiles", async () => {
    await joinTeam();
    await coach.callFunction('renameTeam', { teamId: coach.team.teamId, name: 'Cadets' });
    expect(await readProfile(db, athlete.uid)).toMatchObject({ teamName: 'Cadets' });
  });

  test('leaveTeam detaches the caller', async () => {
    await joinTeam();
    await athlete.callFunction('leaveTeam');
    expect(await readProfile(db, athlete.uid)).toMatchObject({ teamId: null, coachId: null });
  });

  test('removeMember detaches the member', async () => {
    await joinTeam();
    await coach.callFunction('removeMember', { athleteId: athlete.uid });
    expect(await readProfile(db, athlete.uid)).toMatchObject({ teamId: null, coachId: null });
  });
});
