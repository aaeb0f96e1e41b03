import { startTimer } from '../../src/domain/timer';
import { createLiveSessionStore } from '../../src/services/localStores';
import { completeInterruptedTransfer, reopenSession } from '../../src/state/liveSessionTransfer';
import { launchSyncedPhone } from './support/phone';
import { buildSession } from './support/records';
import { createAccount, readRecords } from './support/server';

let uid;
let phone;
let record;
let timer;

async function openAccount() {
  const live = createLiveSessionStore(phone.disk.storage, uid);
  await live.loadValue();
  return { live, records: phone.store };
}

/** Returns the notes of the live session and of each session on the server, after a relaunch. */
async function relaunchAndReadNotes() {
  await phone.kill();
  phone.disk.allowWrites();
  await phone.launch();
  const account = await openAccount();
  await completeInterruptedTransfer(account);
  await phone.waitUntilSettled();
  return {
    live: account.live.getValue().session?.values.notes ?? null,
    saved: (await readRecords('sessions', uid)).map(({ notes }) => notes),
  };
}

beforeEach(async () => {
  uid = await createAccount();
  phone = await launchSyncedPhone(uid);
  record = buildSession(uid, { notes: 'Grips' });
  timer = startTimer(record.startedAt);
  await phone.store.saveRecord('sessions', record);
  await phone.waitUntilSettled();
});

test('a reopened session is live and no longer saved', async () => {
  await reopenSession(await openAccount(), record, timer);

  expect(await relaunchAndReadNotes()).toEqual({ live: 'Grips', saved: [] });
});

test.each([
  [0, { live: null, saved: ['Grips'] }],
  [1, { live: 'Grips', saved: [] }],
])('a reopening that stops after %i disk writes leaves one copy', async (writeCount, expected) => {
  const account = await openAccount();
  phone.disk.failAfterWrites(writeCount);
  await expect(reopenSession(account, record, timer)).rejects.toMatchObject({ code: 'storage' });

  expect(await relaunchAndReadNotes()).toEqual(expected);
});

test('a Finish that stops after the save leaves only the saved copy', async () => {
  const { live } = await openAccount();
  await live.updateValue({ session: { id: record.id, timer, values: { notes: 'Grips' } } });

  expect(await relaunchAndReadNotes()).toEqual({ live: null, saved: ['Grips'] });
});
