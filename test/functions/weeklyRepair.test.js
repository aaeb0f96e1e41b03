// No trigger fires in this project, so a write without writeAndTrigger is a missed event.
import * as logger from 'firebase-functions/logger';
import { rebuildAthlete } from '../../functions/profiles/rebuildAthlete.js';
import { joinTeam } from '../../functions/teams/membership.js';
import { expectFreshCount } from './support/derivedState';
import {
  buildCheckIn,
  buildCoachNote,
  buildCompetition,
  BUILDERS,
  buildInjury,
  buildSession,
} from './support/documents.mjs';
import { setUpInsightProject } from './support/insightFixtures';
import {
  listRecords,
  readProfile,
  seedDocuments,
  seedTeam,
  writeAndTrigger,
  writeRecord,
} from './support/seeding.mjs';

jest.mock('firebase-functions/logger');

const TODAY = '2025-06-08';
const RUN_TIME = `${TODAY}T18:00Z`;
const NOW = Date.parse(RUN_TIME);
const { db, seedAthlete, runScheduleAt, readInsight } = setUpInsightProject();
let athleteId;

beforeEach(async () => {
  ({ athleteId } = await seedAthlete({ sessionDates: [] }));
  for (const [collection, buildRecord] of Object.entries(BUILDERS)) {
    await writeRecord(db, `${collection}/${athleteId}`, buildRecord(athleteId));
  }
  await rebuildAthlete(db, athleteId, NOW);
});

describe.each([
  ['sessions', { kind: 'gym', localDate: '2025-06-07', durationMin: 600 }],
  ['competitions', { date: '2025-05-01', placing: '1' }],
  ['competitions', { date: '2099-02-20', placing: null, wins: null, losses: null }],
  ['injuries', { status: 'healed' }],
])('in %s with %j, the weekly run repairs', (collection, fields) => {
  test.each([
    ['a missed create', '-new', fields],
    ['a missed edit', '', fields],
    ['a missed delete', '', null],
  ])('%s', async (_, idSuffix, overrides) => {
    const data = overrides && BUILDERS[collection](athleteId, overrides);
    await writeRecord(db, `${collection}/${athleteId}${idSuffix}`, data);
    await runScheduleAt(RUN_TIME);
    await expectFreshCount(db, athleteId, TODAY);
  });
});

describe('the weekly run repairs', () => {
  test('a missed check-in', async () => {
    const checkIn = buildCheckIn(athleteId, { date: TODAY, sleep: 1 });
    await writeRecord(db, `checkIns/${athleteId}_${TODAY}`, checkIn);
    await runScheduleAt(RUN_TIME);
    const { latestCheckIn } = await readProfile(db, athleteId);
    expect(latestCheckIn).toMatchObject({ date: TODAY, flag: 'watch' });
  });

  test("a missed change of the athlete's name", async () => {
    await db.doc(`users/${athleteId}`).update({ displayName: 'Renamed' });
    await runScheduleAt(RUN_TIME);
    expect(await readProfile(db, athleteId)).toMatchObject({ displayName: 'Renamed' });
  });

  test('a missed change of grade', async () => {
    await db.doc(`users/${athleteId}`).update({ grade: '1st dan' });
    await runScheduleAt(RUN_TIME);
    expect(await readProfile(db, athleteId)).toMatchObject({ grade: '1st dan' });
  });

  test("a missed change of the coach's name", async () => {
    const { coachId, code } = await seedTeam(db);
    await joinTeam(db, { athleteId, code });
    await db.doc(`users/${coachId}`).update({ displayName: 'Renamed' });
    await runScheduleAt(RUN_TIME);
    expect(await readProfile(db, athleteId)).toMatchObject({ coachName: 'Renamed' });
  });

  test('a missed move west, so the insight comes at 18:00 in the new zone', async () => {
    await db.doc(`users/${athleteId}`).update({ timeZone: 'America/Lima', utcOffsetMin: -300 });
    await runScheduleAt(RUN_TIME);
    expect(await readInsight(athleteId)).toBeNull();
    await runScheduleAt(`${TODAY}T23:00Z`);
    expect(await readInsight(athleteId)).toMatchObject({ status: 'ready' });
  });

  test.each([
    ['a missing', 'first_session_training', null],
    ['a stale', 'first_session_training', { date: '2020-01-01' }],
    ['a surplus', 'promotion_black', { type: 'promotion' }],
  ])('%s journey event, although the ledger is right', async (_, key, fields) => {
    await writeRecord(db, `journeyEvents/${athleteId}_${key}`, fields && { athleteId, ...fields });
    await runScheduleAt(RUN_TIME);
    await expectFreshCount(db, athleteId, TODAY);
  });

  test('the ledger, so a later trigger counts the missed injury', async () => {
    await writeRecord(db, `injuries/${athleteId}-missed`, buildInjury(athleteId));
    await runScheduleAt(RUN_TIME);
    await writeAndTrigger(db, `injuries/${athleteId}-later`, buildInjury(athleteId), NOW);
    expect(await readProfile(db, athleteId)).toMatchObject({ activeInjuryCount: 3 });
  });

  test('an athlete with no session', async () => {
    const { athleteId: idleAthleteId } = await seedAthlete({ sessionDates: [] });
    await seedDocuments(db, 'injuries', [buildInjury(idleAthleteId)]);
    await runScheduleAt(RUN_TIME);
    expect(await readProfile(db, idleAthleteId)).toMatchObject({ activeInjuryCount: 1 });
  });
});

test('the weekly run deletes only the notes of a deleted session, with tombstones', async () => {
  const [orphanedNoteId, noteId] = await seedDocuments(db, 'coachNotes', [
    buildCoachNote({ athleteId, coachId: 'coach', sessionId: 'deleted' }),
    buildCoachNote({ athleteId, coachId: 'coach', sessionId: athleteId }),
  ]);

  await runScheduleAt(RUN_TIME);

  expect(await listRecords(db, 'coachNotes', athleteId)).toMatchObject([{ id: noteId }]);
  expect(await listRecords(db, 'deletions', athleteId)).toMatchObject([
    { collection: 'coachNotes', recordId: orphanedNoteId },
  ]);
});

test('with no missed event, the weekly run rewrites neither profile nor journey', async () => {
  const readDocuments = () =>
    Promise.all([readProfile(db, athleteId), listRecords(db, 'journeyEvents', athleteId)]);
  await writeAndTrigger(db, `sessions/${athleteId}-new`, buildSession(athleteId), NOW);
  await writeAndTrigger(db, `competitions/${athleteId}-new`, buildCompetition(athleteId), NOW);
  const documents = await readDocuments();

  await runScheduleAt(RUN_TIME);

  expect(await readDocuments()).toEqual(documents);
});

describe('a failing repair', () => {
  beforeEach(async () => {
    // The repair fails to read a coach with an empty id.
    await db.doc(`athleteProfiles/${athleteId}`).update({ coachId: '' });
  });

  test('is logged with the athleteId', async () => {
    await runScheduleAt(RUN_TIME);
    const expectedMessage = `The weekly repair failed for athleteId ${athleteId}.`;
    expect(logger.error).toHaveBeenCalledWith(expectedMessage, expect.any(Error));
  });

  test("does not block the athlete's insight", async () => {
    await runScheduleAt(RUN_TIME);
    expect(await readInsight(athleteId)).toMatchObject({ status: 'ready' });
  });

  test("does not block another athlete's repair", async () => {
    const otherAthlete = await seedAthlete();
    await runScheduleAt(RUN_TIME);
    await expectFreshCount(db, otherAthlete.athleteId, TODAY);
  });
});
