import { expect, test as baseTest } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { findControl, findHeading, findText, tapControls } from './support/ui.mjs';

// Thursdays from 18:30 to 19:30.
const HISTORY = ['02-05', '02-12', '02-19', '02-26'].map((day) => ({
  localDate: `2026-${day}`,
  time: '18:30',
  utcOffsetMin: 0,
  durationMin: 60,
}));

const test = baseTest.extend({
  /** The phone of an athlete who also coaches, at 18:00 on a Thursday. */
  phone: async ({ createAccount, openPhone }, provide) => {
    const account = await createAccount({ isAthlete: true, isCoach: true, sessions: HISTORY });
    await provide(await openPhone(account, THURSDAY_EVENING));
  },
});

async function readDueTimes(page) {
  const json = await page.evaluate(() => sessionStorage.getItem('scheduledReminders'));
  return JSON.parse(json).map(({ dueAt }) => new Date(dueAt).toISOString().slice(0, 16));
}

function tapReminder(page, data) {
  return page.evaluate((detail) => dispatchEvent(new CustomEvent('remindertap', { detail })), data);
}

test('accepting the offer schedules the usual session', async ({ phone: { page } }) => {
  await tapControls(page, 'Turn on the reminder');

  await expect.poll(() => readDueTimes(page)).toContain('2026-03-05T19:45');
});

test('a declined offer does not return', async ({ phone: { page, relaunchApp } }) => {
  await tapControls(page, 'No reminder');
  await relaunchApp();

  await expect(findControl(page, 'Start')).toBeVisible();
  await expect(findControl(page, 'No reminder')).toHaveCount(0);
});

test('a permission denied at the offer is explained', async ({ phone: { page } }) => {
  await page.evaluate(() => sessionStorage.setItem('notificationPermission', 'denied'));
  await tapControls(page, 'Turn on the reminder');

  await expect(findControl(page, 'Open phone settings')).toBeVisible();
});

test('the check-in reminder takes the chosen time', async ({ phone: { page, submitPicker } }) => {
  await tapControls(page, 'Settings', /^Reminders/);
  await page.getByRole('switch', { name: /^Daily check-in/ }).click();
  await tapControls(page, /^Check-in time/);
  await submitPicker('06:45');

  await expect.poll(() => readDueTimes(page)).toContain('2026-03-06T06:45');
});

test('a tap opens the card when Home is on Coaching', async ({ phone: { page } }) => {
  await tapControls(page, 'Coaching', 'Settings');
  await page.clock.fastForward('01:45:00');
  await tapReminder(page, { type: 'usualSession', date: '2026-03-05' });

  await expect(findText(page, /usual Thursday/i)).toBeInViewport();
});

test('a tap on an old reminder opens the form for its day', async ({ phone: { page } }) => {
  await tapReminder(page, { type: 'usualSession', date: '2026-03-02' });

  await expect(findHeading(page, 'Log a session')).toBeVisible();
  await expect(findControl(page, /2 Mar 2026/)).toBeVisible();
});
