import { collection as getCollectionReference, doc } from 'firebase/firestore';
import { isStorableRecord, USERS } from './collections';
import { toContent } from './documents';
import { getCachedContent } from './itemCache';

function throwStorageError(cause) {
  const error = new Error(`Outbox write failed: ${cause.message}`, { cause });
  throw Object.assign(error, { code: 'storage' });
}

/** The store's write methods. Each changes only the outbox, so none waits on the network. */
export function createCommands({ db, uid, cache, outbox, view, waitUntilLoaded }) {
  function createId() {
    return doc(getCollectionReference(db, 'sessions')).id;
  }

  function addChanges(changes) {
    const items = changes.map((change) => ({ ...change, base: getCachedContent(cache, change) }));
    return outbox.addChanges(items).catch(throwStorageError);
  }

  function findItem(key) {
    return outbox.listItems().find((item) => item.key === key);
  }

  async function saveRecord(collection, fields) {
    const record = toContent({ ...fields, athleteId: fields.athleteId ?? uid });
    if (!isStorableRecord(collection, record)) {
      throw new TypeError(`Cannot save ${collection}/${record.id}: invalid collection, id or date`);
    }
    await waitUntilLoaded();
    await addChanges([{ collection, id: record.id, operation: 'save', record }]);
  }

  /** Does nothing if the record is not visible, as on a repeated tap. */
  async function deleteRecord(collection, id) {
    await waitUntilLoaded();
    const record = view.getVisibleRecord(collection, id);
    if (!record) return;
    await addChanges([{ collection, id, operation: 'delete', record: toContent(record) }]);
  }

  /** Each field is its own item, so it neither overwrites nor blocks another setting. */
  async function saveSettings(patch) {
    await waitUntilLoaded();
    await addChanges(
      Object.entries(toContent(patch)).map(([field, value]) => ({
        collection: USERS,
        id: field,
        operation: 'save',
        record: { [field]: value },
      })),
    );
  }

  async function retryItem(key) {
    const item = findItem(key);
    if (item?.failure)
      await outbox.updateItem(item, { wasSent: false, failure: null }).catch(throwStorageError);
  }

  async function discardItem(key) {
    const item = findItem(key);
    if (item?.failure) await outbox.removeItem(item).catch(throwStorageError);
  }

  /** The item keeps its key, so one disk write both adds the copy and removes the original. */
  async function saveItemAsNew(key) {
    const item = findItem(key);
    if (item?.failure) {
      const id = createId();
      const record = { ...item.record, id };
      await outbox
        .updateItem(item, { id, record, base: null, wasSent: false, failure: null })
        .catch(throwStorageError);
    }
    return findItem(key)?.id;
  }

  return {
    createId,
    saveRecord,
    deleteRecord,
    saveSettings,
    retryItem,
    discardItem,
    saveItemAsNew,
  };
}
