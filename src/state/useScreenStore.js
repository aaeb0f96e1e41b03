import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

// Longer than a screen transition.
const BACKGROUND_DELAY_MS = 400;

/**
 * Like zustand's useStore, but a screen that is not focused re-renders after a delay, or when it
 * regains focus. Screens below the visible one then add nothing to the time that a tap takes.
 */
export function useScreenStore(store, selector) {
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (notifyChange) => {
      let timeoutId = null;
      function flushChange() {
        clearTimeout(timeoutId);
        timeoutId = null;
        notifyChange();
      }
      const unsubscribeFromFocus = navigation?.addListener('focus', flushChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) flushChange();
        else timeoutId ??= setTimeout(flushChange, BACKGROUND_DELAY_MS);
      });
      return () => {
        clearTimeout(timeoutId);
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [store, navigation],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
