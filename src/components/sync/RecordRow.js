import { useOpenRemedy } from '../../hooks/ui/useOpenRemedy';
import ListRow from '../ListRow';
import SyncBadge from './SyncBadge';

/** The ListRow of `record`. It marks an unsynced one, and a failed one opens its remedy. */
function RecordRow({ record: { id, syncState }, onPress, ...props }) {
  const openRemedy = useOpenRemedy();
  return (
    <ListRow
      badge={syncState !== 'synced' && <SyncBadge syncState={syncState} />}
      onPress={syncState === 'failed' ? () => openRemedy(id) : onPress}
      {...props}
    />
  );
}

export default RecordRow;
