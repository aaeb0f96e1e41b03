import isDeepEqual from 'fast-deep-equal';
import { normalizeNames } from '../../../functions/domain/names';
import { RECORD_COLLECTIONS } from '../../../functions/domain/records/recordTypes';
import { applySettingDefaults } from '../../../functions/domain/records/settings';
import { mapCollections, USERS } from './collections';
import { getLastContent, getLocalVersion, getSyncState, isCached } from './outboxItem';
import { applySettingRevisions } from './settings';
import { mergeSortedRecords } from './sortedRecords';

export const EMPTY_VIEW = {
  ...mapCollections(RECORD_COLLECTIONS, () => []),
  user: undefined,
  profile: undefined,
  isAccountDeleted: false,
  unloadedMonthTotals: [],
  outboxItems: [],
  uploadedItems: [],
  pendingImports: [],
  unreadableItemCount: 0,
};

const reuseIfEqual = (previous, next) => (isDeepEqual(previous, next) ? previous : next);

/** Derives what screens read: the cache with the imports and then the outbox laid over it. */
export function createView({ cache, outbox, importOutbox, importChanges }) {
  const staleIds = mapCollections(RECORD_COLLECTIONS, () => new Set());

  function invalidateRecord({ collection, id }) {
    staleIds[collection]?.add(id);
  }

  function getRecordBelowOutbox(collection, id) {
    const change = importChanges.findChange(collection, id);
    if (!change) return cache.replica.getRecord(collection, id);
    return change.session ? { ...change.session, syncState: 'pending' } : null;
  }

  function getVisibleRecord(collection, id) {
    const item = outbox.findItem(collection, id);
    if (!item || isCached(cache, item)) return getRecordBelowOutbox(collection, id);
    const cachedRecord = cache.replica.getRecord(collection, id);
    // A record whose delete failed shows again, so that its row leads to the remedy.
    const version = getLocalVersion(item) ?? (item.failure && cachedRecord);
    return version ? { ...version, syncState: getSyncState(item) } : null;
  }

  function getVisibleUser() {
    const { user } = cache.getIndex();
    const revisions = outbox
      .listItems()
      .filter((item) => item.collection === USERS && !isCached(cache, item))
      .flatMap((item) => item.revisions);
    return user && applySettingRevisions(applySettingDefaults(user), revisions);
  }

  function describeChange(item) {
    if (item.collection === USERS) {
      return { operation: 'save', record: applySettingRevisions({}, item.revisions) };
    }
    return { operation: getLocalVersion(item) ? 'save' : 'delete', record: getLastContent(item) };
  }

  function toVisibleItem(item) {
    const { revisions, ...fields } = item;
    return {
      ...fields,
      ...describeChange(item),
      cachedRecord: cache.replica.getRecord(item.collection, item.id),
      syncState: getSyncState(item),
    };
  }

  /** Returns the view that follows `previous`, given the records invalidated since. */
  function refreshState(previous) {
    function refreshList(collection) {
      const changes = [...staleIds[collection]].map((id) => [id, getVisibleRecord(collection, id)]);
      staleIds[collection].clear();
      return mergeSortedRecords(collection, previous[collection], new Map(changes));
    }

    const { profile, isAccountDeleted, totalsByMonth } = cache.getIndex();
    const unloadedMonthTotals = cache.listUnloadedMonths().map((month) => totalsByMonth[month]);
    const items = outbox.listItems().map(toVisibleItem);
    const outboxItems = items.filter(({ receipt }) => !receipt);
    const uploadedItems = items.filter(({ receipt }) => receipt);
    return {
      ...mapCollections(RECORD_COLLECTIONS, refreshList),
      user: reuseIfEqual(previous.user, getVisibleUser()),
      profile: reuseIfEqual(
        previous.profile,
        profile && normalizeNames('athleteProfiles', profile),
      ),
      isAccountDeleted,
      unloadedMonthTotals: reuseIfEqual(previous.unloadedMonthTotals, unloadedMonthTotals),
      outboxItems: reuseIfEqual(previous.outboxItems, outboxItems),
      uploadedItems: reuseIfEqual(previous.uploadedItems, uploadedItems),
      pendingImports: reuseIfEqual(previous.pendingImports, importChanges.listPendingImports()),
      unreadableItemCount: outbox.countUnreadableItems() + importOutbox.countUnreadableRows(),
    };
  }

  return { invalidateRecord, getVisibleRecord, getVisibleUser, refreshState };
}
