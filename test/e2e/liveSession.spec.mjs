import { readFileSync } from 'node:fs';
import { expect, test as baseTest } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import {
  findControl,
  findGroup,
  findInput,
  findText,
  holdControl,
  tapControls,
  tapRpe,
} from './support/ui.mjs';

const PHONE_V1 = JSON.parse(
  readFileSync(new URL('../sync/samples/phone-v1.json', import.meta.url), 'utf8'),
);

// A 390×844 phone, less its status bar and home bar.
const SAFE_AREA = { width: 390, height: 844 - 47 - 34 };

const test = baseTest.extend({
  /** A phone on the live Training screen since 18:00, with one session on the day before. */
  livePhone: async ({ createAccount, openPhone }, provide) => {
    const account = await createAccount({ sessions: [{ localDate: '2026-03-04' }] });
    const phone = await openPhone(account, THURSDAY_EVENING);
    await phone.page.clock.setSystemTime(THURSDAY_EVENING.now);
    await tapControls(phone.page, 'Start', /^Training/);
    await provide({ ...phone, timer: phone.page.getByRole('timer') });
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

/** Returns how many points the body around `locator` can scroll. */
function measureScrollRange(locator) {
  return locator.evaluate((element) => {
    let body = element.parentElement;
    while (getComputedStyle(body).overflowY !== 'auto') body = body.parentElement;
    return body.scrollHeight - body.clientHeight;
  });
}

test('each live screen, at its fullest, fits the safe area of 390×844', async ({
  createAccount,
  openPhone,
}) => {
  const notes = 'Lost the sleeve grip against lefties. Try the cross grip first. '.repeat(3).trim();
  const athlete = await createAccount({
    sports: ['judo', 'bjj', 'wrestling', 'mma', 'boxing', 'kickboxing'],
    focusTargets: { hypertrophy: 2, maxStrength: 1 },
    sessions: ['training', 'gym', 'cardio'].map((kind) => ({ kind, notes })),
  });
  const { page } = await openPhone(athlete, { viewport: SAFE_AREA });

  for (const choice of [/^Training/, /^Gym/, /^Cardio/]) {
    await tapControls(page, 'Start', choice);
    await tapRpe(page, 7);
    expect.soft(await measureScrollRange(findControl(page, /^Copy/)), String(choice)).toBe(0);
    await tapControls(page, 'Discard', 'Discard');
  }
});
