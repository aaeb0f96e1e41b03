/** @jest-environment ./test/domain/support/timeZoneEnvironment.js */
import {
  countDaysBetween,
  listMondays,
  listMonthWeeks,
  listWeekDates,
  getMonday,
  shiftDate,
  toDateAtOffset,
  toLocalDate,
} from '../../functions/domain/dates';
import { assertProperty, createDateArbitrary } from './support/properties';
import { setTimeZone, TIME_ZONES } from './support/timeZones';

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2026-03-08', '2026-03-02'],
    ['2026-03-09', '2026-03-09'],
    ['2026-01-01', '2025-12-29'],
    ['2025-09-07', '2025-09-01'],
  ])('the week of %s starts on %s', (date, expected) => {
    expect(getMonday(date)).toBe(expected);
  });

  test('the days around a clock change each appear once', () => {
    const dates = [0, 1, 2].map((dayCount) => shiftDate('2025-10-25', dayCount));
    expect(dates).toEqual(['2025-10-25', '2025-10-26', '2025-10-27']);
  });

  test('31 October 2025 is a Friday', () => {
    expect(listMonthWeeks('2025-10').at(-1).indexOf('2025-10-31')).toBe(4);
  });

  test('a week includes a leap day', () => {
    expect(listWeekDates('2024-02-26').slice(3)).toEqual([
      '2024-02-29',
      '2024-03-01',
      '2024-03-02',
      '2024-03-03',
    ]);
  });

  test('Mondays are listed oldest first', () => {
    expect(listMondays('2026-01-05', 3)).toEqual(['2025-12-22', '2025-12-29', '2026-01-05']);
  });

  test('date arithmetic equals UTC arithmetic', () => {
    const date = createDateArbitrary('2024-01-01', '2027-12-31');
    assertProperty(date, date, (firstDate, secondDate) => {
      const dayCount = (Date.parse(secondDate) - Date.parse(firstDate)) / 86_400_000;
      expect(countDaysBetween(firstDate, secondDate)).toBe(dayCount);
      expect(shiftDate(firstDate, dayCount)).toBe(secondDate);
    });
  });
});

describe.each([
  ['Asia/Kolkata', 330, '2025-12-18T00:55+05:30', '2025-12-18'],
  ['America/Los_Angeles', -420, '2026-06-12T23:30-07:00', '2026-06-12'],
])('an instant whose UTC date differs in %s', (timeZone, utcOffsetMin, time, expected) => {
  test('has the local date on the phone', () => {
    setTimeZone(timeZone);
    expect(toLocalDate(Date.parse(time))).toBe(expected);
  });

  test('has the local date at the stored offset', () => {
    expect(toDateAtOffset(Date.parse(time), utcOffsetMin)).toBe(expected);
  });
});

test.each([
  ['2027-02', 4, '2027-02-01'],
  ['2026-03', 6, '2026-02-23'],
])('%s spans %d weeks from %s', (month, weekCount, firstMonday) => {
  const weeks = listMonthWeeks(month);
  expect([weeks.length, weeks[0][0]]).toEqual([weekCount, firstMonday]);
});
