import { useIsUnreachable } from '../../state/useSyncState';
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

const UNREACHABLE_DETAIL = 'Can’t reach Matside. It’s safe on this phone.';

/** The sync state as a sentence. */
export function SyncDetail({ syncState }) {
  const { icon, tone, label, detail } = SYNC_STATES[syncState];
  const isStalled = useIsUnreachable() && syncState === 'pending';
  return (
    <StatusLabel icon={icon} tone={tone}>
      {`${label}. ${isStalled ? UNREACHABLE_DETAIL : detail}`}
    </StatusLabel>
  );
}

/** Renders nothing without a `syncState`, as for the records that a coach reads. */
function SyncBadge({ syncState }) {
  if (!syncState) return null;
  const { icon, tone, label } = SYNC_STATES[syncState];
  return (
    <StatusLabel icon={icon} tone={tone}>
      {label}
    </StatusLabel>
  );
}

export default SyncBadge;
