import { listMondays, shiftDate } from '../../functions/domain/dates';
import {
  compareWithPreviousWeek,
  findLastComparedDate,
} from '../../functions/domain/weekComparison';
import { describeComparison } from '../../src/utils/weekText';
import { createInjury, createSession } from './support/records';
import { createWeeklySessions, MONDAY, SUNDAY } from './support/weeks';

const FRIDAY = '2026-03-06';
const NEXT_MONDAY = '2026-03-09';

/** Returns the sentence that Stats shows on `today` for the week of MONDAY, or null. */
function describeWeek(sessions, { today = NEXT_MONDAY, injuries = [] } = {}) {
  const lastDate = findLastComparedDate(sessions, MONDAY, today);
  const comparison = compareWithPreviousWeek({ sessions, injuries, monday: MONDAY, lastDate });
  return (
    comparison && describeComparison(comparison, { lastDate, isWeekInProgress: today <= SUNDAY })
  );
}

describe('a finished week', () => {
  test.each([
    [[1000, 1200], 'That compares with 1,000 the week before.'],
    [[1000, 1040], 'In line with 1,000 the week before.'],
    [[1000, 700], 'That compares with 1,000 the week before.'],
    [[1000, 695], 'A lighter week: a taper after 1,000 the week before.'],
    [[1000, 1000, 2000, 995], 'A lighter week: a taper after 2,000 the week before.'],
    [
      [1000, 1000, 2000, 1000],
      'Lighter than 2,000 the week before, in line with your usual 1,000.',
    ],
    [[1000, 1000, 2000, 1300], 'Lighter than 2,000 the week before, still above your usual 1,000.'],
  ])('with the weekly loads %j reads "%s"', (loads, expected) => {
    expect(describeWeek(createWeeklySessions(loads))).toBe(expected);
  });

  test.each([
    [{ status: 'active' }, false],
    [{ status: 'recovering' }, false],
    [{ status: 'healed', healedDate: MONDAY }, false],
    [{ status: 'healed', healedDate: '2026-03-01' }, true],
    [{ onsetDate: NEXT_MONDAY }, true],
  ])('with a drop and the injury %j is a taper: %s', (fields, expected) => {
    const injuries = [createInjury('2026-02-01', fields)];
    const text = describeWeek(createWeeklySessions([1000, 500]), { injuries });
    expect(text.includes('taper')).toBe(expected);
  });

  test.each([MONDAY, '2026-02-23'])('is never compared with zero: one session on %s', (date) => {
    expect(describeWeek([createSession(date)])).toBeNull();
  });
});

describe('a week in progress, training on Monday, Wednesday and Friday', () => {
  function createSessionsUntil(lastDate) {
    return listMondays(MONDAY, 6)
      .flatMap((monday) => [0, 2, 4].map((dayIndex) => shiftDate(monday, dayIndex)))
      .filter((date) => date <= lastDate)
      .map((date) => createSession(date));
  }

  test('is compared up to yesterday before today has a session', () => {
    expect(describeWeek(createSessionsUntil('2026-03-04'), { today: FRIDAY })).toBe(
      'In line with last week’s 600 by Thursday.',
    );
  });

  test('is compared up to today once today has a session', () => {
    expect(describeWeek(createSessionsUntil(FRIDAY), { today: FRIDAY })).toBe(
      'In line with last week’s 900 by Friday.',
    );
  });

  test('includes a session logged in a time zone that is a day ahead', () => {
    expect(describeWeek(createSessionsUntil(FRIDAY), { today: '2026-03-05' })).toBe(
      'In line with last week’s 900 by Friday.',
    );
  });

  test('is lighter once Friday has passed without a session', () => {
    expect(describeWeek(createSessionsUntil('2026-03-04'), { today: '2026-03-07' })).toBe(
      'A lighter week so far: a taper after 900 by Friday last week.',
    );
  });
});

test('a week in progress that is above the usual week is no taper', () => {
  expect(describeWeek(createWeeklySessions([1000, 1000, 2000, 1300]), { today: FRIDAY })).toBe(
    'Lighter than last week’s 2,000 by Thursday, with your last 7 days still above your usual week.',
  );
});
