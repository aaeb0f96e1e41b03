import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { findControl, findInput, tapControls } from './support/ui.mjs';

const SCORE_CONTROLS = ['Sleep 4', 'Energy 4', 'Soreness 2', 'Mood 4', 'Stress 2'];

test('offline changes to earlier check-ins sync', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount({
    checkIns: [{ date: '2026-03-02' }, { date: '2026-03-03' }],
  });
  const { page, submitPicker, goOffline, goOnline } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, 'Check-ins');
  await goOffline();

  await tapControls(page, /^Mon 2 Mar/, /^Sleep 1/, 'Save');
  await expect(findControl(page, /^Mon 2 Mar Pending/)).toBeVisible();
  await tapControls(page, /^Tue 3 Mar/, 'Delete', 'Delete');
  await expect(findControl(page, 'Tue 3 Mar No check-in')).toBeVisible();
  await tapControls(page, /Fill in a missed day/);
  await submitPicker('2026-02-10');
  await tapControls(page, ...SCORE_CONTROLS);
  await findInput(page, 'Body weight in kg').fill('63,4');
  await tapControls(page, 'Save');
  await expect(findControl(page, /^Tue 10 Feb/)).toBeVisible();

  await goOnline();
  await expect
    .poll(() => readRecords('checkIns', athlete))
    .toMatchObject([
      { date: '2026-02-10', weightKg: 63.4 },
      { date: '2026-03-02', sleep: 1, weightKg: null },
    ]);
});
