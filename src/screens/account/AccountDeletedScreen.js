import Button from '../../components/Button';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/screen/Screen';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { useAccount, useAccountManager } from '../../state/AccountContext';
import { useRecordState } from '../../state/useRecords';
import { selectUnsyncedCount } from '../../state/useSyncState';
import { formatEntryCount } from '../../utils/commonText';

function AccountDeletedScreen() {
  const account = useAccount();
  const accountManager = useAccountManager();
  const unsyncedCount = useRecordState(selectUnsyncedCount);
  const [eraseAccount, isErasing] = useAsyncAction(() => accountManager.eraseAccount(account));
  const unsyncedText =
    unsyncedCount > 0 ? `, with ${formatEntryCount(unsyncedCount)} that never synced` : '';

  return (
    <Screen
      footer={<Button label="Erase from this phone" isBusy={isErasing} onPress={eraseAccount} />}
    >
      <EmptyState
        icon="trash-outline"
        title="This account was deleted"
        message={`${account.email} is gone from Matside. This phone still has a copy of its log${unsyncedText}.`}
      />
    </Screen>
  );
}

export default AccountDeletedScreen;
