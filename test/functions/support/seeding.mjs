import { createAccount } from '../../../functions/accounts/createAccount.js';
import { SESSION_KINDS } from '../../../functions/domain/constants.js';
import { shiftDate } from '../../../functions/domain/dates.js';
import { handleRecordWrite } from '../../../functions/profiles/handleRecordWrite.js';
import { rebuildAthlete } from '../../../functions/profiles/rebuildAthlete.js';
import { addUpdatedAt, queryByAthlete, toRecord } from '../../../functions/shared/documents.js';
import { joinTeam } from '../../../functions/teams/membership.js';
import { createTeam } from '../../../functions/teams/teams.js';
import { buildSession } from './documents.mjs';
import { createId } from './project.mjs';

const BATCH_SIZE = 500;

export const ACCOUNT_SETTINGS = {
  displayName: 'Aiko',
  isAthlete: true,
  isCoach: false,
  startingBelt: 'white',
  timeZone: 'UTC',
  utcOffsetMin: 0,
};

/** Returns the uid of a new account, an athlete's by default. */
export async function seedUser(db, overrides = {}) {
  const { uid = createId('user') } = overrides;
  await createAccount(db, { uid, email: `${uid}@matside.test`, ...ACCOUNT_SETTINGS, ...overrides });
  return uid;
}

/** Returns { coachId, teamId, code } of a new coach's team. */
export async function seedTeam(db, coachOverrides = {}) {
  const coach = { displayName: 'Sensei', isAthlete: false, isCoach: true, ...coachOverrides };
  const coachId = await seedUser(db, coach);
  return { coachId, ...(await createTeam(db, { coachId, name: 'Seniors' })) };
}

/** Returns the uid of a new member of `team`. */
export async function seedMember(db, team, overrides = {}) {
  const athleteId = await seedUser(db, overrides);
  await joinTeam(db, { athleteId, code: team.code });
  return athleteId;
}

/** Writes `documents` under new ids, and returns the ids. */
export async function seedDocuments(db, collection, documents) {
  const entries = documents.map((data) => ({ ref: db.collection(collection).doc(), data }));
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    const batch = db.batch();
    for (const { ref, data } of entries.slice(start, start + BATCH_SIZE)) {
      batch.set(ref, addUpdatedAt(data));
    }
    await batch.commit();
  }
  return entries.map(({ ref }) => ref.id);
}

/** Seeds one 60-minute session a day up to `lastDate`. Returns the ids, oldest first. */
export async function seedHistory(db, athleteId, { sessionCount, lastDate }) {
  const sessions = Array.from({ length: sessionCount }, (_, index) =>
    buildSession(athleteId, {
      kind: SESSION_KINDS[index % SESSION_KINDS.length],
      localDate: shiftDate(lastDate, index + 1 - sessionCount),
    }),
  );
  const sessionIds = await seedDocuments(db, 'sessions', sessions);
  await rebuildAthlete(db, athleteId);
  return sessionIds;
}

/** Writes `data` at `path`, or deletes the document if `data` is null. Returns the trigger event. */
export async function writeRecord(db, path, data) {
  const ref = db.doc(path);
  const before = (await ref.get()).data();
  await (data ? ref.set(addUpdatedAt(data)) : ref.delete());
  const after = (await ref.get()).data();
  return { collection: ref.parent.id, recordId: ref.id, before, after };
}

/** Like writeRecord, then runs the trigger handler at the instant `now`. */
export async function writeAndTrigger(db, path, data, now = Date.now()) {
  await handleRecordWrite(db, { ...(await writeRecord(db, path, data)), now });
}

export async function readDocument(db, path) {
  const snapshot = await db.doc(path).get();
  return snapshot.exists ? toRecord(snapshot) : null;
}

export function readProfile(db, athleteId) {
  return readDocument(db, `athleteProfiles/${athleteId}`);
}

export async function listRecords(db, collection, athleteId) {
  const { docs } = await queryByAthlete(db, collection, athleteId).get();
  return docs.map(toRecord);
}
