import { useStreamState } from '../../hooks/coach/useConnection';
import { useServices } from '../../state/ServicesContext';
import Button from '../Button';

function ReconnectButton({ variant }) {
  const { reconnectStream } = useServices().streamMonitor;
  const isReconnecting = useStreamState((state) => state.isReconnecting);
  return (
    <Button variant={variant} label="Retry" isBusy={isReconnecting} onPress={reconnectStream} />
  );
}

export default ReconnectButton;
