import { expect, test } from './support/fixtures.mjs';
import {
  findControl,
  findGroup,
  findHeading,
  findText,
  saveCheckIn,
  tapControls,
} from './support/ui.mjs';

test('an injury date entered in Los Angeles is the same date everywhere', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount();
  const { page, submitPicker } = await openPhone(athlete, {
    now: '2026-06-15T03:00:00Z',
    timeZone: 'America/Los_Angeles',
  });
  await tapControls(page, 'Injuries', 'Add first injury', 'Knee', 'Left', 'Minor', /^Onset date/);
  await submitPicker('2026-06-12');
  await tapControls(page, 'Save');

  await expect(findControl(page, /^Left knee · Minor.*Since 12 Jun 2026/)).toBeVisible();
  await tapControls(page, 'Back', 'Calendar');
  await expect(findControl(page, 'Friday 12 June, Injury start')).toBeVisible();
  await expect
    .poll(() => readRecords('injuries', athlete))
    .toMatchObject([{ onsetDate: '2026-06-12' }]);
});

test('a check-in at 00:55 in Kolkata belongs to that local date', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount();
  const { page } = await openPhone(athlete, {
    now: '2025-12-18T00:55:00+05:30',
    timeZone: 'Asia/Kolkata',
  });
  await saveCheckIn(page);

  await expect.poll(() => readRecords('checkIns', athlete)).toMatchObject([{ date: '2025-12-18' }]);
});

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

test('Stats on Sunday 8 March 2026 shows 2–8 March', async ({ createAccount, openPhone }) => {
  const athlete = await createAccount({ sessions: [{ localDate: '2026-03-02' }] });
  const { page } = await openPhone(athlete, {
    now: '2026-03-08T20:00:00Z',
    timeZone: 'America/New_York',
  });
  await tapControls(page, 'Stats');

  await expect(findHeading(page, '2–8 Mar')).toBeVisible();
});

test('an app left open into Monday starts a new week and asks for a check-in', async ({
  createAccount,
  openPhone,
}) => {
  const athlete = await createAccount({
    sessions: [{ localDate: '2026-03-08' }],
    checkIns: [{ date: '2026-03-08' }],
  });
  const { page } = await openPhone(athlete, {
    now: '2026-03-08T23:50:00Z',
    timeZone: 'Europe/London',
  });
  await expect(findGroup(page, /^This week: 360 load/)).toBeVisible();
  await expect(findText(page, 'How are you today?')).toHaveCount(0);

  await page.clock.fastForward('20:00');

  await expect(findGroup(page, /^This week: 0 load/)).toBeVisible();
  await expect(findText(page, 'How are you today?')).toBeVisible();
});
