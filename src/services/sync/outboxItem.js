// An outbox item holds the unsynced changes of one record, or of one setting:
// - collection, id: the record. For a setting, USERS and the field's name
// - base: the version that the first revision was made on, or null for a new record or a setting
// - revisions: a { writeId, changes } for each save, oldest first. `changes` is null for a delete
// - failure: null, or { reason, ... } once the upload has ended in a conflict or a refusal
// - key: its storage key
// - receipt: { minWriteTime, profileTime }, in memory only, once the server has every revision.
//   `profileTime` is the `updatedAt` of the last profile that cannot include the item
import { applyRecordDefaults, findRecordType } from '../../../functions/domain/records/recordTypes';
import { SESSION } from '../../../functions/domain/records/session';
import { deriveFields, pickUnits } from '../../domain/recordMerge';
import { getOutboxName } from './storage/storageKeys';

// Only its import creates an imported session, so that write needs no random id.
export const IMPORT_WRITE_ID = 'import';

/** Returns the item that creates the imported `session` by itself. */
export function toCreationItem(session, uniqueId) {
  const { collection } = SESSION;
  return {
    key: getOutboxName(collection, session.id, uniqueId),
    collection,
    id: session.id,
    base: null,
    revisions: [{ writeId: IMPORT_WRITE_ID, changes: session }],
  };
}

/** Every edit clears `importId`: the rules require it, and an undo then keeps the session. */
export function clearImportId(version) {
  return version?.importId ? { ...version, importId: null } : version;
}

function applyRevision(version, { writeId, changes }) {
  const nextVersion = changes && { ...version, ...changes };
  return writeId === IMPORT_WRITE_ID ? nextVersion : clearImportId(nextVersion);
}

/** Returns the base of a record's `item`, followed by its version after each revision. */
export function listVersions({ collection, base, revisions }) {
  const versions = [base];
  for (const revision of revisions) versions.push(applyRevision(versions.at(-1), revision));
  const completeVersion = (version) =>
    deriveFields(findRecordType(collection), applyRecordDefaults(collection, version));
  return versions.map((version) => version && completeVersion(version));
}

/** Returns the record of `item` as this phone has it, or null if it is deleted. */
export function getLocalVersion(item) {
  return listVersions(item).at(-1);
}

/**
 * A restored draft can be older than the base of `item`. For each of `units` that no revision has
 * changed yet, this puts the value of `viewedVersion` in the base.
 */
export function rebaseOnViewedVersion(item, viewedVersion, units) {
  if (!item.base || !viewedVersion) return item;
  const revisedFields = item.revisions.flatMap(({ changes }) => Object.keys(changes ?? {}));
  const newUnits = units.filter(({ fields }) => !revisedFields.includes(fields[0]));
  return { ...item, base: { ...item.base, ...pickUnits(viewedVersion, newUnits) } };
}

/** Like getLocalVersion, but returns a deleted record as it was before the delete. */
export function getLastContent(item) {
  return listVersions(item).findLast(Boolean);
}

export function getSyncState({ failure, receipt }) {
  if (failure) return 'failed';
  return receipt ? 'synced' : 'pending';
}

/** Returns true once a listener has delivered the uploaded `item` to `cache`. */
export function isCached(cache, item) {
  return Boolean(item.receipt) && cache.getWriteTime(item) >= item.receipt.minWriteTime;
}
