import { createStore } from 'zustand/vanilla';
import { createCommands } from './commands';
import { createAccountStorage } from './storage/accountStorage';
import { createCache } from './storage/cache';
import { loadOlderMonths, loadRecentData } from './storage/loading';
import { createOutbox } from './storage/outbox';
import { OUTBOX_PREFIX } from './storage/storageKeys';
import { startSyncEngine } from './syncEngine';
import { createView, EMPTY_VIEW } from './view';

const INITIAL_STATE = {
  ...EMPTY_VIEW,
  isLoaded: false,
  isCacheLoaded: false,
  isHistoryComplete: false,
  isDownloadingHistory: false,
  isUnreachable: false,
  loadError: null,
  syncError: null,
};

/**
 * Opens the offline store of account `uid`. docs/sync.md describes its state and methods.
 * `countMonthTotals(recordsByCollection)` gives what screens need of a month before it has loaded.
 */
export function createRecordStore({ uid, db, storage, network, countMonthTotals }) {
  const { setState, ...store } = createStore(() => INITIAL_STATE);
  const accountStorage = createAccountStorage(storage, uid);
  const outbox = createOutbox({ accountStorage, onChange: handleOutboxChange });
  const cache = createCache({
    uid,
    accountStorage,
    countMonthTotals,
    onRecordChange: (change) => view.invalidateRecord(change),
  });
  const view = createView({ cache, outbox });
  let recentDataLoad = null;
  let syncEngine = null;
  let isClosed = false;
  let areUploadsPaused = false;

  function publishState(patch) {
    if (isClosed) return;
    const previous = store.getState();
    const next = { ...previous, ...view.refreshState(previous), ...patch };
    next.isHistoryComplete = next.isCacheLoaded && cache.hasWholeHistory();
    next.isDownloadingHistory = next.isLoaded && !cache.hasWholeHistory();
    if (Object.keys(next).some((field) => next[field] !== previous[field])) setState(next);
  }

  function handleOutboxChange(items) {
    items.forEach(view.invalidateRecord);
    publishState();
    syncEngine?.uploadPendingItems();
  }

  async function loadFirstFrame() {
    await loadRecentData({ cache, outbox });
    outbox.listItems().forEach(view.invalidateRecord);
    publishState({ isLoaded: true, isCacheLoaded: cache.listUnloadedMonths().length === 0 });
  }

  async function openStore() {
    try {
      if (!store.getState().isLoaded) recentDataLoad = loadFirstFrame();
      await recentDataLoad;
      await loadOlderMonths(cache);
      publishState({ isCacheLoaded: true });
      if (isClosed) return;
      syncEngine = startSyncEngine({
        db,
        uid,
        network,
        cache,
        outbox,
        canUpload: () => !areUploadsPaused,
        onChange: publishState,
      });
    } catch (loadError) {
      if (!isClosed) console.warn(`Failed to load the records of uid ${uid}.`, loadError);
      publishState({ loadError });
    }
  }

  function retrySync() {
    if (isClosed) return;
    if (store.getState().loadError) {
      publishState({ loadError: null });
      openStore();
    }
    syncEngine?.retrySync();
  }

  function setUploadsPaused(isPaused) {
    areUploadsPaused = isPaused;
    syncEngine?.uploadPendingItems();
  }

  function closeStore() {
    isClosed = true;
    syncEngine?.stopSync();
    accountStorage.close();
  }

  /** Removes the account's keys, except the unsynced items and `keptNames`. */
  function clearCache(keptNames = []) {
    closeStore();
    const isUnsynced = (name) => name.startsWith(OUTBOX_PREFIX) && !outbox.getItem(name)?.receipt;
    return accountStorage.removeMatching((name) => !isUnsynced(name) && !keptNames.includes(name));
  }

  function clearAll() {
    closeStore();
    return accountStorage.removeMatching(() => true);
  }

  openStore();
  const commands = createCommands({ db, uid, outbox, view, waitUntilLoaded: () => recentDataLoad });
  return {
    ...store,
    ...commands,
    retrySync,
    setUploadsPaused,
    close: closeStore,
    clearCache,
    clearAll,
  };
}
