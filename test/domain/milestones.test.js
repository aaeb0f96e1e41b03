import { listMondays } from '../../functions/domain/dates';
import { addMilestoneEvents, computeMilestoneStanding } from '../../src/domain/milestones';
import { describeNextGoal } from '../../src/utils/beltText';
import { createSession } from './support/records';

test.each([
  [0, { hours: 0, reachedHours: 0, nextHours: 100, progress: 0 }],
  [5999, { hours: 99, reachedHours: 0, nextHours: 100, progress: 0.99 }],
  [6000, { hours: 100, reachedHours: 100, nextHours: 250, progress: 0 }],
  [412 * 60, { hours: 412, reachedHours: 250, nextHours: 500, progress: 0.648 }],
  [600_000, { hours: 10_000, reachedHours: 10_000, nextHours: null, progress: 1 }],
])('%d minutes give the milestone standing %j', (minutes, expected) => {
  expect(computeMilestoneStanding(minutes)).toEqual(expected);
});

test.each([
  [412 * 60 + 59, '88 h to 500'],
  [600_000, 'Every milestone reached'],
])("a black belt's goal at %d minutes is '%s'", (minutes, expected) => {
  const milestone = computeMilestoneStanding(minutes);
  expect(describeNextGoal({ nextBelt: null, milestone })).toBe(expected);
});

describe('addMilestoneEvents', () => {
  const dates = listMondays('2026-03-02', 26);
  const sessions = dates
    .map((date) => createSession(date, { id: date, durationMin: 600 }))
    .reverse();

  test('dates each milestone by the session that reached it', () => {
    expect(addMilestoneEvents([], sessions)).toMatchObject([
      { hours: 250, date: dates[24], refId: dates[24] },
      { hours: 100, date: dates[9], refId: dates[9] },
    ]);
  });

  test('keeps the journey newest first', () => {
    const events = [{ key: 'competition', date: dates[15] }];
    const keys = addMilestoneEvents(events, sessions).map(({ key }) => key);
    expect(keys).toEqual(['milestone_250', 'competition', 'milestone_100']);
  });
});
