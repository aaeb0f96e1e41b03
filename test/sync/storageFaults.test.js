import { toMonth } from '../../functions/domain/dates';
import { CACHE_INDEX_NAMES, getAccountKey } from '../../src/services/sync/storage/storageKeys';
import { selectBeltTotals } from '../../src/state/beltTotals';
import { launchSyncedPhone, warningLog } from './support/phone';
import { buildSession, getPastDate } from './support/records';
import {
  adminDb,
  commitBatch,
  createAccount,
  readRecord,
  setProfileMinutes,
  writeRecords,
} from './support/server';

const UNREADABLE_VALUES = [
  ['truncated', '{"version":1,"sess'],
  ['of another shape', '{"version":1,"sessions":[null]}'],
  ['of a newer version', '{"version":99}'],
];

let uid;
let phone;
let sessions;
let monthKey;

beforeEach(async () => {
  uid = await createAccount();
  sessions = [buildSession(uid), buildSession(uid, { localDate: getPastDate(40) })];
  monthKey = getAccountKey(uid, `cache/${toMonth(sessions[0].localDate)}`);
  await writeRecords('sessions', sessions);
  await setProfileMinutes(uid, 120);
  phone = await launchSyncedPhone(uid);
  await phone.kill();
});

async function launchOffline() {
  await phone.launch({ isHanging: true });
  await phone.waitForState((state) => state.isCacheLoaded);
}

function failReads(failingKey, error = new Error('Row too big')) {
  const { getItem } = phone.disk.storage;
  return jest
    .spyOn(phone.disk.storage, 'getItem')
    .mockImplementation((key) => (key === failingKey ? Promise.reject(error) : getItem(key)));
}

/** Queues an edit of the first session. Resolves to the storage key of its outbox item. */
async function queueEdit(changes) {
  await launchOffline();
  await phone.store.saveRecord('sessions', { id: sessions[0].id, ...changes });
  await phone.kill();
  return phone.disk.listKeys('/outbox/').at(-1);
}

async function launchAndSettle() {
  await phone.launch();
  await phone.waitUntilSettled();
}

test.each(UNREADABLE_VALUES)('a cache month that is %s is downloaded again', async (_, value) => {
  phone.disk.values.set(monthKey, value);
  await launchAndSettle();
  expect(phone.state.sessions).toMatchObject(sessions);
});

test.each(UNREADABLE_VALUES)('a cache whose index is %s opens whole offline', async (_, value) => {
  phone.disk.values.set(getAccountKey(uid, 'cache/index'), value);
  await launchOffline();
  expect(phone.state).toMatchObject({ isHistoryComplete: true, user: { id: uid }, sessions });
});

test('a cache with neither its index nor its backup is downloaded again', async () => {
  for (const name of CACHE_INDEX_NAMES) phone.disk.values.delete(getAccountKey(uid, name));
  await launchAndSettle();
  expect(phone.state.sessions).toMatchObject(sessions);
});

test('a missing month leaves the account, the other months and the totals offline', async () => {
  phone.disk.values.delete(monthKey);
  await phone.launch({ isHanging: true });
  await phone.waitForState((state) => state.isCacheLoaded);

  expect(phone.state).toMatchObject({
    isHistoryComplete: false,
    user: { id: uid },
    sessions: [sessions[1]],
  });
  expect(selectBeltTotals(phone.state).minutes).toBe(120);
});

test.each([1, 2])('a repair that is killed after %i writes starts again', async (writeCount) => {
  phone.disk.values.delete(monthKey);
  phone.disk.failAfterWrites(writeCount);
  await phone.launch();
  await phone.waitForState((state) => state.syncError);
  await phone.kill();
  phone.disk.allowWrites();
  await launchAndSettle();

  expect(phone.state.sessions).toMatchObject(sessions);
});

test.each(UNREADABLE_VALUES)('an outbox item that is %s is never removed', async (_, value) => {
  const key = getAccountKey(uid, `outbox/sessions/${sessions[0].id}`);
  phone.disk.values.set(key, value);
  await phone.launch();
  await phone.store.saveRecord('sessions', { ...sessions[0], notes: 'edited' });
  await phone.waitUntilSettled();
  await phone.store.clearCache();

  expect(await readRecord('sessions', sessions[0].id)).toMatchObject({ notes: 'edited' });
  expect([...phone.disk.values]).toEqual([[key, value]]);
});

test('a failed read sets loadError, and retrySync loads again', async () => {
  const readError = new Error('database is locked');
  jest.spyOn(phone.disk.storage, 'getAllKeys').mockRejectedValueOnce(readError);
  await phone.launch({ isHanging: true });
  expect(phone.state).toMatchObject({ isLoaded: false, loadError: readError });

  phone.store.retrySync();
  await phone.waitUntilSettled();
  expect(phone.state).toMatchObject({ isLoaded: true, loadError: null, sessions });
});

describe('a month whose read fails', () => {
  beforeEach(() => {
    failReads(monthKey);
  });

  test('leaves the other months offline', async () => {
    await launchOffline();
    expect(phone.state.sessions).toMatchObject([sessions[1]]);
  });

  test('is the only month that is downloaded again', async () => {
    // With no new `updatedAt`, only a repeated download can deliver these notes.
    const batch = adminDb.batch();
    for (const { id } of sessions)
      batch.update(adminDb.doc(`sessions/${id}`), { notes: 'fetched' });
    await commitBatch(batch);
    await launchAndSettle();
    expect(phone.state.sessions.map(({ notes }) => notes)).toEqual(['fetched', '']);
  });
});

describe('an outbox item whose read fails', () => {
  const readError = new Error('Row too big');
  let readMock;

  beforeEach(async () => {
    readMock = failReads(await queueEdit({ notes: 'edited' }), readError);
  });

  test('is counted as unreadable, and the rest opens', async () => {
    await launchOffline();
    expect(phone.state).toMatchObject({ unreadableItemCount: 1, loadError: null, sessions });
  });

  test('is logged with its cause', async () => {
    await launchOffline();
    expect(warningLog).toHaveBeenCalledWith(expect.stringContaining(uid), readError);
  });

  test('uploads beside a later edit once it can be read', async () => {
    await queueEdit({ rpe: 9 });
    readMock.mockRestore();
    await launchAndSettle();
    expect(await readRecord('sessions', sessions[0].id)).toMatchObject({ notes: 'edited', rpe: 9 });
  });

  test('can be discarded', async () => {
    await launchOffline();
    await phone.store.discardUnreadableItems();
    expect(phone.state.unreadableItemCount).toBe(0);
    expect(phone.disk.listKeys('/outbox/')).toEqual([]);
  });
});

test.each(UNREADABLE_VALUES)('an outbox item that is %s is counted', async (_, value) => {
  phone.disk.values.set(await queueEdit({ notes: 'edited' }), value);
  await launchOffline();
  expect(phone.state).toMatchObject({ unreadableItemCount: 1, outboxItems: [] });
});
