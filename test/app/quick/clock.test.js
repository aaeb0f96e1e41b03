import { notificationCenter } from '../support/fakeNotifications';
import { setTimeZone } from '../../domain/support/timeZones';
import { expectText, finishLiveSession, launchApp, pickDate, tapControls } from './support/app';
import { advanceTime, changeAppState, suspendApp } from './support/device';
import { NEW_ATHLETE } from './support/documents';
import { server } from './support/fakeFirestore';

const HERMES_CACHE_SIZE = 32;
const { getTimezoneOffset } = Date.prototype;

let systemTimeZone;

/** Like Hermes, Date then takes up `systemTimeZone` only for a month that is not in its LRU cache. */
function simulateOffsetCache() {
  let cachedMonths = [];
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function () {
    const month = this.getUTCFullYear() * 12 + this.getUTCMonth();
    if (!cachedMonths.includes(month)) setTimeZone(systemTimeZone);
    cachedMonths = [...new Set([month, ...cachedMonths])].slice(0, HERMES_CACHE_SIZE);
    return getTimezoneOffset.call(this);
  });
}

async function resumeInTokyo() {
  await suspendApp(0);
  systemTimeZone = 'Asia/Tokyo';
  await changeAppState('active');
}

beforeEach(() => {
  systemTimeZone = 'Europe/London';
  setTimeZone(systemTimeZone);
  simulateOffsetCache();
  jest.setSystemTime(new Date('2026-03-05T20:00Z'));
  return launchApp({ documents: NEW_ATHLETE });
});

test('the timer counts the time in the background', async () => {
  await tapControls('Start', /^Gym/);
  await suspendApp(42 * 60_000);
  await changeAppState('active');
  expectText(/^42:0\d$/);
});

test('a session after a change of zone has the new day and offset', async () => {
  await resumeInTokyo();
  await tapControls('Start', /^Gym/);
  await finishLiveSession({ durationMin: 45, rpe: 7 });
  expect(server.listDocuments('sessions')).toMatchObject([
    { localDate: '2026-03-06', utcOffsetMin: 540 },
  ]);
});

test('reminders are planned in the new zone on foreground', async () => {
  await tapControls('Settings', /^Reminders/, /Daily check-in/, /\d\d:\d\d/);
  await pickDate(new Date(2024, 0, 10, 9));
  await resumeInTokyo();
  expect(notificationCenter.listFireTimes()[0]).toBe('2026-03-06T00:00:00.000Z');
});

test('a zone that changes while the app is open reaches the account', async () => {
  systemTimeZone = 'Asia/Tokyo';
  await advanceTime(6000);
  expect(server.getDocument('users/aiko').utcOffsetMin).toBe(540);
});
