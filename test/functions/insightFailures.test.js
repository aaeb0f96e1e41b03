import * as logger from 'firebase-functions/logger';
import { readInsightRecords } from '../../functions/insights/insightRecords.js';
import { composeInsight } from '../../functions/insights/wording/composeInsight.js';
import { buildSession } from './support/documents.mjs';
import { setUpInsightProject, WEEK_START } from './support/insightFixtures';
import { writeAndTrigger } from './support/seeding.mjs';

jest.mock('firebase-functions/logger');
jest.mock('../../functions/insights/insightRecords.js', () => {
  const actual = jest.requireActual('../../functions/insights/insightRecords.js');
  return { ...actual, readInsightRecords: jest.fn(actual.readInsightRecords) };
});
jest.mock('../../functions/insights/wording/composeInsight.js');

const { db, seedAthlete, runScheduleAt, readInsight } = setUpInsightProject();
const failingAthleteIds = new Set();

composeInsight.mockImplementation((records) => {
  const isFailingAthlete = failingAthleteIds.has(records.sessions[0].athleteId);
  if (isFailingAthlete && records.weekStart === WEEK_START) throw new Error('Injected failure.');
  const actual = jest.requireActual('../../functions/insights/wording/composeInsight.js');
  return actual.composeInsight(records);
});

async function seedFailingAthlete(options) {
  const { athleteId } = await seedAthlete(options);
  failingAthleteIds.add(athleteId);
  return athleteId;
}

test('a failure stores an insight with status failed', async () => {
  const athleteId = await seedFailingAthlete();
  await runScheduleAt('2025-06-08T18:00Z');
  expect(await readInsight(athleteId)).toMatchObject({ status: 'failed', body: '', metrics: null });
});

test('a failure is logged with the athleteId', async () => {
  const athleteId = await seedFailingAthlete();
  await runScheduleAt('2025-06-08T18:00Z');
  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining(athleteId), expect.any(Error));
});

test('a failure is retried hourly, three times', async () => {
  const athleteId = await seedFailingAthlete();
  const attemptCounts = [];
  for (const time of ['18:00', '18:45', '19:00', '20:00', '21:00', '22:00', '23:00']) {
    await runScheduleAt(`2025-06-08T${time}Z`);
    attemptCounts.push((await readInsight(athleteId)).attemptCount);
  }
  expect(attemptCounts).toEqual([1, 1, 2, 3, 4, 4, 4]);
});

test('a retry that succeeds makes the insight ready', async () => {
  const athleteId = await seedFailingAthlete();
  await runScheduleAt('2025-06-08T18:00Z');
  failingAthleteIds.delete(athleteId);
  await runScheduleAt('2025-06-08T19:00Z');
  expect(await readInsight(athleteId)).toMatchObject({ status: 'ready', attemptCount: 2 });
});

test('a week that keeps failing does not block the next week', async () => {
  const athleteId = await seedFailingAthlete({ sessionDates: ['2025-06-02', '2025-06-09'] });
  for (const hour of [18, 19, 20, 21]) await runScheduleAt(`2025-06-08T${hour}:00Z`);
  await runScheduleAt('2025-06-15T18:00Z');
  expect(await readInsight(athleteId, '2025-06-09')).toMatchObject({ status: 'ready' });
});

test('a failed read of the log is retried an hour later', async () => {
  const { athleteId } = await seedAthlete();
  readInsightRecords.mockRejectedValueOnce(new Error('Injected failure.'));
  const statuses = [];
  for (const time of ['18:00', '18:45', '19:00']) {
    await runScheduleAt(`2025-06-08T${time}Z`);
    statuses.push((await readInsight(athleteId)).status);
  }
  expect(statuses).toEqual(['failed', 'failed', 'ready']);
});

test("one athlete's failure stops no other athlete", async () => {
  await seedFailingAthlete({ timeZone: 'Asia/Tokyo' });
  const { athleteId } = await seedAthlete();
  await runScheduleAt('2025-06-08T18:00Z');
  expect(await readInsight(athleteId)).toMatchObject({ status: 'ready' });
});

test('a failed rewrite keeps the earlier text', async () => {
  const { athleteId } = await seedAthlete();
  await runScheduleAt('2025-06-08T18:00Z');
  const { body } = await readInsight(athleteId);

  failingAthleteIds.add(athleteId);
  await writeAndTrigger(
    db,
    'sessions/late',
    buildSession(athleteId),
    Date.parse('2025-06-08T20:00Z'),
  );
  await runScheduleAt('2025-06-08T20:15Z');

  expect(await readInsight(athleteId)).toMatchObject({ status: 'failed', body });
});
