import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import Button from '../Button';
import SyncBadge from './SyncBadge';

/** The sync state of the record that a screen shows. */
function SyncStatus({ record }) {
  const navigation = useNavigation();
  return (
    <View style={layout.centeredStack}>
      <SyncBadge syncState={record.syncState} hasDetail />
      {record.syncState === 'failed' && (
        <Button
          variant="compact"
          label="Retry or discard"
          onPress={() => navigation.navigate('Outbox')}
        />
      )}
    </View>
  );
}

export default SyncStatus;
