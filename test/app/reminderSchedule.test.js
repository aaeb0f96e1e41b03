import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { pauseTimer, startTimer } from '../../src/domain/timer';
import { createLiveSessionStore, createPreferenceStore } from '../../src/services/localStores';
import { createNotificationService } from '../../src/services/notifications';
import { clearReminders, startReminderSchedule } from '../../src/services/reminderSchedule';
import { createCheckIn, createSession } from '../domain/support/records';
import { setTimeZone } from '../domain/support/timeZones';
import { createDisk } from '../sync/support/disk';
import { library, notificationCenter } from './support/fakeNotifications';

// Thursdays from 18:00 to 19:00 UTC.
const HISTORY = ['02-26', '02-19', '02-12', '02-05'].map((day) => createSession(`2026-${day}`));

let account;
let notifications;
let stopSchedule;

const flushSchedule = () => jest.advanceTimersByTimeAsync(1000);
const getNextFireTime = () => notificationCenter.listFireTimes()[0];

async function enableReminder(type) {
  await notifications.requestPermission();
  await account.preferences.updateValue({ enabledReminderTypes: [type] });
  await flushSchedule();
}

function changeAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
  return jest.advanceTimersByTimeAsync(0);
}

async function setLiveTimer(timer) {
  await account.live.updateValue({ session: { id: 'live', timer, values: { kind: 'gym' } } });
  await flushSchedule();
}

beforeEach(async () => {
  setTimeZone('Europe/London');
  jest.useFakeTimers({ now: Date.parse('2026-03-05T07:00Z') });
  notificationCenter.reset();
  const { storage } = createDisk();
  account = {
    records: createStore(() => ({ isLoaded: true, user: {}, sessions: HISTORY, checkIns: [] })),
    live: createLiveSessionStore(storage, 'aiko'),
    preferences: createPreferenceStore(storage, 'aiko'),
  };
  await Promise.all([account.live.loadValue(), account.preferences.loadValue()]);
  notifications = createNotificationService();
  stopSchedule = startReminderSchedule(account, notifications);
});

afterEach(() => {
  stopSchedule();
  jest.useRealTimers();
});

// Both platforms have the same exports, but jest-expo lacks the library's Android-only modules.
if (Platform.OS === 'ios') {
  test('the double has only functions and constants that the library exports', () => {
    // Under Jest, the library warns on import that Expo Go has no remote push.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const expectedExports = Object.entries(library).map(([name, value]) => [
      name,
      typeof value === 'function' ? expect.any(Function) : value,
    ]);

    expect(jest.requireActual('expo-notifications')).toMatchObject(
      Object.fromEntries(expectedExports),
    );
  });
}

test('the check-in stays at 08:00 across a daylight saving change', async () => {
  jest.setSystemTime(Date.parse('2026-03-28T07:00Z'));
  await enableReminder('checkIn');

  expect(notificationCenter.listFireTimes().slice(0, 2)).toEqual([
    '2026-03-28T08:00:00.000Z',
    '2026-03-29T07:00:00.000Z',
  ]);
});

describe('after travel from London to New York', () => {
  test('only iOS follows the wall clock while the app stays closed', async () => {
    await enableReminder('checkIn');
    setTimeZone('America/New_York');

    expect(getNextFireTime()).toBe(
      Platform.OS === 'ios' ? '2026-03-05T13:00:00.000Z' : '2026-03-05T08:00:00.000Z',
    );
  });

  test.each([
    ['checkIn', '2026-03-05T13:00:00.000Z'],
    ['usualSession', '2026-03-06T00:15:00.000Z'],
  ])('%s follows the wall clock once the app opens', async (type, expectedTime) => {
    await enableReminder(type);
    setTimeZone('America/New_York');
    await changeAppState('active');

    expect(getNextFireTime()).toBe(expectedTime);
  });

  test('the timer reminder still comes 3 hours after the start', async () => {
    await setLiveTimer(startTimer(Date.now()));
    await enableReminder('timer');
    setTimeZone('America/New_York');

    expect(notificationCenter.listFireTimes()).toEqual(['2026-03-05T10:00:00.000Z']);
  });
});

test('a reminder that a fast clock delivered early is scheduled again', async () => {
  await enableReminder('checkIn');
  jest.setSystemTime(Date.parse('2026-03-07T07:00Z'));
  notificationCenter.deliverDueRequests();
  jest.setSystemTime(Date.parse('2026-03-05T07:05Z'));
  await changeAppState('active');

  expect(getNextFireTime()).toBe('2026-03-05T08:00:00.000Z');
});

test('a session logged first withdraws its reminder', async () => {
  await enableReminder('usualSession');
  expect(getNextFireTime()).toBe('2026-03-05T19:15:00.000Z');

  account.records.setState({ sessions: [createSession('2026-03-05'), ...HISTORY] });
  await flushSchedule();

  expect(getNextFireTime()).toBe('2026-03-12T19:15:00.000Z');
});

test('leaving the app right after a save withdraws the reminder at once', async () => {
  await enableReminder('checkIn');
  account.records.setState({ checkIns: [createCheckIn('2026-03-05')] });
  await changeAppState('background');

  expect(getNextFireTime()).toBe('2026-03-06T08:00:00.000Z');
});

test('a delivered reminder stays until its entry exists', async () => {
  await enableReminder('checkIn');
  jest.setSystemTime(Date.parse('2026-03-05T09:00Z'));
  notificationCenter.deliverDueRequests();
  await changeAppState('active');
  expect(notificationCenter.listDelivered()).toHaveLength(1);

  account.records.setState({ checkIns: [createCheckIn('2026-03-05')] });
  await flushSchedule();

  expect(notificationCenter.listDelivered()).toEqual([]);
});

test('a pause withdraws the timer reminder', async () => {
  const timer = startTimer(Date.now());
  await setLiveTimer(timer);
  await enableReminder('timer');
  await setLiveTimer(pauseTimer(timer, Date.now()));

  expect(notificationCenter.listPending()).toEqual([]);
});

test('a permission granted in the phone’s settings takes effect on return', async () => {
  notificationCenter.setPermissionStatus('denied');
  await enableReminder('checkIn');
  notificationCenter.setPermissionStatus('granted');
  await changeAppState('active');

  expect(getNextFireTime()).toBe('2026-03-05T08:00:00.000Z');
});

test('an account deleted on another phone has no reminders', async () => {
  await enableReminder('checkIn');
  account.records.setState({ user: null });
  await flushSchedule();

  expect(notificationCenter.listPending()).toEqual([]);
});

test('clearing also removes reminders that were still being scheduled', async () => {
  await notifications.requestPermission();
  await flushSchedule();
  notifications.replaceReminders([{ id: 'timer_a', type: 'timer', dueAt: Date.now() + 60_000 }]);
  clearReminders(notifications);
  await flushSchedule();

  expect(notificationCenter.listPending()).toEqual([]);
});
