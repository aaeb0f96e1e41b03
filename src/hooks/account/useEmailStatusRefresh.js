import { useEffect } from 'react';
import { AppState } from 'react-native';
import { hasVerifiedEmail } from '../../domain/signInReview';
import { useAccount, useAccountManager } from '../../state/AccountContext';
import { useIsOnline, useServices } from '../../state/ServicesContext';

/** Copies the address and its status from Firebase Auth to the user document, until it is verified. */
export function useEmailStatusRefresh() {
  const { api, auth } = useServices();
  const { email, records } = useAccount();
  const { updateIdentity } = useAccountManager();
  const isOnline = useIsOnline();

  useEffect(() => {
    async function refreshEmailStatus() {
      const { user } = records.getState();
      if (!isOnline || !user || user.isDeleting || hasVerifiedEmail(user, email)) return;
      try {
        const identity = await auth.reloadIdentity();
        if (identity.isEmailVerified || user.isEmailVerified === undefined) {
          await api.updateEmailStatus();
        }
        await updateIdentity(identity);
      } catch (error) {
        console.warn('Failed to refresh the email status.', error);
      }
    }

    refreshEmailStatus();
    // The address is verified in a browser, so the change shows on the return to the app.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshEmailStatus();
    });
    return () => subscription.remove();
  }, [api, auth, email, records, isOnline, updateIdentity]);
}
