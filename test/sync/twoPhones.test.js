import { applyChoices, toConflict } from '../../src/domain/conflictChoices';
import { launchSyncedPhone } from './support/phone';
import {
  buildCheckIn,
  buildCompetition,
  buildInjury,
  buildSession,
  getPastDate,
} from './support/records';
import { createAccount, readRecord, readRecords, writeRecords } from './support/server';

let uid;
let phoneA;
let phoneB;
let competition;
let id;

const readCompetition = () => readRecord('competitions', id);
const getConflict = () => toConflict(phoneB.state.outboxItems[0]);

async function resolveConflict(version) {
  const [{ key, failure }] = phoneB.state.outboxItems;
  await phoneB.store.resolveConflict(key, { remote: failure.remote, version });
  await phoneB.waitUntilSettled();
}

/** Puts `record` on the server and on both phones. */
async function shareRecord(collection, record) {
  await writeRecords(collection, [record]);
  for (const phone of [phoneA, phoneB])
    await phone.waitForState((state) => state[collection].length === 1);
  return record;
}

beforeEach(async () => {
  uid = await createAccount();
  competition = buildCompetition(uid, { placing: '5', weightClass: '' });
  id = competition.id;
  await writeRecords('competitions', [competition]);
  [phoneA, phoneB] = await Promise.all([launchSyncedPhone(uid), launchSyncedPhone(uid)]);
});

test('changes to different fields combine', async () => {
  phoneB.goOffline();
  await phoneB.store.saveRecord('competitions', { ...competition, weightClass: '−73 kg' });
  await phoneA.saveAndSettle('competitions', { ...competition, placing: '1' });
  await phoneB.reconnect();

  expect(await readCompetition()).toMatchObject({ placing: '1', weightClass: '−73 kg' });
});

test("the load follows one phone's duration and the other's RPE", async () => {
  const session = await shareRecord('sessions', buildSession(uid));
  phoneB.goOffline();
  await phoneB.store.saveRecord('sessions', { id: session.id, durationMin: 90 });
  await phoneA.saveAndSettle('sessions', { id: session.id, rpe: 8 });
  await phoneB.reconnect();

  expect(await readRecord('sessions', session.id)).toMatchObject({ load: 720 });
});

test('a save with no change queues nothing', async () => {
  const injury = await shareRecord('injuries', buildInjury(uid));
  phoneB.goOffline();
  await phoneB.store.saveRecord('injuries', injury);

  expect(phoneB.disk.listKeys('/outbox/')).toEqual([]);
});

test('an edit leaves a field of a later release alone', async () => {
  await writeRecords('competitions', [{ id, laterField: 'kept' }]);
  await phoneB.saveAndSettle('competitions', { ...competition, placing: '1' });

  expect(await readCompetition()).toMatchObject({ placing: '1', laterField: 'kept' });
});

test('changes that are invalid together are a conflict', async () => {
  const injury = await shareRecord('injuries', buildInjury(uid, { onsetDate: getPastDate(9) }));
  phoneB.goOffline();
  await phoneB.store.saveRecord('injuries', { ...injury, expectedReturn: getPastDate(5) });
  await phoneA.saveAndSettle('injuries', { ...injury, onsetDate: getPastDate(2) });
  await phoneB.reconnect();

  expect(phoneB.state.outboxItems).toMatchObject([{ failure: { reason: 'conflict' } }]);
});

test('a change that arrives while the form is open is not overwritten', async () => {
  const [viewedRecord] = phoneB.state.competitions;
  await phoneA.saveAndSettle('competitions', { id, placing: '1' });
  await phoneB.waitForState((state) => state.competitions[0].placing === '1');
  await phoneB.store.saveRecord('competitions', { id, placing: '3' }, viewedRecord);
  await phoneB.waitUntilSettled();

  expect(getConflict()).toMatchObject({ local: { placing: '3' }, remote: { placing: '1' } });
});

test('a draft that is older than an unsynced edit does not overwrite a change either', async () => {
  const [viewedRecord] = phoneB.state.competitions;
  await phoneA.saveAndSettle('competitions', { id, placing: '1' });
  await phoneB.waitForState((state) => state.competitions[0].placing === '1');
  phoneB.goOffline();
  await phoneB.store.saveRecord('competitions', { id, wins: 4 });
  await phoneB.store.saveRecord('competitions', { id, placing: '3' }, viewedRecord);
  await phoneB.reconnect();

  expect(getConflict()).toMatchObject({ local: { placing: '3' }, remote: { placing: '1' } });
});

describe('bronze on a phone that is killed during its upload, then gold on the other', () => {
  beforeEach(async () => {
    phoneB.proxy.suspendTraffic();
    await phoneB.store.saveRecord('competitions', { id, placing: '3', weightClass: '−73 kg' });
    await phoneB.kill();
    await phoneA.saveAndSettle('competitions', { id, placing: '1', wins: 4 });
    await phoneB.launch();
    await phoneB.waitUntilSettled();
  });

  test('leaves the server and the phone each with their own version', async () => {
    expect(await readCompetition()).toMatchObject({ placing: '1', weightClass: '' });
    expect(phoneB.state.competitions).toMatchObject([{ placing: '3', syncState: 'failed' }]);
  });

  test('still offers both versions after a relaunch offline', async () => {
    await phoneB.relaunch({ isHanging: true });
    expect(getConflict()).toMatchObject({ local: { placing: '3' }, remote: { placing: '1' } });
  });

  test('does not erase the gold on retryItem', async () => {
    await phoneB.store.retryItem(phoneB.state.outboxItems[0].key);
    await phoneB.waitUntilSettled();
    expect(await readCompetition()).toMatchObject({ placing: '1' });
  });

  test.each([
    ['local', '3'],
    ['remote', '1'],
  ])('keeps the %s placing if chosen, with the other changes of both', async (choice, placing) => {
    await resolveConflict(applyChoices(getConflict(), { placing: choice }).value);
    expect(await readCompetition()).toMatchObject({ placing, weightClass: '−73 kg', wins: 4 });
  });

  test('ends by itself when the other phone also saves bronze', async () => {
    await phoneA.saveAndSettle('competitions', { id, placing: '3' });
    await phoneB.waitForState((state) => state.outboxItems.length === 0);
    expect(await readCompetition()).toMatchObject({ placing: '3', weightClass: '−73 kg' });
  });
});

describe('an offline delete of a record that the other phone then edits', () => {
  beforeEach(async () => {
    phoneB.goOffline();
    await phoneB.store.deleteRecord('competitions', id);
    await phoneA.saveAndSettle('competitions', { id, placing: '1' });
    await phoneB.reconnect();
  });

  test('is a conflict, and the server keeps the record', async () => {
    expect(getConflict()).toMatchObject({ local: null, remote: await readCompetition() });
    expect(await readCompetition()).toMatchObject({ placing: '1' });
  });

  test('ends when the record is edited instead', async () => {
    await phoneB.waitForState((state) => state.competitions[0].placing === '1');
    await phoneB.saveAndSettle('competitions', { id, placing: '2' });
    expect(await readCompetition()).toMatchObject({ placing: '2' });
  });

  test('deletes the record once chosen', async () => {
    await resolveConflict(null);
    expect(await readCompetition()).toBeNull();
  });
});

describe('an offline edit of a record that the other phone then deletes', () => {
  beforeEach(async () => {
    phoneB.goOffline();
    await phoneB.store.saveRecord('competitions', { id, placing: '1' });
    await phoneA.store.deleteRecord('competitions', id);
    await phoneA.waitUntilSettled();
    await phoneB.reconnect();
  });

  test('is a conflict', () => {
    expect(getConflict()).toMatchObject({ local: { placing: '1' }, remote: null });
  });

  test('restores one record, even if the edit is chosen twice', async () => {
    const { local } = getConflict();
    await Promise.all([resolveConflict(local), resolveConflict(local)]);
    expect(await readRecords('competitions', uid)).toMatchObject([{ placing: '1' }]);
  });

  test('leaves nothing queued if the delete is chosen', async () => {
    await resolveConflict(null);
    expect(phoneB.disk.listKeys('/outbox/')).toEqual([]);
  });
});

describe.each([
  ['the same process', async () => {}],
  ['a new process', () => phoneB.relaunch()],
])('after the acknowledgement of bronze is lost, %s', (_, prepareProcess) => {
  beforeEach(async () => {
    await phoneB.loseAcknowledgement(
      () => phoneB.store.saveRecord('competitions', { id, placing: '3' }),
      () => phoneA.state.competitions[0].placing === '3',
    );
    await prepareProcess();
  });

  test('marks the item synced', async () => {
    expect(phoneB.state.competitions).toMatchObject([{ syncState: 'pending' }]);
    await phoneB.reconnect();
    expect(phoneB.state.competitions).toMatchObject([{ placing: '3', syncState: 'synced' }]);
  });

  // Placing 5 restores the value from before the lost acknowledgement.
  test.each(['1', '5'])('sends its own later placing %s', async (placing) => {
    await phoneB.store.saveRecord('competitions', { id, placing });
    await phoneB.reconnect();
    expect(await readCompetition()).toMatchObject({ placing });
  });

  test.each(['1', '5'])("keeps the other phone's later placing %s", async (placing) => {
    await phoneA.saveAndSettle('competitions', { id, placing });
    await phoneB.reconnect();
    expect(phoneB.state.competitions).toMatchObject([{ placing, syncState: 'synced' }]);
  });
});

test('a lost acknowledgement does not restore a check-in that the other phone deleted', async () => {
  const checkIn = buildCheckIn(uid);
  await phoneB.loseAcknowledgement(
    () => phoneB.store.saveRecord('checkIns', checkIn),
    () => phoneA.state.checkIns.length === 1,
  );
  await phoneA.store.deleteRecord('checkIns', checkIn.id);
  await phoneA.waitUntilSettled();
  await phoneB.reconnect();

  expect(phoneB.state).toMatchObject({ checkIns: [], outboxItems: [] });
});

describe('settings', () => {
  async function saveOnBothPhones(settingsOfA, settingsOfB) {
    phoneB.goOffline();
    await phoneB.store.saveSettings(settingsOfB);
    await phoneA.store.saveSettings(settingsOfA);
    await phoneA.waitUntilSettled();
    await phoneB.reconnect();
    return readRecord('users', uid);
  }

  test('different settings combine', async () => {
    const user = await saveOnBothPhones({ displayName: 'Mei' }, { theme: 'forest' });
    expect(user).toMatchObject({ displayName: 'Mei', theme: 'forest' });
  });

  test('different focus targets combine', async () => {
    const user = await saveOnBothPhones(
      { focusTargets: { mobility: 2 } },
      { focusTargets: { explosivity: 1 } },
    );
    expect(user.focusTargets).toEqual({ mobility: 2, explosivity: 1 });
  });

  test('the last upload of one setting wins, with no conflict', async () => {
    const user = await saveOnBothPhones({ theme: 'dark' }, { theme: 'forest' });
    expect(user.theme).toBe('forest');
  });

  test("a lost acknowledgement does not undo the other phone's later change", async () => {
    await phoneB.loseAcknowledgement(
      () => phoneB.store.saveSettings({ theme: 'forest' }),
      () => phoneA.state.user.theme === 'forest',
    );
    await phoneA.store.saveSettings({ theme: 'dark' });
    await phoneA.waitUntilSettled();
    await phoneB.reconnect();
    expect(await readRecord('users', uid)).toMatchObject({ theme: 'dark' });
  });
});
