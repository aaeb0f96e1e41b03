import { LIMITS } from '../../functions/domain/constants';
import { MS_PER_MINUTE } from '../../functions/domain/dates';
import { getNoteKey, isNoteUnread } from '../../functions/domain/noteReads';
import { launchSyncedPhone } from './support/phone';
import { buildCoachNote, buildSession } from './support/records';
import {
  createAccount,
  deleteRecords,
  readRecord,
  readRecords,
  writeRecords,
} from './support/server';
import { waitUntil } from './support/waitUntil';

const ANDROID_MAX_ROW_BYTES = 2_000_000;

let coachId;
let athleteId;
let session;
let coachPhone;

const readNotes = () => readRecords('coachNotes', athleteId);
const readDiskText = (phone) => [...phone.disk.values.values()].join();
const listUnreadNotes = ({ coachNotes, user }) =>
  coachNotes.filter((note) => isNoteUnread(note, user));

/** Resolves to the note as the coach's live query would deliver it. */
async function sendNote(overrides) {
  const note = buildCoachNote(coachId, session, overrides);
  await coachPhone.saveAndSettle('coachNotes', note);
  return readRecord('coachNotes', note.id);
}

async function editNote(note, body) {
  await coachPhone.store.saveRecord('coachNotes', { ...note, body }, note);
  await coachPhone.waitUntilSettled();
}

async function withdrawNote(note, phone = coachPhone) {
  await phone.store.deleteRecord('coachNotes', note.id, note);
  await phone.waitUntilSettled();
}

beforeEach(async () => {
  coachId = await createAccount();
  athleteId = await createAccount({ coachId });
  session = buildSession(athleteId);
  await writeRecords('sessions', [session]);
  coachPhone = await launchSyncedPhone(coachId);
});

test("a note from a clock that is 11 minutes fast gets the server's name and time", async () => {
  const note = await sendNote({ coachName: 'Stale', createdAt: Date.now() + 11 * MS_PER_MINUTE });
  expect(note).toMatchObject({ coachName: 'Aiko', writtenAt: note.createdAt });
  expect(note.createdAt).toBeLessThanOrEqual(Date.now());
});

describe('a note that 1.0.0 left in the outbox', () => {
  async function relaunchWithStoredNote({ isOnServer }) {
    const { writtenAt, ...record } = buildCoachNote(coachId, session);
    const item = {
      version: 1,
      collection: 'coachNotes',
      id: record.id,
      operation: 'save',
      record,
      base: null,
      wasSent: isOnServer,
      failure: null,
    };
    if (isOnServer) await writeRecords('coachNotes', [record]);
    coachPhone.disk.values.set(
      `account/${coachId}/outbox/coachNotes/${record.id}`,
      JSON.stringify(item),
    );
    await coachPhone.relaunch();
    await coachPhone.waitUntilSettled();
  }

  test('is sent', async () => {
    await relaunchWithStoredNote({ isOnServer: false });
    expect(await readNotes()).toMatchObject([{ coachName: 'Aiko', body: 'Good grips.' }]);
  });

  test('is neither doubled nor failed if the server has it already', async () => {
    await relaunchWithStoredNote({ isOnServer: true });
    expect(await readNotes()).toMatchObject([{ coachName: 'Sensei', writtenAt: null }]);
    expect(coachPhone.state.outboxItems).toEqual([]);
  });
});

describe('a note whose acknowledgement was lost', () => {
  let note;

  beforeEach(async () => {
    note = buildCoachNote(coachId, session);
    await coachPhone.loseAcknowledgement(
      () => coachPhone.store.saveRecord('coachNotes', note),
      () => readRecord('coachNotes', note.id),
    );
  });

  test('can be edited', async () => {
    await coachPhone.store.saveRecord('coachNotes', { ...note, body: 'Edited' }, note);
    await coachPhone.reconnect();
    expect(await readNotes()).toMatchObject([{ body: 'Edited' }]);
  });

  test('can be withdrawn', async () => {
    await coachPhone.store.deleteRecord('coachNotes', note.id, note);
    await coachPhone.reconnect();
    expect(await readNotes()).toEqual([]);
  });

  test('stays withdrawn if another phone has withdrawn it', async () => {
    await withdrawNote(note, await launchSyncedPhone(coachId));
    await coachPhone.reconnect();
    expect(await readNotes()).toEqual([]);
    expect(coachPhone.state.outboxItems).toEqual([]);
  });
});

describe.each([
  ['an edit', (note) => editNote(note, 'Good sweep.'), ['Good sweep.']],
  ['a withdrawal', withdrawNote, []],
])('%s', (_, changeNote, expectedBodies) => {
  let note;

  beforeEach(async () => {
    note = await sendNote();
  });

  test("reaches an athlete's phone that was offline", async () => {
    const athletePhone = await launchSyncedPhone(athleteId);
    athletePhone.goOffline();
    await changeNote(note);
    expect(athletePhone.state.coachNotes).toMatchObject([note]);

    athletePhone.goOnline();
    await athletePhone.waitForState(({ coachNotes }) => coachNotes[0]?.body !== note.body);
    expect(athletePhone.state.coachNotes.map(({ body }) => body)).toEqual(expectedBodies);
  });

  test("leaves the coach's disk once sent", async () => {
    await changeNote(note);
    expect(readDiskText(coachPhone)).not.toMatch(/Good (grips|sweep)/);
  });

  test('fails with its cause after the athlete has left', async () => {
    await writeRecords('athleteProfiles', [{ id: athleteId, coachId: null }]);
    await changeNote(note);
    expect(coachPhone.state.outboxItems).toMatchObject([{ failure: { reason: 'not-a-member' } }]);
  });
});

test('an edit of a note that was deleted with its session fails with that cause', async () => {
  const note = await sendNote();
  await deleteRecords([
    { collection: 'sessions', id: session.id },
    { collection: 'coachNotes', id: note.id },
  ]);
  await editNote(note, 'Edited');
  expect(coachPhone.state.outboxItems).toMatchObject([{ failure: { reason: 'session-deleted' } }]);
});

test('notes that are read on two offline phones end up read on both', async () => {
  const notes = [await sendNote(), await sendNote()];
  const phones = [await launchSyncedPhone(athleteId), await launchSyncedPhone(athleteId)];
  for (const [index, phone] of phones.entries()) {
    phone.goOffline();
    await phone.store.saveSettings({ readNoteKeys: [getNoteKey(notes[index])] });
    expect(listUnreadNotes(phone.state)).toMatchObject([notes[1 - index]]);
  }

  for (const phone of phones) await phone.reconnect();

  for (const phone of phones)
    await phone.waitForState((state) => listUnreadNotes(state).length === 0);
  expect(await readRecord('users', athleteId)).toMatchObject({
    readNoteKeys: notes.map(getNoteKey),
  });
});

describe('a month with 500 notes of the largest size', () => {
  const NOTE_COUNT = 500;
  let notes;
  let phone;

  const listLaterPartKeys = () =>
    phone.disk.listKeys().filter((key) => /cache\/[\d-]+\/\d+$/.test(key));

  beforeEach(async () => {
    const body = '🥋'.repeat(LIMITS.coachNote.max);
    notes = Array.from({ length: NOTE_COUNT }, () => buildCoachNote(coachId, session, { body }));
    await writeRecords('coachNotes', notes);
    phone = await launchSyncedPhone(athleteId);
    await waitUntil(() => readDiskText(phone).split('"body"').length > NOTE_COUNT);
  });
  afterEach(() => deleteRecords(notes.map(({ id }) => ({ collection: 'coachNotes', id }))));

  test('opens offline, from rows that Android can read', async () => {
    phone.goOffline();
    await phone.relaunch();

    const rowSizes = [...phone.disk.values.values()].map((value) => new Blob([value]).size);
    expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
    expect(phone.state.coachNotes).toHaveLength(NOTE_COUNT);
  });

  test('is downloaded again if one row is of an earlier write', async () => {
    await phone.kill();
    const [key] = listLaterPartKeys();
    phone.disk.values.set(key, JSON.stringify({ version: 1, writeId: 0, coachNotes: [] }));
    await phone.launch();
    await phone.waitUntilSettled();

    expect(phone.state.coachNotes).toHaveLength(NOTE_COUNT);
  });
});
