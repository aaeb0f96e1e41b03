import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { getImportedSessionId } from '../../../src/domain/imports';
import { expectNoText, expectText, launchApp, openTab, tapControls } from './support/app';
import { changeNetwork, dispatchEvent, NO_NETWORK, WIFI } from './support/device';
import { chooseFile } from './support/documentPicker';
import { COACH, NEW_ATHLETE } from './support/documents';
import { library, server } from './support/fakeFirestore';

const HEADER = 'Date,Activity,Minutes,RPE';
const TWO_SESSIONS = `${HEADER}\n2024-03-04,Judo,90,7\n2024-03-06,Run,30,5`;
const UNRATED_SESSIONS = `${HEADER}\n2024-03-04,Judo,90,\n2024-03-05,Judo,90,\n2024-03-06,Run,30,`;
// Worth 110 points.
const YELLOW_BELT_SESSIONS = `${HEADER}\n2024-03-04,Judo,550,7\n2024-03-06,Judo,550,5`;
const WORKBOOK_BYTES = Uint8Array.of(0x50, 0x4b, 0x03, 0x04, 0xff, 0xfe, 0x9c);

async function openImport() {
  await launchApp({ documents: NEW_ATHLETE });
  await tapControls('Settings', /^Import a log/);
}

async function previewFile(content, assetFields) {
  await openImport();
  return chooseFile(content, assetFields);
}

function listServerSessions() {
  return server
    .listDocuments('sessions')
    .sort((first, second) => first.startedAt - second.startedAt);
}

describe('entry points', () => {
  test('the empty Log offers an import', async () => {
    await launchApp({ documents: NEW_ATHLETE });
    await openTab('Log');
    await tapControls('Import a log');
    expectText('Choose a file');
  });

  test('a coach who is no athlete is offered none', async () => {
    await launchApp({ documents: COACH });
    await tapControls('Settings');
    expectNoText('Import a log');
  });
});

test('a new phone waits for its history', async () => {
  const { onSnapshot } = library;
  const listenSpy = jest
    .spyOn(library, 'onSnapshot')
    .mockImplementation((target, ...args) =>
      target.collection === 'sessions' ? () => {} : onSnapshot(target, ...args),
    );
  await openImport();
  listenSpy.mockRestore();
  expectText('Your history comes first');
  expectNoText('Choose a file');
});

describe('picking a file', () => {
  test('a cancelled picker keeps the preview', async () => {
    await previewFile(TWO_SESSIONS);
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    await tapControls('Choose another file');
    expectText('2 sessions');
  });

  test('a file over 10 MB is refused unread', async () => {
    const readBytes = jest.spyOn(File.prototype, 'bytes');
    await previewFile(TWO_SESSIONS, { size: 11_000_000 });
    expect(screen.getByRole('alert')).toHaveTextContent(/10 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('a workbook is answered with how to save it', async () => {
    await previewFile(WORKBOOK_BYTES);
    expect(screen.getByRole('alert')).toHaveTextContent(/save it as CSV UTF-8/i);
  });

  test('a file that its provider cannot deliver is named with a remedy', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(File.prototype, 'bytes').mockRejectedValueOnce(new Error('No connection.'));
    await previewFile(TWO_SESSIONS);
    expect(screen.getByRole('alert')).toHaveTextContent(/save a copy to this phone/);
  });

  test('only the temporary copy that iOS makes is deleted', async () => {
    const file = await previewFile(TWO_SESSIONS);
    expect(file.exists).toBe(Platform.OS === 'android');
  });
});

describe('the preview', () => {
  test('sums up the file', async () => {
    await previewFile(TWO_SESSIONS);
    expectText('4 Mar 2024 – 6 Mar 2024 · 2 h');
  });

  test('says what happens to the training belt', async () => {
    await previewFile(YELLOW_BELT_SESSIONS);
    expectText('Your training belt goes from white to yellow');
  });

  test('asks for the order of ambiguous dates', async () => {
    await previewFile(`${HEADER}\n3/4/24,Judo,90,7`);
    await tapControls('Choose the date order', /^Month first/);
    expectText('4 Mar 2024 · 1 h 30 min');
  });

  test('reads the column that the athlete picks', async () => {
    await previewFile('Date,Activity,Minutes,RPE,Mat\n2024-03-04,Judo,90,7,45');
    await tapControls('Duration: Minutes', /^Mat/);
    expectText('4 Mar 2024 · 45 min');
  });

  test('logs an activity as what the athlete picks', async () => {
    await previewFile(TWO_SESSIONS);
    await tapControls(/^Run · 1/, 'Gym', 'Mobility', 'Done', 'Import 2 sessions');
    expect(listServerSessions()[1]).toMatchObject({ kind: 'gym', gymFocus: ['mobility'] });
  });

  test('replaces the proposed type Other with the one that the athlete picks', async () => {
    await previewFile(TWO_SESSIONS);
    await tapControls(/^Judo · 1/, 'More sports', 'BJJ', 'Rolling', 'Done', 'Import 2 sessions');
    expect(listServerSessions()[0]).toMatchObject({
      sport: 'bjj',
      judoType: 'randori',
      extraTypes: [],
    });
  });

  test('leaves an activity out', async () => {
    await previewFile(TWO_SESSIONS);
    await tapControls(/^Run · 1/, 'Leave 1 session out');
    expectText('Import 1 session');
  });

  test('asks for the typical RPE of each activity in turn', async () => {
    await previewFile(UNRATED_SESSIONS);
    await tapControls('Give a typical RPE', /^Typical RPE 7/, 'Leave 1 session out');
    await tapControls('Import 2 sessions');
    const expectedSession = { kind: 'training', rpe: 7, isRpeEstimated: true };
    expect(listServerSessions()).toMatchObject([expectedSession, expectedSession]);
  });

  test('takes one typical RPE for every activity', async () => {
    await previewFile(UNRATED_SESSIONS);
    await tapControls('Give a typical RPE', /^Same for 1 other/, /^Typical RPE 6/);
    expectText('Import 3 sessions');
  });

  test('finds nothing new in a file that was imported, and asks for no RPE', async () => {
    await previewFile(UNRATED_SESSIONS);
    await tapControls('Give a typical RPE', /^Same for/, /^Typical RPE 6/, 'Import 3 sessions');
    await chooseFile(UNRATED_SESSIONS);
    expectText('Nothing new');
    expectNoText(/no RPE/);
  });
});

describe('importing', () => {
  test('a double tap imports once', async () => {
    await previewFile(TWO_SESSIONS);
    const button = screen.getByRole('button', { name: 'Import 2 sessions' });
    await dispatchEvent(() => [1, 2].forEach(() => fireEvent.press(button)));
    expect(listServerSessions()).toHaveLength(2);
  });

  test('offline, the progress waits for a connection', async () => {
    await previewFile(TWO_SESSIONS);
    await changeNetwork(NO_NETWORK);
    await tapControls('Import 2 sessions');
    expectText(/^0 of 2 synced\. Offline/);
    await changeNetwork(WIFI);
    expectText('In your log, and synced');
  });

  test('Sync has one card for a pending import', async () => {
    await previewFile(TWO_SESSIONS);
    await changeNetwork(NO_NETWORK);
    await tapControls('Import 2 sessions', 'Back', /^Sync/);
    expect(screen.getAllByText(/^Pending\./)).toHaveLength(1);
  });

  test('the log opens from the finished import', async () => {
    await previewFile(TWO_SESSIONS);
    await tapControls('Import 2 sessions', 'Open your log');
    expectText(/90 min · RPE 7/);
  });

  test('a full disk keeps the preview', async () => {
    await previewFile(TWO_SESSIONS);
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('The disk is full.'));
    await tapControls('Import 2 sessions');
    expectText(/couldn’t store that/);
    expectText('Import 2 sessions');
  });

  test('Back during a slow write does not say that the answers will be lost', async () => {
    await previewFile(UNRATED_SESSIONS);
    await tapControls('Give a typical RPE', /^Same for/, /^Typical RPE 6/);
    let finishWrite;
    AsyncStorage.multiSet.mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
    await tapControls('Import 3 sessions', 'Back');
    await dispatchEvent(finishWrite);
    expectNoText('Leave without saving?');
  });
});

describe('an import that the server refuses', () => {
  beforeEach(async () => {
    await previewFile(TWO_SESSIONS);
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
    server.setWritesRefused(true);
    await tapControls('Import 2 sessions');
    server.setWritesRefused(false);
    warnSpy.mockRestore();
  });

  test('is reported as a whole', () => {
    expectText('Some of your import didn’t sync. Nothing is lost.');
  });

  test('is retried with one tap', async () => {
    await tapControls('Retry all');
    expectText('In your log, and synced');
  });
});

test('a failed deletion of an imported session is not reported as a failed import', async () => {
  await previewFile(TWO_SESSIONS);
  await tapControls('Import 2 sessions', 'Open your log', /90 min/);
  const sessionId = getImportedSessionId(listServerSessions()[0].importId, 0);
  await changeNetwork(NO_NETWORK);
  await tapControls('Delete');
  await dispatchEvent(() => fireEvent.press(screen.getByText('Delete')));
  const edit = { notes: 'Edited on another phone', importId: null };
  await dispatchEvent(() => server.writeDocuments({ [`sessions/${sessionId}`]: edit }));
  await changeNetwork(WIFI);
  expectText('Your session wasn’t deleted. Nothing is lost.');
});

describe('undo', () => {
  test('warns that the training belt drops', async () => {
    await previewFile(YELLOW_BELT_SESSIONS);
    await tapControls('Import 2 sessions', 'Continue', /^Undo/);
    expectText(/This removes 2 sessions from your log\. .* back from yellow to white/);
  });

  test('keeps a session that has a coach note, and says so', async () => {
    await previewFile(TWO_SESSIONS);
    await tapControls('Import 2 sessions');
    const sessionId = getImportedSessionId(listServerSessions()[0].importId, 0);
    const note = { athleteId: 'aiko', sessionId, body: 'Good', createdAt: new Date() };
    await dispatchEvent(() => server.writeDocuments({ 'coachNotes/note': note }));
    await tapControls(/^Undo/);
    expectText(/This removes 1 session from your log\. 1 stays/);
  });
});
