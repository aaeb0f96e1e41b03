import { createStore } from 'zustand/vanilla';
import { createAccountStorage } from './storage/accountStorage';
import { createCache } from './storage/cache';
import { createCommands } from './commands';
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
  loadError: null,
  syncError: null,
};

/** Opens the offline store of account `uid`. docs/sync.md describes its state and methods. */
export function createRecordStore({ uid, db, storage, network }) {
  const { setState, ...store } = createStore(() => INITIAL_STATE);
  const accountStorage = createAccountStorage(storage, uid);
  const outbox = createOutbox({ accountStorage, onChange: handleOutboxChange });
  const cache = createCache({
    uid,
    accountStorage,
    onRecordChange: (change) => view.invalidateRecord(change),
  });
  const view = createView({ cache, outbox });
  let recentDataLoad = null;
  let syncEngine = null;
  let isClosed = false;

  function publishState(patch) {
    if (isClosed) return;
    const previous = store.getState();
    const next = { ...previous, ...view.refreshState(previous), ...patch };
    next.isHistoryComplete = next.isCacheLoaded && cache.getIndex().isDownloaded;
    next.isDownloadingHistory = next.isLoaded && !cache.getIndex().isDownloaded;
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

  function startSync() {
    const onErrorChange = (syncError) => publishState({ syncError });
    const callbacks = { onCacheChange: publishState, onErrorChange };
    syncEngine = startSyncEngine({ db, uid, network, cache, outbox, ...callbacks });
  }

  async function openStore() {
    try {
      if (!store.getState().isLoaded) recentDataLoad = loadFirstFrame();
      await recentDataLoad;
      await loadOlderMonths(cache);
      publishState({ isCacheLoaded: true });
      if (!isClosed) startSync();
    } catch (loadError) {
      publishState({ loadError });
    }
  }

  function retrySync() {
    if (isClosed) return;
    const { loadError } = store.getState();
    publishState({ loadError: null, syncError: null });
    if (loadError) openStore();
    else syncEngine?.restartSync();
  }

  function closeStore() {
    isClosed = true;
    syncEngine?.stopSync();
    accountStorage.close();
  }

  /** Removes the account's keys, except the outbox and `keptNames`. */
  function clearCache(keptNames = []) {
    closeStore();
    return accountStorage.removeMatching(
      (name) => !name.startsWith(OUTBOX_PREFIX) && !keptNames.includes(name),
    );
  }

  function clearAll() {
    closeStore();
    return accountStorage.removeMatching(() => true);
  }

  openStore();
  const waitUntilLoaded = () => recentDataLoad;
  const commands = createCommands({ db, uid, cache, outbox, view, waitUntilLoaded });
  return { ...store, ...commands, retrySync, close: closeStore, clearCache, clearAll };
}
