import { selectBeltTotals } from '../../src/state/beltTotals';
import { launchSyncedPhone } from './support/phone';
import {
  buildCheckIn,
  buildCoachNote,
  buildCompetition,
  buildInjury,
  buildSession,
  getPastDate,
} from './support/records';
import { createAccount, readRecord, readRecords, writeRecords } from './support/server';

let uid;
let phone;

beforeEach(async () => {
  uid = await createAccount();
  phone = await launchSyncedPhone(uid);
});

test.each([
  ['sessions', buildSession],
  ['injuries', buildInjury],
  ['competitions', buildCompetition],
  ['checkIns', buildCheckIn],
])('a record of %s is pending, then synced', async (collection, buildRecord) => {
  const record = buildRecord(uid);
  await phone.store.saveRecord(collection, record);
  expect(phone.state[collection]).toEqual([{ ...record, syncState: 'pending' }]);

  await phone.waitUntilSettled();
  expect(phone.state[collection]).toMatchObject([{ ...record, syncState: 'synced' }]);
  expect(await readRecords(collection, uid)).toEqual([record]);
});

test('a save fills in athleteId, drops sync metadata and stores an undefined field as its default', async () => {
  const session = buildSession(uid);
  const extras = { athleteId: undefined, distanceKm: undefined, syncState: 'failed', updatedAt: 1 };
  await phone.store.saveRecord('sessions', { ...session, ...extras });
  await phone.waitUntilSettled();
  expect(await readRecords('sessions', uid)).toEqual([session]);
});

test('a record without its date is refused before it reaches the disk', async () => {
  await expect(phone.store.saveRecord('sessions', { id: 'a' })).rejects.toThrow('sessions/a');
  expect(phone.disk.listKeys('outbox')).toEqual([]);
});

test('three Finish taps and a Retry on a slow connection make one session', async () => {
  const session = buildSession(uid);
  phone.proxy.suspendTraffic();
  await Promise.all([1, 2, 3].map(() => phone.store.saveRecord('sessions', session)));
  await phone.store.retryItem(phone.state.outboxItems[0].key);
  phone.proxy.resumeTraffic();
  await phone.waitUntilSettled();

  expect(await readRecords('sessions', uid)).toEqual([session]);
  expect(selectBeltTotals(phone.state).minutes).toBe(60);
});

test('an offline save survives a kill, shows with the history, and syncs once', async () => {
  const oldSession = buildSession(uid, { localDate: getPastDate(5) });
  const newSession = buildSession(uid);
  await phone.store.saveRecord('sessions', oldSession);
  await phone.waitUntilSettled();
  phone.goOffline();
  await phone.store.saveRecord('sessions', newSession);
  await phone.relaunch();
  expect(phone.state.sessions).toMatchObject([
    { ...newSession, syncState: 'pending' },
    { ...oldSession, syncState: 'synced' },
  ]);

  phone.goOnline();
  await phone.waitUntilSettled();
  expect(await readRecords('sessions', uid)).toHaveLength(2);
});

test('an offline delete survives a kill and reaches a second phone', async () => {
  const session = buildSession(uid);
  await phone.store.saveRecord('sessions', session);
  await phone.waitUntilSettled();
  const otherPhone = await launchSyncedPhone(uid);
  otherPhone.goOffline();
  phone.goOffline();
  await phone.store.deleteRecord('sessions', session.id);
  await phone.relaunch();
  expect(phone.state.sessions).toEqual([]);

  phone.goOnline();
  await phone.waitUntilSettled();
  otherPhone.goOnline();
  await otherPhone.waitForState((state) => state.sessions.length === 0);
  expect(phone.state.sessions).toEqual([]);
  expect(await readRecords('sessions', uid)).toEqual([]);
});

test('launching and saving complete while the connection hangs', async () => {
  await phone.relaunch({ isHanging: true });
  await phone.waitForState((state) => state.isHistoryComplete);
  await phone.store.saveRecord('sessions', buildSession(uid));

  expect(phone.state.user.displayName).toBe('Aiko');
  expect(phone.state.sessions).toMatchObject([{ syncState: 'pending' }]);
});

test('a save on a full disk rejects and leaves the state unchanged', async () => {
  phone.goOffline();
  const stateBefore = phone.state;
  phone.disk.failAfterWrites(0);
  await expect(phone.store.saveRecord('sessions', buildSession(uid))).rejects.toThrow('full');
  expect(phone.state).toBe(stateBefore);
});

test('a deleted check-in can be saved again without disappearing', async () => {
  const checkIn = buildCheckIn(uid);
  await phone.store.saveRecord('checkIns', checkIn);
  await phone.store.deleteRecord('checkIns', checkIn.id);
  await phone.waitUntilSettled();
  await phone.store.saveRecord('checkIns', { ...checkIn, mood: 1 });
  phone.publishedStates = [];
  await phone.waitUntilSettled();

  expect(phone.publishedStates.filter((state) => state.checkIns.length !== 1)).toEqual([]);
  expect(await readRecord('checkIns', checkIn.id)).toMatchObject({ mood: 1 });
});

test("a coach's note about another athlete leaves the coach's phone once sent", async () => {
  const session = buildSession(await createAccount({ coachId: uid }));
  const note = buildCoachNote(uid, session);
  await writeRecords('sessions', [session]);
  await phone.store.saveRecord('coachNotes', note);
  expect(phone.state.coachNotes).toMatchObject([note]);
  await phone.waitUntilSettled();

  expect(await readRecord('coachNotes', note.id)).toMatchObject({ body: note.body });
  expect(phone.state.coachNotes).toEqual([]);
  expect([...phone.disk.values.values()].join()).not.toContain(note.body);
});

test('a competition that 1.0.0 stored with line breaks in its name can be edited', async () => {
  await writeRecords('competitions', [{ ...buildCompetition(uid), name: 'County\n\nOpen' }]);
  await phone.waitForState((state) => state.competitions.length === 1);

  await phone.store.saveRecord('competitions', { ...phone.state.competitions[0], notes: 'Edited' });
  await phone.waitUntilSettled();

  expect(phone.state.competitions).toMatchObject([
    { name: 'County Open', notes: 'Edited', syncState: 'synced' },
  ]);
});
