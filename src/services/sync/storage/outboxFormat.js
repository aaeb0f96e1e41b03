import {
  applyRecordDefaults,
  findRecordType,
} from '../../../../functions/domain/records/recordTypes';
import { listChangedUnits, pickUnits, UNLIMITED_CLOCK } from '../../../domain/recordMerge';
import { isStorableRecord, USERS } from '../collections';
import { listVersions } from '../outboxItem';
import { pickChangedSettings } from '../settings';

/** Version 1 stored the whole map of focus targets, without the keys of cleared ones. */
function toSettingChanges({ id, base, record }) {
  if (id !== 'focusTargets') return record;
  const clearedEntries = Object.keys(base.focusTargets ?? {}).map((focus) => [focus, null]);
  const focusTargets = { ...Object.fromEntries(clearedEntries), ...record.focusTargets };
  return pickChangedSettings(base, { focusTargets });
}

/** Version 1's `record` lacks the newer fields of its `base`. This keeps those that still apply. */
function restoreNewerFields({ collection, base, record }) {
  const combined = applyRecordDefaults(collection, { ...base, ...record });
  const { value } = findRecordType(collection).validateRecord(combined, UNLIMITED_CLOCK);
  return applyRecordDefaults(collection, { ...value, ...record });
}

function toRecordChanges(item) {
  const { collection, base, record } = item;
  if (!base) return record;
  const before = applyRecordDefaults(collection, base);
  const after = restoreNewerFields(item);
  return pickUnits(after, listChangedUnits(findRecordType(collection), before, after));
}

function toBaseAndChanges(item) {
  if (item.collection === USERS) return { base: null, changes: toSettingChanges(item) };
  if (item.operation === 'save') return { base: item.base, changes: toRecordChanges(item) };
  // With no base, the record may still have reached the server before it was deleted.
  return { base: item.base ?? item.record, changes: null };
}

/**
 * Version 1 held a whole `record` and its `operation`, and had no write ids. Its failure 'rejected'
 * had several causes, so that item is sent again to find out which.
 */
function migrateToRevisions(item) {
  const { base, changes } = toBaseAndChanges(item);
  const deletionConflict = { reason: 'conflict', base, remote: null, writeTime: 0 };
  return {
    collection: item.collection,
    id: item.id,
    base,
    revisions: [{ writeId: null, changes }],
    failure: item.failure === 'deleted' ? deletionConflict : null,
  };
}

function isValidItem(item) {
  if (typeof item.id !== 'string' || !(item.revisions?.length > 0)) return false;
  if (item.collection === USERS) return item.revisions.every(({ changes }) => changes);
  const records = listVersions(item).filter((version) => version !== null);
  return records.length > 0 && records.every((record) => isStorableRecord(item.collection, record));
}

export const OUTBOX_FORMAT = { migrations: [migrateToRevisions], isValid: isValidItem };
