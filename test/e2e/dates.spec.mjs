import { expect, test } from './support/fixtures.mjs';
import { findControl, findGroup, findHeading, tapControls } from './support/ui.mjs';

test('October 2025 in Berlin has one 26th and ends on a Friday', async ({
  createAccount,
  openPhone,
}) => {
  const { page } = await openPhone(await createAccount(), {
    now: '2025-11-03T12:00:00Z',
    timeZone: 'Europe/Berlin',
  });
  await tapControls(page, 'Calendar', 'Previous month');

  await expect(findControl(page, /\d October/)).toHaveCount(31);
  await expect(findControl(page, /26 October/)).toHaveCount(1);
  const firstFriday = await findControl(page, 'Friday 3 October').boundingBox();
  expect((await findControl(page, 'Friday 31 October').boundingBox()).x).toBe(firstFriday.x);
});

test('a Sunday and the next Monday are different weeks on an en-US phone', async ({
  createAccount,
  openPhone,
}) => {
  const sessions = [
    { localDate: '2026-03-08', rpe: 5 },
    { localDate: '2026-03-09', rpe: 7 },
  ];
  const { page } = await openPhone(await createAccount({ sessions }), {
    now: '2026-03-10T18:00:00Z',
    timeZone: 'America/New_York',
    locale: 'en-US',
  });
  await expect(findGroup(page, 'This week: 420 load, 1 session · 1 h')).toBeVisible();

  await tapControls(page, 'Log');
  await expect(findHeading(page, / week/)).toHaveText([
    /This week.*420 load/,
    /Last week.*300 load/,
  ]);

  await tapControls(page, 'Stats', 'Previous week');
  await expect(findGroup(page, 'Last week: 300 load, 1 session · 1 h')).toBeVisible();
});
