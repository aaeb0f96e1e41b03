import { handleUserUpdate } from '../../functions/accounts/handleUserUpdate.js';
import { PAGE_SIZE } from '../../functions/insights/runInsightSchedule.js';
import { getUpcomingWeekStart } from '../../functions/insights/scheduleTimes.js';
import { setUpInsightProject, WEEK_START } from './support/insightFixtures';
import { listRecords } from './support/seeding.mjs';

const { projectId, db, seedAthlete, runScheduleAt, readInsight } = setUpInsightProject();

async function changeTimeZone(uid, timeZone) {
  await db.doc(`users/${uid}`).update({ timeZone });
  await handleUserUpdate(db, { uid, before: {}, after: { timeZone } });
}

test.each([
  ['Kathmandu', { timeZone: 'Asia/Kathmandu' }, '2025-06-08T12:15Z'],
  ['Kiritimati', { timeZone: 'Pacific/Kiritimati' }, '2025-06-08T04:00Z'],
  ['Pago Pago, on Monday in UTC', { timeZone: 'Pacific/Pago_Pago' }, '2025-06-09T05:00Z'],
  [
    'Berlin as the clocks go forward',
    { timeZone: 'Europe/Berlin', utcOffsetMin: 60, weekStart: '2025-03-24' },
    '2025-03-30T16:00Z',
  ],
  [
    'Berlin as the clocks go back',
    { timeZone: 'Europe/Berlin', utcOffsetMin: 120, weekStart: '2025-10-20' },
    '2025-10-26T17:00Z',
  ],
  ['an unknown zone', { timeZone: 'GMT+1', utcOffsetMin: 60 }, '2025-06-08T17:00Z'],
  ['a null zone', { timeZone: null, utcOffsetMin: -210 }, '2025-06-08T21:30Z'],
])('the insight is due at Sunday 18:00 in %s', async (_, settings, dueTime) => {
  const { athleteId } = await seedAthlete(settings);

  await runScheduleAt(new Date(Date.parse(dueTime) - 1).toISOString());
  expect(await listRecords(db, 'insights', athleteId)).toEqual([]);

  await runScheduleAt(dueTime);
  expect(await readInsight(athleteId, settings.weekStart)).toMatchObject({ status: 'ready' });
});

test('weeklyInsights writes the figures of the week that is due at its scheduleTime', async () => {
  const sessionDates = ['2025-06-01', '2025-06-02', '2025-06-08', '2025-06-09'];
  const { athleteId } = await seedAthlete({ sessionDates });
  // The entry point reads its project from the environment as it loads.
  process.env.FIREBASE_CONFIG = JSON.stringify({ projectId });
  const { weeklyInsights } = require('../../functions/index.js');

  await weeklyInsights.run({ scheduleTime: '2025-06-08T18:00:00Z' });

  expect(await readInsight(athleteId)).toEqual({
    id: `${athleteId}_${WEEK_START}`,
    athleteId,
    weekStart: WEEK_START,
    headline: expect.any(String),
    body: expect.stringContaining('720'),
    metrics: { minutes: 120, load: 720, sessions: 2, avgRpe: 6 },
    isOutdated: false,
    status: 'ready',
    attemptCount: 1,
    createdAt: expect.any(Number),
    updatedAt: expect.any(Number),
  });
});

test('a week with no session gets no insight, and the next week still does', async () => {
  const { athleteId } = await seedAthlete({ sessionDates: ['2025-06-09'] });
  await runScheduleAt('2025-06-08T18:00Z');
  await runScheduleAt('2025-06-15T18:00Z');
  expect(await listRecords(db, 'insights', athleteId)).toMatchObject([{ weekStart: '2025-06-09' }]);
});

test('after missed runs, the next run writes every week that was due', async () => {
  const { athleteId } = await seedAthlete({
    sessionDates: ['2025-06-02', '2025-06-09', '2025-06-16'],
  });
  await runScheduleAt('2025-06-17T09:00Z');
  expect(await listRecords(db, 'insights', athleteId)).toMatchObject([
    { weekStart: '2025-06-02' },
    { weekStart: '2025-06-09' },
  ]);
});

test('a repeated run changes nothing', async () => {
  const { athleteId } = await seedAthlete();
  await runScheduleAt('2025-06-08T18:00Z');
  const insight = await readInsight(athleteId);

  await runScheduleAt('2025-06-08T18:00Z');

  expect(await listRecords(db, 'insights', athleteId)).toEqual([insight]);
});

test('a run reaches the athletes after its first page', async () => {
  const athletes = await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => seedAthlete()));
  await runScheduleAt('2025-06-08T18:00Z');
  const insights = await Promise.all(athletes.map(({ athleteId }) => readInsight(athleteId)));
  expect(insights).not.toContain(null);
});

test('moving to a zone where 18:00 has passed makes the week due at once', async () => {
  const { athleteId } = await seedAthlete();
  await changeTimeZone(athleteId, 'Asia/Tokyo');
  await runScheduleAt('2025-06-08T12:00Z');
  expect(await readInsight(athleteId)).toMatchObject({ status: 'ready' });
});

test('moving west postpones the insight', async () => {
  const { athleteId } = await seedAthlete();
  await changeTimeZone(athleteId, 'America/Los_Angeles');
  await runScheduleAt('2025-06-08T18:00Z');
  expect(await readInsight(athleteId)).toBeNull();
});

test.each([
  ['2025-06-08T17:59Z', '2025-06-02'],
  ['2025-06-08T18:00Z', '2025-06-09'],
])('an athlete who signs up at %s is first due for the week of %s', (time, expectedWeekStart) => {
  const zoneSettings = { timeZone: 'UTC', utcOffsetMin: 0 };
  expect(getUpcomingWeekStart(zoneSettings, Date.parse(time))).toBe(expectedWeekStart);
});
