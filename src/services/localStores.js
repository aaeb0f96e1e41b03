// Small values that live on this phone only. Each is one AsyncStorage row: { version, value }.
import { createStore } from 'zustand/vanilla';
import { DEFAULT_THEME } from '../../functions/domain/constants';
import { getAccountKey, LIVE_SESSION_NAME } from './sync/storage/storageKeys';

const FORMAT_VERSION = 1;

/** The state is { value, isLoaded, storageError }. Its methods never reject. */
function createLocalStore(storage, key, defaultValue) {
  const store = createStore(() => ({ value: defaultValue, isLoaded: false, storageError: null }));

  async function loadValue() {
    try {
      const row = JSON.parse(await storage.getItem(key));
      store.setState({ value: { ...defaultValue, ...row?.value }, isLoaded: true });
    } catch (storageError) {
      console.warn(`Failed to read ${key}.`, storageError);
      store.setState({ storageError, isLoaded: true });
    }
  }

  async function updateValue(patch) {
    const value = { ...store.getState().value, ...patch };
    store.setState({ value });
    try {
      await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
    } catch (storageError) {
      store.setState({ storageError });
    }
  }

  return { ...store, loadValue, updateValue, getValue: () => store.getState().value };
}

export function createDeviceStore(storage) {
  return createLocalStore(storage, 'device', {
    // { uid, email, isEmailVerified } of the signed-in account, as of its sign-in.
    identity: null,
    theme: DEFAULT_THEME,
    // { email, displayName } from the sign-up form, until role setup sends the name.
    signUpDetails: null,
    // The address that the last sign-in link was sent to.
    linkEmail: null,
    // { email, isLink } of a sign-in, until it has been reviewed or needs no review.
    unreviewedSignIn: null,
    // A { uid, email, wasRevoked, entryCount } for each signed-out account with unsynced entries.
    retainedAccounts: [],
  });
}

export function createLiveSessionStore(storage, uid) {
  return createLocalStore(storage, getAccountKey(uid, LIVE_SESSION_NAME), {
    // { id, timer, values }: the future record id, a domain timer and the form values.
    session: null,
    // The saved session that `session` replaces, until that record has been deleted.
    reopenedRecordId: null,
  });
}

export function createPreferenceStore(storage, uid) {
  return createLocalStore(storage, getAccountKey(uid, 'preferences'), {
    homeMode: 'training',
    selectedTeamId: null,
    squadSort: { column: 'attention', isReversed: false },
    dismissedSlotKeys: [],
    answeredPromptKeys: [],
    formDrafts: [],
    // The rank that this phone saw last, and the promotion to it: see domain/promotions.js.
    lastRank: null,
    promotion: null,
    enabledReminderTypes: [],
    checkInReminderMinute: 8 * 60,
    isReminderOfferAnswered: false,
  });
}
