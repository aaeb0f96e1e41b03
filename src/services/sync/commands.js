import isDeepEqual from 'fast-deep-equal';
import { applyRecordDefaults, findRecordType } from '../../../functions/domain/records/recordTypes';
import { listChangedUnits, pickUnits } from '../../domain/recordMerge';
import { isStorableRecord, USERS } from './collections';
import { createRandomId, toContent } from './documents';
import { getLocalVersion, rebaseOnViewedVersion, toCreationItem } from './outboxItem';
import { pickChangedSettings } from './settings';
import { getOutboxName } from './storage/storageKeys';

/** The store's write methods. Each changes only the outbox, so none waits on the network. */
export function createCommands({
  db,
  uid,
  outbox,
  importOutbox,
  importChanges,
  view,
  waitUntilLoaded,
}) {
  const createId = () => createRandomId(db);
  const createRevision = (changes) => ({ writeId: createId(), changes });
  const getCurrentVersion = (collection, id) => toContent(view.getVisibleRecord(collection, id));

  /** Returns the item that the next revision of a record or a setting is added to. */
  function getOpenItem(collection, id, base) {
    const item = outbox.findItem(collection, id);
    // After a failed delete the server's version is in view, so the next change starts from it.
    const isFailedDelete = item?.failure && item.revisions.at(-1).changes === null;
    if (item && !item.receipt && !isFailedDelete) return item;
    const unsyncedSession = importChanges.findChange(collection, id)?.session;
    if (!item && unsyncedSession) return toCreationItem(unsyncedSession, createId());
    const key = item?.key ?? getOutboxName(collection, id, createId());
    return { key, collection, id, base, revisions: [] };
  }

  function addRevision(item, changes) {
    return { ...item, revisions: [...item.revisions, createRevision(changes)], failure: null };
  }

  function planSave(collection, fields, viewedRecord) {
    const { id, athleteId = uid } = fields;
    const current = getCurrentVersion(collection, id);
    const viewed = viewedRecord === undefined ? current : toContent(viewedRecord);
    const version = applyRecordDefaults(collection, { ...viewed, ...fields });
    if (!isStorableRecord(collection, version)) {
      throw new TypeError(`Cannot save ${collection}/${id}: invalid collection, id or date`);
    }
    const units = listChangedUnits(findRecordType(collection), viewed, version);
    if (units.length === 0) return [];

    const changes = pickUnits(version, units);
    const item = getOpenItem(collection, id, viewed);
    if (!getLocalVersion(item))
      return [addRevision(item, { ...viewed, id, athleteId, ...changes })];
    return [addRevision(rebaseOnViewedVersion(item, viewed, units), changes)];
  }

  function planDelete(collection, id, viewedRecord) {
    const current = getCurrentVersion(collection, id);
    // A coach's sent note is not in the coach's store.
    const { athleteId = uid } = viewedRecord ?? {};
    if (!current && athleteId === uid) return [];
    return [addRevision(getOpenItem(collection, id, toContent(viewedRecord) ?? current), null)];
  }

  function planSettings(settings) {
    return Object.entries(pickChangedSettings(view.getVisibleUser(), settings)).map(
      ([field, value]) => addRevision(getOpenItem(USERS, field, null), { [field]: value }),
    );
  }

  function planResolution({ key, collection, id }, { remote, version }) {
    const needsNewId = version && !remote && findRecordType(collection).isDeletionFinal;
    const recordId = needsNewId ? createId() : id;
    const item = { key, collection, id: recordId, base: remote, revisions: [] };
    return addRevision(item, version && { ...version, id: recordId });
  }

  async function writeItems(planItems) {
    await waitUntilLoaded();
    await outbox.writeItems(planItems);
  }

  /** Does nothing if the item `key` is no longer failed, as on a repeated tap. */
  function replaceFailedItem(key, planItem) {
    return writeItems(() => {
      const item = outbox.getItem(key);
      return item?.failure ? [planItem(item)] : [];
    });
  }

  async function discardItem(key) {
    const item = outbox.getItem(key);
    if (item?.failure) await outbox.removeItems([item]);
  }

  /** `version` is the chosen record, or null to delete it. `remote` is the one that was in view. */
  function resolveConflict(key, { remote, version }) {
    if (isDeepEqual(version, remote)) return discardItem(key);
    return replaceFailedItem(key, (item) => planResolution(item, { remote, version }));
  }

  async function discardUnreadableItems() {
    await outbox.removeUnreadableItems();
    await importOutbox.removeUnreadableRows();
  }

  return {
    createId,
    saveRecord: (collection, fields, viewedRecord) =>
      writeItems(() => planSave(collection, fields, viewedRecord)),
    deleteRecord: (collection, id, viewedRecord) =>
      writeItems(() => planDelete(collection, id, viewedRecord)),
    saveSettings: (settings) => writeItems(() => planSettings(settings)),
    resolveConflict,
    retryItem: (key) => replaceFailedItem(key, (item) => ({ ...item, failure: null })),
    discardItem,
    discardUnreadableItems,
  };
}
