import { deleteDoc, doc, getDoc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { buildSession } from '../functions/support/documents.mjs';
import { seedMember, seedTeam, seedUser } from '../functions/support/seeding.mjs';
import { deleteRecord, isAllowed, saveDocument, setUpRulesProject } from './support/rulesProject';

const { adminDb, getClient } = setUpRulesProject();

const IMPORTED_SESSION = buildSession('owner', { importId: 'import-1' });
const TOMBSTONE = { athleteId: 'owner', collection: 'sessions', recordId: 'imported' };
const TOMBSTONE_PATH = 'deletions/owner_sessions_imported';
const REQUEST_PATH = 'rebuildRequests/owner';

/** Commits `documentsByPath` and a rebuild request. A null document is a delete. */
function canCommitWithRequest(documentsByPath) {
  const client = getClient('owner');
  const batch = writeBatch(client);
  const documents = { ...documentsByPath, [REQUEST_PATH]: { isDue: false } };
  for (const [path, data] of Object.entries(documents)) {
    if (data) batch.set(doc(client, path), { ...data, updatedAt: serverTimestamp() });
    else batch.delete(doc(client, path));
  }
  return isAllowed(batch.commit());
}

const canSave = (uid, path, data) => isAllowed(saveDocument(getClient(uid), path, data));

async function listAllowedUids(sendRequest) {
  const uids = ['owner', 'coach', 'stranger', null];
  const results = await Promise.all(uids.map((uid) => isAllowed(sendRequest(getClient(uid)))));
  return uids.filter((_, index) => results[index]);
}

beforeAll(async () => {
  await seedMember(adminDb, await seedTeam(adminDb, { uid: 'coach' }), { uid: 'owner' });
  await seedUser(adminDb, { uid: 'stranger', isCoach: true });
});

beforeEach(() =>
  adminDb
    .batch()
    .set(adminDb.doc('sessions/imported'), IMPORTED_SESSION)
    .set(adminDb.doc('sessions/logged'), buildSession('owner'))
    .set(adminDb.doc(REQUEST_PATH), { isDue: false, updatedAt: new Date(0) })
    .delete(adminDb.doc(TOMBSTONE_PATH))
    .commit(),
);

describe('an imported session', () => {
  test('is created only with a rebuild request in the same commit', async () => {
    expect(await canSave('owner', 'sessions/new', IMPORTED_SESSION)).toBe(false);
    expect(await canCommitWithRequest({ 'sessions/new': IMPORTED_SESSION })).toBe(true);
  });

  test('is deleted only with a rebuild request in the same commit', async () => {
    const deletion = { 'sessions/imported': null, [TOMBSTONE_PATH]: TOMBSTONE };
    expect(await isAllowed(deleteRecord(getClient('owner'), TOMBSTONE))).toBe(false);
    expect(await canCommitWithRequest(deletion)).toBe(true);
  });

  test('is edited only by clearing its importId', async () => {
    const edited = { ...IMPORTED_SESSION, notes: 'Edited' };
    expect(await canCommitWithRequest({ 'sessions/imported': edited })).toBe(false);
    expect(await canSave('owner', 'sessions/imported', { ...edited, importId: null })).toBe(true);
  });

  test('cannot replace a session that has no importId', async () => {
    expect(await canCommitWithRequest({ 'sessions/logged': IMPORTED_SESSION })).toBe(false);
  });

  test.each(['', 'a/b', 7])('cannot have the importId %p', async (importId) => {
    const session = { ...IMPORTED_SESSION, importId };
    expect(await canCommitWithRequest({ 'sessions/invalid': session })).toBe(false);
  });
});

test.each([
  ['2025-06', true],
  ['2025-13', false],
  [202506, false],
])('a tombstone with the month %p is allowed: %p', async (month, expected) => {
  const deletion = { 'sessions/imported': null, [TOMBSTONE_PATH]: { ...TOMBSTONE, month } };
  expect(await canCommitWithRequest(deletion)).toBe(expected);
});

describe('a rebuild request', () => {
  test('is written only by its athlete', async () => {
    const saveRequest = (client) => saveDocument(client, REQUEST_PATH, { isDue: true });
    expect(await listAllowedUids(saveRequest)).toEqual(['owner']);
  });

  test('is read by no client', async () => {
    expect(await listAllowedUids((client) => getDoc(doc(client, REQUEST_PATH)))).toEqual([]);
  });

  test('is deleted by no client', async () => {
    expect(await listAllowedUids((client) => deleteDoc(doc(client, REQUEST_PATH)))).toEqual([]);
  });

  test.each([{}, { isDue: 1 }, { isDue: true, points: 1 }])('cannot be %j', async (fields) => {
    expect(await canSave('owner', REQUEST_PATH, fields)).toBe(false);
  });
});

describe('note activity', () => {
  const path = 'noteActivity/owner';

  test('is written only by the coach', async () => {
    expect(await listAllowedUids((client) => saveDocument(client, path, {}))).toEqual(['coach']);
  });

  test('is read only by the athlete', async () => {
    expect(await listAllowedUids((client) => getDoc(doc(client, path)))).toEqual(['owner']);
  });
});
