import { MS_PER_MINUTE } from '../../functions/domain/dates.js';
import { getEndInstant } from '../../src/domain/sessionTime.js';
import { connectAdmin, runWithoutTriggers } from '../seed/admin.mjs';
import { ensureAuthUser, seedAccountDocuments } from '../seed/seedAccount.mjs';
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

function seedMembers(db, memberOptions, { team }) {
  return Promise.all(
    memberOptions.map((options) => seedAccountDocuments(db, { ...options, memberOf: team })),
  );
}

/** Writes the demo's documents, and returns its accounts. */
async function seedDemoDocuments(db) {
  const [coach, emptyAthlete] = await Promise.all([
    seedAccountDocuments(db, {
      uid: DEMO_LOGINS.coach.uid,
      displayName: 'Elena Marchetti',
      teamName: 'Riverside Judo Club',
    }),
    seedAccountDocuments(db, { uid: DEMO_LOGINS.empty.uid, displayName: 'Sam Taylor' }),
  ]);
  const seniorOptions = [buildDemoAthlete(), buildDualRoleAccount(), ...buildSeniorSquad()];
  const seniors = await seedMembers(db, seniorOptions, coach);
  const [athlete, juniorCoach] = seniors;
  const [juniors] = await Promise.all([
    seedMembers(db, buildJuniorSquad(), juniorCoach),
    seedCoachNotes(db, { coach, athlete }),
  ]);
  return [coach, emptyAthlete, ...seniors, ...juniors];
}

/** `runLoad(load)` must resolve as `load()` does, and only once the Auth emulator is ready. */
async function seedDemoOnce(runLoad) {
  const { auth, db, close } = connectAdmin();
  // Written last, so that an incomplete load is repeated at the next start.
  const markerRef = db.doc('devState/demoData');
  try {
    if ((await markerRef.get()).exists) return;
    const accounts = await runLoad(() => seedDemoDocuments(db));
    await Promise.all(accounts.map((account) => ensureAuthUser(auth, account)));
    await markerRef.set({ seededAt: new Date() });
  } finally {
    await close();
  }
}

/** Seeds the running emulators, unless they already hold the demo data. */
export function ensureDemoData() {
  return seedDemoOnce(runWithoutTriggers);
}

/**
 * Like ensureDemoData, while only Firestore has started. No trigger exists before `readyPromise`
 * resolves, so a load that ends first saves turning them off and reloading the functions.
 */
export function ensureDemoDataDuringStartup(readyPromise) {
  return seedDemoOnce(async (load) => {
    const loadPromise = load();
    const hasLoadEndedFirst = await Promise.race([
      loadPromise.then(() => true),
      readyPromise.then(() => false),
    ]);
    await readyPromise;
    return hasLoadEndedFirst ? loadPromise : runWithoutTriggers(() => loadPromise);
  });
}
