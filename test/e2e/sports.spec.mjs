import { randomUUID } from 'node:crypto';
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

const GUTTER = 16;
const JUDO_WORD_PATTERN = /judo\b|randori|uchi|newaza/i;
const BJJ_CLASS = { localDate: '2026-03-02', sport: 'bjj', extraTypes: ['newaza'], rounds: 5 };
const BOXING_CLASS = { localDate: '2026-03-03', sport: 'boxing', judoType: 'uchikomi' };

test('a judoka logs a class with two types and its rounds', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount();
  const { page } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, 'Start', 'Log a past session', /^Uchi-komi/, /^Randori/);
  await expect(page.getByRole('radiogroup', { name: 'Sport' })).toHaveCount(0);
  await findInput(page, 'Rounds').fill('5');
  await tapControls(page, 'Increase rounds');
  await tapRpe(page, 7);
  await tapControls(page, 'Save');

  await expect(findText(page, 'Uchi-komi, randori')).toBeVisible();
  await expect
    .poll(() => readRecords('sessions', athlete))
    .toMatchObject([{ sport: 'judo', judoType: 'uchikomi', extraTypes: ['randori'], rounds: 6 }]);
});

test('a boxer picks the sport at set-up, and starts a class with no judo word', async ({
  admin,
  openPhone,
  readDocument,
}) => {
  const email = `boxer-${randomUUID().slice(0, 8)}@matside.test`;
  const { page } = await openPhone(null);
  await tapControls(page, 'Create an account');
  await findInput(page, 'Name').fill('Rosa');
  await findInput(page, 'Email').fill(email);
  await findInput(page, 'Password').fill('long enough');
  await tapControls(page, 'Create account', /^Athlete/, 'Judo', 'Boxing', 'Continue', 'Start');
  await expect(findText(page, 'Sparring, pads and bag, technique')).toBeVisible();
  await tapControls(page, /^Training/);

  await expect(findControl(page, /^Pads and bag/)).toBeVisible();
  await expect(page.getByText(JUDO_WORD_PATTERN)).toHaveCount(0);
  const { uid } = await admin.auth.getUserByEmail(email);
  await expect.poll(() => readDocument(`users/${uid}`)).toMatchObject({ sports: ['boxing'] });
});

test("switching sport brings back that sport's last types", async ({
  createAccount,
  openPhone,
}) => {
  const athlete = await createAccount({
    sports: ['bjj', 'boxing'],
    sessions: [BJJ_CLASS, BOXING_CLASS],
  });
  const { page } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, 'Start', /^Training BJJ/);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/^Pads and bag/]);

  await tapControls(page, 'BJJ');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
    /^Rolling/,
    /^Positional/,
  ]);
});

test("Copy adds last time's note to what was typed, once", async ({ createAccount, openPhone }) => {
  const sessions = [{ localDate: '2026-02-26', kind: 'gym', notes: 'Squat 100 kg' }];
  const { page } = await openPhone(await createAccount({ sessions }), THURSDAY_EVENING);
  await tapControls(page, 'Start', /^Gym/);
  await expect(findText(page, 'Last Thursday: Squat 100 kg')).toBeVisible();
  await findInput(page, 'Notes').fill('Tired');
  await findControl(page, 'Copy into your notes').dblclick();

  await expect(findInput(page, 'Notes')).toHaveValue('Tired\nSquat 100 kg');
});

test('an edit keeps a sport that was dropped in Settings', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount({ sports: ['bjj'], sessions: [BJJ_CLASS] });
  const { page } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, 'Settings', 'BJJ', 'Boxing', 'Back');
  await page.getByRole('tab', { name: 'Log' }).click();
  await tapControls(page, /^BJJ/, 'Edit');
  await expect(page.getByRole('radiogroup', { name: 'Sport' }).getByRole('radio')).toHaveText([
    'Boxing',
    'BJJ',
  ]);
  await tapRpe(page, 9);
  await tapControls(page, 'Save');

  await expect
    .poll(() => readRecords('sessions', athlete))
    .toMatchObject([{ ...BJJ_CLASS, rpe: 9 }]);
});

test("a coach reads a class in its sport's words", async ({ createAccount, openPhone }) => {
  const coach = await createAccount({ teamName: 'Riverside' });
  await createAccount({ displayName: 'Rosa', memberOf: coach.team, sessions: [BJJ_CLASS] });
  const { page } = await openPhone(coach);
  await tapControls(page, /^Rosa/, /^BJJ · Rolling, positional .*RPE 6.* 5 rounds/);

  await expect(findText(page, 'Rolling, positional')).toBeVisible();
});

test("Stats sums the week's rounds", async ({ createAccount, openPhone }) => {
  const sessions = [BJJ_CLASS, { ...BOXING_CLASS, rounds: 8 }, { localDate: '2026-03-04' }];
  const { page } = await openPhone(await createAccount({ sessions }), THURSDAY_EVENING);
  await tapControls(page, 'Stats');

  await expect(findText(page, 'Rounds logged').locator('..')).toHaveText(/logged\s*13$/);
});

test('a class of three types stays inside the gutter of a small saved screen', async ({
  createAccount,
  openPhone,
}) => {
  const sessions = [{ ...BOXING_CLASS, extraTypes: ['randori', 'technique'] }];
  const athlete = await createAccount({ sports: ['boxing'], sessions });
  const viewport = { width: 320, height: 568 };
  const { page } = await openPhone(athlete, { ...THURSDAY_EVENING, viewport });
  await tapControls(page, 'Start', 'Log a past session');
  await tapRpe(page, 7);
  await tapControls(page, 'Save');

  const tag = findText(page, 'Boxing · Pads and bag, sparring, technique').locator('..');
  expect((await tag.boundingBox()).width).toBeLessThanOrEqual(viewport.width - 2 * GUTTER);
});

test.describe('on a US phone set to miles', () => {
  let athlete;
  let page;

  test.beforeEach(async ({ createAccount, openPhone }) => {
    const run = { localDate: '2026-03-02', kind: 'cardio', distanceKm: 5, durationMin: 25 };
    athlete = await createAccount({ sessions: [run] });
    ({ page } = await openPhone(athlete, { ...THURSDAY_EVENING, locale: 'en-US' }));
    await tapControls(page, 'Settings', 'Miles', 'Back');
    await page.getByRole('tab', { name: 'Log' }).click();
    await tapControls(page, /^Run · 3.11 mi/);
  });

  test('a session shows its pace per mile and a 12-hour time', async () => {
    await expect(findText(page, '8:03 /mi')).toBeVisible();
    await expect(findText(page, '6:00 PM')).toBeVisible();
  });

  test('an unedited distance stays as stored', async ({ readRecords }) => {
    await tapControls(page, 'Edit');
    await expect(findInput(page, 'Distance in mi')).toHaveValue('3.11');
    await tapRpe(page, 9);
    await tapControls(page, 'Save');

    await expect
      .poll(() => readRecords('sessions', athlete))
      .toMatchObject([{ rpe: 9, distanceKm: 5 }]);
  });

  test('a past row takes metres and seconds', async () => {
    await tapControls(page, 'Log again', 'Row');
    await findInput(page, 'Distance in mi').fill('2000');
    await tapControls(page, 'metres');
    await findInput(page, 'Exact time, minutes').fill('7');
    await findInput(page, 'Exact time, seconds').fill('25');
    await tapRpe(page, 9);
    await tapControls(page, 'Save');

    await expect(findHeading(page, 'Session saved')).toBeVisible();
    await expect(findText(page, '1:51 /500 m')).toBeVisible();
  });
});
