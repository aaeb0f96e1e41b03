import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AccountManagerContext = createContext(null);
export const AccountContext = createContext(null);

export function useAccountManager() {
  return useContext(AccountManagerContext);
}

/** Returns { uid, email, records, live, preferences }. The last three are stores. */
export function useAccount() {
  return useContext(AccountContext);
}

/** Returns [value, setValue] for one key of the account's preferences on this phone. */
export function usePreference(key) {
  const { preferences } = useAccount();
  const value = useStore(preferences, (state) => state.value[key]);
  return [value, (nextValue) => preferences.updateValue({ [key]: nextValue })];
}
