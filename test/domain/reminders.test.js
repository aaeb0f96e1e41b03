/** @jest-environment ./test/domain/support/timeZoneEnvironment.js */
import { shiftDate } from '../../functions/domain/dates';
import { hasTimetable, planReminders } from '../../src/domain/reminders';
import { pauseTimer, resumeTimer, startTimer } from '../../src/domain/timer';
import { listUnloggedSlots } from '../../src/domain/usualSessions';
import { createCheckIn, createSession } from './support/records';
import { setTimeZone } from './support/timeZones';

const THURSDAY = '2026-03-05';
// Thursdays from 18:00 to 19:00.
const HISTORY = [-7, -14, -21, -28].map((dayCount) => createSession(shiftDate(THURSDAY, dayCount)));

const toInstant = (time, date = THURSDAY) => Date.parse(`${date}T${time}Z`);
const startEveningTimer = () => startTimer(toInstant('18:00'));
const createLiveSession = (timer, kind = 'training') => ({ id: 'live', timer, values: { kind } });

function planTypes(enabledReminderTypes, { dismissedSlotKeys = [], ...state } = {}) {
  const preferences = { enabledReminderTypes, dismissedSlotKeys, checkInReminderMinute: 450 };
  return planReminders(
    { sessions: HISTORY, checkIns: [], liveSession: null, preferences, ...state },
    toInstant('18:30'),
  );
}

beforeEach(() => setTimeZone('Europe/London'));

test('nothing is planned until a reminder is enabled', () => {
  expect(planTypes([], { liveSession: createLiveSession(startTimer(0)) })).toEqual([]);
});

describe('the usual-session reminder', () => {
  const getFirstDate = (state) => planTypes(['usualSession'], state)[0].date;

  test('is due 15 minutes after the slot ends', () => {
    expect(planTypes(['usualSession'])[0].dueAt).toBe(toInstant('19:15'));
  });

  test('skips a dismissed slot', () => {
    const [{ key }] = listUnloggedSlots(HISTORY, THURSDAY);
    expect(getFirstDate({ dismissedSlotKeys: [key] })).toBe('2026-03-12');
  });

  test('skips the slot of a running session', () => {
    expect(getFirstDate({ liveSession: createLiveSession(startEveningTimer()) })).toBe(
      '2026-03-12',
    );
  });

  test('keeps the slot of a paused session', () => {
    const liveSession = createLiveSession(pauseTimer(startEveningTimer(), toInstant('18:20')));
    expect(getFirstDate({ liveSession })).toBe(THURSDAY);
  });

  test('keeps a slot of another kind than the running session', () => {
    expect(getFirstDate({ liveSession: createLiveSession(startEveningTimer(), 'gym') })).toBe(
      THURSDAY,
    );
  });
});

test('the timer reminder is due after 3 hours of running time', () => {
  const timer = resumeTimer(
    pauseTimer(startEveningTimer(), toInstant('18:10')),
    toInstant('18:30'),
  );
  expect(planTypes(['timer'], { liveSession: createLiveSession(timer) })).toMatchObject([
    { dueAt: toInstant('21:20') },
  ]);
});

test('the check-in reminder skips a day that has a check-in', () => {
  const [reminder] = planTypes(['checkIn'], { checkIns: [createCheckIn(THURSDAY)] });
  expect(reminder.dueAt).toBe(toInstant('07:30', '2026-03-06'));
});

test('a timetable needs more than one week of sessions', () => {
  const histories = [HISTORY.slice(0, 1), HISTORY];
  expect(histories.map((sessions) => hasTimetable(sessions, '2026-03-01'))).toEqual([false, true]);
});

test('hourly sessions are capped at 64 reminders', () => {
  const sessions = Array.from({ length: 28 * 24 }, (_, index) => {
    const startedAt = toInstant('00:00') - (index + 1) * 3_600_000;
    return createSession(new Date(startedAt).toISOString().slice(0, 10), {
      startedAt,
      durationMin: 30,
    });
  });
  const liveSession = createLiveSession(startEveningTimer());
  const reminders = planTypes(['usualSession', 'timer', 'checkIn'], { sessions, liveSession });
  expect(reminders).toHaveLength(64);
});
