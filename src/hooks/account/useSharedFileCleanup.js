import { useEffect } from 'react';
import { useServices } from '../../state/ServicesContext';

/** Removes exported files whenever no `account` is open: at launch, sign-out and deletion. */
export function useSharedFileCleanup(account) {
  const { sharing } = useServices();
  const hasAccount = Boolean(account);

  useEffect(() => {
    if (!hasAccount) sharing.removeSharedFiles();
  }, [hasAccount, sharing]);
}
