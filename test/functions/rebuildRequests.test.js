import { deleteAccount } from '../../functions/accounts/deleteAccount.js';
import { shiftDate, toDateAtOffset } from '../../functions/domain/dates.js';
import { runInsightSchedule } from '../../functions/insights/runInsightSchedule.js';
import { handleRecordWrite } from '../../functions/profiles/handleRecordWrite.js';
import * as rebuilding from '../../functions/profiles/rebuildAthlete.js';
import { handleRebuildRequestWrite } from '../../functions/profiles/rebuildRequests.js';
import { expectFreshCount } from './support/derivedState';
import { buildCoachNote, buildSession } from './support/documents.mjs';
import { countBilledReads } from './support/observeReads.mjs';
import { createId, openProject } from './support/project.mjs';
import {
  listRecords,
  readDocument,
  readProfile,
  seedDocuments,
  seedUser,
  writeAndTrigger,
  writeRecord,
} from './support/seeding.mjs';

const { db, auth, close } = openProject();
const now = Date.now();
const today = toDateAtOffset(now, 0);
let athleteId;

const readRequest = () => readDocument(db, `rebuildRequests/${athleteId}`);
const triggerRequest = (after) => handleRebuildRequestWrite(db, { athleteId, after, now });

async function writeRequest({ isDue }) {
  return (await writeRecord(db, `rebuildRequests/${athleteId}`, { isDue })).after;
}

async function finishUpload() {
  await triggerRequest(await writeRequest({ isDue: true }));
}

/** Writes one commit's sessions, which earn 1,080 points, and its request. Returns the ids. */
async function writeImportCommit() {
  const sessions = Array.from({ length: 18 }, (_, index) =>
    buildSession(athleteId, {
      importId: 'import-1',
      kind: index % 2 === 0 ? 'training' : 'gym',
      localDate: shiftDate(today, -3 * index),
      durationMin: 600,
    }),
  );
  const sessionIds = await seedDocuments(db, 'sessions', sessions);
  await writeRequest({ isDue: false });
  return sessionIds;
}

beforeEach(async () => {
  athleteId = await seedUser(db);
});
afterAll(close);

test('the create and the delete of an imported session read nothing', async () => {
  const path = `sessions/${createId('session')}`;
  const creation = await writeRecord(db, path, buildSession(athleteId, { importId: 'import-1' }));
  const deletion = await writeRecord(db, path, null);
  const handleEvents = () =>
    Promise.all([creation, deletion].map((event) => handleRecordWrite(db, { ...event, now })));
  expect(await countBilledReads(db, handleEvents)).toBe(0);
});

test('a request that is not due reads nothing', async () => {
  expect(await countBilledReads(db, () => triggerRequest({ isDue: false }))).toBe(0);
});

test('a due request settles the exact state, and is deleted', async () => {
  await writeImportCommit();
  await finishUpload();

  await expectFreshCount(db, athleteId, today);
  expect(await readProfile(db, athleteId)).toMatchObject({ beltPoints: 1080 });
  expect(await readRequest()).toBeNull();
});

test('a repeated event of a fulfilled request costs one read', async () => {
  await finishUpload();
  expect(await countBilledReads(db, () => triggerRequest({ isDue: true }))).toBe(1);
});

test('concurrent events of a request and of logged sessions settle the exact state', async () => {
  const logSession = () =>
    writeAndTrigger(db, `sessions/${createId('session')}`, buildSession(athleteId));
  await writeImportCommit();
  await logSession();
  await writeImportCommit();
  await Promise.all([logSession(), finishUpload(), triggerRequest({ isDue: true }), logSession()]);
  await expectFreshCount(db, athleteId, today);
});

test('a commit that arrives during the rebuild keeps its request', async () => {
  const { rebuildAthlete } = rebuilding;
  const spy = jest.spyOn(rebuilding, 'rebuildAthlete').mockImplementation(async (...args) => {
    spy.mockRestore();
    await rebuildAthlete(...args);
    await writeImportCommit();
  });
  await finishUpload();
  expect(await readRequest()).toMatchObject({ isDue: false });
});

test('the schedule settles an upload that stopped half way', async () => {
  await writeImportCommit();
  await runInsightSchedule(db, now);

  await expectFreshCount(db, athleteId, today);
  expect(await readRequest()).toBeNull();
});

test('the insights follow an import and its undo', async () => {
  const sessionIds = await writeImportCommit();
  await finishUpload();
  await runInsightSchedule(db, now);
  expect(await listRecords(db, 'insights', athleteId)).not.toEqual([]);

  await Promise.all(sessionIds.map((id) => db.doc(`sessions/${id}`).delete()));
  await finishUpload();
  await runInsightSchedule(db, now);
  expect(await listRecords(db, 'insights', athleteId)).toEqual([]);
});

test('deleting an imported session removes its points and its coach note', async () => {
  const sessionId = (await writeImportCommit()).at(-1);
  await finishUpload();
  await seedDocuments(db, 'coachNotes', [
    buildCoachNote({ sessionId, athleteId, coachId: 'coach' }),
  ]);
  await db.doc(`sessions/${sessionId}`).delete();
  await finishUpload();

  await expectFreshCount(db, athleteId, today);
  expect(await listRecords(db, 'coachNotes', athleteId)).toEqual([]);
});

test.each(['rebuildRequests', 'noteActivity'])(
  'account deletion empties %s',
  async (collection) => {
    await writeRecord(db, `${collection}/${athleteId}`, {});
    await deleteAccount(db, auth, athleteId);
    expect(await readDocument(db, `${collection}/${athleteId}`)).toBeNull();
  },
);
