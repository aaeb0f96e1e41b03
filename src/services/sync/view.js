import { countBeltTotals } from '../../../functions/domain/belts';
import { applySettingDefaults } from '../../../functions/domain/records/settings';
import { computeBeltTotals } from './beltTotals';
import { mapCollections, RECORD_COLLECTIONS, USERS } from './collections';
import { isDeepEqual } from './isDeepEqual';
import { mergeSortedRecords } from './sortedRecords';

const EMPTY_LISTS = mapCollections(RECORD_COLLECTIONS, () => []);

export const EMPTY_VIEW = {
  ...EMPTY_LISTS,
  user: undefined,
  profile: undefined,
  beltTotals: countBeltTotals(EMPTY_LISTS),
  outboxItems: [],
};

const getSyncState = (item) => (item.failure ? 'failed' : 'pending');
const reuseIfEqual = (previous, next) => (isDeepEqual(previous, next) ? previous : next);

function toVisibleItem({ wasSent, ...item }) {
  return { ...item, syncState: getSyncState(item) };
}

/** Derives what screens read: the cache with the outbox laid over it. */
export function createView({ cache, outbox }) {
  const staleIds = mapCollections(RECORD_COLLECTIONS, () => new Set());

  function invalidateRecord({ collection, id }) {
    staleIds[collection]?.add(id);
  }

  function getVisibleRecord(collection, id) {
    const item = outbox.getItem(collection, id);
    const cachedRecord = cache.replica.getRecord(collection, id);
    if (!item) return cachedRecord;
    if (item.operation === 'save') return { ...item.record, syncState: getSyncState(item) };
    return item.failure ? { ...(cachedRecord ?? item.record), syncState: 'failed' } : null;
  }

  function getVisibleUser() {
    const { user } = cache.getIndex();
    const settingItems = outbox.listItems().filter((item) => item.collection === USERS);
    return (
      user && Object.assign(applySettingDefaults(user), ...settingItems.map((item) => item.record))
    );
  }

  function refreshList(collection, records) {
    const changes = [...staleIds[collection]].map((id) => [id, getVisibleRecord(collection, id)]);
    staleIds[collection].clear();
    return mergeSortedRecords(collection, records, new Map(changes));
  }

  /** Returns the view that follows `previous`, given the records invalidated since. */
  function refreshState(previous) {
    const lists = mapCollections(RECORD_COLLECTIONS, (name) => refreshList(name, previous[name]));
    const beltTotals = computeBeltTotals({ cache, outbox, lists, getVisibleRecord });
    return {
      ...lists,
      user: reuseIfEqual(previous.user, getVisibleUser()),
      profile: reuseIfEqual(previous.profile, cache.getIndex().profile),
      beltTotals: reuseIfEqual(previous.beltTotals, beltTotals),
      outboxItems: reuseIfEqual(previous.outboxItems, outbox.listItems().map(toVisibleItem)),
    };
  }

  return { invalidateRecord, getVisibleRecord, refreshState };
}
