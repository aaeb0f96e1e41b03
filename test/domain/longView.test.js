import { listMondays, shiftDate } from '../../functions/domain/dates';
import { summarizeWeek } from '../../functions/domain/load';
import { listIsolatedPoints } from '../../src/components/longView/plot';
import {
  findOpeningMonday,
  getFirstRelevantDate,
  summarizeLongView,
} from '../../src/domain/longView';
import { listLoadTicks, listTimeLabels, TIME_LABEL_WIDTH } from '../../src/utils/chartAxes';
import { describeLoadChart, listActivityRows } from '../../src/utils/longViewText';
import {
  createCheckIn,
  createCompetition,
  createGymSession,
  createInjury,
  createSession,
} from './support/records';

// A Thursday.
const TODAY = '2026-03-05';
const NO_RECORDS = { sessions: [], checkIns: [], competitions: [], injuries: [] };
const SMALL_PHONE_PLOT_WIDTH = 224;

function summarizeRange(range, records) {
  return summarizeLongView({ ...NO_RECORDS, ...records }, range, TODAY);
}

/** One session of load 300 a day, newest first. */
function createDailySessions(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => createSession(shiftDate(TODAY, -index)));
}

describe('getFirstRelevantDate', () => {
  test.each(['sixMonths', 'year', 'all'])('earlier sessions do not affect %s', (range) => {
    const sessions = createDailySessions(500).map((session, index) => ({
      ...session,
      durationMin: index + 1,
    }));
    const firstDate = getFirstRelevantDate(range, TODAY);
    const relevantSessions = sessions.filter(({ localDate }) => localDate >= firstDate);
    expect(summarizeRange(range, { sessions: relevantSessions })).toEqual(
      summarizeRange(range, { sessions }),
    );
  });

  test('six months need 26 weeks and the 4 before them', () => {
    expect(getFirstRelevantDate('sixMonths', TODAY)).toBe(listMondays('2026-03-02', 30)[0]);
  });
});

describe('periods', () => {
  test.each([
    ['sixMonths', 26],
    ['year', 52],
    ['all', 8],
  ])('%s has %d weeks for a new athlete', (range, weekCount) => {
    const { periods } = summarizeRange(range, { sessions: [createSession(TODAY)] });
    expect(periods.map(({ firstDate }) => firstDate)).toEqual(listMondays('2026-03-02', weekCount));
  });

  test('each week has the load and the usual week of the week view', () => {
    const sessions = createDailySessions(500)
      .map((session, index) => ({ ...session, rpe: 1 + ((index * 7) % 10) }))
      .filter((_, index) => index % 3 > 0 && index % 90 > 20);
    const { periods } = summarizeRange('year', { sessions });
    const expected = periods
      .map(({ firstDate }) => summarizeWeek(sessions, firstDate))
      .map(({ load, usualLoad }) => ({ weeklyLoad: load, usualLoad }));
    expect(periods).toMatchObject(expected);
  });

  test('beyond a year, months of any length show the same steady training alike', () => {
    const { unit, periods } = summarizeRange('all', { sessions: createDailySessions(410) });
    expect(unit).toBe('month');
    const loads = periods.slice(0, -1).map(({ weeklyLoad }) => Math.round(weeklyLoad));
    expect(loads).toEqual(Array(14).fill(2100));
  });

  test("a month's first five days are not extrapolated to a week", () => {
    const { periods } = summarizeRange('all', { sessions: createDailySessions(410) });
    expect(periods.at(-1)).toMatchObject({ firstDate: '2026-03-01', weeklyLoad: 1500 });
  });

  test('wellness is the mean score, with soreness and stress reversed', () => {
    const bestScores = { sleep: 5, energy: 5, soreness: 1, mood: 5, stress: 1 };
    const checkIns = [createCheckIn(TODAY, bestScores), createCheckIn('2026-03-02')];
    const { periods } = summarizeRange('all', { checkIns });
    expect(periods.slice(-2).map(({ wellness }) => wellness)).toEqual([null, 4]);
  });

  test('a check-in with no weight does not lower the mean weight', () => {
    const checkIns = [
      createCheckIn(TODAY, { weightKg: 64 }),
      createCheckIn('2026-03-03', { weightKg: null }),
      createCheckIn('2026-03-02', { weightKg: 65 }),
    ];
    expect(summarizeRange('all', { checkIns }).periods.at(-1).weightKg).toBe(64.5);
  });

  test('a competition with no result is not marked', () => {
    const competitions = [
      createCompetition('2026-03-07', { placing: null }),
      createCompetition('2026-03-01'),
    ];
    const { periods } = summarizeRange('all', { competitions });
    expect(periods.slice(-2).map((period) => period.competitions)).toEqual([[competitions[1]], []]);
  });

  test('a month opens the week of its first session', () => {
    const sessions = ['2025-06-26', '2025-06-18', '2024-01-10'].map((date) => createSession(date));
    const { periods } = summarizeRange('all', { sessions });
    const june = periods.find(({ firstDate }) => firstDate === '2025-06-01');
    expect(findOpeningMonday(june, sessions)).toBe('2025-06-16');
  });
});

describe('totals', () => {
  test('leave out the sessions before the range', () => {
    const sessions = [
      createSession('2025-09-08', { rounds: 6 }),
      createSession('2025-09-07', { rounds: 5 }),
    ];
    const summary = summarizeRange('sixMonths', { sessions });
    expect(summary).toMatchObject({ minutes: 60, sessionCount: 1, roundCount: 6 });
  });

  test('include a session that a time zone ahead dated tomorrow', () => {
    const summary = summarizeRange('all', { sessions: [createSession('2026-03-06')] });
    expect(summary.periods.at(-1).weeklyLoad).toBe(300);
  });

  test('the hours of the sports add up to the total', () => {
    const sessions = [
      createSession(TODAY, { durationMin: 405 }),
      createSession(TODAY, { sport: 'bjj', durationMin: 160 }),
      createGymSession(TODAY, ['mobility'], { durationMin: 95 }),
    ];
    const rows = listActivityRows(summarizeRange('all', { sessions }));
    expect(rows.map(({ label, timeText }) => `${label} ${timeText}`)).toEqual([
      'Judo 7 h',
      'BJJ 3 h',
      'Gym 1 h',
    ]);
  });
});

test("the load chart's text names its extremes, competitions and injuries", () => {
  const summary = summarizeRange('all', {
    sessions: createDailySessions(11),
    competitions: [createCompetition('2026-02-28')],
    injuries: [createInjury('2026-02-10')],
  });
  expect(describeLoadChart(summary)).toBe(
    'Latest 1,200 in the week of 2 March 2026. Highest 2,100 in the week of 23 February 2026. ' +
      'Lowest 0 in the week of 16 February 2026. Competitions: City Open, 28 Feb 2026. ' +
      'Injuries: Knee, 10 Feb 2026.',
  );
});

test('a point is isolated only if both of its neighbours are missing', () => {
  const points = ['0 1', null, '2 1', '3 1', null, '5 1'];
  expect(listIsolatedPoints(points)).toEqual(['0 1', '5 1']);
});

describe('axes', () => {
  test.each([
    [0.2, ['0']],
    [12, ['0', '5', '10']],
    [1700, ['0', '500', '1k', '1.5k']],
    [2450, ['0', '1k', '2k']],
    [42_000, ['0', '20k', '40k']],
  ])('a highest load of %d has the ticks %j', (maxLoad, expected) => {
    expect(listLoadTicks(maxLoad).map(({ label }) => label)).toEqual(expected);
  });

  test("a month's label is below its own column if the log starts late in a month", () => {
    const summary = summarizeRange('all', { sessions: [createSession('2024-12-28')] });
    const labels = listTimeLabels(summary, SMALL_PHONE_PLOT_WIDTH);
    const { x } = labels.find(({ label }) => label === 'Apr');
    const columnIndex = Math.floor((x / SMALL_PHONE_PLOT_WIDTH) * summary.periods.length);
    expect(summary.periods[columnIndex].firstDate).toBe('2025-04-01');
  });

  test.each([1, 100, 182, 360, 400, 900, 3500, 20_000])(
    'the time labels of %d days do not collide on a small phone',
    (dayCount) => {
      const sessions = [createSession(shiftDate(TODAY, -dayCount))];
      const labels = listTimeLabels(summarizeRange('all', { sessions }), SMALL_PHONE_PLOT_WIDTH);
      const gaps = labels.slice(1).map(({ x }, index) => x - labels[index].x);
      expect(labels.length).toBeGreaterThanOrEqual(2);
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(TIME_LABEL_WIDTH);
    },
  );
});
