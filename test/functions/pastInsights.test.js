// An athlete with one session and one insight in each of 12 weeks, of which 4 are too old to rewrite.
import { listMondays } from '../../functions/domain/dates.js';
import { composeInsight } from '../../functions/insights/wording/composeInsight.js';
import { buildCompetition, buildInjury, buildSession } from './support/documents.mjs';
import { setUpInsightProject, WEEK_START } from './support/insightFixtures';
import { countBilledReads } from './support/observeReads.mjs';
import { listRecords, writeAndTrigger, writeRecord } from './support/seeding.mjs';

const WEEK_STARTS = listMondays(WEEK_START, 12);
const OLD_WEEK_COUNT = 4;
const LAST_OLD_INDEX = OLD_WEEK_COUNT - 1;
const FIRST_RECENT_INDEX = OLD_WEEK_COUNT;
const EDIT_TIME = '2025-06-10T09:00Z';
const NEXT_WEEKLY_RUN_TIME = '2025-06-15T18:00Z';

const { db, seedAthlete, runScheduleAt, writeAndRunSchedule, readInsight } = setUpInsightProject();
let athleteId;
let sessionIds;
let initialInsights;

const listInsights = () => listRecords(db, 'insights', athleteId);
const readInsightAt = (weekIndex) => readInsight(athleteId, WEEK_STARTS[weekIndex]);
const getSessionPath = (weekIndex) => `sessions/${sessionIds[weekIndex]}`;

function buildWeekSession(weekIndex, fields) {
  return buildSession(athleteId, { localDate: WEEK_STARTS[weekIndex], ...fields });
}

/** Null `fields` delete the session. */
function saveSession(weekIndex, fields) {
  const session = fields && buildWeekSession(weekIndex, fields);
  return writeAndRunSchedule(getSessionPath(weekIndex), session, EDIT_TIME);
}

async function expectRecentInsightsToMatchLog() {
  const sessions = await listRecords(db, 'sessions', athleteId);
  const injuries = await listRecords(db, 'injuries', athleteId);
  const expectedInsights = WEEK_STARTS.slice(OLD_WEEK_COUNT).map((weekStart) => ({
    ...composeInsight({ weekStart, sessions, injuries, checkIns: [], competitions: [] }),
    isOutdated: false,
  }));
  expect(initialInsights.slice(OLD_WEEK_COUNT)).not.toMatchObject(expectedInsights);
  expect((await listInsights()).slice(OLD_WEEK_COUNT)).toMatchObject(expectedInsights);
}

beforeEach(async () => {
  const options = { weekStart: WEEK_STARTS[0], sessionDates: WEEK_STARTS };
  ({ athleteId, sessionIds } = await seedAthlete(options));
  await runScheduleAt('2025-06-08T18:00Z');
  initialInsights = await listInsights();
});

test('one run writes all 12 weeks that are due', () => {
  expect(initialInsights.map(({ weekStart }) => weekStart)).toEqual(WEEK_STARTS);
});

describe("the last 8 weeks' insights", () => {
  test('follow a corrected duration in the earliest of them', async () => {
    await saveSession(FIRST_RECENT_INDEX, { durationMin: 600 });
    await expectRecentInsightsToMatchLog();
  });

  test('follow a correction in the week before them', async () => {
    await saveSession(LAST_OLD_INDEX, { durationMin: 600 });
    await expectRecentInsightsToMatchLog();
  });

  test('follow an injury that began before them', async () => {
    const fields = { onsetDate: WEEK_STARTS[0], status: 'healed', healedDate: WEEK_STARTS[6] };
    await writeAndRunSchedule(`injuries/${athleteId}`, buildInjury(athleteId, fields), EDIT_TIME);
    await expectRecentInsightsToMatchLog();
  });

  test('follow a correction whose event was missed, at the next weekly run', async () => {
    await writeRecord(db, getSessionPath(6), buildWeekSession(6, { durationMin: 600 }));
    await runScheduleAt(NEXT_WEEKLY_RUN_TIME);
    expect(await readInsightAt(6)).toMatchObject({ metrics: { minutes: 600 } });
  });

  test('are not rewritten for a change in a later week', async () => {
    await saveSession(10, { durationMin: 600 });
    expect((await listInsights()).slice(0, 10)).toEqual(initialInsights.slice(0, 10));
  });

  test('are not rewritten by a weekly run with no change', async () => {
    await runScheduleAt(NEXT_WEEKLY_RUN_TIME);
    expect(await listInsights()).toEqual(initialInsights);
  });
});

describe('an older insight', () => {
  test.each([
    ['a corrected duration', { durationMin: 600 }],
    ['the deletion of its only session', null],
    ['a move of its session to the current week', { localDate: '2025-06-09' }],
  ])('keeps its text and is outdated after %s', async (_, fields) => {
    await saveSession(LAST_OLD_INDEX, fields);
    expect(await readInsightAt(LAST_OLD_INDEX)).toEqual({
      ...initialInsights[LAST_OLD_INDEX],
      isOutdated: true,
      updatedAt: expect.any(Number),
    });
  });

  test('is outdated after a correction in the week that it compares itself with', async () => {
    await saveSession(1, { durationMin: 600 });
    expect(await readInsightAt(2)).toMatchObject({ isOutdated: true });
  });

  test('is outdated after a competition is added to its week', async () => {
    const competition = buildCompetition(athleteId, { date: WEEK_STARTS[1] });
    await writeAndRunSchedule(`competitions/${athleteId}`, competition, EDIT_TIME);
    expect(await readInsightAt(1)).toMatchObject({ isOutdated: true });
  });

  test('is outdated if a later week also changes before the run', async () => {
    const session = buildWeekSession(0, { rpe: 9 });
    await writeAndTrigger(db, getSessionPath(0), session, Date.parse(EDIT_TIME));
    await saveSession(10, { rpe: 9 });
    expect(await readInsightAt(0)).toMatchObject({ isOutdated: true });
  });

  test('is current again once the change is undone', async () => {
    await saveSession(1, { durationMin: 600 });
    await saveSession(1, {});
    expect((await listInsights()).filter(({ isOutdated }) => isOutdated)).toEqual([]);
  });

  test.each([
    ['notes', { notes: 'Good grips.' }],
    ['start time', { startedAt: new Date(`${WEEK_STARTS[1]}T00:30Z`) }],
  ])("is unchanged after an edit of only a session's %s", async (_, fields) => {
    await saveSession(1, fields);
    expect(await listInsights()).toEqual(initialInsights);
  });
});

test('an edit of only notes and writeIds makes no run due', async () => {
  const session = buildWeekSession(1, { notes: 'Good grips.', writeIds: ['a1'] });
  await writeAndTrigger(db, getSessionPath(1), session, Date.parse(EDIT_TIME));
  // The queries for rebuild requests and due athletes, and the two counts of profiles.
  expect(await countBilledReads(db, () => runScheduleAt(EDIT_TIME))).toBe(4);
});
