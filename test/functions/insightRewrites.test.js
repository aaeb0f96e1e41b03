import { handleUserUpdate } from '../../functions/accounts/handleUserUpdate.js';
import { listMondays, shiftDate } from '../../functions/domain/dates.js';
import { composeInsight } from '../../functions/insights/wording/composeInsight.js';
import { buildCompetition, buildSession } from './support/documents.mjs';
import { setUpInsightProject, WEEK_START } from './support/insightFixtures';
import { createId } from './support/project.mjs';
import { listRecords, writeAndTrigger } from './support/seeding.mjs';

const { db, seedAthlete, runScheduleAt, writeAndRunSchedule, readInsight } = setUpInsightProject();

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

test('of 10 weeks that sync late, one run writes the last 8', async () => {
  const { athleteId } = await seedAthleteAfterSundayRun({ sessionDates: [] });
  const weekStarts = listMondays(WEEK_START, 10);
  for (const localDate of weekStarts) {
    const session = buildSession(athleteId, { localDate });
    await writeAndTrigger(db, `sessions/${localDate}`, session, Date.parse('2025-06-10T08:55Z'));
  }

  await runScheduleAt('2025-06-10T09:00Z');

  const insights = await listRecords(db, 'insights', athleteId);
  expect(insights.map(({ weekStart }) => weekStart)).toEqual(weekStarts.slice(-8));
});

test('a change of time zone keeps a pending rewrite', async () => {
  const { athleteId } = await seedAthleteAfterSundayRun();
  const session = buildSession(athleteId);
  await writeAndTrigger(db, 'sessions/late', session, Date.parse('2025-06-08T19:55Z'));
  const after = { timeZone: 'America/Los_Angeles' };
  await db.doc(`users/${athleteId}`).update(after);
  await handleUserUpdate(db, { uid: athleteId, before: {}, after });

  await runScheduleAt('2025-06-08T20:00Z');

  expect(await readInsight(athleteId)).toMatchObject({ metrics: { sessions: 2 } });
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
