import { EMULATOR_PORTS } from '../../dev/emulatorConfig.js';
import { expect, test } from './support/fixtures.mjs';
import { setWritesRejected, THURSDAY_EVENING } from './support/scenarios.mjs';
import {
  expectRowTexts,
  findControl,
  findHeading,
  findInput,
  findText,
  logPastSession,
  saveCheckIn,
  tapControls,
  tapRpe,
} from './support/ui.mjs';

test('three taps on Finish and a Retry save one session', async ({
  admin,
  createAccount,
  openPhone,
  readDocument,
  readRecords,
}) => {
  const athlete = await createAccount({ timeZone: THURSDAY_EVENING.timeZone, utcOffsetMin: 0 });
  const { page } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, 'Start', /^Training/, /^Randori/);
  await page.clock.fastForward('01:00:00');
  await tapRpe(page, 6);
  await setWritesRejected(admin, athlete, true);

  await findControl(page, 'Finish').evaluate((button) => [1, 2, 3].forEach(() => button.click()));
  await expect(findControl(page.getByRole('alert'), 'Retry')).toBeVisible();
  await setWritesRejected(admin, athlete, false);
  await tapControls(page, 'Retry');

  await expect(findText(page, /^Synced/)).toBeVisible();
  await expect(findText(page, '6 points · 94 to yellow')).toBeVisible();
  expect(await readRecords('sessions', athlete)).toHaveLength(1);
  await expect
    .poll(() => readDocument(`athleteProfiles/${athlete.uid}`))
    .toMatchObject({ beltPoints: 6 });
});

test('an offline save survives process death and syncs once', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount({
    sessions: [{ localDate: '2025-06-02', kind: 'cardio' }],
  });
  const { page, goOffline, goOnline, relaunchApp } = await openPhone(athlete);
  await goOffline();
  await logPastSession(page, { durationMin: 40, rpe: 5 });
  await relaunchApp();
  await tapControls(page, 'Log');
  await expectRowTexts(findControl(page, /RPE/), [/Randori.*Pending/, /Run/]);

  await goOnline();

  await expect(findControl(page, /^Randori (Today|Yesterday)/)).toBeVisible();
  expect(await readRecords('sessions', athlete)).toHaveLength(2);
});

test('pending items wait for their own account across a sign-out', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const [owner, otherAthlete] = await Promise.all([createAccount(), createAccount()]);
  const { page, goOffline, goOnline, signIn } = await openPhone(owner);
  await goOffline();
  await saveCheckIn(page);
  await logPastSession(page, { durationMin: 40, rpe: 5 });
  await tapControls(page, 'Done', 'Home', 'Settings', 'Sign out');
  await expect(findHeading(page, '2 entries not synced')).toBeVisible();
  await tapControls(page, 'Sign out');
  await expect(findControl(page, 'Sign in')).toBeVisible();
  await goOnline();

  await signIn(otherAthlete);
  await tapControls(page, 'Log');
  await expect(findHeading(page, 'No sessions yet')).toBeVisible();
  await tapControls(page, 'Home', 'Settings', 'Sign out');
  await signIn(owner);

  await expect.poll(() => readRecords('sessions', owner)).toMatchObject([{ load: 200 }]);
  await expect.poll(() => readRecords('checkIns', owner)).toHaveLength(1);
  expect(await readRecords('sessions', otherAthlete)).toEqual([]);
});

test('a running session waits for its own account across a sign-out', async ({
  createAccount,
  openPhone,
}) => {
  const athlete = await createAccount();
  const { page, signIn } = await openPhone(athlete);
  await tapControls(page, 'Start', /^Gym/);
  await findInput(page, 'Notes').fill('Squats');
  await tapControls(page, 'Back', 'Settings', 'Sign out', 'Sign out');
  await signIn(athlete);
  await tapControls(page, 'Resume');

  await expect(findInput(page, 'Notes')).toHaveValue('Squats');
});

test.describe('two phones on one account', () => {
  let athlete;
  let firstPhone;
  let secondPhone;

  test.beforeEach(async ({ createAccount, openPhone }) => {
    athlete = await createAccount({ sessions: [{}] });
    firstPhone = await openPhone(athlete);
    secondPhone = await openPhone(athlete);
    await secondPhone.goOffline();
  });

  test('an offline delete stays deleted on both', async ({ readRecords }) => {
    await firstPhone.goOffline();
    await tapControls(firstPhone.page, 'Log', /^Randori/, 'Delete', 'Delete');
    await expect(findHeading(firstPhone.page, 'No sessions yet')).toBeVisible();
    await firstPhone.relaunchApp();
    await firstPhone.goOnline();
    await expect.poll(() => readRecords('sessions', athlete)).toEqual([]);

    await secondPhone.goOnline();

    for (const { page } of [firstPhone, secondPhone]) {
      await tapControls(page, 'Log');
      await expect(findHeading(page, 'No sessions yet')).toBeVisible();
    }
  });

  test('an offline edit of a deleted session can be kept', async ({ readRecords }) => {
    await tapControls(secondPhone.page, 'Log', /^Randori/, 'Edit', '90 minutes', 'Save');
    await tapControls(firstPhone.page, 'Log', /^Randori/, 'Delete', 'Delete');
    await expect.poll(() => readRecords('sessions', athlete)).toEqual([]);

    await secondPhone.goOnline();
    await tapControls(
      secondPhone.page,
      'Dismiss message',
      'Choose a version',
      /^This phone Keep it/,
      'Save',
    );

    await expect.poll(() => readRecords('sessions', athlete)).toMatchObject([{ durationMin: 90 }]);
  });
});

test('a connection that hangs delays neither launch nor saving', async ({
  createAccount,
  openPhone,
}) => {
  const { page, context, relaunchApp, allowConsoleErrors } = await openPhone(await createAccount());
  allowConsoleErrors(/Could not reach Cloud Firestore backend/);
  const hangingRequests = [];
  await context.route(
    ({ port }) => Object.values(EMULATOR_PORTS).includes(Number(port)),
    (route) => hangingRequests.push(route),
  );

  await relaunchApp();
  await logPastSession(page, { durationMin: 40, rpe: 5 });

  await expect(findText(page, /^Pending\./)).toBeVisible();
  expect(hangingRequests.length).toBeGreaterThan(0);
});

test('a full disk keeps the form open and says so', async ({ createAccount, openPhone }) => {
  const { page } = await openPhone(await createAccount());
  await tapControls(page, 'Start', 'Log a past session', /^Randori/);
  await tapRpe(page, 5);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await tapControls(page, 'Save');

  await expect(findText(page, /^This phone couldn’t store that/)).toBeVisible();
  await expect(findText(page, '5 · Hard')).toBeVisible();
});
