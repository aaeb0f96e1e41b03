import { shiftDate } from '../../functions/domain/dates.js';
import { composeInsight } from '../../functions/insights/wording/composeInsight.js';
import { buildCompetition, buildSession } from './support/documents.mjs';
import { setUpInsightProject, WEEK_START } from './support/insightFixtures';
import { createId } from './support/project.mjs';
import { listRecords, writeAndTrigger } from './support/seeding.mjs';

const { db, seedAthlete, runScheduleAt, readInsight } = setUpInsightProject();

/** Writes a record at `time`, then runs its trigger and the schedule. */
async function writeAndRunSchedule(path, data, time) {
  await writeAndTrigger(db, path, data, Date.parse(time));
  await runScheduleAt(time);
}

function logSession(athleteId, localDate, time) {
  const session = buildSession(athleteId, { localDate });
  return writeAndRunSchedule(`sessions/${createId('session')}`, session, time);
}

async function seedAthleteAfterSundayRun(options) {
  const athlete = await seedAthlete(options);
  await runScheduleAt('2025-06-08T18:00Z');
  return athlete;
}

test.each([
  ['a Sunday 20:00 session', '2025-06-08', '2025-06-08T21:00Z'],
  ["Friday's session, entered on Tuesday,", '2025-06-06', '2025-06-10T09:00Z'],
])("%s rewrites the week's insight", async (_, localDate, time) => {
  const { athleteId } = await seedAthleteAfterSundayRun();
  const { createdAt } = await readInsight(athleteId);

  await logSession(athleteId, localDate, time);

  expect(await listRecords(db, 'insights', athleteId)).toMatchObject([
    { weekStart: WEEK_START, metrics: { sessions: 2, load: 720 }, createdAt },
  ]);
});

test('a Sunday 20:00 session creates the insight of a week that was empty at 18:00', async () => {
  const { athleteId } = await seedAthleteAfterSundayRun({ sessionDates: [] });
  await logSession(athleteId, '2025-06-08', '2025-06-08T21:00Z');
  expect(await readInsight(athleteId)).toMatchObject({ metrics: { sessions: 1 } });
});

test('several late entries before one run create no insight for an older week', async () => {
  const { athleteId } = await seedAthleteAfterSundayRun();
  const session = buildSession(athleteId, { localDate: '2025-05-27' });
  await writeAndTrigger(db, 'sessions/older', session, Date.parse('2025-06-10T08:55Z'));
  await logSession(athleteId, '2025-05-28', '2025-06-10T09:00Z');
  expect(await listRecords(db, 'insights', athleteId)).toMatchObject([{ weekStart: WEEK_START }]);
});

test('a late competition entry rewrites the insight', async () => {
  const { athleteId } = await seedAthleteAfterSundayRun();
  const competition = buildCompetition(athleteId, { name: 'Harbour Cup', date: '2025-06-07' });
  await writeAndRunSchedule('competitions/late', competition, '2025-06-10T09:00Z');
  expect((await readInsight(athleteId)).body).toContain('Harbour Cup');
});

test("a session of the new week leaves last week's insight unchanged", async () => {
  const { athleteId } = await seedAthleteAfterSundayRun();
  const insight = await readInsight(athleteId);
  await logSession(athleteId, '2025-06-09', '2025-06-09T20:00Z');
  expect(await listRecords(db, 'insights', athleteId)).toEqual([insight]);
});

test("deleting the week's last session deletes its insight, with a tombstone", async () => {
  const { athleteId, sessionIds } = await seedAthleteAfterSundayRun();

  await writeAndRunSchedule(`sessions/${sessionIds[0]}`, null, '2025-06-10T09:00Z');

  expect(await readInsight(athleteId)).toBeNull();
  expect(await listRecords(db, 'deletions', athleteId)).toMatchObject([
    { collection: 'insights', recordId: `${athleteId}_${WEEK_START}` },
  ]);
});

test('the bounded history that the server reads gives the text of the whole history', async () => {
  const sessionDates = Array.from({ length: 40 }, (_, index) =>
    shiftDate('2025-06-08', -3 * index),
  );
  const { athleteId } = await seedAthleteAfterSundayRun({ sessionDates });
  const sessions = await listRecords(db, 'sessions', athleteId);
  const records = { sessions, checkIns: [], injuries: [], competitions: [] };

  expect(await readInsight(athleteId)).toMatchObject(
    composeInsight({ weekStart: WEEK_START, ...records }),
  );
});
