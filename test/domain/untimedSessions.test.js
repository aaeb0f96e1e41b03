/** @jest-environment ./test/domain/support/timeZoneEnvironment.js */
import { toDateAtOffset } from '../../functions/domain/dates';
import { hasTimetable } from '../../src/domain/reminders';
import {
  createStartAt,
  createUntimedStart,
  findOverlappingSession,
  getMinuteOfDay,
  moveStart,
} from '../../src/domain/sessionTime';
import { endsInFuture } from '../../src/domain/unlikelyValues';
import { listUnloggedSlots } from '../../src/domain/usualSessions';
import { formatUnitValue } from '../../src/utils/conflictText';
import { summarizeRecord } from '../../src/utils/recordText';
import { assertProperty, createDateArbitrary } from './support/properties';
import { createSession } from './support/records';
import { createHabit, createSessionAt, EARLIER_THURSDAYS, THURSDAY } from './support/timetables';
import { setTimeZone, TIME_ZONES } from './support/timeZones';

function createUntimedSession(date, fields) {
  return createSession(date, { id: `untimed ${date}`, ...createUntimedStart(date), ...fields });
}

function createUntimedHabit(dates = EARLIER_THURSDAYS) {
  return dates.map((date) => createUntimedSession(date));
}

beforeEach(() => setTimeZone('Europe/Berlin'));

describe('a start with no clock time', () => {
  test.each(TIME_ZONES)(
    'is on its date, and past from the first minute of it, in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      assertProperty(createDateArbitrary('2015-01-01', '2030-01-01'), (date) => {
        const { startedAt, utcOffsetMin } = createUntimedStart(date);
        expect(toDateAtOffset(startedAt, utcOffsetMin)).toBe(date);
        expect(startedAt).toBeLessThanOrEqual(createStartAt(date, 0).startedAt);
      });
    },
  );

  test('keeps none when its date changes', () => {
    expect(moveStart(createUntimedStart(THURSDAY), { localDate: '2026-03-01' })).toEqual(
      createUntimedStart('2026-03-01'),
    );
  });

  test.each([0, 19 * 60])('takes the chosen minute %i', (minuteOfDay) => {
    expect(moveStart(createUntimedStart(THURSDAY), { minuteOfDay })).toEqual(
      createStartAt(THURSDAY, minuteOfDay),
    );
  });

  test('is only a date in a conflict', () => {
    expect(formatUnitValue('start', createUntimedStart(THURSDAY))).toBe('2 Apr 2026');
  });
});

describe('a session with no clock time', () => {
  test('is summarized without one', () => {
    expect(summarizeRecord('sessions', createUntimedSession(THURSDAY))).toBe(
      'Randori · 60 min · RPE 5 · 2 Apr 2026',
    );
  });

  test('overlaps no session', () => {
    const timedSession = createSessionAt(THURSDAY, '00:00');
    const untimedSession = createUntimedSession(THURSDAY);
    expect(findOverlappingSession([timedSession], untimedSession)).toBeUndefined();
    expect(findOverlappingSession([untimedSession], timedSession)).toBeUndefined();
  });

  test('never ends in the future', () => {
    const now = Date.parse(`${THURSDAY}T00:05`);
    expect(endsInFuture(createUntimedSession(THURSDAY), now)).toBe(false);
  });
});

describe('the timetable', () => {
  test('learns no slot from a log with no clock times', () => {
    expect(hasTimetable(createUntimedHabit(), '2026-03-30')).toBe(false);
  });

  test('learns a slot from the first timed session on a usual weekday', () => {
    const sessions = [
      createSessionAt(EARLIER_THURSDAYS.at(-1), '18:30'),
      ...createUntimedHabit(EARLIER_THURSDAYS.slice(0, -1)),
    ];
    expect(listUnloggedSlots(sessions, THURSDAY).map(getMinuteOfDay)).toEqual([18 * 60 + 30]);
  });

  test('lets an untimed session fill one slot of its date', () => {
    const sessions = [
      createUntimedSession(THURSDAY),
      ...createHabit('07:00'),
      ...createHabit('18:30'),
    ];
    expect(listUnloggedSlots(sessions, THURSDAY)).toHaveLength(1);
  });

  test('does not let an untimed session fill a late slot of the day before', () => {
    const sessions = [createUntimedSession('2026-04-03'), ...createHabit('23:30')];
    expect(listUnloggedSlots(sessions, THURSDAY)).toHaveLength(1);
  });
});
