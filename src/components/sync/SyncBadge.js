import { View } from 'react-native';
import Icon from '../Icon';
import StatusLabel from '../StatusLabel';

const SYNC_STATES = {
  pending: {
    icon: 'cloud-offline-outline',
    tone: 'subtle',
    label: 'Pending',
    detail: 'It’s safe on this phone and syncs when online.',
  },
  failed: {
    icon: 'alert-circle',
    tone: 'bad',
    label: 'Failed to sync',
    detail: 'It’s kept on this phone.',
  },
  synced: {
    icon: 'cloud-done-outline',
    tone: 'subtle',
    label: 'Synced',
    detail: 'It’s saved to your account.',
  },
};

/** Renders nothing without a `syncState`, as for the records that a coach reads. */
function SyncBadge({ syncState, hasDetail }) {
  if (!syncState) return null;
  const { icon, tone, label, detail } = SYNC_STATES[syncState];
  // Nearly every row of a list is synced, so that state is only an icon.
  if (syncState === 'synced' && !hasDetail) {
    return (
      <View collapsable={false} role="img" aria-label={label}>
        <Icon name={icon} size={15} tone={tone} />
      </View>
    );
  }
  return (
    <StatusLabel icon={icon} tone={tone}>
      {hasDetail ? `${label}. ${detail}` : label}
    </StatusLabel>
  );
}

export default SyncBadge;
