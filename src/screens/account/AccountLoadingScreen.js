import { SignOutButton } from '../../components/account/AccountActions';
import LoadingState from '../../components/feedback/LoadingState';
import Screen from '../../components/screen/Screen';
import TabHeader from '../../components/screen/TabHeader';
import { useAccount } from '../../state/AccountContext';
import { useSyncError } from '../../state/useSyncState';

/** Shown on a phone that has no copy of the account yet, until the server answers. */
function AccountLoadingScreen() {
  const { records } = useAccount();
  const error = useSyncError();
  return (
    <Screen header={<TabHeader title="Matside" />} footer={<SignOutButton variant="quiet" />}>
      <LoadingState error={error} onRetry={records.retrySync} />
    </Screen>
  );
}

export default AccountLoadingScreen;
