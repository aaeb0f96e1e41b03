import { useAccount } from '../../state/AccountContext';
import { useIsDownloadingHistory } from '../../state/useRecords';
import { useSyncError } from '../../state/useSyncState';
import LoadingState from '../feedback/LoadingState';
import Skeleton from '../feedback/Skeleton';

/** Stands in for content while the history is read from disk or downloaded. */
function HistoryLoadingState() {
  const { records } = useAccount();
  const syncError = useSyncError();
  return useIsDownloadingHistory() ? (
    <LoadingState error={syncError} onRetry={records.retrySync} />
  ) : (
    <Skeleton />
  );
}

export default HistoryLoadingState;
