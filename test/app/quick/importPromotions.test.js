import { shiftDate } from '../../../functions/domain/dates';
import { createImportId, getImportedSessionId } from '../../../src/domain/imports';
import { createSession } from '../../domain/support/records';
import {
  expectNoText,
  expectText,
  finishLiveSession,
  launchApp,
  relaunchApp,
  tapControls,
} from './support/app';
import { changeNetwork, dispatchEvent, NO_NETWORK, WIFI } from './support/device';
import { chooseFile } from './support/documentPicker';
import { NEW_ATHLETE, toSessionDocument } from './support/documents';
import { library, server } from './support/fakeFirestore';

const PROMOTION_TITLE = /belt earned/;
// Two sessions of this length earn the yellow belt.
const DURATION_MIN = 550;

function receiveDocuments(fieldsByPath) {
  return dispatchEvent(() => server.writeDocuments(fieldsByPath));
}

describe('an import on this phone', () => {
  beforeEach(async () => {
    await launchApp({ documents: NEW_ATHLETE });
    await tapControls('Settings', /^Import a log/);
    const rows = ['2024-03-04', '2024-03-06'].map((date) => `${date},Judo,${DURATION_MIN},7`);
    await chooseFile(['Date,Activity,Minutes,RPE', ...rows].join('\n'));
    await tapControls('Import 2 sessions');
  });

  test('announces its promotion, also after a kill', async () => {
    await relaunchApp();
    expectText('Yellow training belt earned');
  });

  test('announces nothing when its undo keeps sessions that another phone edited', async () => {
    const [{ importId }] = server.listDocuments('sessions');
    await changeNetwork(NO_NETWORK);
    await tapControls('Continue', /^Undo/, 'Undo import');
    const edit = { notes: 'Edited on another phone', importId: null };
    await receiveDocuments({
      [`sessions/${getImportedSessionId(importId, 0)}`]: edit,
      [`sessions/${getImportedSessionId(importId, 1)}`]: edit,
    });
    await changeNetwork(WIFI);
    expectNoText(PROMOTION_TITLE);
  });
});

describe('an import on another phone', () => {
  const importId = createImportId('other', 1000);

  function receiveSession(id, dayIndex, fields) {
    const localDate = shiftDate('2024-03-01', dayIndex);
    const session = createSession(localDate, { durationMin: DURATION_MIN, ...fields });
    return receiveDocuments({ [`sessions/${id}`]: toSessionDocument(session) });
  }

  beforeEach(async () => {
    await launchApp({ documents: NEW_ATHLETE });
    await receiveSession(getImportedSessionId(importId, 0), 0, { importId });
  });

  test('announces no belt that its pages pass', async () => {
    await receiveSession(getImportedSessionId(importId, 1), 1, { importId });
    expectNoText(PROMOTION_TITLE);
  });

  test('does not suppress the promotion of a later session', async () => {
    await receiveSession('logged', 1);
    expectText('Yellow training belt earned');
  });
});

describe('during the first download', () => {
  let listenSpy;

  function receiveProfileMinutes(minutes) {
    const beltTotals = { minutes, competitions: 0, medals: 0 };
    return receiveDocuments({ 'athleteProfiles/aiko': { beltTotals } });
  }

  beforeEach(async () => {
    const { onSnapshot } = library;
    listenSpy = jest
      .spyOn(library, 'onSnapshot')
      .mockImplementation((target, ...args) =>
        target.collection === 'sessions' ? () => {} : onSnapshot(target, ...args),
      );
    await launchApp({ documents: NEW_ATHLETE });
  });

  afterEach(() => listenSpy.mockRestore());

  test('a rise of the server’s totals announces nothing', async () => {
    await receiveProfileMinutes(2 * DURATION_MIN);
    expectNoText(PROMOTION_TITLE);
  });

  test('a session saved on this phone announces its promotion', async () => {
    await receiveProfileMinutes(980);
    await tapControls('Start', /^Gym/);
    await finishLiveSession({ durationMin: 45, rpe: 7 });
    expectText('Yellow training belt earned');
  });
});
