import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../state/AccountContext';
import { useIsOnline } from '../../state/ServicesContext';
import {
  selectFailedItems,
  useIsDownloadingHistory,
  useRecordState,
  useSyncError,
} from '../../state/useRecords';
import { describeFailedItems } from '../../utils/recordText';
import Icon from '../Icon';
import ListRow from '../ListRow';
import StatusLabel from '../StatusLabel';

/** The first that applies of: failed items, offline, a sync error and the first download. */
function SyncNotice({ offlineMessage = 'Offline. What you log is safe on this phone.' }) {
  const navigation = useNavigation();
  const { records } = useAccount();
  const isOnline = useIsOnline();
  const isDownloadingHistory = useIsDownloadingHistory();
  const failedItems = useRecordState(useShallow(selectFailedItems));
  const syncError = useSyncError();
  const alertIcon = <Icon name="alert-circle" tone="bad" />;

  if (failedItems.length > 0) {
    return (
      <ListRow
        isInvalid
        leading={alertIcon}
        title={describeFailedItems(failedItems)}
        subtitle="Kept on this phone. Tap to sort it out."
        onPress={() => navigation.navigate('Outbox')}
      />
    );
  }
  if (!isOnline) {
    const message = isDownloadingHistory
      ? 'Offline. Part of your history isn’t on this phone yet.'
      : offlineMessage;
    return <StatusLabel icon="cloud-offline-outline">{message}</StatusLabel>;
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
  if (isDownloadingHistory) {
    return (
      <StatusLabel icon="cloud-download-outline">
        Fetching your history. You can log already.
      </StatusLabel>
    );
  }
  return null;
}

export default SyncNotice;
