import isDeepEqual from 'fast-deep-equal';
import { findRecordType } from '../../../../functions/domain/records/recordTypes';
import { DELETIONS, getTombstoneId, mapCollections, SYNCED_COLLECTIONS } from '../collections';

/**
 * The server's records and tombstones as last seen, in memory.
 * Calls `onChange({ collection, id, before, after })` for each record that changes.
 */
export function createReplica({ uid, onChange }) {
  const tables = mapCollections(SYNCED_COLLECTIONS, () => new Map());

  const getRecord = (collection, id) => tables[collection]?.get(id) ?? null;
  const getTombstone = (collection, id) =>
    getRecord(DELETIONS, getTombstoneId(uid, collection, id));

  function isDeleted(collection, record) {
    const tombstone = getTombstone(collection, record.id);
    if (!tombstone) return false;
    // A delete that races an edit can commit last and still carry the earlier timestamp.
    return findRecordType(collection).isDeletionFinal || tombstone.updatedAt >= record.updatedAt;
  }

  function removeRecord(collection, id) {
    const before = getRecord(collection, id);
    if (!before) return;
    tables[collection].delete(id);
    onChange({ collection, id, before, after: null });
  }

  function applyTombstone({ collection, recordId }) {
    const record = getRecord(collection, recordId);
    if (record && isDeleted(collection, record)) removeRecord(collection, recordId);
  }

  function putRecord(collection, record) {
    const before = getRecord(collection, record.id);
    const after = { ...record, syncState: 'synced' };
    if (isDeleted(collection, record) || isDeepEqual(before, after)) return;
    tables[collection].set(record.id, after);
    onChange({ collection, id: record.id, before, after });
    if (collection === DELETIONS) applyTombstone(record);
  }

  /** Returns the server time of the last known save or delete of a record, or 0. */
  function getLastWriteTime(collection, id) {
    return (getRecord(collection, id) ?? getTombstone(collection, id))?.updatedAt ?? 0;
  }

  return {
    getRecord,
    getLastWriteTime,
    putRecord,
    listRecords: (collection) => [...tables[collection].values()],
  };
}
