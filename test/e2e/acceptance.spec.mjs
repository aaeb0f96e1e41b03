// The twelve acceptance checks of the product specification, under their own names.
import { getDateDaysAgo } from '../../dev/seed/records.mjs';
import { expect, test } from './support/fixtures.mjs';
import {
  SESSIONS_WORTH_95_POINTS,
  THURSDAY_EVENING,
  setWritesRejected,
} from './support/scenarios.mjs';
import {
  findControl,
  findGroup,
  findHeading,
  findInput,
  findText,
  holdControl,
  joinTeam,
  logPastSession,
  saveCheckIn,
  tapControls,
  tapRpe,
} from './support/ui.mjs';

test('1. Timer start', async ({ createAccount, openPhone }) => {
  const { page } = await openPhone(await createAccount(), THURSDAY_EVENING);
  await tapControls(page, 'Start');
  // A fixed clock holds the first reading still, while timers keep firing.
  await page.clock.setFixedTime('2026-03-05T18:10:00Z');
  await tapControls(page, /^Training/);
  await expect(page.getByRole('timer')).toHaveText('00:00');
  await page.clock.setFixedTime('2026-03-05T18:10:01Z');
  await expect(page.getByRole('timer')).toHaveText('00:01');

  await page.clock.setFixedTime('2026-03-05T18:12:00Z');
  await tapControls(page, /^Randori/);
  await tapRpe(page, 6);
  await tapControls(page, 'Finish', 'Done', 'Log');

  await expect(findControl(page, 'Randori Today 18:10 · 2 min · RPE 6 12 load')).toBeVisible();
});

test('2. Gym focus', async ({ createAccount, openPhone }) => {
  const { page } = await openPhone(await createAccount());
  await tapControls(
    page,
    'Start',
    'Log a past session',
    'Gym',
    /^Hypertrophy/,
    /^Explosivity/,
    '60 minutes',
  );
  await tapRpe(page, 7);
  await tapControls(page, 'Save', 'Done', 'Log', /RPE 7/);

  await expect(findGroup(page, 'Load 420: 60 min × RPE 7')).toBeVisible();
  await expect(findText(page, 'Hypertrophy')).toBeVisible();
  await expect(findText(page, 'Explosivity')).toBeVisible();
});

test('3. Weekly summary', async ({ createAccount, openPhone }) => {
  const sessions = [
    { localDate: '2026-02-24', durationMin: 300, rpe: 9 },
    { localDate: '2026-03-02', durationMin: 90, rpe: 7 },
    { localDate: '2026-03-03', durationMin: 45, rpe: 5, kind: 'gym' },
    { localDate: '2026-03-04', durationMin: 30, rpe: 4, kind: 'cardio' },
  ];
  const { page } = await openPhone(await createAccount({ sessions }), THURSDAY_EVENING);
  await tapControls(page, 'Stats');

  const headline = findGroup(page, 'This week: 975 load, 3 sessions · 2 h 45 min');
  const comparison = findText(
    page,
    'A lighter week so far: a taper after 2,700 by Wednesday last week.',
  );
  await expect(findGroup(page, 'Minutes: 165')).toBeVisible();
  expect((await headline.boundingBox()).y).toBeLessThan((await comparison.boundingBox()).y);
});

test('4. Team join', async ({ createAccount, openPhone }) => {
  const coachPhone = await openPhone(await createAccount({ isCoach: true }));
  const athletePhone = await openPhone(await createAccount({ displayName: 'Noor Haddad' }));
  await tapControls(coachPhone.page, 'Add first team');
  await findInput(coachPhone.page, 'Team name').fill('Harbour Judo');
  await tapControls(coachPhone.page, 'Create team');
  const code = await findGroup(coachPhone.page, /^Team code/).innerText();

  await joinTeam(athletePhone.page, code);

  await expect(findControl(coachPhone.page, /^Noor Haddad, White training belt/)).toBeVisible();
});

test('5. Regenerated code', async ({ createAccount, openPhone }) => {
  const coach = await createAccount({ teamName: 'Harbour Judo' });
  const coachPhone = await openPhone(coach);
  const athletePhone = await openPhone(await createAccount());
  athletePhone.allowConsoleErrors(/404.*joinTeam/);
  await tapControls(coachPhone.page, 'Manage team', 'Regenerate', 'Regenerate');
  await expect(findGroup(coachPhone.page, /^Team code/)).not.toHaveText(coach.team.code);

  await joinTeam(athletePhone.page, coach.team.code);

  await expect(findText(athletePhone.page, 'Code not found')).toBeVisible();
});

test('6. Coach note', async ({ createAccount, openPhone }) => {
  const coach = await createAccount({ teamName: 'Harbour Judo' });
  const athlete = await createAccount({ memberOf: coach.team, sessions: [{}] });
  const coachPhone = await openPhone(coach);
  const athletePhone = await openPhone(athlete);
  await tapControls(coachPhone.page, /^Judoka/, /^Randori/);
  await findInput(coachPhone.page, 'Note').fill('Keep your elbow in.');
  await tapControls(coachPhone.page, 'Add note');

  await tapControls(athletePhone.page, 'Log', /New coach note/);

  await expect(findText(athletePhone.page, 'Keep your elbow in.')).toBeVisible();
  await expect(athletePhone.page.getByRole('textbox')).toHaveCount(0);
});

test('7. Injury dates', async ({ createAccount, openPhone, readRecords }) => {
  const athlete = await createAccount();
  const { page, submitPicker } = await openPhone(athlete);
  await tapControls(page, 'Injuries', 'Add first injury', 'Knee', 'Moderate', /^Expected return/);
  await submitPicker(getDateDaysAgo(3));
  await tapControls(page, 'Save');

  await expect(findText(page, 'The return date must be on or after the onset date.')).toBeVisible();
  await expect(findHeading(page, 'Add injury')).toBeVisible();
  expect(await readRecords('injuries', athlete)).toEqual([]);
});

test('8. Offline save', async ({ admin, createAccount, openPhone, readRecords }) => {
  const athlete = await createAccount();
  const { page, goOffline, goOnline } = await openPhone(athlete);
  await goOffline();
  await saveCheckIn(page);
  await expect(findControl(page, 'Checked in today Pending')).toBeVisible();
  await goOnline();
  await expect(findControl(page, 'Checked in today Synced')).toBeVisible();

  await setWritesRejected(admin, athlete, true);
  await tapControls(page, /^Checked in today/, /^Sleep 2/, 'Save');
  await expect(page.getByRole('alert')).toContainText('Your check-in didn’t sync');
  await expect(findControl(page, 'Checked in today Failed to sync')).toBeVisible();

  await setWritesRejected(admin, athlete, false);
  await tapControls(page, 'Retry');
  await expect(findControl(page, 'Checked in today Synced')).toBeVisible();
  expect(await readRecords('checkIns', athlete)).toMatchObject([{ sleep: 2 }]);
});

test('9. Calendar markers', async ({ createAccount, openPhone }) => {
  const { page, submitPicker } = await openPhone(await createAccount(), THURSDAY_EVENING);
  await logPastSession(page, { durationMin: 60, rpe: 6 });
  await tapControls(page, 'Done', 'Home', 'Competitions', 'Add first competition');
  await findInput(page, 'Event name').fill('County Open');
  await tapControls(page, 'Regional', '5th', /^Date/);
  await submitPicker('2026-03-01');
  await tapControls(page, 'Save');
  await expect(findControl(page, /^County Open/)).toBeVisible();
  await tapControls(page, 'Back', 'Calendar');

  const circle = findControl(page, 'Thursday 5 March, today, Training').locator('circle');
  const triangle = findControl(page, 'Sunday 1 March, Competition').locator('path');
  const vertices = (await triangle.getAttribute('d')).split('L');
  expect(vertices).toHaveLength(3);
  expect(await circle.getAttribute('fill')).not.toBe(await triangle.getAttribute('fill'));
});

test('10. Belt promotion', async ({ createAccount, openPhone, readDocument }) => {
  const athlete = await createAccount({ sessions: SESSIONS_WORTH_95_POINTS });
  const { page } = await openPhone(athlete);
  await expect(findControl(page, /Training belt White 95 points/)).toBeVisible();

  await logPastSession(page, { durationMin: 60, rpe: 6 });
  await tapControls(page, 'Continue', 'Done', 'Home');

  await expect(findControl(page, /Training belt Yellow 101 points/)).toBeVisible();
  await tapControls(page, 'Journey');
  await expect(findText(page, 'Yellow training belt earned')).toBeVisible();
  await expect
    .poll(() => readDocument(`athleteProfiles/${athlete.uid}`))
    .toMatchObject({ belt: 'yellow', beltPoints: 101 });
  expect(await readDocument(`journeyEvents/${athlete.uid}_promotion_yellow`)).toMatchObject({
    type: 'promotion',
  });
});

test('11. Dictation without permission', async ({ createAccount, openPhone }) => {
  const { page, setSpeechScript } = await openPhone(await createAccount());
  await setSpeechScript({ failure: 'permission-denied' });
  await tapControls(page, 'Start', /^Training/);

  await holdControl(page, 'Dictate', () =>
    expect(findText(page, /^Dictation needs the microphone/)).toBeVisible(),
  );

  await expect(findControl(page, 'Open phone settings')).toBeVisible();
  await findInput(page, 'Notes').pressSequentially('Typed instead');
  await expect(findInput(page, 'Notes')).toHaveValue('Typed instead');
});

test('12. Leaving a team', async ({ createAccount, openPhone }) => {
  const coach = await createAccount({ teamName: 'Harbour Judo' });
  const athlete = await createAccount({ memberOf: coach.team, sessions: [{}] });
  const coachPhone = await openPhone(coach);
  const athletePhone = await openPhone(athlete);
  await tapControls(coachPhone.page, /^Judoka/);
  await expect(findControl(coachPhone.page, /^Randori/)).toBeVisible();

  await tapControls(athletePhone.page, 'Settings', 'Leave team', 'Leave team');

  await expect(findHeading(coachPhone.page, 'No longer a member')).toBeVisible();
  await expect(coachPhone.page.getByText('Randori')).toHaveCount(0);
  await expect(coachPhone.page.getByText(athlete.displayName)).toHaveCount(0);
});
