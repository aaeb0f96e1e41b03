import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import {
  findControl,
  findHeading,
  findInput,
  findText,
  tapControls,
  tapRpe,
} from './support/ui.mjs';

let page;

test.beforeEach(async ({ createAccount, openPhone }) => {
  const sessions = [
    { localDate: '2026-03-02', notes: 'Good grips today\nThrew Łukasz with uchi-mata' },
    { localDate: '2026-03-03', kind: 'gym', durationMin: 45, rpe: 8 },
  ];
  ({ page } = await openPhone(await createAccount({ sessions }), THURSDAY_EVENING));
  await page.getByRole('tab', { name: 'Log' }).click();
});

test("a row shows its notes' first line", async () => {
  await expect(findText(page, 'Good grips today')).toBeVisible();
});

test('a search result shows the match', async () => {
  await findInput(page, 'Search notes').fill('uchimata');
  await expect(findControl(page, /RPE/)).toHaveText([/Łukasz with uchi-mata/]);
});

test('week totals say that they are filtered', async () => {
  await tapControls(page, 'Gym');
  await expect(
    findHeading(page, 'This week Filtered: 1 session · 45 min · 360 load'),
  ).toBeVisible();
});

test('a filter stays while a session is viewed', async () => {
  await tapControls(page, 'Gym', /RPE 8/, 'Back');
  await expect(findControl(page, /RPE/)).toHaveText([/Gym/]);
});

test('a filter does not hide a newly saved session', async () => {
  await tapControls(page, 'Training', 'Log a past session');
  await tapRpe(page, 3);
  await tapControls(page, 'Save', 'Done');

  await expect(findControl(page, /^Gym.*RPE 3/)).toBeVisible();
});
