import { getMonday, shiftDate, toDateAtOffset } from '../../functions/domain/dates.js';
import { compareWithUsualWeek, sumLoadByDate, summarizeWeek } from '../../functions/domain/load.js';
import { findLastComparedDate } from '../../functions/domain/weekComparison.js';
import { rebuildAthlete } from '../../functions/profiles/rebuildAthlete.js';
import { MAX_SUMMARY_COUNT } from '../../functions/profiles/recordSummaries.js';
import { buildSquadRow } from '../../src/domain/squad.js';
import { summarizeAthleteWeek } from '../../src/domain/squadWeek.js';
import {
  buildCheckIn,
  buildCompetition,
  buildInjury,
  buildSession,
  NO_RESULT,
} from './support/documents.mjs';
import { createId, openProject } from './support/project.mjs';
import { readProfile, seedDocuments, seedUser, writeAndTrigger } from './support/seeding.mjs';

// At this instant it is Sunday at UTC−12, Monday at UTC and Tuesday at UTC+14.
const TODAY = '2025-06-09';
const NOW = Date.parse(`${TODAY}T11:00Z`);

const { db, close } = openProject();
let athleteId;

beforeEach(async () => {
  athleteId = await seedUser(db);
});
afterAll(close);

function listDates(count, direction) {
  return Array.from({ length: count }, (_, index) => shiftDate(TODAY, direction * (index + 1)));
}

async function rebuildAndReadProfile(collection, documents) {
  await seedDocuments(db, collection, documents);
  await rebuildAthlete(db, athleteId, NOW);
  return readProfile(db, athleteId);
}

function buildDailySessions() {
  return listDates(60, -1).map((localDate, index) =>
    buildSession(athleteId, { localDate, durationMin: 30 + index }),
  );
}

describe.each([-720, 0, 840])(
  'at UTC offset %d, the coach sees the athlete’s own',
  (utcOffsetMin) => {
    const today = toDateAtOffset(NOW, utcOffsetMin);
    let sessions;
    let row;

    beforeEach(async () => {
      sessions = buildDailySessions();
      row = buildSquadRow(
        { ...(await rebuildAndReadProfile('sessions', sessions)), utcOffsetMin },
        NOW,
      );
    });

    test('last 7 days', () => {
      const lastDate = findLastComparedDate(sessions, getMonday(today), today);
      const { load, ratio } = compareWithUsualWeek(sumLoadByDate(sessions), lastDate);
      expect(row).toMatchObject({ rollingLoad: load, ratio });
    });

    test('last week', () => {
      const monday = shiftDate(getMonday(today), -7);
      const { dailyLoads, load, ratio } = summarizeWeek(sessions, monday);
      expect(summarizeAthleteWeek(row, monday)).toEqual({ dailyLoads, load, ratio });
    });
  },
);

test('a session write drops the loads that no figure needs any longer', async () => {
  await rebuildAndReadProfile('sessions', buildDailySessions());
  const session = buildSession(athleteId, { localDate: '2025-07-20' });
  await writeAndTrigger(db, `sessions/${createId('new')}`, session, Date.parse('2025-07-20'));
  const { loadByDate } = await readProfile(db, athleteId);
  expect(Object.keys(loadByDate).sort()).toEqual(['2025-06-08', '2025-07-20']);
});

describe.each([
  ['injuries', buildInjury, { bodyPart: 'head', availability: 'off' }],
  ['competitions', buildCompetition, { date: '2025-07-05', ...NO_RESULT }],
])('the profile’s %s', (collection, buildRecord, fields) => {
  let path;

  beforeEach(async () => {
    path = `${collection}/${createId('record')}`;
    await writeAndTrigger(db, path, buildRecord(athleteId, { ...fields, notes: 'Private' }), NOW);
  });

  test('gain a new record, without its notes', async () => {
    const summaries = (await readProfile(db, athleteId))[collection];
    expect(summaries).toMatchObject([fields]);
    expect(summaries[0]).not.toHaveProperty('notes');
  });

  test('lose a deleted record', async () => {
    await writeAndTrigger(db, path, null, NOW);
    expect((await readProfile(db, athleteId))[collection]).toEqual([]);
  });
});

test('past the limit, the most urgent injuries are kept', async () => {
  const { injuries } = await rebuildAndReadProfile('injuries', [
    ...listDates(MAX_SUMMARY_COUNT, -1).map((onsetDate) => buildInjury(athleteId, { onsetDate })),
    buildInjury(athleteId, { onsetDate: '2024-01-01', availability: 'off' }),
  ]);
  expect(injuries).toHaveLength(MAX_SUMMARY_COUNT);
  expect(injuries[0].availability).toBe('off');
});

test('past the limit, the earliest competitions are kept', async () => {
  const dates = listDates(MAX_SUMMARY_COUNT + 1, 1);
  const { competitions } = await rebuildAndReadProfile(
    'competitions',
    dates.map((date) => buildCompetition(athleteId, { date, ...NO_RESULT })),
  );
  expect(competitions.map(({ date }) => date)).toEqual(dates.slice(0, MAX_SUMMARY_COUNT));
});

test('yesterday’s Watch needs attention after an OK today', async () => {
  const profile = await rebuildAndReadProfile('checkIns', [
    buildCheckIn(athleteId, { date: '2025-06-08', sleep: 1 }),
    buildCheckIn(athleteId, { date: TODAY }),
  ]);
  expect(buildSquadRow(profile, NOW)).toMatchObject({ flag: 'ok', needsAttention: true });
});
