import { useElapsedMs } from '../../hooks/session/useElapsedMs';
import { formatElapsed } from '../../utils/dateText';
import Text from '../Text';

/** The only component that re-renders every second. */
function ElapsedTime({ timer, ...textProps }) {
  return (
    <Text role="timer" {...textProps}>
      {useElapsedMs(timer, formatElapsed)}
    </Text>
  );
}

export default ElapsedTime;
