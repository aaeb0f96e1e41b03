// An imported session has an `importId` until it is edited. Its own id starts with that `importId`,
// so an import can still count its edited sessions.
import { sumMinutes } from '../../functions/domain/load.js';

export function createImportId(randomId, createdAt) {
  return `${randomId}-${createdAt}`;
}

function getImportTime(importId) {
  return Number(importId.split('-')[1]);
}

export function getImportedSessionId(importId, index) {
  return `${importId}.${index}`;
}

export function isImportedSessionId(sessionId) {
  return sessionId.includes('.');
}

/** Returns the sessions of an import that an undo would remove, and those that it would keep. */
export function previewUndo({ sessions, coachNotes }, importId) {
  const annotatedIds = new Set(coachNotes.map(({ sessionId }) => sessionId));
  const importedSessions = sessions.filter(({ id }) => id.startsWith(`${importId}.`));
  const uneditedSessions = importedSessions.filter((session) => session.importId !== null);
  return {
    removableSessions: uneditedSessions.filter(({ id }) => !annotatedIds.has(id)),
    annotatedSessions: uneditedSessions.filter(({ id }) => annotatedIds.has(id)),
    editedSessions: importedSessions.filter((session) => session.importId === null),
  };
}

function summarizeImport(state, importId) {
  const { removableSessions, annotatedSessions, editedSessions } = previewUndo(state, importId);
  const keptCount = annotatedSessions.length + editedSessions.length;
  return {
    id: importId,
    createdAt: getImportTime(importId),
    sessionCount: removableSessions.length + keptCount,
    removableCount: removableSessions.length,
    removableMinutes: sumMinutes(removableSessions),
    keptCount,
    failedCount: removableSessions.filter(({ syncState }) => syncState === 'failed').length,
    pendingUploadCount: 0,
    pendingRemovalCount: 0,
    ...state.pendingImports.find(({ id }) => id === importId),
  };
}

/**
 * Lists the imports in the record store's `state` that have a session to remove or a change to
 * upload, newest first.
 */
export function listImports(state) {
  const importIds = new Set([
    ...state.sessions.map(({ importId }) => importId).filter(Boolean),
    ...state.pendingImports.map(({ id }) => id),
  ]);
  return [...importIds]
    .map((importId) => summarizeImport(state, importId))
    .filter((item) => item.removableCount + item.pendingUploadCount + item.pendingRemovalCount > 0)
    .sort((first, second) => second.createdAt - first.createdAt);
}
