import { expect, test } from './support/fixtures.mjs';
import { THURSDAY_EVENING } from './support/scenarios.mjs';
import { USUAL_WEDNESDAY_SESSIONS } from './support/timetables.mjs';
import { findText, tapControls } from './support/ui.mjs';

test('Undo takes back the session and its promotion', async ({
  createAccount,
  openPhone,
  readDocument,
  readRecords,
}) => {
  const athlete = await createAccount({
    sessions: [
      ...USUAL_WEDNESDAY_SESSIONS,
      { localDate: '2026-01-05', durationMin: 400 },
      { localDate: '2026-01-13', durationMin: 370 },
    ],
  });
  const readBelt = async () => (await readDocument(`athleteProfiles/${athlete.uid}`)).belt;
  const { page } = await openPhone(athlete, THURSDAY_EVENING);
  await tapControls(page, /^Save with RPE 7/, 'Continue');
  await expect.poll(readBelt).toBe('yellow');

  await tapControls(page, 'Undo');

  await expect(findText(page, '5 to yellow')).toBeVisible();
  await expect.poll(readBelt).toBe('white');
  expect(await readRecords('sessions', athlete)).toHaveLength(4);
});
