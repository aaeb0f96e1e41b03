import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { findGroup, tapControls, tapRpe } from './support/ui.mjs';

/** Returns a function that reads the taps, key presses and scrolls that the page has received. */
async function countInputEvents(page) {
  await page.evaluate(() => {
    window.inputEventCounts = { pointerdown: 0, input: 0, scroll: 0 };
    for (const type of Object.keys(window.inputEventCounts)) {
      document.addEventListener(type, () => (window.inputEventCounts[type] += 1), true);
    }
  });
  return () => page.evaluate(() => window.inputEventCounts);
}

test('a running timer takes 2 taps', async ({ createAccount, openPhone }) => {
  const { page } = await openPhone(await createAccount());
  const readCounts = await countInputEvents(page);

  await tapControls(page, 'Start', /^Cardio/);

  await expect(page.getByRole('timer')).toBeVisible();
  expect(await readCounts()).toEqual({ pointerdown: 2, input: 0, scroll: 0 });
});

test('a live session with last time’s choices takes 4 taps and no network', async ({
  createAccount,
  openPhone,
}) => {
  const sessions = [{ localDate: '2026-03-02', kind: 'gym', gymFocus: ['mobility'] }];
  const { page, goOffline } = await openPhone(await createAccount({ sessions }), THURSDAY_EVENING);
  await goOffline();
  const readCounts = await countInputEvents(page);

  await tapControls(page, 'Start', /^Gym/);
  await page.clock.fastForward('45:00');
  await tapRpe(page, 7);
  await tapControls(page, 'Finish');

  await expect(findGroup(page, 'Load 315: 45 min × RPE 7')).toBeVisible();
  expect(await readCounts()).toEqual({ pointerdown: 4, input: 0, scroll: 0 });
});

test('a usual session takes 3 taps and no typing', async ({ createAccount, openPhone }) => {
  const sessions = ['2026-02-18', '2026-02-25'].map((localDate) => ({
    localDate,
    time: '18:30',
    durationMin: 90,
  }));
  const { page } = await openPhone(await createAccount({ sessions }), THURSDAY_EVENING);
  const readCounts = await countInputEvents(page);

  await tapControls(page, 'Log it');
  await tapRpe(page, 8);
  await tapControls(page, 'Save');

  await expect(findGroup(page, 'Load 720: 90 min × RPE 8')).toBeVisible();
  expect(await readCounts()).toEqual({ pointerdown: 3, input: 0, scroll: 0 });
});
