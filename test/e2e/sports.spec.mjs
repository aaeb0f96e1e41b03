import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { findControl, findInput, findText, tapControls, tapRpe } from './support/ui.mjs';

const GUTTER = 16;
const JUDO_WORD_PATTERN = /judo\b|randori|uchi|newaza/i;

const BOXING_CLASS = { localDate: '2026-03-03', sport: 'boxing', judoType: 'uchikomi' };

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

test("Copy adds last time's note to what was typed, once", async ({ createAccount, openPhone }) => {
  const sessions = [{ localDate: '2026-02-26', kind: 'gym', notes: 'Squat 100 kg' }];
  const { page } = await openPhone(await createAccount({ sessions }), THURSDAY_EVENING);
  await tapControls(page, 'Start', /^Gym/);
  await expect(findText(page, 'Last Thursday: Squat 100 kg')).toBeVisible();
  await findInput(page, 'Notes').fill('Tired');
  await findControl(page, 'Copy into your notes').dblclick();

  await expect(findInput(page, 'Notes')).toHaveValue('Tired\nSquat 100 kg');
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
