import { listMondays } from '../../functions/domain/dates.js';
import { addUpdatedAt } from '../../functions/shared/documents.js';
import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { findControl, findGroup, findInput, findText, tapControls } from './support/ui.mjs';

const SESSIONS_WITH_DOUBLED_WEEK = [
  ...listMondays('2026-02-16', 4).map((localDate) => ({ localDate, durationMin: 200, rpe: 5 })),
  { localDate: '2026-02-23', durationMin: 400, rpe: 5 },
];

test('Stats shows monotony only for a finished week', async ({ createAccount, openPhone }) => {
  const athlete = await createAccount({ sessions: SESSIONS_WITH_DOUBLED_WEEK });
  const { page } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, 'Stats');
  await expect(findText(page, 'Against your usual week')).toBeVisible();
  await expect(findText(page, /Monotony|Strain/)).toHaveCount(0);

  await tapControls(page, 'Previous week');
  await expect(findText(page, 'Monotony')).toBeVisible();
  await expect(findText(page, 'usually 408')).toBeVisible();
});

test.describe('an insight', () => {
  let athlete;

  test.beforeEach(async ({ createAccount }) => {
    athlete = await createAccount({
      sessions: SESSIONS_WITH_DOUBLED_WEEK,
      insightWeeks: ['2026-02-23'],
    });
  });

  test('shows its headline on Home', async ({ openPhone }) => {
    const { page } = await openPhone(athlete, THURSDAY_EVENING);
    await expect(findControl(page, /^Insight for 23 Feb.*2\.0 times your usual/)).toBeVisible();
  });

  test('says when the log has changed', async ({ admin, openPhone }) => {
    await admin.db
      .doc(`insights/${athlete.uid}_2026-02-23`)
      .update(addUpdatedAt({ isOutdated: true }));
    const { page } = await openPhone(athlete, THURSDAY_EVENING);
    await tapControls(page, 'Insights');
    await expect(findText(page, /Your log has changed since this was written/)).toBeVisible();
  });
});

test.describe('Focus balance', () => {
  const sessions = [
    {
      localDate: '2026-03-02',
      durationMin: 50,
      rpe: 6,
      kind: 'gym',
      gymFocus: ['hypertrophy', 'explosivity', 'mobility'],
    },
    {
      localDate: '2026-03-04',
      durationMin: 45,
      rpe: 6,
      kind: 'gym',
      gymFocus: ['hypertrophy', 'maxStrength'],
    },
  ];

  test('opens a focus with the same figures', async ({ createAccount, openPhone }) => {
    const { page } = await openPhone(await createAccount({ sessions }), THURSDAY_EVENING);
    await tapControls(page, 'Focus balance', '4 weeks', /^Hypertrophy 39 min · 235 load/);

    await expect(findText(page, 'Last 4 weeks')).toBeVisible();
    await expect(findText(page, '39 min')).toBeVisible();
    await expect(findText(page, '2 sessions · 39 min · 235 load')).toBeVisible();
  });

  test('shows the week’s targets', async ({ createAccount, openPhone }) => {
    const athlete = await createAccount({
      sessions,
      focusTargets: { hypertrophy: 2, mobility: 3 },
    });
    const { page } = await openPhone(athlete, THURSDAY_EVENING);
    await tapControls(page, 'Focus balance');

    await expect(findGroup(page, 'Hypertrophy: 2 of 2 sessions, target met')).toBeVisible();
    await expect(findGroup(page, 'Mobility: 1 of 3 sessions')).toBeVisible();
  });

  test('does not say "first" after 104 days without gym', async ({ createAccount, openPhone }) => {
    const athlete = await createAccount({ sessions: [{ localDate: '2025-11-21', kind: 'gym' }] });
    const { page } = await openPhone(athlete, THURSDAY_EVENING);
    await tapControls(page, 'Focus balance');

    await expect(findControl(page, 'Add a gym session')).toBeVisible();
  });
});

test('a competition saved in Tokyo can be edited in Los Angeles', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount({
    competitions: [{ date: '2026-03-07', placing: 1, wins: 4 }],
  });
  const { page } = await openPhone(athlete, {
    now: '2026-03-07T12:00:00+09:00',
    timeZone: 'America/Los_Angeles',
  });
  await tapControls(page, 'Competitions', /County Open/);
  await findInput(page, 'Bouts won').fill('');
  await tapControls(page, 'Save');

  await expect
    .poll(() => readRecords('competitions', athlete))
    .toMatchObject([{ date: '2026-03-07', wins: null }]);
});
