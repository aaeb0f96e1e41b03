import { getOriginInstant } from '../../domain/timer';
import { useClockValue } from '../../state/useClockValue';

const MS_PER_SECOND = 1000;

/** Reads `selector(now)`, a primitive, at each second of `timer`, and re-renders when it changes. */
export function useTimerValue(timer, selector) {
  return useClockValue(selector, MS_PER_SECOND, getOriginInstant(timer));
}
