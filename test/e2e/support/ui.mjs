// Locators and steps shared by the specs. A string name matches exactly; a RegExp matches a part.
import { expect } from '@playwright/test';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox'];

/** While a dialog or a sheet is open, only its own controls can be tapped. */
export async function getActiveLayer(page) {
  const dialog = page.locator('[aria-modal="true"]');
  return (await dialog.count()) > 0 ? dialog.last() : page;
}

export function findControl(scope, name) {
  return CONTROL_ROLES.map((role) => scope.getByRole(role, { name, exact: true })).reduce(
    (first, second) => first.or(second),
  );
}

export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function findHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function findGroup(page, name) {
  return page.getByRole('group', { name, exact: true });
}

export function findInput(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Expects the texts of `rows`, top to bottom. A list recycles its rows, so DOM order is arbitrary. */
export async function expectRowTexts(rows, patterns) {
  const readTexts = () =>
    rows.evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((element) => element.textContent),
    );
  await expect.poll(readTexts).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}

/** Taps the first control of each name, in order. */
export async function tapControls(page, ...names) {
  for (const name of names)
    await findControl(await getActiveLayer(page), name)
      .first()
      .click();
}

/** Sets the RPE with one tap on its numbered stop. */
export async function tapRpe(page, rpe) {
  await page.getByRole('slider', { name: 'RPE' }).getByText(String(rpe), { exact: true }).click();
}

/** From any tab, saves a past randori session through the form, and stays on the saved screen. */
export async function logPastSession(page, { durationMin, rpe }) {
  await tapControls(page, 'Log', 'Log a past session', 'Training');
  await page.getByRole('checkbox', { name: /^Randori/ }).check();
  await findInput(page, 'Duration in minutes').fill(String(durationMin));
  await tapRpe(page, rpe);
  await tapControls(page, 'Save');
  await expect(findHeading(page, 'Session saved')).toBeVisible();
}

/** From Home, saves today's check-in and waits until Home is back. */
export async function saveCheckIn(page) {
  await tapControls(
    page,
    /^How are you today/,
    'Sleep 4',
    'Energy 4',
    'Soreness 2',
    'Mood 4',
    'Stress 2',
    'Save',
  );
  await expect(findControl(page, /^Checked in today/)).toBeVisible();
}

/** From Home, submits `code` on the Join a team screen. */
export async function joinTeam(page, code) {
  await tapControls(page, 'Settings', /^Join a team/);
  await findInput(page, 'Team code').fill(code);
  await tapControls(page, 'Join team');
}

/** Holds a control down until `whileHeld()` resolves. */
export async function holdControl(page, name, whileHeld) {
  await findControl(page, name).hover();
  await page.mouse.down();
  await whileHeld();
  await page.mouse.up();
}

/** Returns every key and value that the app has stored, as one string. */
export function readStoredText(page) {
  return page.evaluate(() => Object.entries(localStorage).flat().join('\n'));
}
