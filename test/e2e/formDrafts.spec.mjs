import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { findInput, findText, tapControls } from './support/ui.mjs';

const NOTES = 'Lost the sleeve grip';

test('a restored edit keeps what another phone changed meanwhile', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount({ sessions: [{ localDate: '2026-03-02' }] });
  const { page, relaunchApp } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, 'Log', /^Randori/, 'Edit');
  await findInput(page, 'Notes').fill(NOTES);
  await relaunchApp();
  const otherPhone = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(otherPhone.page, 'Log', /^Randori/, 'Edit', '90 minutes', 'Save');
  await expect(findText(page, '540')).toBeVisible();

  await tapControls(page, 'Open unsaved session', 'Save');

  await expect
    .poll(() => readRecords('sessions', athlete))
    .toMatchObject([{ durationMin: 90, notes: NOTES }]);
});
