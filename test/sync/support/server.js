// The server's side of a test, through the Admin SDK. Cloud Functions do not watch this project.
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { FieldValue, getFirestore, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

// One project for each test file.
export const PROJECT_ID = `demo-matside-sync-${randomUUID().slice(0, 8)}`;

if (!process.env.FIRESTORE_EMULATOR_HOST) {
  throw new Error('FIRESTORE_EMULATOR_HOST is not set. Run this suite with `npm test -- sync`.');
}

export const adminDb = getFirestore(initializeApp({ projectId: PROJECT_ID }));
afterAll(() => adminDb.terminate());

function toServerDocument({ id, ...fields }) {
  const document = { updatedAt: FieldValue.serverTimestamp(), ...fields };
  for (const field of ['startedAt', 'createdAt', 'updatedAt']) {
    if (field in fields) document[field] = Timestamp.fromMillis(fields[field]);
  }
  return document;
}

function toServerContent(snapshot) {
  const { updatedAt, writeIds, ...content } = { ...snapshot.data(), id: snapshot.id };
  for (const [field, value] of Object.entries(content)) {
    if (value instanceof Timestamp) content[field] = value.toMillis();
  }
  return content;
}

export async function commitBatch(batch) {
  try {
    await batch.commit();
  } catch (error) {
    // The emulator commits, then answers with one of these if it notifies a disconnected listener.
    if (![GrpcStatus.UNKNOWN, GrpcStatus.CANCELLED].includes(error.code)) throw error;
  }
}

/** Writes one batch, so records without an `updatedAt` all get the same one. */
export function writeRecords(collection, records) {
  const batch = adminDb.batch();
  for (const record of records) {
    batch.set(adminDb.doc(`${collection}/${record.id}`), toServerDocument(record), { merge: true });
  }
  return commitBatch(batch);
}

export function setProfileMinutes(uid, minutes) {
  const beltTotals = { minutes, competitions: 0, medals: 0 };
  return writeRecords('athleteProfiles', [{ id: uid, beltTotals }]);
}

/** Creates an athlete who is also a coach, by default their own. Resolves to the uid. */
export async function createAccount({ uid = randomUUID(), coachId = uid } = {}) {
  const roles = { isAthlete: true, isCoach: true };
  const settings = { theme: 'navy', timeZone: null, utcOffsetMin: 0, focusTargets: {} };
  await writeRecords('users', [{ id: uid, displayName: 'Aiko', ...roles, ...settings }]);
  await writeRecords('athleteProfiles', [{ id: uid, startingBelt: 'white', coachId }]);
  await setProfileMinutes(uid, 0);
  return uid;
}

/** Resolves to the record without its sync metadata, or null. */
export async function readRecord(collection, id) {
  const snapshot = await adminDb.doc(`${collection}/${id}`).get();
  return snapshot.exists ? toServerContent(snapshot) : null;
}

export async function readRecords(collection, uid) {
  const snapshot = await adminDb.collection(collection).where('athleteId', '==', uid).get();
  return snapshot.docs.map(toServerContent);
}

/** The emulator scans a whole collection for each query, so leftover records slow later tests. */
export function deleteRecords(records) {
  const batch = adminDb.batch();
  for (const { collection, id } of records) batch.delete(adminDb.doc(`${collection}/${id}`));
  return commitBatch(batch);
}
