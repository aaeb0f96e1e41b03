import { buildDemoAthlete } from '../../dev/demo/athlete.mjs';
import { buildSession, getDateDaysAgo } from '../../dev/seed/records.mjs';
import { computeBeltStanding, countBeltTotals } from '../../functions/domain/belts.js';
import { listWeekDates } from '../../functions/domain/dates.js';
import { computeMilestoneStanding } from '../../src/domain/milestones.js';
import { findUnloggedSlots } from '../../src/domain/usualSessions.js';

const SEED_TIMES = [
  ...listWeekDates('2026-03-02').map((date) => `${date}T00:01`),
  '2026-03-08T23:59',
];

describe.each(SEED_TIMES)('the demo athlete seeded at %s', (seedTime) => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(seedTime) }));
  afterEach(() => jest.useRealTimers());

  test('has a black training belt', () => {
    const athlete = buildDemoAthlete();
    expect(computeBeltStanding({ ...athlete, ...countBeltTotals(athlete) }).belt).toBe('black');
  });

  test('is midway between two milestones', () => {
    const milestone = computeMilestoneStanding(countBeltTotals(buildDemoAthlete()).minutes);
    expect(milestone.reachedHours).toBe(100);
    expect(milestone.progress).toBeGreaterThan(0.25);
    expect(milestone.progress).toBeLessThan(0.75);
  });

  test("is offered yesterday's randori as a usual session", () => {
    const sessions = buildDemoAthlete().sessions.map(buildSession);
    expect(findUnloggedSlots(sessions, Date.now())).toMatchObject([
      { judoType: 'randori', localDate: getDateDaysAgo(1) },
    ]);
  });
});
