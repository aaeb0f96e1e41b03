import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';
import { useOpenRemedy } from '../../hooks/ui/useOpenRemedy';
import { useAccount } from '../../state/AccountContext';
import { useIsOnline } from '../../state/ServicesContext';
import { useIsDownloadingHistory, useRecordState } from '../../state/useRecords';
import { selectFailedItems, useIsUnreachable, useSyncError } from '../../state/useSyncState';
import { describeFailedItems, describeUnreadableItems } from '../../utils/failureText';
import Icon from '../Icon';
import ImportNotice from '../import/ImportNotice';
import ListRow from '../ListRow';
import StatusLabel from '../StatusLabel';

/**
 * The first that applies of: failed or unreadable items, no connection, an error, the first
 * download, an import's upload.
 */
function SyncNotice() {
  const navigation = useNavigation();
  const { records } = useAccount();
  const isOnline = useIsOnline();
  const isDownloadingHistory = useIsDownloadingHistory();
  const failedItems = useRecordState(useShallow(selectFailedItems));
  const unreadableItemCount = useRecordState((state) => state.unreadableItemCount);
  const isUnreachable = useIsUnreachable();
  const openRemedy = useOpenRemedy();
  const syncError = useSyncError();
  const alertIcon = <Icon name="alert-circle" tone="bad" />;

  if (failedItems.length > 0) {
    return (
      <ListRow
        isInvalid
        leading={alertIcon}
        title={describeFailedItems(failedItems)}
        subtitle="Kept on this phone. Tap to sort it out."
        onPress={() => openRemedy(failedItems.length === 1 ? failedItems[0].id : null)}
      />
    );
  }
  if (unreadableItemCount > 0) {
    return (
      <ListRow
        isInvalid
        leading={alertIcon}
        title={describeUnreadableItems(unreadableItemCount)}
        subtitle="The rest of your log is fine."
        onPress={() => navigation.navigate('Outbox')}
      />
    );
  }
  if (!isOnline) {
    const message = isDownloadingHistory
      ? 'Offline. Part of your history isn’t on this phone yet.'
      : 'Offline. What you log is safe on this phone.';
    return <StatusLabel icon="cloud-offline-outline">{message}</StatusLabel>;
  }
  if (syncError?.code === 'storage') {
    return (
      <ListRow
        isInvalid
        leading={alertIcon}
        title="This phone’s storage is full"
        subtitle="Free some space to keep logging."
      />
    );
  }
  if (syncError) {
    return (
      <ListRow
        isInvalid
        leading={alertIcon}
        title="Your log may be out of date"
        subtitle="Tap to try syncing again."
        onPress={records.retrySync}
      />
    );
  }
  if (isUnreachable) {
    return (
      <StatusLabel icon="cloud-offline-outline">
        Can’t reach Matside. What you log is safe on this phone.
      </StatusLabel>
    );
  }
  if (isDownloadingHistory) {
    return (
      <StatusLabel icon="cloud-download-outline">
        Fetching your history. You can log already.
      </StatusLabel>
    );
  }
  return <ImportNotice />;
}

export default SyncNotice;
