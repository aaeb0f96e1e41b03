import { Transaction } from 'firebase/firestore';
import { createDeviceStore } from '../../src/services/localStores';
import { createRetainedAccounts } from '../../src/services/retainedAccounts';
import { MAX_CREATIONS_PER_COMMIT } from '../../src/services/sync/upload/commitImport';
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
import { buildHistory, buildSession } from './support/records';
import { createAccount, deleteRecords, readRecord, readRecords } from './support/server';

const SESSION_COUNT = MAX_CREATIONS_PER_COMMIT + 2;
// This many sessions take three rows on disk.
const LARGE_SESSION_COUNT = 200;

let uid;
let phone;

beforeEach(async () => {
  uid = await createAccount();
  phone = await launchSyncedPhone(uid);
});

describe('storing an import', () => {
  beforeEach(() => phone.goOffline());

  test('its sessions are pending and counted in the first state after a kill', async () => {
    const id = await phone.store.importSessions(buildHistory(uid, LARGE_SESSION_COUNT));
    await phone.relaunch();

    const [firstState] = phone.publishedStates;
    expect(selectBeltTotals(firstState).minutes).toBe(LARGE_SESSION_COUNT * 60);
    expect(firstState.sessions[0]).toMatchObject({ importId: id, syncState: 'pending' });
    expect(listPhoneImports(phone)).toMatchObject([
      { id, pendingUploadCount: LARGE_SESSION_COUNT },
    ]);
  });

  test.each([0, 2, 4])('a disk that fails after %i writes keeps none of it', async (writeCount) => {
    await phone.relaunch();
    await phone.waitUntilSettled();
    phone.disk.failAfterWrites(writeCount);
    const result = phone.store.importSessions(buildHistory(uid, LARGE_SESSION_COUNT));
    await expect(result).rejects.toMatchObject({ code: 'storage' });
    expect(phone.state.sessions).toEqual([]);

    await phone.kill();
    phone.disk.allowWrites();
    await phone.launch();
    await waitForNoImportRows(phone);
    expect(phone.state.sessions).toEqual([]);
  });

  test('a save does not wait for the import to reach the disk', async () => {
    const result = phone.store.importSessions(buildHistory(uid, LARGE_SESSION_COUNT));
    await phone.store.saveRecord('sessions', buildSession(uid));
    expect(phone.state.sessions).toHaveLength(1);
    await result;
  });

  test('a sign-out keeps its sessions as entries', async () => {
    await phone.store.importSessions(buildHistory(uid, LARGE_SESSION_COUNT));
    await phone.store.clearCache();
    const { storage } = phone.disk;
    const device = createDeviceStore(storage);
    await device.loadValue();
    await createRetainedAccounts({ device, storage }).refreshRetainedAccounts();
    expect(device.getValue().retainedAccounts).toEqual([{ uid, entryCount: LARGE_SESSION_COUNT }]);
  });

  test('an unreadable row is reported until it is discarded', async () => {
    await phone.store.importSessions(buildHistory(uid, 2));
    phone.disk.values.set(phone.disk.listKeys('/imports/')[0], '{"version":1,"sess');
    await phone.relaunch();
    expect(phone.state.unreadableItemCount).toBe(1);

    await phone.store.discardUnreadableItems();
    expect(phone.state.unreadableItemCount).toBe(0);
    expect(phone.disk.listKeys('/imports/')).toEqual([]);
  });

  test('an edit does not overwrite an unreadable edit of the same session', async () => {
    await phone.store.importSessions(buildHistory(uid, 1));
    const [{ id }] = phone.state.sessions;
    await phone.store.saveRecord('sessions', { id, notes: 'First edit' });
    phone.disk.values.set(phone.disk.listKeys('/outbox/')[0], '{"version":2,"coll');
    await phone.relaunch();

    await phone.store.saveRecord('sessions', { id, rpe: 9 });
    expect(phone.disk.listKeys('/outbox/')).toHaveLength(2);
  });
});

describe('uploading an import', () => {
  test('it reads no document, and ends with a due rebuild request', async () => {
    const readDocument = jest.spyOn(Transaction.prototype, 'get');
    await phone.store.importSessions(buildHistory(uid, SESSION_COUNT));
    await waitForDueRebuildRequest(uid);

    expect(await countServerSessions(uid)).toBe(SESSION_COUNT);
    expect(readDocument).not.toHaveBeenCalled();
    readDocument.mockRestore();
    await waitForNoImportRows(phone);
  });

  test('another phone lists it', async () => {
    const id = await phone.store.importSessions(buildHistory(uid, 3));
    await phone.waitUntilSettled();
    expect(listPhoneImports(await launchSyncedPhone(uid))).toMatchObject([
      { id, sessionCount: 3, removableCount: 3, pendingUploadCount: 0 },
    ]);
  });

  test('a session that is saved later uploads first', async () => {
    const session = buildSession(uid);
    phone.goOffline();
    await phone.store.importSessions(buildHistory(uid, 3));
    await phone.store.saveRecord('sessions', session);
    await phone.kill();
    phone.isOnline = true;
    await phone.launch();
    await phone.waitUntilSettled();

    const sessions = phone.state.sessions.toSorted(
      (first, second) => first.updatedAt - second.updatedAt,
    );
    expect(sessions[0].id).toBe(session.id);
  });

  test('an edit and a delete that precede the upload both hold', async () => {
    phone.goOffline();
    await phone.store.importSessions(buildHistory(uid, 2));
    const [edited, deleted] = phone.state.sessions;
    await phone.store.saveRecord('sessions', { id: edited.id, rpe: 9 });
    await phone.store.deleteRecord('sessions', deleted.id);
    await phone.reconnect();

    expect(phone.state.outboxItems).toEqual([]);
    expect(await readRecords('sessions', uid)).toMatchObject([
      { id: edited.id, rpe: 9, importId: null },
    ]);
  });

  test('a refused session fails alone, and the rebuild is still requested', async () => {
    const invalidSession = buildSession(uid, { localDate: '2020-01-01', notes: 'x'.repeat(2001) });
    await phone.store.importSessions([...buildHistory(uid, 2), invalidSession]);
    await waitForDueRebuildRequest(uid);

    expect(await countServerSessions(uid)).toBe(2);
    expect(phone.state.outboxItems).toMatchObject([
      { record: { localDate: '2020-01-01' }, failure: { reason: 'invalid' } },
    ]);
  });

  test('a kill after an unacknowledged commit leaves a request, and a relaunch finishes', async () => {
    await phone.loseAcknowledgement(
      () => phone.store.importSessions(buildHistory(uid, SESSION_COUNT)),
      () => readRebuildRequest(uid),
    );
    expect(await readRebuildRequest(uid)).toMatchObject({ isDue: false });

    await phone.relaunch();
    await phone.reconnect();
    await waitForDueRebuildRequest(uid);
    expect(await countServerSessions(uid)).toBe(SESSION_COUNT);
  });

  test('a repeated upload undoes no later edit or delete', async () => {
    phone.goOffline();
    await phone.store.importSessions(buildHistory(uid, 3));
    const stalePhone = new Phone({ uid, disk: createDisk(phone.disk.values) });
    await phone.reconnect();
    const [edited, deleted] = phone.state.sessions;
    await phone.store.deleteRecord('sessions', deleted.id);
    await phone.saveAndSettle('sessions', { id: edited.id, rpe: 9 });

    await stalePhone.launch();
    await stalePhone.waitUntilSettled();
    expect(stalePhone.state.outboxItems).toEqual([]);
    expect(await readRecord('sessions', edited.id)).toMatchObject({ rpe: 9, importId: null });
    expect(await readRecord('sessions', deleted.id)).toBeNull();
  });
});

describe('an uploaded session', () => {
  let session;

  beforeEach(async () => {
    await phone.store.importSessions(buildHistory(uid, 1));
    await waitForDueRebuildRequest(uid);
    await phone.waitUntilSettled();
    await deleteRecords([{ collection: 'rebuildRequests', id: uid }]);
    [session] = phone.state.sessions;
  });

  test('is deleted with a due rebuild request', async () => {
    await phone.store.deleteRecord('sessions', session.id);
    await phone.waitUntilSettled();
    expect(await readRebuildRequest(uid)).toMatchObject({ isDue: true });
  });

  test('accepts an edit whose form opened on a discarded edit', async () => {
    const viewedSession = { ...session, notes: 'Discarded', importId: null };
    await phone.store.saveRecord('sessions', { id: session.id, rpe: 9 }, viewedSession);
    await phone.waitUntilSettled();
    expect(await readRecord('sessions', session.id)).toMatchObject({ rpe: 9, importId: null });
  });
});
