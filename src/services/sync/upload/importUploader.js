import { createRandomId } from '../documents';
import { toCreationItem } from '../outboxItem';
import {
  commitCreations,
  commitDueRebuildRequest,
  commitRemovals,
  MAX_CREATIONS_PER_COMMIT,
  MAX_REMOVALS_PER_COMMIT,
} from './commitImport';
import { catchRefusal } from './requests';
import { uploadItem } from './uploadItem';

const REFUSED = Symbol('refused');

const isCreation = (change) => Boolean(change.session);

/** Returns those of `changes` that fit in one commit with the first. */
function selectBatch(changes) {
  return isCreation(changes[0])
    ? changes.filter(isCreation)
    : changes.filter((change) => !isCreation(change)).slice(0, MAX_REMOVALS_PER_COMMIT);
}

/** Uploads imports and their undos one commit at a time, and then asks the server to rebuild. */
export function createImportUploader({ outbox, importOutbox, importChanges }) {
  // One change refuses its whole commit, so these are sent again one at a time.
  const refusedChanges = new WeakSet();
  let needsRebuild = importChanges.hasUnsentChanges();

  async function uploadCreations(account, creations) {
    await commitCreations(account, creations);
    creations.forEach(importChanges.markSent);
  }

  async function uploadRemovals(account, removals) {
    const keptRemovals = await commitRemovals(account, removals);
    keptRemovals.forEach(importChanges.dropChange);
    removals.forEach(importChanges.markSent);
  }

  /** A session that the rules refuse becomes a failed outbox item. */
  async function uploadSingleCreation(account, creation) {
    const item = toCreationItem(creation.session, createRandomId(account.db));
    const { failure } = await uploadItem({ ...account, defersRebuild: true }, item);
    // Only this import creates the id, so a conflict is with a later edit or delete.
    if (!failure || failure.reason === 'conflict') {
      importChanges.markSent(creation);
      return;
    }
    if (failure.reason === 'account-deleted') throw new Error(`uid ${account.uid} is deleted.`);
    await outbox.writeItems(() => {
      const isUndone = !importChanges.isCurrent(creation);
      return isUndone || outbox.findItem(item.collection, item.id) ? [] : [{ ...item, failure }];
    });
    importChanges.dropChange(creation);
  }

  async function uploadChanges(account, changes) {
    const [firstChange] = changes;
    if (refusedChanges.has(firstChange)) {
      if (isCreation(firstChange)) await uploadSingleCreation(account, firstChange);
      else await uploadRemovals(account, [firstChange]);
      return;
    }
    const batch = selectBatch(changes);
    const uploadBatch = isCreation(firstChange) ? uploadCreations : uploadRemovals;
    const result = await catchRefusal(uploadBatch(account, batch), REFUSED);
    if (result === REFUSED) batch.forEach((change) => refusedChanges.add(change));
  }

  /** `account` is { db, uid, signal }. */
  async function uploadNextCommit(account) {
    const changes = await importOutbox.takeUnsentChanges(MAX_CREATIONS_PER_COMMIT);
    if (changes.length > 0) {
      needsRebuild = true;
      await uploadChanges(account, changes);
    } else if (needsRebuild) {
      await commitDueRebuildRequest(account);
      if (!account.signal.aborted) needsRebuild = false;
    }
  }

  return {
    uploadNextCommit,
    hasPendingCommit: () => needsRebuild || importChanges.hasUnsentChanges(),
  };
}
