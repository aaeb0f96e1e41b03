import { notificationCenter } from '../../support/fakeNotifications';
import { pickDate, relaunchApp, tapControls } from '../support/app';
import { dispatchEvent } from '../support/device';
import { expectControl, expectElement, listControlNames } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setUpFlowTests } from './support/setup';

// Thursdays from 18:30 to 19:30.
const HISTORY = ['2026-02-05', '2026-02-12', '2026-02-19', '2026-02-26'].map((localDate) => ({
  localDate,
  time: '18:30',
}));

setUpFlowTests();

beforeEach(() => launchAthlete({ user: { isCoach: true }, sessions: HISTORY }));

test('accepting the offer schedules the usual session', async () => {
  await tapControls('Turn on the reminder');
  expect(notificationCenter.listFireTimes()).toContain('2026-03-05T19:45:00.000Z');
});

test('a declined offer does not return', async () => {
  await tapControls('No reminder');
  await relaunchApp();

  expectControl('Start');
  expect(listControlNames(/^No reminder$/)).toEqual([]);
});

test('a permission denied at the offer is explained', async () => {
  notificationCenter.setPermissionStatus('denied');
  await tapControls('Turn on the reminder');
  expectControl('Open phone settings');
});

test('the check-in reminder takes the chosen time', async () => {
  await tapControls('Settings', /^Reminders/, /^Daily check-in/, /^Check-in time/);
  await pickDate(new Date('2026-03-05T06:45'));
  expect(notificationCenter.listFireTimes()).toContain('2026-03-06T06:45:00.000Z');
});

test('a tap on an old reminder opens the form for its day', async () => {
  const data = { type: 'usualSession', date: '2026-03-02' };
  await dispatchEvent(() => notificationCenter.tapRequest({ content: { data } }));

  expectElement('heading', 'Log a session');
  expectControl(/2 Mar 2026/);
});
