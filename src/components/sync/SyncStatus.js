import { View } from 'react-native';
import { useFailedItem } from '../../state/useSyncState';
import { layout } from '../../theme/layout';
import Card from '../Card';
import FailedItemActions from './FailedItemActions';
import { SyncDetail } from './SyncBadge';

/** The sync state of the record that a screen shows, with the remedy if it failed. */
function SyncStatus({ record }) {
  const failedItem = useFailedItem(record.id);
  if (!failedItem) {
    return (
      <View style={layout.centeredStack}>
        <SyncDetail syncState={record.syncState} />
      </View>
    );
  }
  return (
    <Card isInvalid>
      <SyncDetail syncState="failed" />
      <FailedItemActions item={failedItem} />
    </Card>
  );
}

export default SyncStatus;
