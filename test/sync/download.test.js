import { MS_PER_MINUTE } from '../../functions/domain/dates';
import { sumBy } from '../../functions/domain/math';
import { PAGE_SIZE } from '../../src/services/sync/download/listeners';
import { launchSyncedPhone, Phone } from './support/phone';
import { buildHistory, buildSession, getPastDate } from './support/records';
import { createAccount, deleteRecords, writeRecords } from './support/server';
import { waitUntil } from './support/waitUntil';

jest.mock('firebase/firestore', () =>
  require('./support/meteredFirestore').createMeteredFirestore(
    jest.requireActual('firebase/firestore'),
  ),
);
const { meter } = jest.requireMock('firebase/firestore');

// The user, the profile, six record collections and the tombstones.
const LISTENER_COUNT = 9;

async function countRelaunchReads(phone) {
  await meter.waitForCounts();
  await new Promise(setImmediate);
  await phone.kill();
  meter.readCount = 0;
  await phone.launch();
  await waitUntil(() => meter.documentCountsByListener.size === LISTENER_COUNT);
  await meter.waitForCounts();
  return meter.readCount;
}

describe('with 3,000 sessions imported under one timestamp', () => {
  let history;
  let phone;
  let listenedDocumentCount;

  beforeAll(async () => {
    const uid = await createAccount();
    history = buildHistory(uid, 3000);
    await writeRecords('sessions', history);
    phone = await launchSyncedPhone(uid);
    listenedDocumentCount = sumBy([...meter.documentCountsByListener], ([, count]) => count);
  });

  afterAll(() => deleteRecords(history.map(({ id }) => ({ collection: 'sessions', id }))));

  test('a new phone gets every session, newest first', () => {
    expect(phone.state.sessions.map(({ id }) => id)).toEqual(history.map(({ id }) => id));
  });

  test('the listeners do not hold the history after the download', () => {
    expect(listenedDocumentCount).toBeLessThan(PAGE_SIZE);
  });

  test('a relaunch costs at most 25 reads', async () => {
    expect(await countRelaunchReads(phone)).toBeLessThanOrEqual(25);
  });

  test('the first frame holds the last 10 weeks, and older months follow', async () => {
    await phone.relaunch({ isHanging: true });
    const [firstState] = phone.publishedStates;
    expect(firstState).toMatchObject({ isLoaded: true, isHistoryComplete: false });
    expect(firstState.sessions.length).toBeGreaterThanOrEqual(69);
    expect(firstState.sessions.length).toBeLessThanOrEqual(102);

    await phone.waitForState((state) => state.isHistoryComplete);
    expect(phone.state.sessions).toHaveLength(3000);
  });
});

test('a download that is killed partway completes at the next launch', async () => {
  const uid = await createAccount();
  await writeRecords('sessions', buildHistory(uid, 400));
  const phone = new Phone({ uid });
  phone.disk.failAfterWrites(15, () => phone.proxy.suspendTraffic());
  await phone.launch();
  await phone.waitForState((state) => state.syncError);
  await phone.kill();
  phone.disk.allowWrites();
  await phone.launch();
  await phone.waitUntilSettled();

  expect(phone.state.sessions).toHaveLength(400);
});

test('uploads continue when they fill the page that is being listened to', async () => {
  const uid = await createAccount();
  await writeRecords('sessions', buildHistory(uid, PAGE_SIZE - 2));
  const phone = await launchSyncedPhone(uid);
  for (const session of buildHistory(uid, 4)) {
    await phone.store.saveRecord('sessions', session);
    await phone.waitUntilSettled();
  }
  expect(phone.state.sessions.filter(({ syncState }) => syncState === 'synced')).toHaveLength(
    PAGE_SIZE + 2,
  );
});

test('a write that committed behind the cursor is found at the next launch', async () => {
  const uid = await createAccount();
  await writeRecords('sessions', [buildSession(uid)]);
  const phone = await launchSyncedPhone(uid);
  await meter.waitForCounts();
  const updatedAt = phone.state.sessions[0].updatedAt - 4 * MS_PER_MINUTE;
  const lateSession = buildSession(uid, { localDate: getPastDate(2), updatedAt });
  await phone.kill();
  await writeRecords('sessions', [lateSession]);
  await phone.launch();
  await phone.waitForState((state) => state.sessions.length === 2);

  expect(phone.state.sessions[1]).toMatchObject(lateSession);
});

test('the overlap check stops once a server timestamp is past the overlap', async () => {
  const uid = await createAccount();
  const updatedAt = Date.now() - 6 * MS_PER_MINUTE;
  await writeRecords('sessions', [buildSession(uid, { updatedAt })]);
  const phone = await launchSyncedPhone(uid);

  expect(await countRelaunchReads(phone)).toBe(LISTENER_COUNT);
});
