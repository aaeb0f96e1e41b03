import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { RECORD_COLLECTIONS } from '../../../functions/domain/records/recordTypes';
import { STORAGE_MESSAGE } from '../../../src/utils/errorMessages';
import {
  expectNoText,
  expectText,
  fillInputs,
  launchApp,
  openTab,
  tapControls,
} from './support/app';
import { changeNetwork, dispatchEvent, NO_NETWORK } from './support/device';
import { ATHLETE, COACH, NEW_ATHLETE } from './support/documents';
import { library as firestore } from './support/fakeFirestore';
import { callFunction } from './support/fakeFunctions';

const EXPORT_ROW = /^Export your data/;
const STALE_NOTICE = /changes made elsewhere may be missing/;
const COACH_NOTE = {
  athleteId: 'aiko',
  sessionId: 'randori',
  coachId: 'elena',
  coachName: 'Elena',
  body: 'Turn in earlier',
  createdAt: new Date('2026-03-04T21:00:00Z'),
};

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

async function exportEverything() {
  await tapControls('Settings', EXPORT_ROW, /^Everything/);
  return JSON.parse(await getSharedFile().text());
}

test('a double tap shares the sessions once, as a dated CSV file', async () => {
  await launchApp();
  await tapControls('Settings', EXPORT_ROW);
  const row = screen.getByRole('button', { name: /^Sessions/ });

  fireEvent.press(row);
  await dispatchEvent(() => fireEvent.press(row));

  expect(shareAsync.mock.calls).toEqual([
    [
      expect.stringMatching(/^file:.*\/matside-sessions-2026-03-05\.csv$/),
      { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
    ],
  ]);
});

describe('the JSON file', () => {
  test('has a version, the settings and every type of record', async () => {
    await launchApp({ documents: { ...ATHLETE, 'coachNotes/note': COACH_NOTE } });
    const content = await exportEverything();

    expect(RECORD_COLLECTIONS.filter((collection) => content[collection].length === 0)).toEqual([]);
    expect(content).toMatchObject({
      version: 1,
      settings: { displayName: 'Aiko', units: 'metric' },
      profile: { startingBelt: 'white' },
      coachNotes: [{ body: COACH_NOTE.body, createdAt: '2026-03-04T21:00:00.000Z' }],
    });
  });

  test('has an unsynced edit, offline', async () => {
    await launchApp();
    await changeNetwork(NO_NETWORK);
    await openTab('Log');
    await tapControls(/Randori/, 'Edit');
    await fillInputs({ Notes: 'Edited here' });
    await tapControls('Save', 'Back');
    await openTab('Home');

    const { sessions, unsyncedChanges } = await exportEverything();

    expect(sessions[0]).toMatchObject({ notes: 'Edited here', syncState: 'pending' });
    expect(unsyncedChanges).toEqual([{ collection: 'sessions', id: 'randori', operation: 'save' }]);
  });
});

test('the screen warns of missing changes only while it cannot sync', async () => {
  await launchApp();
  await tapControls('Settings', EXPORT_ROW);
  expectNoText(STALE_NOTICE);
  await changeNetwork(NO_NETWORK);
  expectText(STALE_NOTICE);
});

test('no file is offered until the history has downloaded', async () => {
  const { onSnapshot } = firestore;
  const listenSpy = jest
    .spyOn(firestore, 'onSnapshot')
    .mockImplementation((target, options, onNext) =>
      onSnapshot(target, options, target.collection === 'sessions' ? jest.fn() : onNext),
    );
  await launchApp();
  listenSpy.mockRestore();
  await tapControls('Settings', EXPORT_ROW);
  expectText(/once your whole history is on this phone/);
  expectNoText('Everything');
});

test('an empty collection offers no file', async () => {
  await launchApp({ documents: NEW_ATHLETE });
  await tapControls('Settings', EXPORT_ROW);
  expect(screen.getAllByText('Nothing to export yet')).toHaveLength(4);
});

test('a file that cannot be written is not shared', async () => {
  await launchApp();
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
  await tapControls('Settings', EXPORT_ROW, /^Injuries/);
  expectText(STORAGE_MESSAGE);
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  ['a sign-out', ['Sign out']],
  ['a deletion', ['Delete account', 'Delete everything']],
])('%s removes the exported file', async (_, controlNames) => {
  await launchApp();
  await tapControls('Settings', EXPORT_ROW, /^Injuries/, 'Back');
  expect(getSharedFile().exists).toBe(true);
  await tapControls(...controlNames);
  expect(getSharedFile().exists).toBe(false);
});

test('account deletion offers the export first', async () => {
  await launchApp();
  callFunction.mockClear();
  await tapControls('Settings', 'Delete account', 'Export first');
  expectText('For a spreadsheet');
  expect(callFunction).not.toHaveBeenCalled();
});

test('a coach-only account has no export', async () => {
  await launchApp({ documents: COACH });
  await tapControls('Settings');
  expectNoText(/Export/);
  await tapControls('Delete account');
  expectNoText(/Export/);
});
