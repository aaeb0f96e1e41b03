import { getElapsedMs } from '../../domain/timer';
import { useTimerValue } from '../../hooks/session/useTimerValue';
import { formatElapsed } from '../../utils/dateText';
import Text from '../Text';

/** Re-renders every second, without its parent. */
function ElapsedTime({ timer, ...textProps }) {
  return (
    <Text role="timer" {...textProps}>
      {useTimerValue(timer, (now) => formatElapsed(getElapsedMs(timer, now)))}
    </Text>
  );
}

export default ElapsedTime;
