import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

function subscribeWhileVisible(store, navigation, listener) {
  // A tab is revealed with the stack screen that holds it.
  const stackNavigation = navigation.getParent() ?? navigation;
  const unsubscribeFunctions = [
    store.subscribe(() => {
      if (navigation.isFocused()) listener();
    }),
    navigation.addListener('focus', listener),
    // The back swipe of iOS reveals a screen as it starts, and focuses it only when it ends.
    stackNavigation.addListener('transitionStart', ({ data }) => {
      if (!data.closing) listener();
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

/**
 * Like zustand's useStore, but a hidden screen does not re-render until it is revealed. The
 * navigators' `freezeOnBlur` is no substitute: on Fabric it exempts the screen below the top one.
 */
export function useScreenStore(store, selector) {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) =>
      navigation ? subscribeWhileVisible(store, navigation, listener) : store.subscribe(listener),
    [store, navigation],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
