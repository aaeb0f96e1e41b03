import { MS_PER_MINUTE } from '../../../../functions/domain/dates';
import {
  expectNoText,
  fillInputs,
  getInput,
  relaunchApp,
  slideRpe,
  tapControls,
} from '../support/app';
import { changeAppState, readStoredRows, suspendApp } from '../support/device';
import { server } from '../support/fakeFirestore';
import { getControl } from '../support/queries';
import { launchAthlete } from './support/athlete';
import { setUpFlowTests } from './support/setup';

const NOTES = 'Lost the sleeve grip';

const readStoredText = async () => (await readStoredRows()).join('\n');

setUpFlowTests();

beforeEach(() => launchAthlete({ sessions: [{ localDate: '2026-03-02' }] }));

describe('a half-filled session form, after a kill,', () => {
  beforeEach(async () => {
    await tapControls('Log a session', '75 minutes');
    await slideRpe(7);
    await fillInputs({ Notes: NOTES });
    await relaunchApp();
  });

  test('opens from Home the next day, and saves on its own date', async () => {
    await suspendApp(14 * 60 * MS_PER_MINUTE);
    await changeAppState('active');
    await tapControls('Open unsaved session', 'Save', 'Done');

    expect(server.listDocuments('sessions')).toContainEqual(
      expect.objectContaining({ localDate: '2026-03-05', load: 525, notes: NOTES }),
    );
    expectNoText('Unsaved session');
  });

  test('is restored by Log', async () => {
    await tapControls('Log a session');
    expect(getInput('Notes')).toHaveDisplayValue(NOTES);
  });

  test('is emptied by Start over', async () => {
    await tapControls('Log a session', 'Start over', 'Discard');
    expect(getInput('Notes')).toHaveDisplayValue('');
  });

  test.each([
    ['Start over', ['Log a session', 'Start over', 'Discard']],
    ['Discard on Home', ['Discard unsaved session', 'Discard']],
    ['Sign out', ['Settings', 'Sign out']],
  ])('is deleted from storage by %s', async (_, controlNames) => {
    expect(await readStoredText()).toContain(NOTES);
    await tapControls(...controlNames);
    expect(await readStoredText()).not.toContain(NOTES);
  });
});

test.each([
  ['check-in', [/^How are you today/], 'Sleep 4'],
  ['injury', ['Injuries', /^Add/], 'Knee'],
  ['competition', ['Competitions', /^Add/], 'National'],
])('a half-filled %s survives a kill', async (recordName, controlNames, choice) => {
  await tapControls(...controlNames, choice);
  await relaunchApp();
  await tapControls(`Open unsaved ${recordName}`);
  expect(getControl(choice)).toBeChecked();
});
