// Installed phones and the live database hold these formats. When a format changes, add a sample
// and a migration; do not edit a sample.
import { randomUUID } from 'node:crypto';
import { RECORD_COLLECTIONS } from '../../functions/domain/records/recordTypes';
import { getElapsedMs } from '../../src/domain/timer';
import {
  createDeviceStore,
  createLiveSessionStore,
  createPreferenceStore,
} from '../../src/services/localStores';
import { selectBeltTotals } from '../../src/state/beltTotals';
import { VERSION_1_DOCUMENTS } from '../support/firestoreSample';
import importsSample from './samples/imports-v1.json';
import outboxSample from './samples/outbox-v2.json';
import phoneSample from './samples/phone-v1.json';
import { createDisk } from './support/disk';
import { listPhoneImports } from './support/imports';
import { launchSyncedPhone, Phone } from './support/phone';
import { buildInjury } from './support/records';
import { adminDb, commitBatch, readRecord, writeRecords } from './support/server';

const UID = 'aiko';

function createSampleDisk(sample = phoneSample) {
  return createDisk(Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]));
}

async function loadLocalValue(createLocalStore) {
  const store = createLocalStore(createSampleDisk().storage, UID);
  await store.loadValue();
  return store.getValue();
}

function writeFirestoreSample() {
  const batch = adminDb.batch();
  for (const [path, document] of Object.entries(VERSION_1_DOCUMENTS)) {
    batch.set(adminDb.doc(path), document);
  }
  return commitBatch(batch);
}

beforeAll(writeFirestoreSample);

test('the device key opens', async () => {
  const device = await loadLocalValue(createDeviceStore);
  expect(device).toMatchObject({ identity: { uid: UID }, theme: 'forest' });
});

test('the live session key opens', async () => {
  const { session } = await loadLocalValue(createLiveSessionStore);
  expect(session.values).toMatchObject({ kind: 'training', notes: 'Grip drills' });
  expect(getElapsedMs(session.timer, Date.parse('2025-03-11T18:31:00Z'))).toBe(30 * 60_000);
});

test('the preferences key opens', async () => {
  const preferences = await loadLocalValue(createPreferenceStore);
  expect(preferences).toMatchObject({
    dismissedSlotKeys: ['2025-03-10_training_1080'],
    promotion: { belt: 'yellow', isAcknowledged: true },
  });
});

test('the cache and the outbox open offline', async () => {
  const phone = new Phone({ uid: UID, isOnline: false, disk: createSampleDisk() });
  await phone.launch();
  await phone.waitForState((state) => state.isCacheLoaded);

  expect(phone.state).toMatchObject({
    isHistoryComplete: true,
    user: { displayName: 'Aiko', theme: 'forest' },
    sessions: [
      { id: 'pendingSession', syncState: 'pending' },
      { id: 'deletedSession', syncState: 'failed' },
      { id: 'session', notes: '内股 🥋', syncState: 'synced' },
    ],
    injuries: [],
    competitions: [{ name: 'City Open' }],
    checkIns: [{ date: '2025-03-04' }],
    coachNotes: [{ sessionId: 'session' }],
    insights: [{ weekStart: '2025-03-03' }],
  });
  expect(selectBeltTotals(phone.state)).toEqual({
    minutes: 180,
    competitionCount: 1,
    medalCount: 1,
  });
});

test('every cached record opens with every stored field', async () => {
  const cacheEntries = Object.entries(phoneSample).filter(([key]) => key.includes('/cache/'));
  const disk = createSampleDisk(Object.fromEntries(cacheEntries));
  const phone = new Phone({ uid: UID, isOnline: false, disk });
  await phone.launch();
  await phone.waitForState((state) => state.isCacheLoaded);

  const storedRecords = RECORD_COLLECTIONS.map((collection) => [
    collection,
    cacheEntries.flatMap(([, value]) => value[collection] ?? []),
  ]);
  const { user, profile } = phoneSample[`account/${UID}/cache/index`];
  expect(phone.state).toMatchObject({ ...Object.fromEntries(storedRecords), user, profile });
});

test('an import and an undo of version 1 open offline', async () => {
  const phone = new Phone({ uid: UID, isOnline: false, disk: createSampleDisk(importsSample) });
  await phone.launch();

  const storedSessions = Object.values(importsSample).flatMap(({ sessions = [] }) => sessions);
  expect(phone.state).toMatchObject({ sessions: storedSessions, unreadableItemCount: 0 });
  expect(listPhoneImports(phone)).toMatchObject([
    { pendingUploadCount: 1 },
    { pendingRemovalCount: 1 },
  ]);
});

test('outbox items of version 2 open offline', async () => {
  const disk = createSampleDisk({ ...phoneSample, ...outboxSample });
  const phone = new Phone({ uid: UID, isOnline: false, disk });
  await phone.launch();

  expect(phone.state).toMatchObject({
    user: { focusTargets: { mobility: 2 } },
    competitions: [{ placing: '2', wins: 4, syncState: 'failed' }],
  });
});

test('the Firestore documents download to a new phone', async () => {
  const { state } = await launchSyncedPhone(UID);
  expect(state.sessions.find(({ id }) => id === 'session')).toMatchObject({
    startedAt: Date.parse('2025-03-04T18:00:00Z'),
    load: 360,
  });
  expect(state).toMatchObject({
    profile: { teamName: 'Riverside Judo' },
    competitions: [{ placing: '3' }],
    checkIns: [{ sleep: 4 }],
    coachNotes: [{ body: 'Good grip fighting.' }],
    insights: [{ status: 'ready', metrics: { load: 360 } }],
  });
});

test('the rules accept the pending items of the outbox', async () => {
  const phone = new Phone({ uid: UID, disk: createSampleDisk() });
  await phone.launch();
  await phone.waitUntilSettled();

  expect(await readRecord('sessions', 'pendingSession')).toMatchObject({ load: 360 });
  expect(await readRecord('injuries', 'injury')).toBeNull();
  expect(await readRecord('users', UID)).toMatchObject({ theme: 'forest' });
});

test('a cache written before a collection existed opens offline', async () => {
  const disk = createSampleDisk();
  for (const key of disk.listKeys('/cache/20')) {
    disk.values.set(key, JSON.stringify({ ...phoneSample[key], insights: undefined }));
  }
  const phone = new Phone({ uid: UID, isOnline: false, disk });
  await phone.launch();
  await phone.waitForState((state) => state.isCacheLoaded);

  expect(phone.state).toMatchObject({
    isHistoryComplete: true,
    insights: [],
    competitions: [{ name: 'City Open' }],
  });
});

test('fields added after version 1 read as their defaults, in the cache and the outbox', async () => {
  const phone = new Phone({ uid: UID, isOnline: false, disk: createSampleDisk() });
  await phone.launch();
  await phone.waitForState((state) => state.isCacheLoaded);

  expect(phone.state.sessions).toMatchObject([
    { kind: 'gym', sport: null, rounds: null },
    { kind: 'training', sport: 'judo', rounds: null },
    { kind: 'training', sport: 'judo', rounds: null },
  ]);
});

describe('an unsynced edit of version 1', () => {
  async function launchWithVersion1Item(item, { isOnline }) {
    const row = { version: 1, operation: 'save', wasSent: false, failure: null, ...item };
    const key = `account/${UID}/outbox/${item.collection}/${item.id}`;
    const phone = new Phone({ uid: UID, isOnline, disk: createSampleDisk({ [key]: row }) });
    await phone.launch();
    return phone;
  }

  async function uploadVersion1Item(item) {
    const phone = await launchWithVersion1Item(item, { isOnline: true });
    await phone.waitUntilSettled();
  }

  /** Release 1.0.0 cached `newerFields` in the item's base, but its form left them out. */
  async function seedEditOfNewerSession(newerFields, changes) {
    const { updatedAt, ...formFields } = phoneSample[`account/${UID}/cache/2025-03`].sessions[0];
    const id = randomUUID();
    const base = { ...formFields, id, ...newerFields };
    await writeRecords('sessions', [base]);
    return { collection: 'sessions', id, base, record: { ...formFields, id, ...changes } };
  }

  test('keeps the fields that its form did not have', async () => {
    const newerFields = { sport: 'bjj', rounds: 6, isRpeEstimated: true };
    const changes = { judoType: 'technique' };
    const item = await seedEditOfNewerSession(newerFields, changes);
    await uploadVersion1Item(item);
    expect(await readRecord('sessions', item.id)).toMatchObject({ ...newerFields, ...changes });
  });

  test('clears the newer fields that no longer apply', async () => {
    const changes = { kind: 'gym', judoType: null, gymFocus: ['mobility'] };
    const item = await seedEditOfNewerSession({ sport: 'bjj', rounds: 6 }, changes);
    await uploadVersion1Item(item);
    const expectedFields = { ...changes, sport: null, rounds: null };
    expect(await readRecord('sessions', item.id)).toMatchObject(expectedFields);
  });

  test('of an imported session uploads', async () => {
    const item = await seedEditOfNewerSession({ importId: 'import-1' }, { notes: 'edited' });
    await uploadVersion1Item(item);
    expect(await readRecord('sessions', item.id)).toMatchObject({ notes: 'edited' });
  });

  test('of an imported session clears its importId before the upload', async () => {
    const item = await seedEditOfNewerSession({ importId: 'import-1' }, { notes: 'edited' });
    const phone = await launchWithVersion1Item(item, { isOnline: false });
    expect(phone.state.sessions).toMatchObject([{ notes: 'edited', importId: null }]);
  });

  test("of a session keeps another phone's change", async () => {
    const { updatedAt, ...base } = phoneSample['account/aiko/cache/2025-03'].sessions[0];
    await writeRecords('sessions', [{ id: base.id, rounds: 6 }]);
    await uploadVersion1Item({
      collection: 'sessions',
      id: base.id,
      base,
      record: { ...base, notes: 'edited' },
    });

    expect(await readRecord('sessions', base.id)).toMatchObject({ rounds: 6, notes: 'edited' });
  });

  test('that deletes a record with no cached copy deletes it on the server', async () => {
    const record = buildInjury(UID);
    await writeRecords('injuries', [record]);
    await uploadVersion1Item({
      collection: 'injuries',
      id: record.id,
      operation: 'delete',
      base: null,
      record,
    });

    expect(await readRecord('injuries', record.id)).toBeNull();
  });

  test("of the focus targets keeps another phone's target", async () => {
    await writeRecords('users', [{ id: UID, focusTargets: { cardio: 1, mobility: 3 } }]);
    await uploadVersion1Item({
      collection: 'users',
      id: 'focusTargets',
      base: { focusTargets: { cardio: 1 } },
      record: { focusTargets: { explosivity: 2 } },
    });

    const { focusTargets } = await readRecord('users', UID);
    expect(focusTargets).toEqual({ cardio: null, mobility: 3, explosivity: 2 });
  });
});
