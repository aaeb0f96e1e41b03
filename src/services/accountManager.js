import { createStore } from 'zustand/vanilla';
import { DEFAULT_THEME } from '../../functions/domain/constants';
import { createDeviceStore, createLiveSessionStore, createPreferenceStore } from './localStores';
import { listRetainedAccounts, removeAccountKeys } from './retainedAccounts';
import { LIVE_SESSION_NAME } from './sync/storage/storageKeys';

/**
 * Opens and wipes an account's stores as the signed-in user changes. In the state, `account` is
 * undefined until the device store has loaded, and null while signed out.
 */
export function createAccountManager({ api, auth, storage, openRecordStore }) {
  const device = createDeviceStore(storage);
  const store = createStore(() => ({ account: undefined, isDeleting: false }));
  let isSignOutRequested = false;

  function openAccount(identity) {
    const records = openRecordStore(identity.uid);
    const live = createLiveSessionStore(storage, identity.uid);
    const preferences = createPreferenceStore(storage, identity.uid);
    live.loadValue();
    preferences.loadValue();
    // The device store keeps a copy of the theme for the first frame of the next launch.
    records.subscribe(({ user }) => {
      if (user && user.theme !== device.getValue().theme) device.updateValue({ theme: user.theme });
    });
    return { ...identity, records, live, preferences };
  }

  /** Keeps the identity of a signed-out account only for as long as its entries. */
  async function refreshRetainedAccounts(newIdentities = []) {
    const identities = [...newIdentities, ...device.getValue().retainedAccounts];
    const retainedAccounts = (await listRetainedAccounts(storage)).map((account) => ({
      ...identities.find(({ uid }) => uid === account.uid),
      ...account,
    }));
    await device.updateValue({ retainedAccounts });
  }

  async function switchAccount(identity) {
    const { account } = store.getState();
    // Release 1.0.0 left entries without listing their account.
    if (!account && !identity) await refreshRetainedAccounts();
    if (account?.uid === identity?.uid) return;

    if (account) {
      store.setState({ account: null, isDeleting: false });
      // Firebase Auth can end a revoked sign-in before the first read has finished.
      await account.live.loadValue();
      // Like an outbox item, a running session stays until this account signs in again.
      await account.records.clearCache(account.live.getValue().session ? [LIVE_SESSION_NAME] : []);
      const { uid, email } = account;
      await refreshRetainedAccounts([{ uid, email, wasRevoked: !isSignOutRequested }]);
      isSignOutRequested = false;
      // The identity is removed last, so the next launch repeats an interrupted wipe.
      await device.updateValue({ identity: null, theme: DEFAULT_THEME, signUpDetails: null });
    }
    if (identity) {
      const retainedAccounts = device
        .getValue()
        .retainedAccounts.filter(({ uid }) => uid !== identity.uid);
      await device.updateValue({ identity, linkEmail: null, retainedAccounts });
      store.setState({ account: openAccount(identity) });
    }
  }

  /** Opens the cached account without waiting for Firebase Auth. Returns the stop function. */
  function startWatching() {
    let transitionQueue = device.loadValue().then(() => {
      const { identity } = device.getValue();
      store.setState({ account: identity && openAccount(identity) });
    });
    const unsubscribe = auth.subscribeToAccount((identity) => {
      transitionQueue = transitionQueue
        .then(() => switchAccount(identity))
        .catch((storageError) => device.setState({ storageError }));
    });
    return () => {
      unsubscribe();
      store.getState().account?.records.close();
    };
  }

  function signOut() {
    isSignOutRequested = true;
    return auth.signOut();
  }

  /** Removes all of `account` from this phone, and signs out. */
  async function eraseAccount(account) {
    await account.records.clearAll();
    await signOut();
  }

  async function eraseRetainedAccount(uid) {
    await removeAccountKeys(storage, uid);
    await refreshRetainedAccounts();
  }

  async function deleteAccount() {
    const { account } = store.getState();
    store.setState({ isDeleting: true });
    try {
      await api.deleteAccount();
      await eraseAccount(account);
    } catch (error) {
      store.setState({ isDeleting: false });
      throw error;
    }
  }

  return {
    ...store,
    device,
    startWatching,
    signOut,
    eraseAccount,
    eraseRetainedAccount,
    deleteAccount,
  };
}
