import { formatDay, formatElapsed, formatWeek } from '../../src/utils/dateText';
import { formatPace } from '../../src/utils/sessionText';
import { describeComparison } from '../../src/utils/weekText';

const TODAY = '2026-03-05';

test.each([
  ['run', 5, 25, '5:00 /km'],
  ['run', 10.01, 60, '6:00 /km'],
  ['row', 2, 8, '2:00 /500 m'],
  ['swim', 1.5, 33, '2:12 /100 m'],
  ['bike', 41.25, 90, '27.5 km/h'],
])('%s of %d km in %d min is %s', (cardioMode, distanceKm, durationMin, expected) => {
  expect(formatPace({ cardioMode, distanceKm, durationMin })).toBe(expected);
});

test.each([
  [0, '00:00'],
  [3_588_999, '59:48'],
  [5_400_000, '1:30:00'],
])('%d ms on the timer is %s', (elapsedMs, expected) => {
  expect(formatElapsed(elapsedMs)).toBe(expected);
});

test.each([
  ['2026-03-04', 'Yesterday'],
  ['2026-03-06', 'Fri 6 Mar'],
  ['2025-12-31', 'Wed 31 Dec 2025'],
])('the day %s is %s', (date, expected) => {
  expect(formatDay(date, TODAY)).toBe(expected);
});

test.each([
  ['2026-02-23', 'Last week'],
  ['2026-01-26', '26 Jan – 1 Feb'],
  ['2025-12-01', '1–7 Dec 2025'],
])('the week of %s is %s', (monday, expected) => {
  expect(formatWeek(monday, TODAY)).toBe(expected);
});

test.each([
  [{ changePercent: -40, trend: 'taper' }, 'A lighter week: a taper after 2,000 the week before.'],
  [{ changePercent: -40, trend: 'lighter' }, 'A lighter week, after 2,000 the week before.'],
  [{ changePercent: -20, trend: null }, 'That compares with 2,000 the week before.'],
  [{ changePercent: 4, trend: null }, 'In line with 2,000 the week before.'],
])('the comparison %j reads "%s"', (comparison, expected) => {
  expect(describeComparison({ ...comparison, previousLoad: 2000 }, false)).toBe(expected);
});
