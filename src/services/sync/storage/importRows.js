// An import is stored as immutable rows of { key, changes }. Each change has its session's `id` and
// `importId`. A creation also has the `session`, and a removal the session's YYYY-MM `month`.
import { applySessionDefaults, SESSION } from '../../../../functions/domain/records/session';
import { isStorableRecord } from '../collections';
import { getCreationRowName, getUndoRowName, parseImportRowName } from './storageKeys';

// Android cannot read a row over 2 MB, and the largest session is about 13 kB of JSON.
const MAX_SESSIONS_PER_ROW = 90;

function isValidValue({ sessions, removals }) {
  return sessions
    ? sessions.every((session) => isStorableRecord(SESSION.collection, session))
    : removals.every(({ id, month }) => typeof id === 'string' && typeof month === 'string');
}

export const IMPORT_ROW_FORMAT = { migrations: [], isValid: isValidValue };

/** Returns the [key, value] storage entries that create `sessions`. */
export function buildCreationEntries(importId, sessions) {
  const entries = [];
  for (let start = 0; start < sessions.length; start += MAX_SESSIONS_PER_ROW) {
    const rowSessions = sessions.slice(start, start + MAX_SESSIONS_PER_ROW);
    const key = getCreationRowName(importId, entries.length, rowSessions.length);
    entries.push([key, { sessions: rowSessions }]);
  }
  return entries;
}

/** While this entry is on disk, the creation rows of its import are obsolete. */
export function buildUndoEntry(importId, uniqueId, removals) {
  return [getUndoRowName(importId, uniqueId), { removals }];
}

export function toRow([key, { sessions = [], removals = [] }]) {
  const { importId } = parseImportRowName(key);
  const toCreation = (session) => ({
    id: session.id,
    importId,
    session: applySessionDefaults(session),
  });
  const toRemoval = (removal) => ({ ...removal, importId });
  return { key, changes: [...sessions.map(toCreation), ...removals.map(toRemoval)] };
}
