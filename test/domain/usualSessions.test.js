/** @jest-environment ./test/domain/support/timeZoneEnvironment.js */
import { getMinuteOfDay } from '../../src/domain/sessionTime';
import {
  findUnloggedSlots,
  listMissedSlots,
  listUnloggedSlots,
} from '../../src/domain/usualSessions';
import {
  createHabit,
  createSessionAt,
  EARLIER_THURSDAYS,
  shiftDates,
  THURSDAY,
} from './support/timetables';
import { setTimeZone, TIME_ZONES } from './support/timeZones';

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

test.each([
  ['2026-03-05', '2026-03-12'],
  ['2026-03-05', '2026-03-19'],
  ['2026-03-05', '2026-03-26'],
])('a class on %s and %s is a habit beside a weekly gym session', (firstDate, secondDate) => {
  const sessions = [
    ...createHabit('07:00', [...EARLIER_THURSDAYS, THURSDAY], { kind: 'gym' }),
    ...createHabit('18:30', [firstDate, secondDate]),
  ];
  expect(findSlotsAt(sessions)).toMatchObject([{ kind: 'training' }]);
});

test('two sessions ten weeks apart are not a habit', () => {
  expect(findSlotsAt(createHabit('18:30', ['2026-01-15', '2026-03-26']))).toEqual([]);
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

test('a session fills no slot that is over 3 hours away', () => {
  const sessions = [...createHabit('07:00'), createSessionAt(THURSDAY, '10:05')];
  expect(findSlotsAt(sessions)).toHaveLength(1);
});

test('a session just past midnight fills the late slot of the day before', () => {
  const sessions = [...createHabit('22:30'), createSessionAt('2026-04-03', '00:10')];
  expect(findSlotsAt(sessions, '2026-04-03T09:00')).toEqual([]);
});

test('a session logged abroad fills the slot of its clock time', () => {
  const sessions = [...createHabit('18:30'), createSessionAt(THURSDAY, '18:30')];
  setTimeZone('America/Los_Angeles');
  expect(findSlotsAt(sessions)).toEqual([]);
});

describe('classes at 18:00 and 18:45', () => {
  const BJJ = { sport: 'bjj', judoType: 'technique', extraTypes: ['randori'], durationMin: 45 };
  const BOXING = { sport: 'boxing', judoType: 'uchikomi', extraTypes: [], durationMin: 60 };
  const createClasses = () => [
    ...createHabit('18:00', EARLIER_THURSDAYS, BJJ),
    ...createHabit('18:45', EARLIER_THURSDAYS, BOXING),
  ];

  test('are both offered, each with its sport and types', () => {
    expect(findSlotsAt(createClasses())).toMatchObject([BOXING, BJJ]);
  });

  test.each([
    ['18:00', 45, BOXING],
    ['18:00', 55, BOXING],
    ['18:45', 60, BJJ],
  ])('a session at %s of %i minutes leaves the other on offer', (time, durationMin, expected) => {
    const sessions = [...createClasses(), createSessionAt(THURSDAY, time, { durationMin })];
    expect(findSlotsAt(sessions)).toMatchObject([expected]);
  });
});

test.each(['17:00', '20:00'])(
  'a class that moved from %s two weeks ago is offered once, at its new time',
  (oldTime) => {
    const sessions = [
      ...createHabit(oldTime, EARLIER_THURSDAYS.slice(0, 2)),
      ...createHabit('18:30', EARLIER_THURSDAYS.slice(2)),
    ];
    expect(findSlotsAt(sessions).map(getMinuteOfDay)).toEqual([18 * 60 + 30]);
  },
);

test('a class expires after three weeks of training without it', () => {
  const sessions = [
    ...createHabit('18:30', ['2026-02-26', '2026-03-05']),
    ...createHabit('18:30', ['2026-03-16', '2026-03-23', '2026-03-30']),
  ];
  expect(findSlotsAt(sessions)).toEqual([]);
});

test('the timetable returns with the first session after a holiday', () => {
  const sessions = [
    ...createHabit('18:30', ['2026-02-12', '2026-02-19']),
    createSessionAt('2026-03-31', '18:30'),
  ];
  expect(findSlotsAt(sessions)).toHaveLength(1);
});

describe('after four usual days in a row with no session', () => {
  const createTimetable = () =>
    [-4, -3, -2, -1, 0].flatMap((dayCount) =>
      createHabit('18:30', shiftDates(EARLIER_THURSDAYS, dayCount)),
    );

  test('nothing is offered', () => {
    expect(listUnloggedSlots(createTimetable(), '2026-04-01')).toHaveLength(1);
    expect(listUnloggedSlots(createTimetable(), THURSDAY)).toEqual([]);
  });

  test('the slot is still known to the form', () => {
    const now = Date.parse(`${THURSDAY}T21:00`);
    expect(listMissedSlots(createTimetable(), THURSDAY, now)).toHaveLength(1);
  });
});
