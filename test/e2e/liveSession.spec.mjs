import { readFileSync } from 'node:fs';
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

const PHONE_V1 = JSON.parse(
  readFileSync(new URL('../sync/samples/phone-v1.json', import.meta.url), 'utf8'),
);

const isOnThursday = (session) => session.localDate === '2026-03-05';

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

test('Resume on the bar restarts a paused timer', async ({ livePhone: { page } }) => {
  await page.clock.fastForward('20:00');
  await tapControls(page, 'Pause timer', 'Back', 'Resume');
  await page.clock.fastForward('40:00');
  await tapRpe(page, 5);
  await tapControls(page, 'Finish');

  await expect(findGroup(page, 'Load 300: 60 min × RPE 5')).toBeVisible();
});

test('Finish without an RPE leaves the timer running', async ({ livePhone: { page, timer } }) => {
  await page.clock.fastForward('10:00');
  await tapControls(page, 'Finish');
  await expect(findText(page, 'Rate how hard it was, from 1 to 10.')).toBeVisible();
  await page.clock.fastForward('30:00');

  await expect(timer).toHaveText(/^40:\d\d$/);
});

test('a timer left overnight opens with the duration field in view', async ({ livePhone }) => {
  const { page, killApp, launchApp } = livePhone;
  await page.setViewportSize({ width: 320, height: 568 });
  await killApp();
  await page.clock.fastForward('14:00:00');
  await launchApp();
  await tapControls(page, 'Resume');

  await expect(findText(page, /How long did you really train/)).toBeVisible();
  await expect(findInput(page, 'Duration in minutes')).toBeInViewport({ ratio: 1 });
});

test('correcting the start a day later keeps the day and the chosen duration', async ({
  livePhone: { page, submitPicker },
}) => {
  await page.clock.fastForward('26:10:00');
  await tapRpe(page, 6);
  await tapControls(page, 'Finish');
  await findInput(page, 'Duration in minutes').fill('90');
  await tapControls(page, /Change the start time/);
  await submitPicker('17:40');
  await tapControls(page, 'Finish');

  await expect(findGroup(page, 'Load 540: 90 min × RPE 6')).toBeVisible();
  await expect(findText(page, 'Yesterday, started 17:40')).toBeVisible();
});

test('a clock set back an hour asks for the duration, and the session saves', async ({
  livePhone: { page, account },
  readRecords,
}) => {
  await page.clock.fastForward('45:00');
  await page.clock.setSystemTime('2026-03-05T17:45:00Z');
  await tapRpe(page, 6);
  await tapControls(page, 'Finish');
  await expect(findText(page, /clock changed/)).toBeVisible();
  await findInput(page, 'Duration in minutes').fill('45');
  await tapControls(page, 'Finish');

  await expect
    .poll(() => readRecords('sessions', account))
    .toContainEqual(expect.objectContaining({ localDate: '2026-03-05', durationMin: 45 }));
});

test('a session left running by 1.0.0 opens and saves', async ({ createAccount, openPhone }) => {
  const account = await createAccount();
  const options = { ...THURSDAY_EVENING, now: '2025-03-11T19:00:40Z' };
  const { page, relaunchApp } = await openPhone(account, options);
  await page.evaluate(
    ([key, row]) => localStorage.setItem(key, JSON.stringify(row)),
    [`account/${account.uid}/live`, PHONE_V1['account/aiko/live']],
  );
  await relaunchApp();
  await tapControls(page, 'Resume');
  await expect(findInput(page, 'Notes')).toHaveValue('Grip drills');
  await tapRpe(page, 6);
  await tapControls(page, 'Finish');

  await expect(findGroup(page, 'Load 360: 60 min × RPE 6')).toBeVisible();
  await expect(findText(page, /^Synced\./)).toBeVisible();
});

test.describe('a timed 2 km row of 7:25', () => {
  test.beforeEach(async ({ livePhone: { page } }) => {
    await tapControls(page, 'Discard', 'Discard', 'Start');
    await page.clock.setFixedTime('2026-03-05T18:10:00Z');
    await tapControls(page, /^Cardio/, /^Row/);
    await findInput(page, /^Distance/).fill('2 km');
    await tapRpe(page, 8);
    await page.clock.setFixedTime('2026-03-05T18:17:25Z');
    await tapControls(page, 'Finish');
  });

  test('has the pace of its seconds', async ({ livePhone: { page } }) => {
    await expect(findText(page, '1:51 /500 m')).toBeVisible();
  });

  test('has the pace of its corrected minutes', async ({ livePhone: { page } }) => {
    await tapControls(page, 'Increase duration');
    await expect(findText(page, '2:00 /500 m')).toBeVisible();
  });

  test('regains its seconds when the correction is undone', async ({ livePhone: { page } }) => {
    await tapControls(page, 'Increase duration');
    await expect(findText(page, '2:00 /500 m')).toBeVisible();
    await tapControls(page, 'Decrease duration');
    await expect(findText(page, '1:51 /500 m')).toBeVisible();
  });
});

test.describe('Keep going after a Finish at 10 minutes', () => {
  test.beforeEach(async ({ livePhone: { page, timer } }) => {
    await findInput(page, 'Notes').fill('Left-handed grips');
    await tapRpe(page, 6);
    await page.clock.fastForward('10:00');
    await tapControls(page, 'Finish');
    await expect(findText(page, /^Synced\./)).toBeVisible();
    await tapControls(page, 'Keep going');
    await expect(timer).toHaveText(/^10:\d\d$/);
  });

  test('ends as one session with the whole duration', async ({ livePhone, readRecords }) => {
    const { page, account, relaunchApp } = livePhone;
    await relaunchApp();
    await tapControls(page, 'Resume');
    await page.clock.setSystemTime('2026-03-05T18:50:00Z');
    await tapControls(page, 'Finish');

    await expect
      .poll(async () => (await readRecords('sessions', account)).filter(isOnThursday))
      .toMatchObject([{ durationMin: 50, rpe: 6, notes: 'Left-handed grips' }]);
  });

  test('leaves no session after Discard', async ({ livePhone: { page, account }, readRecords }) => {
    await tapControls(page, 'Discard', 'Discard');

    await expect
      .poll(async () => (await readRecords('sessions', account)).filter(isOnThursday))
      .toEqual([]);
  });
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

  await findInput(page, 'Duration in minutes').fill('40');
  await tapControls(page, 'Done', 'Log');
  await expect(findControl(page, /40 min · RPE 6 240 load/)).toBeVisible();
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

test('the fullest live screen fits 390×844', async ({ createAccount, openPhone }) => {
  const notes = 'Lost the sleeve grip against lefties. Try the cross grip first.';
  const athlete = await createAccount({ sports: ['judo', 'bjj'], sessions: [{ notes }] });
  const { page } = await openPhone(athlete);
  await tapControls(page, 'Start', /^Training/);

  await expect(findControl(page, /^Copy/)).toBeInViewport({ ratio: 1 });
});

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
