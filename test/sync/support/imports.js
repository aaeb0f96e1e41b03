import { listImports } from '../../../src/domain/imports';
import { adminDb, readRecords } from './server';
import { waitUntil } from './waitUntil';

export const listPhoneImports = ({ state }) => listImports(state);

export async function countServerSessions(uid) {
  return (await readRecords('sessions', uid)).length;
}

/** Resolves to undefined if there is none. */
export async function readRebuildRequest(uid) {
  return (await adminDb.doc(`rebuildRequests/${uid}`).get()).data();
}

export function waitForDueRebuildRequest(uid) {
  return waitUntil(async () => (await readRebuildRequest(uid))?.isDue);
}

export function waitForNoImportRows({ disk }) {
  return waitUntil(() => disk.listKeys('/imports/').length === 0);
}
