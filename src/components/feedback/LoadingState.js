import { useIsOnline } from '../../state/ServicesContext';
import { useIsUnreachable } from '../../state/useSyncState';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** Stands in for content that has to come from the server: offline, failed or still loading. */
function LoadingState({ error, onRetry }) {
  const isOnline = useIsOnline();
  const isUnreachable = useIsUnreachable();
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This didn’t load"
        message="Nothing is lost. Try again in a moment."
        actionLabel="Try again"
        onAction={onRetry}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You’re offline"
        message="This loads as soon as you have a connection."
      />
    );
  }
  if (isUnreachable) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Can’t reach Matside"
        message="This loads as soon as it answers."
      />
    );
  }
  return <Skeleton />;
}

export default LoadingState;
