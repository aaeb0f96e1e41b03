import { useStore } from 'zustand';
import { useAccountManager } from '../../state/AccountContext';

/** Returns { url, receivedAt } for the sign-in link that opened the app, or null. */
export function useSignInLink() {
  return useStore(useAccountManager().links, (state) => state.link);
}
