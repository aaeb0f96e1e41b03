import { createStore } from 'zustand/vanilla';
import { SESSION } from '../../../functions/domain/records/session';
import { createCommands } from './commands';
import { createImportCommands } from './importCommands';
import { createAccountStorage } from './storage/accountStorage';
import { createCache } from './storage/cache';
import { createImportChanges } from './storage/importChanges';
import { createImportOutbox } from './storage/importOutbox';
import { loadOlderMonths, loadRecentData } from './storage/loading';
import { createOutbox } from './storage/outbox';
import { IMPORT_PREFIX, OUTBOX_PREFIX } from './storage/storageKeys';
import { startSyncEngine } from './syncEngine';
import { createView, EMPTY_VIEW } from './view';

const INITIAL_STATE = {
  ...EMPTY_VIEW,
  isLoaded: false,
  isCacheLoaded: false,
  isHistoryComplete: false,
  isDownloadingHistory: false,
  isUnreachable: false,
  isCaughtUp: false,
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
    onRecordChange: handleCacheChange,
  });
  const importChanges = createImportChanges({
    replica: cache.replica,
    onSessionChange: (id) => view.invalidateRecord({ collection: SESSION.collection, id }),
  });
  const importOutbox = createImportOutbox({
    accountStorage,
    importChanges,
    onChange: handleImportChange,
  });
  const localData = { cache, outbox, importOutbox, importChanges };
  const view = createView(localData);
  let recentDataLoad = null;
  let cacheLoad = null;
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

  function publishAndUpload() {
    publishState();
    syncEngine?.uploadPendingItems();
  }

  function handleOutboxChange(items) {
    items.forEach(view.invalidateRecord);
    publishAndUpload();
  }

  function handleImportChange() {
    publishAndUpload();
    // An undo makes rows obsolete, also while no response of the server leads to a flush.
    syncEngine?.flushToDisk();
  }

  function handleCacheChange(change) {
    view.invalidateRecord(change);
    importChanges.handleReplicaChange(change);
  }

  async function loadFirstFrame() {
    await loadRecentData({ accountStorage, ...localData });
    outbox.listItems().forEach(view.invalidateRecord);
    publishState({ isLoaded: true, isCacheLoaded: cache.listUnloadedMonths().length === 0 });
  }

  async function loadCache() {
    if (!store.getState().isLoaded) recentDataLoad = loadFirstFrame();
    await recentDataLoad;
    await loadOlderMonths(cache);
    publishState({ isCacheLoaded: true });
  }

  async function openStore() {
    try {
      cacheLoad = loadCache();
      await cacheLoad;
      if (isClosed) return;
      syncEngine = startSyncEngine({
        db,
        uid,
        network,
        localData,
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
    const isUnsynced = (name) =>
      name.startsWith(IMPORT_PREFIX) ||
      (name.startsWith(OUTBOX_PREFIX) && !outbox.getItem(name)?.receipt);
    return accountStorage.removeMatching((name) => !isUnsynced(name) && !keptNames.includes(name));
  }

  function clearAll() {
    closeStore();
    return accountStorage.removeMatching(() => true);
  }

  openStore();
  const commands = createCommands({
    db,
    uid,
    ...localData,
    view,
    waitUntilLoaded: () => recentDataLoad,
  });
  const importCommands = createImportCommands({
    uid,
    ...localData,
    createId: commands.createId,
    getState: store.getState,
    waitUntilLoaded: () => cacheLoad,
  });
  return {
    ...store,
    ...commands,
    ...importCommands,
    retrySync,
    setUploadsPaused,
    close: closeStore,
    clearCache,
    clearAll,
  };
}
