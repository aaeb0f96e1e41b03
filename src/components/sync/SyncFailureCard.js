import { useFailedItem } from '../../state/useSyncState';
import Card from '../Card';
import FailedItemActions from './FailedItemActions';
import { SyncDetail } from './SyncBadge';

/** The remedy for a `record` that failed to sync. It goes first on a screen, clear of the toast. */
function SyncFailureCard({ record }) {
  const failedItem = useFailedItem(record.id);
  if (!failedItem) return null;
  return (
    <Card isInvalid>
      <SyncDetail syncState="failed" />
      <FailedItemActions item={failedItem} />
    </Card>
  );
}

export default SyncFailureCard;
