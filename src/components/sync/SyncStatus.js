import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { SyncDetail } from './SyncBadge';

/** The sync state of the record that a screen shows. SyncFailureCard shows a failure. */
function SyncStatus({ record: { syncState } }) {
  if (syncState === 'failed') return null;
  return (
    <View style={layout.centeredStack}>
      <SyncDetail syncState={syncState} />
    </View>
  );
}

export default SyncStatus;
