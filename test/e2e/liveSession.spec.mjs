import { expect, test as baseTest } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import {
  findControl,
  findGroup,
  findHeading,
  findInput,
  findText,
  holdControl,
  tapControls,
  tapRpe,
} from './support/ui.mjs';

const test = baseTest.extend({
  /** A phone on the live Training screen since 18:00, with one session on the day before. */
  livePhone: async ({ createAccount, openPhone }, provide) => {
    const account = await createAccount({ sessions: [{ localDate: '2026-03-04' }] });
    const phone = await openPhone(account, THURSDAY_EVENING);
    await phone.page.clock.setSystemTime(THURSDAY_EVENING.now);
    await tapControls(phone.page, 'Start', /^Training/);
    await provide({ ...phone, account, timer: phone.page.getByRole('timer') });
  },
});

test('the timer and the note survive process death', async ({ livePhone }) => {
  const { page, timer, killApp, launchApp } = livePhone;
  await findInput(page, 'Notes').fill('Left-handed grips');
  await killApp();
  await page.clock.fastForward('01:30:00');
  await launchApp();
  await tapControls(page, 'Resume');

  await expect(timer).toHaveText(/^1:30:\d\d$/);
  await expect(findInput(page, 'Notes')).toHaveValue('Left-handed grips');
});

test('the timer gains the time that the phone was locked', async ({
  livePhone: { page, timer },
}) => {
  await page.clock.fastForward('10:00');
  await expect(timer).toHaveText(/^10:\d\d$/);
});

test('after Back, every tab offers Resume', async ({ livePhone: { page, timer } }) => {
  await tapControls(page, 'Back');
  await page.clock.fastForward('05:00');
  for (const tabName of ['Log', 'Calendar', 'Stats', 'Home']) {
    await tapControls(page, tabName);
    await expect(timer).toHaveText(/^05:\d\d$/);
    await expect(findControl(page, 'Resume')).toBeVisible();
  }
});

test('a theme change keeps the live form', async ({ livePhone: { page } }) => {
  await tapRpe(page, 8);
  await tapControls(page, 'Back', 'Settings', 'Forest', 'Back', 'Back to session');
  await expect(findText(page, '8 · Very hard')).toBeVisible();
});

test('paused time is left out of the duration', async ({ livePhone: { page } }) => {
  await page.clock.fastForward('20:00');
  await tapControls(page, 'Pause timer');
  await page.clock.fastForward('15:00');
  await tapControls(page, 'Resume timer');
  await page.clock.fastForward('10:00');
  await tapRpe(page, 5);
  await expect(findText(page, '30 min × RPE 5 = 150 load')).toBeVisible();
  await tapControls(page, 'Finish');

  await expect(findGroup(page, 'Load 150: 30 min × RPE 5')).toBeVisible();
});

test('the start time can be moved back', async ({ livePhone: { page, timer, submitPicker } }) => {
  await tapControls(page, /Change the start time/);
  await submitPicker('17:40');
  await expect(timer).toHaveText(/^20:\d\d$/);
});

test('Finish without an RPE stops the timer and asks for it', async ({ livePhone: { page } }) => {
  await page.clock.fastForward('30:00');
  await tapControls(page, 'Finish');

  await expect(findText(page, 'Rate how hard it was, from 1 to 10.')).toBeVisible();
  await expect(findControl(page, 'Resume timer')).toBeVisible();
});

test('Finish after 14 hours asks for the real duration', async ({ livePhone: { page } }) => {
  await page.clock.fastForward('14:00:00');
  await tapRpe(page, 6);
  await tapControls(page, 'Finish');
  await expect(findText(page, /How long did you really train/)).toBeVisible();
  await expect(findInput(page, 'Duration in minutes')).toHaveValue('');

  await tapControls(page, '90 minutes', 'Finish');
  await expect(findGroup(page, 'Load 540: 90 min × RPE 6')).toBeVisible();
});

test('Keep saves a session of under a minute as 1 minute', async ({ livePhone: { page } }) => {
  await tapRpe(page, 3);
  await tapControls(page, 'Finish', 'Keep');
  await expect(findGroup(page, 'Load 3: 1 min × RPE 3')).toBeVisible();
});

test('Discard asks first, then ends the session', async ({ livePhone: { page, timer } }) => {
  await tapControls(page, 'Discard', 'Keep going');
  await expect(timer).toBeVisible();

  await tapControls(page, 'Discard', 'Discard');
  await expect(findControl(page, 'Start')).toBeVisible();
  await expect(timer).toHaveCount(0);
});

test('the duration can be typed over on the saved screen', async ({ livePhone: { page } }) => {
  await page.clock.fastForward('30:00');
  await tapRpe(page, 6);
  await tapControls(page, 'Finish', 'Increase duration');
  await expect(findGroup(page, 'Load 186: 31 min × RPE 6')).toBeVisible();

  await findInput(page, 'Duration in minutes').fill('75');
  await tapControls(page, 'Done', 'Log');
  await expect(findControl(page, /75 min · RPE 6 450 load/)).toBeVisible();
});

test('editing yesterday’s session leaves the live one intact', async ({ livePhone: { page } }) => {
  await findInput(page, 'Notes').fill('Live note');
  await tapControls(page, 'Back', 'Log', /Yesterday/, 'Edit');
  await findInput(page, 'Notes').fill('Edited note');
  await tapControls(page, 'Save');
  await expect(findControl(page, 'Log again')).toBeVisible();
  await expect(findText(page, 'Edited note')).toBeVisible();

  await tapControls(page, 'Back', 'Resume');
  await expect(findInput(page, 'Notes')).toHaveValue('Live note');
});

test('dictated words join the typed note', async ({ livePhone: { page, setSpeechScript } }) => {
  await setSpeechScript({ transcript: 'then five rounds' });
  await findInput(page, 'Notes').fill('Warm-up,');

  await holdControl(page, 'Dictate', () => expect(findInput(page, 'Notes')).toHaveValue(/rounds/));

  await expect(findControl(page, 'Dictate')).toBeVisible();
  await expect(findInput(page, 'Notes')).toHaveValue('Warm-up, then five rounds');
});

// 308 points is what the keyboard leaves of a 568-point screen.
for (const height of [568, 308]) {
  test(`ten lines of notes keep the caret and Finish in view at 320×${height}`, async ({
    livePhone: { page },
  }) => {
    const notes = findInput(page, 'Notes');
    await notes.click();
    await page.setViewportSize({ width: 320, height });
    await notes.pressSequentially(Array.from({ length: 10 }, (_, index) => `L${index}`).join('\n'));

    await expect(notes).toBeInViewport({ ratio: 1 });
    await expect(findControl(page, 'Finish')).toBeInViewport({ ratio: 1 });
    const hiddenHeightBelow = await notes.evaluate(
      (input) =>
        input.scrollHeight -
        input.scrollTop -
        input.clientHeight -
        parseFloat(getComputedStyle(input).paddingBottom),
    );
    expect(hiddenHeightBelow).toBeLessThanOrEqual(1);
  });
}

test('a session that crosses midnight belongs to the day it started', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount();
  const { page } = await openPhone(athlete, { ...THURSDAY_EVENING, now: '2026-03-08T23:30:00Z' });
  await tapControls(page, 'Start', /^Training/, /^Newaza/);
  await page.clock.fastForward('01:15:00');
  await tapRpe(page, 6);
  await tapControls(page, 'Finish');

  await expect(findHeading(page, 'Session saved')).toBeVisible();
  await expect
    .poll(() => readRecords('sessions', athlete))
    .toMatchObject([{ localDate: '2026-03-08', load: 450 }]);
});
