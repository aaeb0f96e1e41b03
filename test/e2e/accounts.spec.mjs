import { randomUUID } from 'node:crypto';
import {
  AUTH_REFUSAL_PATTERN,
  listSentEmails,
  requestSignInLink,
  submitCredentials,
} from './support/auth.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  findControl,
  findHeading,
  findInput,
  findText,
  readStoredText,
  tapControls,
} from './support/ui.mjs';

let email;

test.beforeEach(() => {
  email = `new-${randomUUID().slice(0, 8)}@matside.test`;
});

async function signUp(page) {
  await tapControls(page, 'Create an account');
  await findInput(page, 'Name').fill(' 山田 花子 ');
  await findInput(page, 'Email').fill(` ${email.toUpperCase()} `);
  await findInput(page, 'Password').fill('long enough');
  await tapControls(page, 'Create account');
}

test.describe('sign-up', () => {
  test('leads an athlete through role setup to Home', async ({ openPhone }) => {
    const { page } = await openPhone(null);
    await signUp(page);
    await tapControls(page, /^Athlete/, 'Orange', 'Continue');

    await expect(findHeading(page, /, 山田$/)).toBeVisible();
    await expect(findControl(page, /Training belt Orange 200 points/)).toBeVisible();
    expect(await listSentEmails(email)).toMatchObject([{ requestType: 'VERIFY_EMAIL' }]);
  });

  test('leads a coach to Create a team', async ({ openPhone }) => {
    const { page } = await openPhone(null);
    await signUp(page);
    await tapControls(page, /^Coach/, 'Continue');

    await expect(findHeading(page, 'Create a team')).toBeVisible();
  });

  test('is not blocked by a wrong team code', async ({ openPhone }) => {
    const { page, allowConsoleErrors } = await openPhone(null);
    allowConsoleErrors(/404.*joinTeam/);
    await signUp(page);
    await tapControls(page, /^Athlete/);
    await findInput(page, 'Team code (optional)').fill('ZZZZZZ');
    await tapControls(page, 'Continue');

    await expect(findText(page, /^Code not found/)).toBeVisible();
    await tapControls(page, 'OK');
    await expect(findControl(page, 'Start')).toBeVisible();
  });
});

test.describe('password sign-in', () => {
  test('shows a wrong password inline', async ({ createAccount, openPhone }) => {
    const { page, allowConsoleErrors } = await openPhone(null);
    allowConsoleErrors(AUTH_REFUSAL_PATTERN);
    await submitCredentials(page, { ...(await createAccount()), password: 'incorrect' });

    await expect(findText(page, 'Wrong email or password.')).toBeVisible();
  });

  test('asks for a retry while offline', async ({ createAccount, openPhone }) => {
    const { page, goOffline } = await openPhone(null);
    await goOffline();
    await submitCredentials(page, await createAccount());

    await expect(findText(page, /Check your connection and try again/)).toBeVisible();
  });

  test('sends a password reset email', async ({ createAccount, openPhone }) => {
    const athlete = await createAccount();
    const { page } = await openPhone(null);
    await findInput(page, 'Email').fill(athlete.email);
    await tapControls(page, 'Forgot password?', 'Send link');

    await expect(findHeading(page, 'Check your email')).toBeVisible();
    expect(await listSentEmails(athlete.email)).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
  });
});

test.describe('an email link', () => {
  test('asks a new address for a name', async ({ openPhone }) => {
    const { page, launchApp } = await openPhone(null);
    await launchApp(await requestSignInLink(page, email));
    await tapControls(page, /^Athlete/, 'Continue');

    await expect(findText(page, 'Enter your name.')).toBeVisible();
  });

  test('asks for the address on another device', async ({ createAccount, openPhone }) => {
    const athlete = await createAccount();
    const link = await requestSignInLink((await openPhone(null)).page, athlete.email);
    const { page, launchApp } = await openPhone(null);
    await launchApp(link);
    await findInput(page, 'Email').fill(athlete.email);
    await tapControls(page, 'Continue');

    await expect(findControl(page, 'Start')).toBeVisible();
  });

  const BROKEN_LINKS = {
    expired: {
      breakLink: (link) => link.replace('oobCode%3D', 'oobCode%3Dold'),
      error: /^This link has expired/,
    },
    truncated: {
      breakLink: (link) => link.slice(0, link.indexOf('%3F') + 2),
      error: /^This link is incomplete/,
    },
  };
  for (const [name, { breakLink, error }] of Object.entries(BROKEN_LINKS)) {
    test(`that is ${name} shows an error and creates nothing`, async ({ admin, openPhone }) => {
      const { page, launchApp, allowConsoleErrors } = await openPhone(null);
      allowConsoleErrors(AUTH_REFUSAL_PATTERN);
      await launchApp(breakLink(await requestSignInLink(page, email)));

      await expect(findText(page, error)).toBeVisible();
      expect((await admin.auth.getUsers([{ email }])).users).toEqual([]);
    });
  }
});

test('the chosen theme is on the first frame of the next launch', async ({
  createAccount,
  openPhone,
}) => {
  const { page, goOffline, relaunchApp } = await openPhone(await createAccount());
  await goOffline();
  await tapControls(page, 'Settings', 'Classic');
  await expect(findControl(page, 'Classic')).toBeChecked();
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const heading = document.querySelector('h1');
      if (heading) window.firstHeadingColor ??= getComputedStyle(heading).color;
    }).observe(document, { childList: true, subtree: true });
  });

  await relaunchApp();

  await expect.poll(() => page.evaluate(() => window.firstHeadingColor)).toBe('rgb(32, 26, 18)');
});

test('signing out wipes the account from the phone', async ({ createAccount, openPhone }) => {
  const athlete = await createAccount({ sessions: [{}] });
  const { page } = await openPhone(athlete);
  await tapControls(page, 'Start', /^Gym/, 'Discard', 'Discard');
  expect(await readStoredText(page)).toContain(athlete.uid);

  await tapControls(page, 'Settings', 'Sign out');

  await expect.poll(() => readStoredText(page)).not.toContain(athlete.uid);
});

test('deleting the account removes it from the server and the phone', async ({
  admin,
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount({ sessions: [{}] });
  const { page } = await openPhone(athlete);
  await tapControls(
    page,
    'Start',
    /^Gym/,
    'Back',
    'Settings',
    'Delete account',
    'Delete everything',
  );

  await expect(findControl(page, 'Sign in')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toContain(athlete.uid);
  expect(await readRecords('sessions', athlete)).toEqual([]);
  expect((await admin.auth.getUsers([{ uid: athlete.uid }])).users).toEqual([]);
});
