import { computeBeltStanding } from '../../functions/domain/belts';
import { selectBeltTotals } from '../../src/state/beltTotals';
import { NO_RESULT } from '../functions/support/documents.mjs';
import { launchSyncedPhone, Phone } from './support/phone';
import { buildCompetition, buildHistory, buildSession, getPastDate } from './support/records';
import { createAccount, setProfileMinutes, writeRecords } from './support/server';

let uid;
let oldSessions;

beforeEach(async () => {
  uid = await createAccount();
  oldSessions = [
    buildSession(uid, { localDate: getPastDate(300), durationMin: 500 }),
    buildSession(uid, { localDate: getPastDate(400), durationMin: 450 }),
  ];
  await writeRecords('sessions', oldSessions);
  await setProfileMinutes(uid, 950);
});

/** Returns each value that the minutes have had since the profile became known. */
function listPublishedMinutes(phone) {
  return phone.publishedStates
    .filter((state) => state.profile)
    .map((state) => selectBeltTotals(state).minutes)
    .filter((minutes, index, values) => minutes !== values[index - 1]);
}

test('at 95 points, logging 60 min, editing to 30 and deleting give 101, 98 and 95', async () => {
  const phone = await launchSyncedPhone(uid);
  const getStanding = () =>
    computeBeltStanding({ startingBelt: 'white', ...selectBeltTotals(phone.state) });
  const id = phone.store.createId();

  await phone.store.saveRecord('sessions', buildSession(uid, { id, durationMin: 60 }));
  expect(getStanding()).toMatchObject({ points: 101, belt: 'yellow' });
  await phone.store.saveRecord('sessions', buildSession(uid, { id, durationMin: 30 }));
  expect(getStanding()).toMatchObject({ points: 98, belt: 'white' });
  await phone.store.deleteRecord('sessions', id);
  expect(getStanding()).toMatchObject({ points: 95, belt: 'white' });

  await phone.waitUntilSettled();
  expect(listPublishedMinutes(phone)).toEqual([950, 1010, 980, 950]);
});

test('the totals neither jump back nor count twice while the profile catches up', async () => {
  const phone = await launchSyncedPhone(uid);
  await phone.store.saveRecord('sessions', buildSession(uid));
  await phone.waitUntilSettled();
  await setProfileMinutes(uid, 1010);
  await phone.waitForState((state) => state.profile.beltTotals.minutes === 1010);

  expect(listPublishedMinutes(phone)).toEqual([950, 1010]);
});

test('a competition and its medal count offline', async () => {
  const phone = await launchSyncedPhone(uid);
  phone.goOffline();
  await phone.store.saveRecord('competitions', buildCompetition(uid, { placing: '1' }));
  expect(selectBeltTotals(phone.state)).toEqual({
    minutes: 950,
    competitionCount: 1,
    medalCount: 1,
  });
});

test('a competition with no result never counts: pending, synced or in an unloaded month', async () => {
  const phone = await launchSyncedPhone(uid);
  const listPublishedCounts = () =>
    new Set(phone.publishedStates.map((state) => selectBeltTotals(state).competitionCount));
  for (const date of [getPastDate(300), getPastDate(-300)]) {
    await phone.store.saveRecord('competitions', buildCompetition(uid, { ...NO_RESULT, date }));
  }
  await phone.waitUntilSettled();
  expect(listPublishedCounts()).toEqual(new Set([0]));

  phone.goOffline();
  await phone.relaunch();
  await phone.waitForState((state) => state.isCacheLoaded);
  expect(phone.state.competitions).toMatchObject([
    { syncState: 'synced' },
    { syncState: 'synced' },
  ]);
  expect(listPublishedCounts()).toEqual(new Set([0]));
});

test('the first frame counts unloaded months and a pending edit of an old session', async () => {
  const phone = await launchSyncedPhone(uid);
  phone.goOffline();
  const editedSession = buildSession(uid, { id: oldSessions[0].id, durationMin: 100 });
  await phone.store.saveRecord('sessions', editedSession);
  await phone.relaunch();
  await phone.waitForState((state) => state.isCacheLoaded);

  expect(phone.publishedStates[0].sessions).toHaveLength(1);
  expect(listPublishedMinutes(phone)).toEqual([550]);
});

test('the totals stay constant while 50 queued sessions upload', async () => {
  const phone = await launchSyncedPhone(uid);
  phone.goOffline();
  for (const session of buildHistory(uid, 50)) await phone.store.saveRecord('sessions', session);
  await phone.relaunch();
  phone.goOnline();
  await phone.waitUntilSettled();

  expect(phone.state.outboxItems).toEqual([]);
  expect(listPublishedMinutes(phone)).toEqual([3950]);
});

test('a new phone has the right totals, and saves, before the history has arrived', async () => {
  await writeRecords('sessions', buildHistory(uid, 700));
  await setProfileMinutes(uid, 42_950);
  const phone = new Phone({ uid, isOnline: false });
  await phone.launch();
  phone.goOnline();
  await new Promise((resolve) => phone.store.subscribe((state) => state.profile && resolve()));
  await phone.store.saveRecord('sessions', buildSession(uid));
  expect(phone.state.sessions.length).toBeLessThan(700);

  await phone.waitUntilSettled();
  expect(listPublishedMinutes(phone)).toEqual([42_950, 43_010]);
});
