import { useStore } from 'zustand';
import { useSharedFileCleanup } from '../hooks/account/useSharedFileCleanup';
import { useSignInLink } from '../hooks/account/useSignInLink';
import { useReminderSchedule } from '../hooks/reminders/useReminderSchedule';
import DeletingAccountScreen from '../screens/account/DeletingAccountScreen';
import { AccountContext, useAccountManager } from '../state/AccountContext';
import AccountGate from './AccountGate';
import SignedOutStack from './SignedOutStack';

function RootNavigator() {
  const { account, isDeleting } = useStore(useAccountManager());
  const signInLink = useSignInLink();
  useReminderSchedule(account);
  useSharedFileCleanup(account);

  if (account === undefined) return null;
  if (account === null)
    return <SignedOutStack key={signInLink?.receivedAt} signInUrl={signInLink?.url} />;
  return (
    <AccountContext key={account.uid} value={account}>
      {isDeleting ? <DeletingAccountScreen /> : <AccountGate />}
    </AccountContext>
  );
}

export default RootNavigator;
