// The SDK neither queues nor replays a transaction. Each write also appends its revisions' ids to
// the document's `writeIds`, so an upload that is repeated after a lost acknowledgement is skipped.
import isDeepEqual from 'fast-deep-equal';
import { doc } from 'firebase/firestore';
import { COACH_NOTE } from '../../../../functions/domain/records/coachNote';
import { findRecordType } from '../../../../functions/domain/records/recordTypes';
import { mergeVersions } from '../../../domain/recordMerge';
import { DELETIONS, getTombstoneId, USERS } from '../collections';
import { toContent, toDocument, toRecord, toStoredFields } from '../documents';
import { clearImportId, getLastContent, listVersions } from '../outboxItem';
import { applySettingRevisions } from '../settings';
import { isSessionDeleted, readServerFields, recordNoteActivity } from './coachNotes';
import { requestRebuild } from './rebuildRequests';
import { runAbortableTransaction } from './requests';

// firestore.rules has the same limit.
const MAX_WRITE_IDS = 20;

/**
 * Returns the `writeTime` of `snapshot`, how many of `revisions` it already includes, and the
 * `writeIds` to store with the rest. A revision that was migrated from version 1 has no id.
 */
function readWriteLog(snapshot, revisions) {
  const storedIds = snapshot.get('writeIds') ?? [];
  const ownIds = revisions.map(({ writeId }) => writeId);
  const sentCount = ownIds.findLastIndex((writeId) => storedIds.includes(writeId)) + 1;
  return {
    writeTime: Math.floor(snapshot.get('updatedAt')?.toMillis() ?? 0),
    sentCount,
    writeIds: [...storedIds, ...ownIds.slice(sentCount)].filter(Boolean).slice(-MAX_WRITE_IDS),
  };
}

function pickUnstoredFields(version, snapshot) {
  const storedFields = snapshot.exists() ? toStoredFields(snapshot) : {};
  return Object.fromEntries(
    Object.entries(version).filter(([field, value]) => !isDeepEqual(value, storedFields[field])),
  );
}

async function commitSettings({ db, uid, transaction }, { id: field, revisions }) {
  const userRef = doc(db, USERS, uid);
  const snapshot = await transaction.get(userRef);
  const { writeTime, sentCount, writeIds } = readWriteLog(snapshot, revisions);
  if (sentCount === revisions.length) return { minWriteTime: writeTime };

  const changes = applySettingRevisions(
    { [field]: snapshot.get(field) },
    revisions.slice(sentCount),
  );
  transaction.set(userRef, toDocument(USERS, { ...changes, writeIds }), { merge: true });
  return { minWriteTime: writeTime + 1 };
}

function getOwnerId(uid, item) {
  return item.collection === COACH_NOTE.collection ? getLastContent(item).athleteId : uid;
}

async function commitRecord(scope, item) {
  const { db, uid, transaction } = scope;
  const { collection, id, revisions } = item;
  const athleteId = getOwnerId(uid, item);
  const recordType = findRecordType(collection);
  const isCoachNote = recordType === COACH_NOTE;
  const recordRef = doc(db, collection, id);
  const tombstoneRef = doc(db, DELETIONS, getTombstoneId(athleteId, collection, id));
  const snapshot = await transaction.get(recordRef);
  const tombstone = snapshot.exists() ? null : await transaction.get(tombstoneRef);
  const { writeTime, sentCount, writeIds } = readWriteLog(tombstone ?? snapshot, revisions);
  if (sentCount === revisions.length) return { minWriteTime: writeTime };

  const versions = listVersions(item);
  const base = versions[sentCount];
  const remote = snapshot.exists() ? toContent(toRecord(snapshot)) : null;
  const { merged, hasConflict } = mergeVersions(recordType, {
    base,
    local: versions.at(-1),
    remote,
  });
  const isIdDeleted = recordType.isDeletionFinal && tombstone?.exists();
  if (hasConflict || (merged && isIdDeleted)) {
    if (isCoachNote && (await isSessionDeleted(scope, getLastContent(item)))) {
      return { failure: { reason: 'session-deleted' } };
    }
    return { failure: { reason: 'conflict', base, remote, writeTime } };
  }

  const version = remote ? clearImportId(merged) : merged;
  if (version) {
    const changes = { ...pickUnstoredFields(version, snapshot), writeIds };
    const serverFields = isCoachNote ? await readServerFields(scope, version, remote) : {};
    const document = { ...toDocument(collection, changes), ...serverFields };
    transaction.set(recordRef, document, { merge: true });
    if (isCoachNote && !remote) recordNoteActivity(scope, athleteId);
  } else {
    const fields = { athleteId, collection, recordId: id, writeIds };
    transaction.delete(recordRef).set(tombstoneRef, toDocument(DELETIONS, fields), { merge: true });
  }
  if ((version ?? remote)?.importId) requestRebuild(scope, { isDue: !scope.defersRebuild });
  return { minWriteTime: writeTime + 1 };
}

/**
 * Merges `item` into the server's document. Resolves to a conflict as { failure }, or else to
 * { minWriteTime }: a cached copy with that `updatedAt` or a later one includes the item.
 * `account` is { db, uid, signal, defersRebuild }.
 */
export async function commitItem(account, item) {
  const { uid } = account;
  const commitChanges = item.collection === USERS ? commitSettings : commitRecord;
  const result = await runAbortableTransaction(account, (scope) => commitChanges(scope, item));
  // No listener delivers a coach's note about another athlete, so there is no copy to wait for.
  return getOwnerId(uid, item) === uid ? result : { ...result, minWriteTime: 0 };
}
