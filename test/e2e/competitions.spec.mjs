import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { findControl, findInput, tapControls } from './support/ui.mjs';

test('an upcoming competition added offline syncs', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount();
  const { page, submitPicker, goOffline, goOnline } = await openPhone(athlete, THURSDAY_EVENING);
  await goOffline();
  await tapControls(page, 'Competitions', 'Add competition', 'National', /^Date/);
  await submitPicker('2026-06-06');
  await findInput(page, 'Event name').fill('Nationals');
  await tapControls(page, 'Save');
  await expect(findControl(page, /^Nationals.*Coming up/)).toBeVisible();

  await goOnline();

  await expect
    .poll(() => readRecords('competitions', athlete))
    .toMatchObject([{ date: '2026-06-06', placing: null }]);
});
