import { expect, test } from './support/fixtures.mjs';
import { SESSIONS_WORTH_95_POINTS, THURSDAY_EVENING } from './support/scenarios.mjs';
import { USUAL_WEDNESDAY_SESSIONS } from './support/timetables.mjs';
import { findControl, findHeading, findText, tapControls, tapRpe } from './support/ui.mjs';

const PAUSE_DELAY_MS = 10_000;
const DOUBLE_TAP_INTERVAL_MS = 200;

/**
 * Taps `firstName`, and then the spot where `secondTarget` has appeared. The page's clock is paused, so
 * the interval between the taps is the same on a slow computer.
 */
async function doubleTap(page, firstName, secondTarget) {
  const firstControl = findControl(page, firstName).first();
  // Waits until the control takes touches, which needs the clock.
  await firstControl.hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_DELAY_MS);
  await firstControl.click();
  await page.clock.runFor(DOUBLE_TAP_INTERVAL_MS);
  const { x, y, width, height } = await secondTarget.last().boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`a double tap on Start starts nothing, with reduced motion "${reducedMotion}"`, async ({
    createAccount,
    openPhone,
  }) => {
    const { page } = await openPhone(await createAccount(), { ...THURSDAY_EVENING, reducedMotion });
    await doubleTap(page, 'Start', findControl(page, /^Cardio/));
    await tapControls(page, /^Gym/);
    await expect(findHeading(page, 'Gym')).toBeVisible();
  });
}

test('a double tap on Save leaves the promotion open', async ({ createAccount, openPhone }) => {
  const athlete = await createAccount({ sessions: SESSIONS_WORTH_95_POINTS });
  const { page } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, 'Log a session', '60 minutes');
  await tapRpe(page, 5);
  await doubleTap(page, 'Save', findControl(page, 'Continue'));
  await expect(findHeading(page, /^Yellow .*earned/)).toBeVisible();
});

test('a double tap on Leave team does not confirm', async ({ createAccount, openPhone }) => {
  const coach = await createAccount({ teamName: 'Riverside' });
  const { page } = await openPhone(await createAccount({ memberOf: coach.team }), THURSDAY_EVENING);
  await tapControls(page, 'Settings');
  await doubleTap(page, 'Leave team', findControl(page, 'Leave team'));
  await expect(findControl(page, 'Cancel')).toBeVisible();
});

test('a double tap on Remove does not confirm', async ({ createAccount, openPhone }) => {
  const coach = await createAccount({ teamName: 'Riverside' });
  await createAccount({ displayName: 'Ben', memberOf: coach.team });
  const { page } = await openPhone(coach, THURSDAY_EVENING);
  await tapControls(page, 'Manage team');
  await doubleTap(page, 'Remove Ben', findControl(page, 'Remove'));
  await expect(findControl(page, 'Cancel')).toBeVisible();
});

test('a double tap on a dialog does not reach the screen beneath', async ({
  createAccount,
  openPhone,
}) => {
  const { page } = await openPhone(await createAccount(), THURSDAY_EVENING);
  await tapControls(page, 'Log a session', '90 minutes', 'Back');
  await doubleTap(page, 'Keep editing', findText(page, '3'));
  await expect(findText(page, 'Not rated')).toBeVisible();
});

test('a control away from the finger works as soon as a dialog closes', async ({
  createAccount,
  openPhone,
}) => {
  const { page } = await openPhone(await createAccount(), THURSDAY_EVENING);
  await tapControls(page, 'Log a session', '90 minutes', 'Back');
  await doubleTap(page, 'Keep editing', findControl(page, '45 minutes'));
  await expect(findControl(page, '45 minutes')).toBeChecked();
});

test('a double tap on an RPE does not save the next usual session', async ({
  createAccount,
  openPhone,
}) => {
  const morningSessions = USUAL_WEDNESDAY_SESSIONS.map((session) => ({
    ...session,
    time: '07:00',
  }));
  const athlete = await createAccount({
    sessions: [...USUAL_WEDNESDAY_SESSIONS, ...morningSessions],
  });
  const { page } = await openPhone(athlete, THURSDAY_EVENING);

  await doubleTap(page, /^Save with RPE 7/, findControl(page, /^Save with RPE 2/));

  await expect(findText(page, '90 min × RPE 7')).toBeVisible();
  await expect(findText(page, 'Randori · 07:00')).toBeVisible();
});
