import {
  applyRecordDefaults,
  findRecordType,
} from '../../../../functions/domain/records/recordTypes';
import { listChangedUnits, pickUnits } from '../../../domain/recordMerge';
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

function toRecordChanges({ collection, base, record }) {
  if (!base) return record;
  const [before, after] = [base, record].map((version) => applyRecordDefaults(collection, version));
  return pickUnits(after, listChangedUnits(findRecordType(collection), before, after));
}

function listChanges(item) {
  if (item.collection === USERS) return [toSettingChanges(item)];
  if (item.operation === 'save') return [toRecordChanges(item)];
  return item.base ? [null] : [item.record, null];
}

/** Version 1 held a whole `record` and its `operation`, and had no write ids. */
function migrateToRevisions(item) {
  const { collection, id, base } = item;
  const failures = {
    deleted: { reason: 'conflict', base, remote: null, writeTime: 0 },
    rejected: { reason: 'rejected' },
  };
  return {
    collection,
    id,
    base: collection === USERS ? null : base,
    revisions: listChanges(item).map((changes) => ({ writeId: null, changes })),
    failure: failures[item.failure] ?? null,
  };
}

function isValidItem(item) {
  if (typeof item.id !== 'string' || !(item.revisions?.length > 0)) return false;
  if (item.collection === USERS) return item.revisions.every(({ changes }) => changes);
  const records = listVersions(item).filter((version) => version !== null);
  return records.length > 0 && records.every((record) => isStorableRecord(item.collection, record));
}

export const OUTBOX_FORMAT = { migrations: [migrateToRevisions], isValid: isValidItem };
