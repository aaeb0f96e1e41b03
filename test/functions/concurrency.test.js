import { Transaction } from 'firebase-admin/firestore';
import { deleteAccount } from '../../functions/accounts/deleteAccount.js';
import { shiftDate } from '../../functions/domain/dates.js';
import { ATHLETE_RECORD_TYPES } from '../../functions/domain/records/recordTypes.js';
import { runInsightSchedule } from '../../functions/insights/runInsightSchedule.js';
import { handleRecordWrite } from '../../functions/profiles/handleRecordWrite.js';
import { rebuildAthlete } from '../../functions/profiles/rebuildAthlete.js';
import { setStartingBelt } from '../../functions/profiles/setStartingBelt.js';
import { joinTeam, leaveTeam, NO_TEAM } from '../../functions/teams/membership.js';
import { expectFreshCount } from './support/derivedState';
import { buildCompetition, BUILDERS, buildInjury, buildSession } from './support/documents.mjs';
import { setUpInsightProject } from './support/insightFixtures';
import { observeMethod } from './support/observeReads.mjs';
import {
  listRecords,
  readProfile,
  seedTeam,
  writeAndTrigger,
  writeRecord,
} from './support/seeding.mjs';

// Without the queue of one process, each call behaves as if it ran on its own instance.
jest.mock('../../functions/shared/runSerially.js', () => ({ runSerially: (_, task) => task() }));

const TODAY = '2025-06-08';
const NOW = Date.parse(`${TODAY}T18:00Z`);
const { db, auth, seedAthlete, readInsight } = setUpInsightProject();
let athleteId;
let sessionPath;

beforeEach(async () => {
  ({ athleteId } = await seedAthlete());
  sessionPath = `sessions/${athleteId}`;
});

/** Returns a Firestore whose first batch runs `concurrentTask()` just before it commits. */
function createInterleavedDb(concurrentTask) {
  const firstBatch = db.batch();
  const commit = firstBatch.commit.bind(firstBatch);
  firstBatch.commit = () => concurrentTask().then(commit);
  const batches = [firstBatch];
  return Object.assign(Object.create(db), { batch: () => batches.shift() ?? db.batch() });
}

/** Returns the number of queries and aggregations that `task()` runs inside a transaction. */
async function countLockingQueries(task) {
  const reads = [];
  const undoObservation = observeMethod(Transaction.prototype, 'get', (read) => reads.push(read));
  await task().finally(undoObservation);
  return (await Promise.all(reads)).filter((snapshot) => snapshot.query).length;
}

describe('locks', () => {
  test('an aggregation inside a transaction counts as a locking query', async () => {
    const countSessions = (transaction) => transaction.get(db.collection('sessions').count());
    expect(await countLockingQueries(() => db.runTransaction(countSessions))).toBe(1);
  });

  test.each(ATHLETE_RECORD_TYPES)('the $name trigger runs no locking query', async (recordType) => {
    const path = `${recordType.collection}/${athleteId}`;
    const queryCount = await countLockingQueries(async () => {
      await writeAndTrigger(db, path, BUILDERS[recordType.collection](athleteId), NOW);
      await writeAndTrigger(db, path, null, NOW);
    });
    expect(queryCount).toBe(0);
  });

  test('the weekly run repairs and writes insights with no locking query', async () => {
    expect(await countLockingQueries(() => runInsightSchedule(db, NOW))).toBe(0);
    expect(await readProfile(db, athleteId)).toMatchObject({ beltPoints: 6 });
    expect(await readInsight(athleteId)).toMatchObject({ status: 'ready' });
  });
});

describe('between the reads and the commit', () => {
  beforeEach(() => rebuildAthlete(db, athleteId, NOW));

  async function triggerNewSession(concurrentTask) {
    const event = await writeRecord(db, sessionPath, buildSession(athleteId, { kind: 'gym' }));
    await handleRecordWrite(createInterleavedDb(concurrentTask), { ...event, now: NOW });
  }

  test('of a trigger, a delete of its session leaves the session uncounted', async () => {
    await triggerNewSession(() => writeAndTrigger(db, sessionPath, null, NOW));
    await expectFreshCount(db, athleteId, TODAY);
  });

  test('of a trigger, a change of starting belt is kept', async () => {
    await triggerNewSession(() => setStartingBelt(db, { athleteId, startingBelt: 'yellow' }));
    expect(await readProfile(db, athleteId)).toMatchObject({ belt: 'yellow', beltPoints: 112 });
  });

  test('of a trigger, an account deletion leaves no journey event', async () => {
    await triggerNewSession(() => deleteAccount(db, auth, athleteId));
    expect(await listRecords(db, 'journeyEvents', athleteId)).toEqual([]);
  });

  test('of a repair, a new injury is counted', async () => {
    const addInjury = () => writeAndTrigger(db, `injuries/${athleteId}`, buildInjury(athleteId));
    await writeRecord(db, sessionPath, buildSession(athleteId));
    await rebuildAthlete(createInterleavedDb(addInjury), athleteId, NOW);
    await expectFreshCount(db, athleteId, TODAY);
  });

  test("of a repair, leaving the team leaves no coach's name", async () => {
    const { coachId, code } = await seedTeam(db);
    await joinTeam(db, { athleteId, code });
    await db.doc(`users/${coachId}`).update({ displayName: 'Renamed' });
    const interleavedDb = createInterleavedDb(() => leaveTeam(db, { athleteId }));

    await rebuildAthlete(interleavedDb, athleteId, NOW);

    expect(await readProfile(db, athleteId)).toMatchObject(NO_TEAM);
  });

  test('of an insight rewrite, a delete of the late session leaves it uncounted', async () => {
    await runInsightSchedule(db, NOW);
    await writeAndTrigger(db, sessionPath, buildSession(athleteId), NOW);
    const interleavedDb = createInterleavedDb(() => writeAndTrigger(db, sessionPath, null, NOW));

    await runInsightSchedule(interleavedDb, NOW);

    expect(await readInsight(athleteId)).toMatchObject({ metrics: { sessions: 1 } });
  });
});

test('concurrent and duplicated events on separate instances give a fresh count', async () => {
  await rebuildAthlete(db, athleteId, NOW);
  const deliveries = [];

  async function writeVersions(path, versions) {
    for (const data of versions) {
      const event = { ...(await writeRecord(db, path, data)), now: NOW };
      deliveries.push(handleRecordWrite(db, event), handleRecordWrite(db, event));
    }
  }

  const sessionWrites = Array.from({ length: 4 }, (_, index) => {
    const localDate = shiftDate(TODAY, -index);
    const editedSession = buildSession(athleteId, { localDate, durationMin: 600 });
    const lastVersion = index % 2 === 0 ? editedSession : null;
    return writeVersions(`${sessionPath}-${index}`, [buildSession(athleteId), lastVersion]);
  });
  await Promise.all([
    ...sessionWrites,
    writeVersions(`competitions/${athleteId}`, [buildCompetition(athleteId, { placing: '1' })]),
    writeVersions(`injuries/${athleteId}`, [
      buildInjury(athleteId),
      buildInjury(athleteId, { status: 'healed' }),
    ]),
  ]);
  await Promise.all(deliveries);

  await expectFreshCount(db, athleteId, TODAY);
});
