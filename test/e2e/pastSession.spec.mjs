import { expect, test } from './support/fixtures.mjs';
import { findText, tapControls, tapRpe } from './support/ui.mjs';

test('a tap on the track above a number sets the RPE', async ({ createAccount, openPhone }) => {
  const { page } = await openPhone(await createAccount());
  await tapControls(page, 'Start', 'Log a past session', 'Cardio', 'Run');
  await tapRpe(page, 5);

  const stop = await page.getByRole('slider', { name: 'RPE' }).getByText('9').boundingBox();
  await page.mouse.click(stop.x + stop.width / 2, stop.y - 14);

  await expect(findText(page, '9 · Near maximal')).toBeVisible();
});
