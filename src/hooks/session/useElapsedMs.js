import { getElapsedMs } from '../../domain/timer';
import { useClockValue } from '../../state/useClockValue';

const MS_PER_SECOND = 1000;

/** Returns `selector(elapsedMs)`, a primitive, and re-renders only when that changes. */
export function useElapsedMs(timer, selector) {
  const originMs = timer.start.startedAt + timer.pausedMs;
  return useClockValue((now) => selector(getElapsedMs(timer, now)), MS_PER_SECOND, originMs);
}
