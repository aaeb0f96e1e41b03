import {
  formatClockTime,
  formatDay,
  formatElapsed,
  formatRecentDay,
  formatWeek,
  setClockFormat,
} from '../../src/utils/dateText';

const TODAY = '2026-03-05';

test.each([
  [0, '00:00', '12:00 AM'],
  [425, '07:05', '7:05 AM'],
  [720, '12:00', '12:00 PM'],
  [1110, '18:30', '6:30 PM'],
])('minute %d of the day is %s or %s', (minuteOfDay, expected24Hour, expected12Hour) => {
  setClockFormat({ uses24HourClock: false });
  expect(formatClockTime(minuteOfDay)).toBe(expected12Hour);
  setClockFormat({ uses24HourClock: true });
  expect(formatClockTime(minuteOfDay)).toBe(expected24Hour);
});

test.each([
  ['2026-03-04', 'Yesterday'],
  ['2026-02-26', 'Last Thursday'],
  ['2026-02-25', 'Wed 25 Feb'],
])('the recent day %s is %s', (date, expected) => {
  expect(formatRecentDay(date, TODAY)).toBe(expected);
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
