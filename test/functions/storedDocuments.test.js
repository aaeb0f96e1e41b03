// The triggers and the schedule on the documents that release 1.0.0 stored.
import { handleUserUpdate } from '../../functions/accounts/handleUserUpdate.js';
import { PROFILE_VERSION } from '../../functions/domain/profile.js';
import { VERSION_1_DOCUMENTS } from '../support/firestoreSample';
import { expectFreshCount } from './support/derivedState';
import { buildSession } from './support/documents.mjs';
import { setUpInsightProject } from './support/insightFixtures';
import { listRecords, readProfile, writeAndTrigger } from './support/seeding.mjs';

const UID = 'aiko';
const SAMPLE_WEEK_START = '2025-03-03';
const TODAY = '2025-03-10';
const NOW = Date.parse(`${TODAY}T20:00Z`);
const FIRST_RUN_TIME = '2025-03-16T18:00Z';
const LATE_RUN_TIME = '2025-06-08T18:00Z';

const { db, runScheduleAt, readInsight } = setUpInsightProject();

beforeEach(async () => {
  await Promise.all((await db.listCollections()).map((ref) => db.recursiveDelete(ref)));
  const batch = db.batch();
  for (const [path, document] of Object.entries(VERSION_1_DOCUMENTS))
    batch.set(db.doc(path), document);
  await batch.commit();
});

test.each([
  ['sessions/session', { durationMin: 600, load: 3600 }],
  ['competitions/competition', { placing: '5' }],
  ['injuries/injury', { status: 'healed', healedDate: TODAY }],
])('an edit of %s gives a fresh count', async (path, fields) => {
  await writeAndTrigger(
    db,
    path,
    { ...VERSION_1_DOCUMENTS[path], ...fields, writeIds: ['a1'] },
    NOW,
  );
  await expectFreshCount(db, UID, TODAY);
});

test('an edited check-in reaches the profile without its writeIds', async () => {
  const path = 'checkIns/aiko_2025-03-04';
  await writeAndTrigger(
    db,
    path,
    { ...VERSION_1_DOCUMENTS[path], sleep: 1, writeIds: ['a1'] },
    NOW,
  );
  const { latestCheckIn } = await readProfile(db, UID);
  expect(latestCheckIn).toMatchObject({ sleep: 1, flag: 'watch' });
  expect(latestCheckIn).not.toHaveProperty('writeIds');
});

test("a new name reaches the profile as the athlete's and the coach's", async () => {
  const before = VERSION_1_DOCUMENTS[`users/${UID}`];
  const after = { ...before, displayName: 'Renamed', focusTargets: { mobility: null } };
  await db.doc(`users/${UID}`).set(after);

  await handleUserUpdate(db, { uid: UID, before, after });

  const profile = await readProfile(db, UID);
  expect(profile).toMatchObject({ displayName: 'Renamed', coachName: 'Renamed' });
});

test('a record write does not mark the profile as current', async () => {
  await writeAndTrigger(db, 'sessions/new', buildSession(UID, { localDate: TODAY }), NOW);
  expect(await readProfile(db, UID)).not.toHaveProperty('version');
});

test('a midweek run of the schedule rebuilds the profile', async () => {
  const { localDate, load } = VERSION_1_DOCUMENTS['sessions/session'];
  await db.doc(`athleteProfiles/${UID}`).update({ loadByDate: {} });
  await runScheduleAt('2025-03-05T09:00Z');
  expect(await readProfile(db, UID)).toMatchObject({
    version: PROFILE_VERSION,
    loadByDate: { [localDate]: load },
    injuries: [{ id: 'injury' }],
  });
});

describe('the first weekly run', () => {
  test("writes the new week's insight", async () => {
    await writeAndTrigger(db, 'sessions/new', buildSession(UID, { localDate: TODAY }), NOW);
    await runScheduleAt(FIRST_RUN_TIME);
    const insight = await readInsight(UID, TODAY);
    expect(insight).toMatchObject({ status: 'ready', metrics: { load: 360 } });
  });

  test('rewrites a recent insight in the current wording', async () => {
    const { createdAt, metrics } = await readInsight(UID, SAMPLE_WEEK_START);
    await runScheduleAt(FIRST_RUN_TIME);
    expect(await readInsight(UID, SAMPLE_WEEK_START)).toMatchObject({
      headline: expect.any(String),
      status: 'ready',
      metrics,
      createdAt,
    });
  });

  test('leaves the journey unchanged', async () => {
    const events = await listRecords(db, 'journeyEvents', UID);
    await runScheduleAt(FIRST_RUN_TIME);
    expect(await listRecords(db, 'journeyEvents', UID)).toEqual(events);
  });

  test('leaves an older insight unchanged if its figures match the log', async () => {
    const insight = await readInsight(UID, SAMPLE_WEEK_START);
    await runScheduleAt(LATE_RUN_TIME);
    expect(await readInsight(UID, SAMPLE_WEEK_START)).toEqual(insight);
  });

  test('flags an older insight whose session was corrected before the upgrade', async () => {
    await db.doc('sessions/session').update({ durationMin: 90, load: 540 });
    await runScheduleAt(LATE_RUN_TIME);
    expect(await readInsight(UID, SAMPLE_WEEK_START)).toMatchObject({ isOutdated: true });
  });
});
