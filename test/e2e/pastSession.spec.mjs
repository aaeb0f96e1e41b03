import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import {
  findControl,
  findGroup,
  findHeading,
  findInput,
  findText,
  tapControls,
  tapRpe,
} from './support/ui.mjs';

const DURATION_ERROR = 'Enter whole minutes, from 1 to 600.';
const INVALID_INPUTS = [
  { label: 'Duration in minutes', text: '0', error: DURATION_ERROR },
  { label: 'Duration in minutes', text: '601', error: DURATION_ERROR },
  {
    label: 'Distance in km',
    text: '4,3,1',
    error: 'Use only one decimal separator, like 4.3 or 4,3.',
  },
  {
    label: 'Notes',
    text: 'x'.repeat(2001),
    error: 'The limit is 2,000 characters. Shorten this by 1.',
  },
];

test.describe('the manual log form', () => {
  let phone;
  let page;

  test.beforeEach(async ({ createAccount, openPhone }) => {
    phone = await openPhone(
      await createAccount({ sessions: [{ localDate: '2026-03-04', time: '17:30' }] }),
      THURSDAY_EVENING,
    );
    page = phone.page;
    await tapControls(page, 'Start', 'Log a past session', 'Cardio', 'Run');
    await tapRpe(page, 5);
  });

  for (const { label, text, error } of INVALID_INPUTS) {
    test(`refuses ${label} "${text.slice(0, 5)}" inline and keeps the form`, async () => {
      await findInput(page, label).fill(text);
      await tapControls(page, 'Save');

      await expect(findText(page, error)).toBeVisible();
      await expect(findInput(page, label)).toHaveValue(text);
      await expect(findText(page, '5 · Hard')).toBeVisible();
    });
  }

  test('refuses a future date inline and keeps the form', async () => {
    await tapControls(page, /^Other date/);
    await phone.submitPicker('2026-03-06');
    await tapControls(page, 'Save');

    await expect(findText(page, /This start is in the future/)).toBeVisible();
    await expect(findText(page, '5 · Hard')).toBeVisible();
  });

  test('reads a decimal comma', async () => {
    await findInput(page, 'Distance in km').fill('4,3');
    await tapControls(page, '30 minutes', 'Save');

    await expect(findText(page, '4.3 km')).toBeVisible();
  });

  test('shows the pace as it will be saved', async () => {
    await findInput(page, 'Distance in km').fill('10');
    await expect(findText(page, '6:00 /km · 60 min × RPE 5 = 300 load')).toBeVisible();
  });

  test('moves an untouched start so that the session ends now', async () => {
    await findInput(page, 'Duration in minutes').fill('120');
    await expect(findControl(page, 'Start time: 16:00')).toBeVisible();
  });

  test('sets the RPE from a tap on the track above a number', async () => {
    const stop = await page.getByRole('slider', { name: 'RPE' }).getByText('9').boundingBox();
    await page.mouse.click(stop.x + stop.width / 2, stop.y - 14);
    await expect(findText(page, '9 · Near maximal')).toBeVisible();
  });

  test('asks before Back drops what was entered', async () => {
    await tapControls(page, 'Back', 'Keep editing');
    await expect(findText(page, '5 · Hard')).toBeVisible();

    await tapControls(page, 'Back', 'Discard');
    await expect(findControl(page, 'Start')).toBeVisible();
  });

  test('names the session that it overlaps, then saves', async () => {
    await tapControls(page, 'Yesterday', 'Save');
    await expect(
      findText(page, 'This overlaps another session: Randori · 17:30 · 60 min.'),
    ).toBeVisible();

    await tapControls(page, 'Save anyway');
    await expect(findHeading(page, 'Session saved')).toBeVisible();
  });
});

test.describe('at 00:30', () => {
  let page;

  test.beforeEach(async ({ createAccount, openPhone }) => {
    const athlete = await createAccount({ sessions: [{ localDate: '2026-03-02' }] });
    ({ page } = await openPhone(athlete, { ...THURSDAY_EVENING, now: '2026-03-06T00:30:00Z' }));
  });

  test('a shorter duration keeps the day that the form shows', async () => {
    await tapControls(page, 'Log a session', 'Cardio', '20 minutes');
    await expect(findControl(page, '20 minutes')).toBeChecked();
    await expect(findControl(page, 'Yesterday')).toBeChecked();
  });

  test('a session added to today from the Calendar saves', async () => {
    await tapControls(page, 'Calendar', /^Nothing logged/);
    await expect(findControl(page, 'Today')).toBeChecked();
    await tapRpe(page, 5);
    await tapControls(page, 'Save');
    await expect(findHeading(page, 'Session saved')).toBeVisible();
  });
});

test('Log again copies the choices and the duration, but not the RPE or the notes', async ({
  createAccount,
  openPhone,
}) => {
  const sessions = [
    { localDate: '2026-03-02', judoType: 'newaza', durationMin: 75, notes: 'Turnovers' },
  ];
  const { page } = await openPhone(await createAccount({ sessions }), THURSDAY_EVENING);
  await tapControls(page, 'Log', /^Newaza/, 'Log again');

  await expect(findControl(page, /^Newaza/)).toBeChecked();
  await expect(findInput(page, 'Duration in minutes')).toHaveValue('75');
  await expect(findText(page, 'Not rated')).toBeVisible();
  await expect(findInput(page, 'Notes')).toHaveValue('');
});

test('an edit in London changes only the edited field of a Tokyo session', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount({
    sessions: [{ localDate: '2026-03-02', time: '06:30', utcOffsetMin: 540 }],
  });
  const { page } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, 'Log', /Mon 2 Mar 06:30/, 'Edit');
  await tapRpe(page, 7);
  await tapControls(page, 'Save');

  await expect(findGroup(page, 'Load 420: 60 min × RPE 7')).toBeVisible();
  await expect(findText(page, '06:30')).toBeVisible();
  await expect
    .poll(() => readRecords('sessions', athlete))
    .toMatchObject([{ ...athlete.sessions[0], rpe: 7, load: 420 }]);
});

test.describe('the Log', () => {
  let page;

  test.beforeEach(async ({ createAccount, openPhone }) => {
    const sessions = [
      { localDate: '2026-03-01', notes: 'Ō-soto-gari drills' },
      { localDate: '2026-03-02', kind: 'gym', durationMin: 45, rpe: 8 },
      { localDate: '2026-03-03', kind: 'cardio', durationMin: 30, rpe: 3 },
    ];
    ({ page } = await openPhone(await createAccount({ sessions }), THURSDAY_EVENING));
    await tapControls(page, 'Log');
  });

  test('filters by kind', async () => {
    await tapControls(page, 'Gym');
    await expect(findControl(page, /RPE/)).toHaveText([/Gym.*Hypertrophy/]);
  });

  test('searches notes regardless of case and accents', async () => {
    await findInput(page, 'Search notes').fill(' o-SOTO ');
    await expect(findControl(page, /RPE/)).toHaveText([/Randori/]);
  });

  test('updates the week total after a delete', async () => {
    await expect(findHeading(page, 'This week 2 sessions · 1 h 15 min · 450 load')).toBeVisible();
    await tapControls(page, /^Run/, 'Delete', 'Delete');
    await expect(findHeading(page, 'This week 1 session · 45 min · 360 load')).toBeVisible();
  });
});
