import { launchSyncedPhone } from './support/phone';
import { buildSession } from './support/records';
import { createAccount, readRecord, readRecords, writeRecords } from './support/server';
import { waitUntil } from './support/waitUntil';

let uid;
let phone;
let session;

beforeEach(async () => {
  uid = await createAccount();
  session = buildSession(uid);
  phone = await launchSyncedPhone(uid);
  await saveAndSettle(phone, session);
  // The listener delivers the server's timestamp after the acknowledgement, and causes a disk write.
  await phone.waitForState((state) => state.sessions[0].updatedAt > session.startedAt);
});

async function saveAndSettle(targetPhone, record) {
  await targetPhone.store.saveRecord('sessions', record);
  await targetPhone.waitUntilSettled();
}

const getFailedKey = () => phone.state.outboxItems[0].key;
const setAthleteRole = (isAthlete) => writeRecords('users', [{ id: uid, isAthlete }]);

describe('a rejected write', () => {
  beforeEach(async () => {
    await setAthleteRole(false);
    await saveAndSettle(phone, { ...session, notes: 'edited' });
    await setAthleteRole(true);
  });

  test('stays failed with its content after a relaunch', async () => {
    await phone.relaunch();
    expect(phone.state.sessions).toMatchObject([{ notes: 'edited', syncState: 'failed' }]);
    expect(phone.state.outboxItems).toMatchObject([{ operation: 'save', failure: 'rejected' }]);
  });

  test('does not block another item', async () => {
    await saveAndSettle(phone, buildSession(uid));
    expect(await readRecords('sessions', uid)).toHaveLength(2);
  });

  test('syncs on retryItem', async () => {
    await phone.store.retryItem(getFailedKey());
    await phone.waitUntilSettled();
    expect(await readRecord('sessions', session.id)).toMatchObject({ notes: 'edited' });
  });

  test("reverts to the server's version on discardItem", async () => {
    await phone.store.discardItem(getFailedKey());
    expect(phone.state.sessions).toMatchObject([{ ...session, syncState: 'synced' }]);
  });
});

test('a rejected delete shows the record again as failed', async () => {
  await setAthleteRole(false);
  await phone.store.deleteRecord('sessions', session.id);
  await phone.waitUntilSettled();
  expect(phone.state.sessions).toMatchObject([{ ...session, syncState: 'failed' }]);
});

describe('an offline edit of a record that another phone deleted', () => {
  beforeEach(async () => {
    const otherPhone = await launchSyncedPhone(uid);
    phone.goOffline();
    await phone.store.saveRecord('sessions', { ...session, notes: 'edited' });
    await otherPhone.store.deleteRecord('sessions', session.id);
    await otherPhone.waitUntilSettled();
    phone.goOnline();
    await phone.waitUntilSettled();
  });

  test('fails as deleted', () => {
    const expectedItem = { failure: 'deleted', record: { notes: 'edited' } };
    expect(phone.state.outboxItems).toMatchObject([expectedItem]);
  });

  test('becomes one new record, even if saveItemAsNew is called twice', async () => {
    const key = getFailedKey();
    const [id, secondId] = await Promise.all([key, key].map(phone.store.saveItemAsNew));
    await phone.waitUntilSettled();

    expect(secondId).toBe(id);
    expect(await readRecords('sessions', uid)).toEqual([{ ...session, id, notes: 'edited' }]);
    expect(phone.state.sessions).toMatchObject([{ id, syncState: 'synced' }]);
  });
});

describe('after a lost acknowledgement', () => {
  beforeEach(async () => {
    phone.proxy.dropResponses();
    await phone.store.saveRecord('sessions', { ...session, notes: 'first' });
    await waitUntil(async () => (await readRecord('sessions', session.id)).notes === 'first');
    phone.goOffline();
  });

  describe.each([
    ['the same process', async () => {}],
    ['a new process', () => phone.relaunch()],
  ])('%s', (_, prepareProcess) => {
    beforeEach(prepareProcess);

    test('marks the item synced', async () => {
      expect(phone.state.sessions).toMatchObject([{ syncState: 'pending' }]);
      phone.goOnline();
      await phone.waitUntilSettled();
      expect(phone.state.sessions).toMatchObject([{ notes: 'first', syncState: 'synced' }]);
    });

    test('sends a later revision', async () => {
      await phone.store.saveRecord('sessions', { ...session, notes: 'second' });
      phone.goOnline();
      await phone.waitUntilSettled();
      expect(await readRecord('sessions', session.id)).toMatchObject({ notes: 'second' });
    });
  });

  test("a new process keeps both the item and another phone's later edit", async () => {
    await phone.relaunch();
    await saveAndSettle(await launchSyncedPhone(uid), { ...session, notes: 'second' });
    phone.goOnline();
    await phone.waitUntilSettled();

    expect(await readRecord('sessions', session.id)).toMatchObject({ notes: 'second' });
    expect(phone.state.sessions).toMatchObject([{ notes: 'first', syncState: 'failed' }]);
  });
});

// The writes of an upload: the item's sent flag, the month, the index, the item's removal.
test.each([0, 1, 2, 3])('a kill after %i writes of an upload loses nothing', async (writeCount) => {
  phone.disk.failAfterWrites(1 + writeCount, () => phone.proxy.suspendTraffic());
  await phone.store.saveRecord('sessions', { ...session, notes: 'edited' });
  await phone.waitForState((state) => state.syncError);
  phone.goOffline();
  await phone.kill();
  phone.disk.allowWrites();
  await phone.launch();
  expect(phone.state.sessions).toMatchObject([{ notes: 'edited', syncState: 'pending' }]);

  phone.goOnline();
  await phone.waitUntilSettled();
  expect(phone.state.sessions).toMatchObject([{ notes: 'edited', syncState: 'synced' }]);
  expect(await readRecords('sessions', uid)).toMatchObject([{ notes: 'edited' }]);
});

test('an upload interrupted by a full disk resumes by itself', async () => {
  await phone.store.saveRecord('sessions', { ...session, notes: 'edited' });
  phone.disk.failAfterWrites(0);
  await phone.waitForState((state) => state.syncError);
  phone.disk.allowWrites();
  await phone.waitUntilSettled();

  expect(phone.state.syncError).toBeNull();
  expect(await readRecord('sessions', session.id)).toMatchObject({ notes: 'edited' });
});
