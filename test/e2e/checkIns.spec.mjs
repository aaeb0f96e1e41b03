import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { findControl, findInput, findText, tapControls } from './support/ui.mjs';

const SCORE_CONTROLS = ['Sleep 4', 'Energy 4', 'Soreness 2', 'Mood 4', 'Stress 2'];

test('earlier check-ins are corrected, deleted and filled in offline', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount({
    checkIns: [{ date: '2026-03-02' }, { date: '2026-03-03' }],
  });
  const { page, submitPicker, goOffline, goOnline } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, 'Check-ins');
  await expect(findControl(page, 'Yesterday No check-in')).toBeVisible();
  await goOffline();

  await tapControls(page, /^Mon 2 Mar/, /^Sleep 1/, 'Save');
  await expect(findControl(page, /^Mon 2 Mar Pending.*Watch: sleep/)).toBeVisible();
  await tapControls(page, /^Tue 3 Mar/, 'Delete', 'Delete');
  await expect(findControl(page, 'Tue 3 Mar No check-in')).toBeVisible();
  await tapControls(page, /Fill in a missed day/);
  await submitPicker('2026-02-10');
  await tapControls(page, ...SCORE_CONTROLS);
  await findInput(page, 'Body weight in kg').fill('63,4');
  await tapControls(page, 'Save');
  await expect(findControl(page, /^Tue 10 Feb · 63.4 kg/)).toBeVisible();

  await goOnline();
  await expect
    .poll(() => readRecords('checkIns', athlete))
    .toMatchObject([
      { date: '2026-02-10', weightKg: 63.4 },
      { date: '2026-03-02', sleep: 1, weightKg: null },
    ]);
});

test('a stored weight that is viewed in pounds is saved unchanged', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount({ checkIns: [{ date: '2026-03-05', weightKg: 63.4 }] });
  const { page } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, /^Checked in today/, 'pounds');
  await expect(findInput(page, 'Body weight in lb')).toHaveValue('139.8');
  await tapControls(page, 'Mood 3', 'Save');

  await expect
    .poll(() => readRecords('checkIns', athlete))
    .toMatchObject([{ mood: 3, weightKg: 63.4 }]);
});

test('a check-in opened at 23:59 and saved after midnight is shown as yesterday’s', async ({
  createAccount,
  openPhone,
}) => {
  const { page } = await openPhone(await createAccount(), THURSDAY_EVENING);
  await page.clock.setSystemTime('2026-03-05T23:59:00Z');
  await tapControls(page, /^How are you today/, ...SCORE_CONTROLS);
  await page.clock.setSystemTime('2026-03-06T00:01:00Z');
  await page.clock.fastForward('01:00');
  await tapControls(page, 'Save');

  await expect(findControl(page, /^Yesterday.*Sleep 4/)).toBeVisible();
  await tapControls(page, 'Back');
  await expect(findText(page, 'How are you today?')).toBeVisible();
});
