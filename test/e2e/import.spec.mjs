import { chooseFile } from './support/files.mjs';
import { expect, test } from './support/fixtures.mjs';
import { findControl, findHeading, findText, tapControls } from './support/ui.mjs';

const SPREADSHEET = `\uFEFFMy judo log;;;;
;;;;
Day;Session;Mins;Effort;Comments
04/03/2024;Judo;90;7;"Uchi-mata; left side"
06/03/2024;Run;45,0;6;
14/03/2024;JUDO;90;7,5;
16/03/2024;Run;DNF;5;
`;

async function previewSpreadsheet(page) {
  await tapControls(page, 'Settings', /^Import a log/);
  await chooseFile(page, 'training.csv', SPREADSHEET);
}

test('an offline import survives process death, and settles on the server', async ({
  createAccount,
  openPhone,
  readDocument,
  readRecords,
}) => {
  const athlete = await createAccount();
  const { page, goOffline, goOnline, relaunchApp } = await openPhone(athlete);
  await goOffline();
  await previewSpreadsheet(page);
  await tapControls(page, 'Import 3 sessions');
  await expect(findText(page, '3 sessions imported')).toBeVisible();
  await relaunchApp();
  await tapControls(page, 'Settings', /^Import a log/);
  await expect(findText(page, /^0 of 3 synced/)).toBeVisible();

  await goOnline();

  await expect(findText(page, 'In your log, and synced')).toBeVisible();
  const sessions = await readRecords('sessions', athlete);
  expect(sessions.map(({ load }) => load).sort()).toEqual([270, 630, 720]);
  await expect
    .poll(() => readDocument(`athleteProfiles/${athlete.uid}`))
    .toMatchObject({ beltPoints: 22 });
});

test('an undo keeps what was logged by hand, and the file can be imported again', async ({
  createAccount,
  openPhone,
  readDocument,
}) => {
  const athlete = await createAccount({
    sessions: [{ localDate: '2024-03-04', durationMin: 90, rpe: 4 }],
  });
  const readProfile = () => readDocument(`athleteProfiles/${athlete.uid}`);
  const { page } = await openPhone(athlete);
  await previewSpreadsheet(page);
  await tapControls(page, 'Import 2 sessions');
  await expect.poll(readProfile).toMatchObject({ beltPoints: 22 });

  await tapControls(page, /^Undo/, 'Undo import');

  await expect.poll(readProfile).toMatchObject({ beltPoints: 9 });
  await chooseFile(page, 'training.csv', SPREADSHEET);
  await expect(findHeading(page, '2 sessions')).toBeVisible();
  await expect(findControl(page, /^1 is already in your log/)).toBeVisible();
});
