import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/**
 * Returns `selector(now)`, read again at every `intervalMs` after `originMs` and on foreground.
 * `selector` must return a primitive that stays the same within an interval.
 */
export function useClockValue(selector, intervalMs, originMs = 0) {
  const subscribe = useCallback(
    (notifyChange) => {
      let timeoutId;
      function handleTick() {
        notifyChange();
        clearTimeout(timeoutId);
        timeoutId = setTimeout(
          handleTick,
          intervalMs - (Math.abs(Date.now() - originMs) % intervalMs),
        );
      }
      handleTick();
      const subscription = AppState.addEventListener('change', handleTick);
      return () => {
        clearTimeout(timeoutId);
        subscription.remove();
      };
    },
    [intervalMs, originMs],
  );

  return useSyncExternalStore(subscribe, () => selector(Date.now()));
}
