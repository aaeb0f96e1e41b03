/** @jest-environment ./test/domain/support/timeZoneEnvironment.js */
import * as fc from 'fast-check';
import { toLocalDate } from '../../functions/domain/dates';
import { createStart } from '../../src/domain/sessionTime';
import { endsInFuture } from '../../src/domain/unlikelyValues';
import { createPastSessionDefaults } from '../../src/utils/pastSessionDefaults';
import { assertProperty } from './support/properties';
import {
  createHabit,
  createSessionAt,
  EARLIER_THURSDAYS,
  sortNewestFirst,
  THURSDAY,
} from './support/timetables';
import { setTimeZone, TIME_ZONES } from './support/timeZones';

const FRIDAY = '2026-04-03';

function toStart(date, time) {
  return createStart(Date.parse(`${date}T${time}`));
}

function openOnFriday(time, sessions = [], options = {}) {
  const now = Date.parse(`${FRIDAY}T${time}`);
  return createPastSessionDefaults(
    { now, ...options },
    { sessions: sortNewestFirst(sessions), user: {} },
  );
}

function createTwoClasses() {
  return [
    ...createHabit('18:00', EARLIER_THURSDAYS, { judoType: 'technique', durationMin: 45 }),
    ...createHabit('18:45'),
  ];
}

beforeEach(() => setTimeZone('Europe/Berlin'));

test("choosing yesterday starts from yesterday's unlogged class", () => {
  expect(openOnFriday('08:00', createTwoClasses()).getValues({ date: THURSDAY })).toMatchObject({
    start: toStart(THURSDAY, '18:45'),
    judoType: 'randori',
    durationMin: '90',
  });
});

test('a chosen clock time takes the nearest class', () => {
  const changes = { start: toStart(THURSDAY, '18:05') };
  expect(openOnFriday('08:00', createTwoClasses()).getValues(changes)).toMatchObject({
    judoType: 'technique',
    durationMin: '45',
  });
});

test('a class keeps its start when the duration changes', () => {
  const changes = { date: THURSDAY, durationMin: '30' };
  expect(openOnFriday('08:00', createTwoClasses()).getValues(changes).start).toMatchObject(
    toStart(THURSDAY, '18:45'),
  );
});

test('a class of another kind is not used', () => {
  const changes = { date: THURSDAY, kind: 'gym' };
  expect(openOnFriday('08:00', createTwoClasses()).getValues(changes).start).toEqual(
    toStart(THURSDAY, '07:00'),
  );
});

test('a form opened from a slot keeps its start when the kind changes', () => {
  const template = createSessionAt(THURSDAY, '18:45');
  const values = openOnFriday('08:00', [], { template }).getValues({ kind: 'gym' });
  expect(values).toMatchObject({ kind: 'gym', start: toStart(THURSDAY, '18:45') });
});

test.each([
  ['00:30', '60', THURSDAY, '23:30'],
  ['00:30', '20', THURSDAY, '23:55'],
  ['01:30', '100', FRIDAY, '00:00'],
])('at %s, %s minutes start on %s at %s', (time, durationMin, expectedDate, expectedTime) => {
  expect(openOnFriday(time).getValues({ durationMin }).start).toEqual(
    toStart(expectedDate, expectedTime),
  );
});

test.each(TIME_ZONES)(
  'in %s, the defaults for today are on today and need no question',
  (timeZone) => {
    setTimeZone(timeZone);
    const midnight = Date.parse(`${FRIDAY}T00:00`);
    assertProperty(fc.integer({ min: midnight, max: midnight + 3 * 3_600_000 }), (now) => {
      const options = { now, date: toLocalDate(now) };
      const { start, durationMin } = createPastSessionDefaults(options, {
        sessions: [],
        user: {},
      }).getValues({});
      expect(start.localDate).toBe(FRIDAY);
      expect(start.startedAt).toBeLessThanOrEqual(now);
      expect(endsInFuture({ ...start, durationMin: Number(durationMin) }, now)).toBe(false);
    });
  },
);
