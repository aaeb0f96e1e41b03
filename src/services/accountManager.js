import { createStore } from 'zustand/vanilla';
import { DEFAULT_THEME } from '../../functions/domain/constants';
import { createAccountDeletion, NO_DELETION } from './accountDeletion';
import { createLinkStore } from './linkStore';
import { createDeviceStore, createLiveSessionStore, createPreferenceStore } from './localStores';
import { createRetainedAccounts } from './retainedAccounts';
import { createSignInReview } from './signInReview';

/**
 * Opens and wipes an account's stores as the signed-in user changes. In the state, `account` is
 * undefined until the device store has loaded, and null while signed out.
 */
export function createAccountManager({ api, auth, storage, openRecordStore }) {
  const device = createDeviceStore(storage);
  const links = createLinkStore();
  const store = createStore(() => ({ account: undefined, ...NO_DELETION }));
  const review = createSignInReview({ device, getAccount: () => store.getState().account });
  const { refreshRetainedAccounts, retainEntries, eraseRetainedAccount } = createRetainedAccounts({
    device,
    storage,
  });
  let transitionQueue;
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
    review.beginReview(records);
    return { ...identity, records, live, preferences };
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
      await retainEntries(account, { wasRevoked: !isSignOutRequested });
      isSignOutRequested = false;
      // The identity is removed last, so the next launch repeats an interrupted wipe.
      await device.updateValue({ identity: null, theme: DEFAULT_THEME, signUpDetails: null });
    }
    if (identity) {
      const retainedAccounts = device
        .getValue()
        .retainedAccounts.filter(({ uid }) => uid !== identity.uid);
      const unreviewedSignIn = review.findUnreviewedSignIn(identity);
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

  async function signInWithPassword({ email, password }) {
    await review.recordSignIn({ email, isLink: false });
    await auth.signIn({ email, password });
  }

  async function signInWithLink({ email, url }) {
    await review.recordSignIn({ email, isLink: true });
    const { isNewUser } = await auth.signInWithLink({ email, url });
    await transitionQueue;
    if (isNewUser) await review.finishReview();
  }

  /** Resolves once the account's stores are closed and wiped. */
  async function signOut() {
    isSignOutRequested = true;
    await auth.signOut();
    await transitionQueue;
  }

  return {
    ...store,
    device,
    links,
    startWatching,
    signInWithPassword,
    signInWithLink,
    finishReview: review.finishReview,
    updateIdentity,
    signOut,
    eraseRetainedAccount,
    ...createAccountDeletion({ api, store, signOut }),
  };
}
