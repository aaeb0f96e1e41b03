import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel, writeBatch } from 'firebase/firestore';
import { openProject } from '../../functions/support/project.mjs';

const RULES_PATH = join(__dirname, '../../../firestore.rules');

/** The times that the app sends with a new coach note. */
export const SERVER_NOTE_TIMES = { createdAt: serverTimestamp(), writtenAt: serverTimestamp() };

export function readRules() {
  return readFileSync(RULES_PATH, 'utf8');
}

/** Opens an isolated project with firestore.rules for the duration of a test file. */
export function setUpRulesProject() {
  const { projectId, db, close } = openProject();
  const clientsByUid = new Map();
  let environment;

  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('error');
    const firestore = { rules: readRules() };
    environment = await initializeTestEnvironment({ projectId, firestore });
  });
  afterAll(() => Promise.all([environment.cleanup(), close()]));

  /** A null `uid` gives a signed-out client. */
  function getClient(uid) {
    if (!clientsByUid.has(uid)) {
      const context = uid
        ? environment.authenticatedContext(uid)
        : environment.unauthenticatedContext();
      clientsByUid.set(uid, context.firestore());
    }
    return clientsByUid.get(uid);
  }

  function runAsServer(sendRequest) {
    return environment.withSecurityRulesDisabled((context) => sendRequest(context.firestore()));
  }

  return { adminDb: db, getClient, runAsServer };
}

/** Returns false if the rules deny `request`. Any other error fails the test. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

export function saveDocument(client, path, data) {
  return setDoc(doc(client, path), { updatedAt: serverTimestamp(), ...data });
}

/** Sends the batch that the app sends for a delete. */
export function deleteRecord(client, { athleteId, collection, recordId }) {
  const tombstone = { athleteId, collection, recordId, updatedAt: serverTimestamp() };
  return writeBatch(client)
    .delete(doc(client, collection, recordId))
    .set(doc(client, `deletions/${athleteId}_${collection}_${recordId}`), tombstone)
    .commit();
}
