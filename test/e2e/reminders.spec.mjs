import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { findText, tapControls } from './support/ui.mjs';

// Thursdays from 18:30 to 19:30.
const HISTORY = ['02-05', '02-12', '02-19', '02-26'].map((day) => ({
  localDate: `2026-${day}`,
  time: '18:30',
  utcOffsetMin: 0,
  durationMin: 60,
}));

function tapReminder(page, data) {
  return page.evaluate((detail) => dispatchEvent(new CustomEvent('remindertap', { detail })), data);
}

test('a tap opens the card when Home is on Coaching', async ({ createAccount, openPhone }) => {
  const account = await createAccount({ isAthlete: true, isCoach: true, sessions: HISTORY });
  const { page } = await openPhone(account, THURSDAY_EVENING);
  await tapControls(page, 'Coaching', 'Settings');
  await page.clock.fastForward('01:45:00');
  await tapReminder(page, { type: 'usualSession', date: '2026-03-05' });

  await expect(findText(page, /usual Thursday/i)).toBeInViewport();
});
