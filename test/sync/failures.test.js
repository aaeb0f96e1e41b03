import { launchSyncedPhone } from './support/phone';
import {
  buildCheckIn,
  buildCoachNote,
  buildHistory,
  buildInjury,
  buildSession,
  getPastDate,
} from './support/records';
import { createAccount, readRecord, readRecords, writeRecords } from './support/server';

let uid;
let phone;
let session;

beforeEach(async () => {
  uid = await createAccount();
  session = buildSession(uid);
  phone = await launchSyncedPhone(uid);
  await phone.saveAndSettle('sessions', session);
});

const getFailedKey = () => phone.state.outboxItems[0].key;
const setAthleteRole = (isAthlete) => writeRecords('users', [{ id: uid, isAthlete }]);

describe('a rejected write', () => {
  beforeEach(async () => {
    await setAthleteRole(false);
    await phone.saveAndSettle('sessions', { ...session, notes: 'edited' });
    await setAthleteRole(true);
  });

  test('stays failed with its content after a relaunch', async () => {
    await phone.relaunch();
    expect(phone.state.sessions).toMatchObject([{ notes: 'edited', syncState: 'failed' }]);
    expect(phone.state.outboxItems).toMatchObject([
      { operation: 'save', failure: { reason: 'rejected' } },
    ]);
  });

  test('does not block another item', async () => {
    await phone.saveAndSettle('sessions', buildSession(uid));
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

describe('the cause of a refusal', () => {
  const getFailure = () => phone.state.outboxItems[0].failure;

  test.each([
    ['sessions', 'start', (date) => buildSession(uid, { localDate: date })],
    ['injuries', 'onsetDate', (date) => buildInjury(uid, { onsetDate: date })],
    ['checkIns', 'date', (date) => buildCheckIn(uid, { date })],
  ])('is the future %s.%s', async (collection, field, buildRecord) => {
    await phone.saveAndSettle(collection, buildRecord(getPastDate(-3)));
    expect(getFailure()).toMatchObject({ reason: 'future-date', field });
  });

  test('is the value that is past its limit', async () => {
    await phone.saveAndSettle('sessions', { ...session, notes: 'x'.repeat(2001) });
    expect(getFailure()).toMatchObject({
      reason: 'invalid',
      message: expect.stringContaining('2,000'),
    });
  });

  test('is the deletion of the account', async () => {
    await writeRecords('users', [{ id: uid, isDeleting: true }]);
    await phone.saveAndSettle('sessions', buildSession(uid));
    expect(getFailure().reason).toBe('account-deleted');
  });

  test("is the deletion of a note's session", async () => {
    await phone.saveAndSettle('coachNotes', buildCoachNote(uid, buildSession(uid)));
    expect(getFailure().reason).toBe('session-deleted');
  });

  test("is that a note's athlete has left the team", async () => {
    const otherSession = buildSession(await createAccount());
    await writeRecords('sessions', [otherSession]);
    await phone.saveAndSettle('coachNotes', buildCoachNote(uid, otherSession));
    expect(getFailure().reason).toBe('not-a-member');
  });
});

// The writes of an upload: the month, the index, its backup and the item's removal.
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

describe('with a full disk and 25 queued sessions', () => {
  beforeEach(async () => {
    phone.goOffline();
    for (const record of buildHistory(uid, 25)) await phone.store.saveRecord('sessions', record);
    phone.disk.failAfterWrites(0);
    phone.goOnline();
    await phone.waitForState((state) => state.syncError && state.outboxItems.length === 0);
  });

  test('all of them upload', async () => {
    expect(await readRecords('sessions', uid)).toHaveLength(26);
  });

  test('the outbox empties by itself once the disk has room', async () => {
    phone.disk.allowWrites();
    await phone.waitForState((state) => state.syncError === null);
    await phone.waitUntilSettled();
    expect(phone.disk.listKeys('/outbox/')).toEqual([]);
  });
});

test('a connection that hangs is unreachable until the server answers', async () => {
  phone.proxy.suspendTraffic();
  await phone.waitForState((state) => state.isUnreachable);
  phone.proxy.resumeTraffic();
  await phone.waitForState((state) => !state.isUnreachable);
  expect(phone.state.syncError).toBeNull();
});
