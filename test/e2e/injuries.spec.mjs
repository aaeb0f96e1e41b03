import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { findControl, findText, tapControls, tapRpe } from './support/ui.mjs';

const OVERDUE_INJURY = { onsetDate: '2026-02-10', expectedReturn: '2026-03-04' };

test('Home asks once whether an injury has healed', async ({ createAccount, openPhone }) => {
  const athlete = await createAccount({ injuries: [OVERDUE_INJURY] });
  const { page, relaunchApp } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, 'Not yet healed');
  await relaunchApp();
  await tapControls(page, 'Injuries');
  await expect(findControl(page, /^Left knee.*Active/)).toBeVisible();
  await tapControls(page, 'Back');

  await expect(findText(page, 'How are you today?')).toBeVisible();
  await expect(findText(page, 'Left knee healed?')).toHaveCount(0);
});

test('a double tap on Yes heals one injury', async ({ createAccount, openPhone, readRecords }) => {
  const athlete = await createAccount({
    injuries: [OVERDUE_INJURY, { ...OVERDUE_INJURY, bodyPart: 'ankle', onsetDate: '2026-02-01' }],
  });
  const { page } = await openPhone(athlete, THURSDAY_EVENING);
  await expect(findText(page, 'Left knee healed?')).toBeVisible();
  await findControl(page, 'Yes, it has healed').dblclick({ delay: 60 });

  await expect
    .poll(() => readRecords('injuries', athlete))
    .toContainEqual(expect.objectContaining({ bodyPart: 'knee', healedDate: '2026-03-05' }));
  await expect(findText(page, 'Left ankle healed?')).toBeVisible();
});

test('an injury takes a way of training, and its side can be cleared', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount({ injuries: [{ side: 'left' }] });
  const { page } = await openPhone(athlete);
  await tapControls(page, 'Injuries', /^Left knee/, 'Clear side', 'Off the mat', 'Save');

  await expect(findControl(page, /^Knee · Minor.*Active · Off the mat/)).toBeVisible();
  await expect
    .poll(() => readRecords('injuries', athlete))
    .toMatchObject([{ side: null, availability: 'off' }]);
});

test('a Calendar day that has an injury still offers to add a session', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount({ injuries: [{ onsetDate: '2026-03-02' }] });
  const { page } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(
    page,
    'Calendar',
    'Monday 2 March, Injury start',
    'Add a session on this day',
    /^Randori/,
  );
  await tapRpe(page, 5);
  await tapControls(page, 'Save');

  await expect
    .poll(() => readRecords('sessions', athlete))
    .toMatchObject([{ localDate: '2026-03-02' }]);
});
