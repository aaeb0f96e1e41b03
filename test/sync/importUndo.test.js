import * as serverQueries from '../../src/services/sync/download/serverQueries';
import { MAX_REMOVALS_PER_COMMIT } from '../../src/services/sync/upload/commitImport';
import { selectBeltTotals } from '../../src/state/beltTotals';
import { createDisk } from './support/disk';
import {
  countServerSessions,
  listPhoneImports,
  readRebuildRequest,
  waitForDueRebuildRequest,
  waitForNoImportRows,
} from './support/imports';
import { launchSyncedPhone, Phone } from './support/phone';
import { buildCoachNote, buildHistory, buildInjury, buildSession } from './support/records';
import { adminDb, createAccount, readRecords } from './support/server';

let uid;
let coachId;
let phone;

beforeEach(async () => {
  coachId = await createAccount();
  uid = await createAccount({ coachId });
  phone = await launchSyncedPhone(uid);
});

async function importAndSettle(sessions) {
  const importId = await phone.store.importSessions(sessions);
  await phone.waitUntilSettled();
  return importId;
}

async function undoAndSettle(importId) {
  await phone.store.undoImport(importId);
  await phone.waitUntilSettled();
}

async function expectOnlySession({ id }) {
  await phone.waitForState(({ sessions }) => sessions.length === 1);
  expect(await readRecords('sessions', uid)).toMatchObject([{ id }]);
  expect(phone.state.outboxItems).toEqual([]);
}

test('an undo deletes its sessions in full commits, and requests a rebuild', async () => {
  await undoAndSettle(await importAndSettle(buildHistory(uid, MAX_REMOVALS_PER_COMMIT + 1)));
  await waitForDueRebuildRequest(uid);
  await waitForNoImportRows(phone);

  const tombstones = await adminDb.collection('deletions').where('athleteId', '==', uid).get();
  expect(new Set(tombstones.docs.map(({ updateTime }) => updateTime.valueOf())).size).toBe(2);
  expect(await countServerSessions(uid)).toBe(0);
  expect(listPhoneImports(phone)).toEqual([]);
});

test('an offline undo holds in the first state after a kill, and uploads later', async () => {
  const id = await importAndSettle([buildSession(uid, { localDate: '2020-01-01' })]);
  phone.goOffline();
  await phone.store.undoImport(id);
  await phone.relaunch();
  expect(selectBeltTotals(phone.publishedStates[0]).minutes).toBe(0);
  expect(listPhoneImports(phone)).toMatchObject([{ id, pendingRemovalCount: 1 }]);

  await phone.reconnect();
  expect(await countServerSessions(uid)).toBe(0);
});

test('the undo of an import that never left the phone uploads nothing', async () => {
  phone.goOffline();
  await phone.store.undoImport(await phone.store.importSessions(buildHistory(uid, 3)));
  await waitForNoImportRows(phone);
  phone.goOnline();
  await phone.saveAndSettle('injuries', buildInjury(uid));

  expect(phone.state.sessions).toEqual([]);
  expect(await readRebuildRequest(uid)).toBeUndefined();
});

test('an undo deletes the sessions of an unacknowledged commit', async () => {
  await phone.loseAcknowledgement(
    () => phone.store.importSessions(buildHistory(uid, 3)),
    () => readRebuildRequest(uid),
  );
  await phone.store.undoImport(listPhoneImports(phone)[0].id);
  await phone.reconnect();
  expect(await countServerSessions(uid)).toBe(0);
});

test('the same sessions can be imported again while the undo is pending', async () => {
  const sessions = buildHistory(uid, 2);
  const firstImportId = await importAndSettle(sessions);
  phone.goOffline();
  await phone.store.undoImport(firstImportId);
  const importId = await phone.store.importSessions(sessions);
  await phone.reconnect();
  expect(await readRecords('sessions', uid)).toMatchObject([{ importId }, { importId }]);
});

test('after a relaunch, an undo uploads before the import that replaces it', async () => {
  const sessions = buildHistory(uid, 1);
  const firstImportId = await importAndSettle(sessions);
  phone.goOffline();
  await phone.store.undoImport(firstImportId);
  await phone.store.importSessions(sessions);
  await phone.kill();
  // AsyncStorage lists keys in no defined order.
  phone = new Phone({ uid, disk: createDisk([...phone.disk.values].reverse()) });
  await phone.launch();
  await phone.waitUntilSettled();

  const tombstones = await adminDb.collection('deletions').where('athleteId', '==', uid).get();
  const deletionTime = tombstones.docs[0].get('updatedAt').toMillis();
  expect(deletionTime).toBeLessThanOrEqual(phone.state.sessions[0].updatedAt);
});

test('two phones can undo one import at once', async () => {
  const importId = await importAndSettle(buildHistory(uid, 2));
  const phones = [phone, await launchSyncedPhone(uid)];
  await Promise.all(phones.map(({ store }) => store.undoImport(importId)));
  await Promise.all(phones.map((eachPhone) => eachPhone.waitUntilSettled()));

  expect(await countServerSessions(uid)).toBe(0);
  expect(phones.flatMap(({ state }) => state.sessions)).toEqual([]);
});

test('the tombstones are cached in the months of their sessions', async () => {
  await undoAndSettle(await importAndSettle([buildSession(uid, { localDate: '2020-01-01' })]));
  await waitForNoImportRows(phone);
  expect(phone.disk.listKeys('/cache/2')).toEqual([`account/${uid}/cache/2020-01`]);
});

test('another phone can still delete a session that the undo has deleted', async () => {
  const importId = await importAndSettle(buildHistory(uid, 1));
  const otherPhone = await launchSyncedPhone(uid);
  otherPhone.goOffline();
  await otherPhone.store.deleteRecord('sessions', otherPhone.state.sessions[0].id);
  await undoAndSettle(importId);
  await otherPhone.reconnect();
  expect(otherPhone.state.outboxItems).toEqual([]);
});

describe('an undo keeps a session', () => {
  let importId;
  let session;

  beforeEach(async () => {
    importId = await importAndSettle(buildHistory(uid, 2));
    [session] = phone.state.sessions;
  });

  async function editOnOtherPhone() {
    const otherPhone = await launchSyncedPhone(uid);
    await otherPhone.saveAndSettle('sessions', { id: session.id, rpe: 9 });
  }

  async function annotateAsCoach() {
    const coachPhone = await launchSyncedPhone(coachId);
    await coachPhone.saveAndSettle('coachNotes', buildCoachNote(coachId, session));
  }

  test('that this phone edited', async () => {
    await phone.store.saveRecord('sessions', { id: session.id, rpe: 9 });
    await undoAndSettle(importId);
    await expectOnlySession(session);
  });

  describe.each([
    ['another phone edited', editOnOtherPhone],
    ['a coach annotated', annotateAsCoach],
  ])('that %s', (_, changeSession) => {
    test('while this phone was offline', async () => {
      phone.goOffline();
      await changeSession();
      await phone.store.undoImport(importId);
      await phone.reconnect();
      await expectOnlySession(session);
    });

    test('between the reads and the commit of the undo', async () => {
      const { countNotes } = serverQueries;
      const spy = jest.spyOn(serverQueries, 'countNotes').mockImplementation(async (...args) => {
        spy.mockRestore();
        const noteCount = await countNotes(...args);
        await changeSession();
        return noteCount;
      });
      await undoAndSettle(importId);
      await expectOnlySession(session);
    });
  });
});
