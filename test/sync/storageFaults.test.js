import { toMonth } from '../../functions/domain/dates';
import { getAccountKey } from '../../src/services/sync/storage/storageKeys';
import { launchSyncedPhone } from './support/phone';
import { buildSession, getPastDate } from './support/records';
import { createAccount, readRecord, setProfileMinutes, writeRecords } from './support/server';

const UNREADABLE_VALUES = [
  ['truncated', '{"version":1,"sess'],
  ['of another shape', '{"version":1,"sessions":[null]}'],
  ['of a newer version', '{"version":2}'],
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

async function launchAndSettle() {
  await phone.launch();
  await phone.waitUntilSettled();
}

test.each(UNREADABLE_VALUES)('a cache month that is %s is downloaded again', async (_, value) => {
  phone.disk.values.set(monthKey, value);
  await launchAndSettle();
  expect(phone.state.sessions).toMatchObject(sessions);
});

test.each(UNREADABLE_VALUES)('a cache index that is %s is downloaded again', async (_, value) => {
  phone.disk.values.set(getAccountKey(uid, 'cache/index'), value);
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
    beltTotals: { minutes: 120 },
  });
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
  jest.spyOn(phone.disk.storage, 'multiGet').mockRejectedValueOnce(readError);
  await phone.launch({ isHanging: true });
  expect(phone.state).toMatchObject({ isLoaded: false, loadError: readError });

  phone.store.retrySync();
  await phone.waitUntilSettled();
  expect(phone.state).toMatchObject({ isLoaded: true, loadError: null, sessions });
});

test('a month that storage cannot read is downloaded again', async () => {
  const { multiGet } = phone.disk.storage;
  jest
    .spyOn(phone.disk.storage, 'multiGet')
    .mockImplementation((keys) =>
      keys.includes(monthKey) ? Promise.reject(new Error('Row too big')) : multiGet(keys),
    );
  await launchAndSettle();
  expect(phone.state).toMatchObject({ loadError: null, sessions });
});
