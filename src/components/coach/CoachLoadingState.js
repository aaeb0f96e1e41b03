import { useConnectionStatus, useStreamProbes } from '../../hooks/coach/useConnection';
import EmptyState from '../feedback/EmptyState';
import LoadingState from '../feedback/LoadingState';
import ReconnectButton from './ReconnectButton';

/** The LoadingState of a coach's screen that has no figures yet. */
function CoachLoadingState({ error, onRetry }) {
  useStreamProbes();
  const status = useConnectionStatus();
  if (error || status !== 'unreachable') return <LoadingState error={error} onRetry={onRetry} />;

  return (
    <>
      <EmptyState
        icon="cloud-offline-outline"
        title="Can’t reach Matside"
        message="Your athletes’ figures aren’t kept on this phone. Try mobile data or another network."
      />
      <ReconnectButton />
    </>
  );
}

export default CoachLoadingState;
