import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { findControl, findGroup, findInput, findText, tapControls, tapRpe } from './support/ui.mjs';

test('an upcoming competition added offline counts down, and adds nothing to the record', async ({
  createAccount,
  openPhone,
  readRecords,
}) => {
  const athlete = await createAccount({
    competitions: [{ date: '2026-01-10', weightClass: '−63 kg', placing: 2, wins: 3, losses: 1 }],
  });
  const { page, submitPicker, goOffline, goOnline } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, 'Competitions');
  await expect(findGroup(page, 'Bouts won: 3')).toBeVisible();
  await goOffline();
  await tapControls(page, 'Add competition', 'National', /^Date/);
  await submitPicker('2026-06-06');
  await findInput(page, 'Event name').fill('Nationals');
  await tapControls(page, 'Save');

  await expect(findControl(page, /^Nationals.*Coming up in 93 days/)).toBeVisible();
  await expect(findGroup(page, 'Events: 1')).toBeVisible();
  await tapControls(page, 'Back');
  await expect(findControl(page, /^Nationals in 93 days.*Saturday 6 June · −63 kg/)).toBeVisible();
  await tapControls(page, 'Calendar', 'Next month', 'Next month', 'Next month');
  const marker = findControl(page, 'Saturday 6 June, Upcoming competition').locator('path');
  await expect(marker).toHaveAttribute('fill', 'none');

  await goOnline();
  await expect
    .poll(() => readRecords('competitions', athlete))
    .toContainEqual(expect.objectContaining({ date: '2026-06-06', placing: null }));
});

test('Home asks for a result, and then offers to log the effort', async ({
  createAccount,
  openPhone,
  readDocument,
  readRecords,
}) => {
  const athlete = await createAccount({
    competitions: [{ name: 'Nationals', date: '2026-03-04', placing: null }],
  });
  const { page } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, /^How did Nationals go/, '3rd', 'Save');
  await expect
    .poll(() => readDocument(`athleteProfiles/${athlete.uid}`))
    .toMatchObject({ beltPoints: 50 });

  await tapControls(page, 'Log it as a session');
  await findInput(page, 'Duration in minutes').fill('40');
  await tapRpe(page, 9);
  await tapControls(page, 'Save', 'Done');

  await expect(findGroup(page, /^This week: 360 load/)).toBeVisible();
  await expect(findText(page, 'Log the day’s effort?')).toHaveCount(0);
  await expect
    .poll(() => readRecords('sessions', athlete))
    .toMatchObject([{ localDate: '2026-03-04', judoType: 'randori', notes: 'Nationals' }]);
});

test('a result dated ahead is refused until it is cleared', async ({
  createAccount,
  openPhone,
}) => {
  const { page, submitPicker } = await openPhone(await createAccount(), THURSDAY_EVENING);
  await tapControls(page, 'Competitions', 'Add competition', 'National', '1st', /^Date/);
  await submitPicker('2026-03-06');
  await findInput(page, 'Event name').fill('Nationals');
  await tapControls(page, 'Save');
  await expect(findText(page, /^A result can’t be dated in the future/)).toBeVisible();

  await tapControls(page, 'Clear placing', 'Save');
  await expect(findControl(page, /^Nationals.*Coming up tomorrow/)).toBeVisible();
});
