/** @jest-environment ./test/domain/support/timeZoneEnvironment.js */
import { createStart } from '../../src/domain/sessionTime';
import { findUnloggedSlots } from '../../src/domain/usualSessions';
import { createSession } from './support/records';
import { setTimeZone, TIME_ZONES } from './support/timeZones';

const THURSDAY = '2026-04-02';
const EARLIER_THURSDAYS = ['2026-03-05', '2026-03-12', '2026-03-19', '2026-03-26'];

function createSessionAt(date, time, fields) {
  const start = createStart(Date.parse(`${date}T${time}`));
  return createSession(date, { id: `${date} ${time}`, durationMin: 90, ...start, ...fields });
}

function createHabit(time, dates = EARLIER_THURSDAYS) {
  return dates.map((date) => createSessionAt(date, time));
}

function findSlotsAt(sessions, localTime = `${THURSDAY}T21:00`) {
  return findUnloggedSlots(sessions, Date.parse(localTime));
}

beforeEach(() => setTimeZone('Europe/Berlin'));

test.each(TIME_ZONES)('offers the weekly slot at its clock time in %s', (timeZone) => {
  setTimeZone(timeZone);
  expect(findSlotsAt(createHabit('18:30'))).toMatchObject([
    {
      localDate: THURSDAY,
      startedAt: Date.parse(`${THURSDAY}T18:30`),
      kind: 'training',
      judoType: 'randori',
      durationMin: 90,
    },
  ]);
});

test.each([
  ['2026-04-02T19:59', 0],
  ['2026-04-02T20:00', 1],
  ['2026-04-03T23:59', 1],
  ['2026-04-04T00:00', 0],
])('at %s, a slot that ends on 2 April at 20:00 is offered %i times', (localTime, slotCount) => {
  expect(findSlotsAt(createHabit('18:30'), localTime)).toHaveLength(slotCount);
});

test('two sessions on one date are not a habit', () => {
  expect(
    findSlotsAt([createSessionAt('2026-03-26', '18:00'), createSessionAt('2026-03-26', '18:30')]),
  ).toEqual([]);
});

test('a habit survives two missed weeks', () => {
  expect(findSlotsAt(createHabit('18:30', ['2026-03-05', '2026-03-12']))).toHaveLength(1);
});

test('a habit expires after three missed weeks', () => {
  expect(findSlotsAt(createHabit('18:30', ['2026-02-19', '2026-02-26', '2026-03-05']))).toEqual([]);
});

test('a logged slot is not offered', () => {
  expect(findSlotsAt([...createHabit('18:30'), createSessionAt(THURSDAY, '18:50')])).toEqual([]);
});

test('a slot that overlaps a session of another kind is not offered', () => {
  const gymSession = createSessionAt(THURSDAY, '18:00', { kind: 'gym' });
  expect(findSlotsAt([...createHabit('18:30'), gymSession])).toEqual([]);
});

test('two slots on one date are offered latest first', () => {
  const slots = findSlotsAt([...createHabit('07:00'), ...createHabit('18:30')]);
  expect(slots.map((slot) => new Date(slot.startedAt).getHours())).toEqual([18, 7]);
});

test('one outlier changes neither the choices nor the duration', () => {
  const sessions = [
    ...createHabit('18:30', EARLIER_THURSDAYS.slice(0, 3)),
    createSessionAt('2026-03-26', '18:30', { judoType: 'newaza', durationMin: 200 }),
  ];
  expect(findSlotsAt(sessions)).toMatchObject([{ judoType: 'randori', durationMin: 90 }]);
});

test('rounding does not move a 23:58 slot to the next date', () => {
  expect(findSlotsAt(createHabit('23:58'), '2026-04-03T09:00')).toMatchObject([
    { localDate: THURSDAY },
  ]);
});

test('a slot that was logged with a later start is not offered', () => {
  const sessions = [...createHabit('18:30'), createSessionAt(THURSDAY, '21:00')];
  expect(findSlotsAt(sessions, `${THURSDAY}T23:00`)).toEqual([]);
});

test('logging the evening slot leaves the morning slot on offer', () => {
  const sessions = [
    ...createHabit('07:00'),
    ...createHabit('18:30'),
    createSessionAt(THURSDAY, '18:30'),
  ];
  expect(findSlotsAt(sessions)).toMatchObject([{ startedAt: Date.parse(`${THURSDAY}T07:00`) }]);
});
