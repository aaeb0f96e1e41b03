import { createAccount } from '../../functions/accounts/createAccount.js';
import { createStart } from '../../src/domain/sessionTime.js';
import { rebuildAthlete } from '../../functions/profiles/rebuildAthlete.js';
import { joinTeam } from '../../functions/teams/membership.js';
import { createTeam } from '../../functions/teams/teams.js';
import { createLogin } from '../demo/logins.mjs';
import { seedInsight } from './seedInsight.mjs';
import { seedRecords } from './seedRecords.mjs';

export async function ensureAuthUser(auth, { uid, email, password, displayName }) {
  const { users } = await auth.getUsers([{ uid }]);
  if (users.length > 0) return;
  await auth.createUser({ uid, email, password, displayName, emailVerified: true });
}

async function ensureTeam(db, { coachId, name }) {
  const { docs } = await db.collection('teams').where('coachId', '==', coachId).limit(1).get();
  if (docs.length === 0) return { name, ...(await createTeam(db, { coachId, name })) };
  return { name: docs[0].get('name'), teamId: docs[0].id, code: docs[0].get('code') };
}

async function ensureMembership(db, { athleteId, code }) {
  const profile = await db.collection('athleteProfiles').doc(athleteId).get();
  if (profile.get('teamId') === null) await joinTeam(db, { athleteId, code });
}

/**
 * Writes an account's documents through the server's own modules. Safe to repeat for a `uid`.
 * - `teamName` makes a coach who owns that team; `memberOf` is the `team` of a seeded coach.
 * - `sessions`, `injuries`, `competitions` and `checkIns` are partial records: see records.mjs.
 * - `insightWeeks` lists the Mondays to write an insight for.
 * Returns { uid, email, password, displayName, team } and the complete records by collection.
 */
export async function seedAccountDocuments(db, options) {
  const {
    uid,
    displayName,
    teamName,
    memberOf,
    isCoach = teamName !== undefined,
    isAthlete = !isCoach,
    startingBelt = isAthlete ? 'white' : null,
    theme,
    focusTargets,
    sports,
    units,
    grade,
    timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    utcOffsetMin = createStart(Date.now()).utcOffsetMin,
    insightWeeks = [],
  } = options;
  const user = { ...createLogin(uid), displayName };

  await createAccount(db, {
    uid,
    email: user.email,
    isEmailVerified: true,
    displayName,
    isAthlete,
    isCoach,
    startingBelt,
    timeZone,
    utcOffsetMin,
  });
  const userRef = db.collection('users').doc(uid);
  for (const [setting, value] of Object.entries({ theme, focusTargets, sports, units, grade })) {
    if (value) await userRef.update({ [setting]: value });
  }

  const team = teamName ? await ensureTeam(db, { coachId: uid, name: teamName }) : null;
  if (memberOf) await ensureMembership(db, { athleteId: uid, code: memberOf.code });

  const recordsByCollection = await seedRecords(db, uid, options);
  if (isAthlete) await rebuildAthlete(db, uid);
  for (const weekStart of insightWeeks) await seedInsight(db, { athleteId: uid, weekStart });

  return { ...user, team, ...recordsByCollection };
}

/** Like seedAccountDocuments, and also creates the account's sign-in. */
export async function seedAccount({ auth, db }, options) {
  const account = await seedAccountDocuments(db, options);
  await ensureAuthUser(auth, account);
  return account;
}
