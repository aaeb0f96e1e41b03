import { createStore } from 'zustand/vanilla';
import { DEFAULT_THEME } from '../../functions/domain/constants';
import { needsSignInReview } from '../domain/signInReview';
import { createLinkStore } from './linkStore';
import { createDeviceStore, createLiveSessionStore, createPreferenceStore } from './localStores';
import { listRetainedAccounts, removeAccountKeys } from './retainedAccounts';
import { LIVE_SESSION_NAME } from './sync/storage/storageKeys';

const NO_DELETION = { isDeleting: false, deletionError: null };

/**
 * Opens and wipes an account's stores as the signed-in user changes. In the state, `account` is
 * undefined until the device store has loaded, and null while signed out.
 */
export function createAccountManager({ api, auth, storage, openRecordStore }) {
  const device = createDeviceStore(storage);
  const links = createLinkStore();
  const store = createStore(() => ({ account: undefined, ...NO_DELETION }));
  let transitionQueue;
  let isSignOutRequested = false;

  async function finishReview() {
    await device.updateValue({ unreviewedSignIn: null });
    store.getState().account?.records.setUploadsPaused(false);
  }

  /** Uploads nothing until the user has reviewed the sign-in, or the account shows no need to. */
  function beginReview(records, signIn) {
    records.setUploadsPaused(true);
    const unsubscribe = records.subscribe(({ user, profile }) => {
      if (user === undefined || profile === undefined) return;
      unsubscribe();
      if (!needsSignInReview(signIn, { user, profile })) finishReview();
    });
  }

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
    const { unreviewedSignIn } = device.getValue();
    if (unreviewedSignIn) beginReview(records, unreviewedSignIn);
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

  /** Follows a change of the open account's address. Ignores the `identity` of another account. */
  async function updateIdentity(identity) {
    const { account } = store.getState();
    if (account?.uid !== identity.uid || account.email === identity.email) return;
    store.setState({ account: { ...account, ...identity } });
    await device.updateValue({ identity });
  }

  async function switchAccount(identity) {
    if (identity) await updateIdentity(identity);
    const { account } = store.getState();
    // Release 1.0.0 left entries without listing their account.
    if (!account && !identity) await refreshRetainedAccounts();
    if (account?.uid === identity?.uid) return;

    if (account) {
      store.setState({ account: null, ...NO_DELETION });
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
      const signIn = device.getValue().unreviewedSignIn;
      // Whoever signs in to an unverified address has the password that it was registered with.
      const unreviewedSignIn =
        identity.isEmailVerified && signIn?.email === identity.email ? signIn : null;
      await device.updateValue({ identity, linkEmail: null, retainedAccounts, unreviewedSignIn });
      links.clearLink();
      store.setState({ account: openAccount(identity) });
    }
  }

  /** Opens the cached account without waiting for Firebase Auth. Returns the stop function. */
  function startWatching() {
    const stopWatchingLinks = links.startWatching();
    transitionQueue = device.loadValue().then(() => {
      const { identity } = device.getValue();
      store.setState({ account: identity && openAccount(identity) });
    });
    const unsubscribe = auth.subscribeToAccount((identity) => {
      transitionQueue = transitionQueue
        .then(() => switchAccount(identity))
        .catch((storageError) => device.setState({ storageError }));
    });
    return () => {
      stopWatchingLinks();
      unsubscribe();
      store.getState().account?.records.close();
    };
  }

  // A sign-in is stored before it is sent, so that no kill can skip its review.
  async function signInWithPassword({ email, password }) {
    await device.updateValue({ unreviewedSignIn: { email, isLink: false } });
    await auth.signIn({ email, password });
  }

  async function signInWithLink({ email, url }) {
    await device.updateValue({ unreviewedSignIn: { email, isLink: true } });
    const { isNewUser } = await auth.signInWithLink({ email, url });
    await transitionQueue;
    if (isNewUser) await finishReview();
  }

  /** Resolves once the account's stores are closed and wiped. */
  async function signOut() {
    isSignOutRequested = true;
    await auth.signOut();
    await transitionQueue;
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

  /** Never rejects: a failure stays in the state as `deletionError` until closeDeletion. */
  async function deleteAccount() {
    const { account } = store.getState();
    store.setState({ isDeleting: true, deletionError: null });
    try {
      await api.deleteAccount();
      await eraseAccount(account);
    } catch (deletionError) {
      store.setState({ deletionError });
    }
  }

  /** Does nothing if the user has closed the deletion meanwhile, or it is already running. */
  async function retryDeletion() {
    if (store.getState().deletionError) await deleteAccount();
  }

  return {
    ...store,
    device,
    links,
    startWatching,
    signInWithPassword,
    signInWithLink,
    finishReview,
    updateIdentity,
    signOut,
    eraseAccount,
    eraseRetainedAccount,
    deleteAccount,
    retryDeletion,
    closeDeletion: () => store.setState(NO_DELETION),
  };
}
