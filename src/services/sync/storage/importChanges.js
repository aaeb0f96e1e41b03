import { COACH_NOTE } from '../../../../functions/domain/records/coachNote';
import { SESSION } from '../../../../functions/domain/records/session';
import { DELETIONS } from '../collections';

/**
 * The changes of importRows.js that `replica` does not reflect yet, in memory. A session has at most
 * one. Calls `onSessionChange(id)` when a session gains or loses its change.
 */
export function createImportChanges({ replica, onSessionChange }) {
  const changesById = new Map();
  // In upload order.
  const unsentIds = new Set();

  const isCurrent = (change) => changesById.get(change.id) === change;

  function dropChange(change) {
    if (!isCurrent(change)) return;
    changesById.delete(change.id);
    unsentIds.delete(change.id);
    onSessionChange(change.id);
  }

  function isSettled({ id, session }) {
    if (replica.getLastWriteTime(SESSION.collection, id) === 0) return false;
    // A removal is settled once its session is deleted or edited.
    return Boolean(session) || !replica.getRecord(SESSION.collection, id)?.importId;
  }

  function dropIfSettled(id) {
    const change = changesById.get(id);
    if (change && isSettled(change)) dropChange(change);
  }

  function addChange(change) {
    changesById.set(change.id, change);
    unsentIds.add(change.id);
    onSessionChange(change.id);
    dropIfSettled(change.id);
  }

  function handleReplicaChange({ collection, id, after: record }) {
    if (collection === SESSION.collection) dropIfSettled(id);
    if (collection === DELETIONS) dropIfSettled(record.recordId);
    if (collection === COACH_NOTE.collection && record) {
      const change = changesById.get(record.sessionId);
      if (change && !change.session) dropChange(change);
    }
  }

  function listUnsentChanges(maxCount) {
    const changes = [];
    for (const id of unsentIds) {
      if (changes.length === maxCount) break;
      changes.push(changesById.get(id));
    }
    return changes;
  }

  function markSent(change) {
    if (isCurrent(change)) unsentIds.delete(change.id);
  }

  function listPendingImports() {
    const importsById = {};
    for (const { importId, session } of changesById.values()) {
      importsById[importId] ??= { id: importId, pendingUploadCount: 0, pendingRemovalCount: 0 };
      importsById[importId][session ? 'pendingUploadCount' : 'pendingRemovalCount'] += 1;
    }
    return Object.values(importsById);
  }

  return {
    addChange,
    dropChange,
    handleReplicaChange,
    isCurrent,
    listPendingImports,
    listUnsentChanges,
    markSent,
    findChange: (collection, id) =>
      collection === SESSION.collection ? changesById.get(id) : undefined,
    hasUnsentChanges: () => unsentIds.size > 0,
  };
}
