import { useConnectionStatus } from '../../hooks/coach/useConnection';
import LoadingState from '../feedback/LoadingState';
import Text from '../Text';

/** Stands in for the data of `query` below a ConnectionNotice, which names a lost connection. */
function TabLoadingState({ query }) {
  const isConnected = useConnectionStatus() === 'connected';
  if (isConnected) return <LoadingState error={query.error} onRetry={query.retry} />;
  return (
    <Text tone="subtle" isCentered>
      This loads as soon as the connection is back.
    </Text>
  );
}

export default TabLoadingState;
