import { MS_PER_MINUTE } from '../../functions/domain/dates.js';
import { getEndInstant } from '../../src/domain/sessionTime.js';
import { connectAdmin, runWithoutTriggers } from '../seed/admin.mjs';
import { seedAccount } from '../seed/seedAccount.mjs';
import { seedCoachNote } from '../seed/seedRecords.mjs';
import { buildDemoAthlete } from './athlete.mjs';
import { DEMO_LOGINS } from './logins.mjs';
import { buildDualRoleAccount, buildJuniorSquad, buildSeniorSquad } from './squads.mjs';

const NOTE_DELAY_MS = 45 * MS_PER_MINUTE;
// For the demo athlete's latest training sessions, newest first.
const COACH_NOTES = [
  'Keep that finger taped, and go light on grip fighting this week.',
  'Much better tempo. Attack as soon as you have the sleeve: you wait a beat too long.',
  'Your head drops when you tire. Chest up, and let your hips do the work.',
];

async function seedCoachNotes(db, { coach, athlete }) {
  const sessions = athlete.sessions.filter(({ kind }) => kind === 'training').reverse();
  for (const [index, body] of COACH_NOTES.entries()) {
    const session = sessions[index];
    await seedCoachNote(db, {
      coach,
      session,
      body,
      createdAt: getEndInstant(session) + NOTE_DELAY_MS,
      isUnread: index === 0,
    });
  }
}

async function seedDemoAccounts(admin) {
  const seedMember = (options, { team }) => seedAccount(admin, { ...options, memberOf: team });

  const coach = await seedAccount(admin, {
    uid: DEMO_LOGINS.coach.uid,
    displayName: 'Elena Marchetti',
    teamName: 'Riverside Judo Club',
  });
  const athlete = await seedMember(buildDemoAthlete(), coach);
  await seedCoachNotes(admin.db, { coach, athlete });
  for (const options of buildSeniorSquad()) await seedMember(options, coach);

  const juniorCoach = await seedMember(buildDualRoleAccount(), coach);
  for (const options of buildJuniorSquad()) await seedMember(options, juniorCoach);

  await seedAccount(admin, { uid: DEMO_LOGINS.empty.uid, displayName: 'Sam Taylor' });
}

/** Seeds the running emulators, unless they already hold the demo data. */
export async function ensureDemoData() {
  const admin = connectAdmin();
  // Written last, so that an incomplete load is repeated at the next start.
  const markerRef = admin.db.doc('devState/demoData');
  try {
    if ((await markerRef.get()).exists) return;
    await runWithoutTriggers(() => seedDemoAccounts(admin));
    await markerRef.set({ seededAt: new Date() });
  } finally {
    await admin.close();
  }
}
