import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Returns true for a tab other than the selected one, and false for any stack screen. */
function isUnselectedTab({ navigation, routeKey }) {
  const { type, routes, index } = navigation.getState();
  return type === 'tab' && routes[index].key !== routeKey;
}

function subscribeWhileVisible(store, screen, listener) {
  const { navigation } = screen;
  // The selected tab is revealed with the stack screen that holds it.
  const stackNavigation = navigation.getParent() ?? navigation;
  const unsubscribeFunctions = [
    store.subscribe(() => {
      if (navigation.isFocused()) listener();
    }),
    navigation.addListener('focus', listener),
    // The back swipe of iOS reveals a screen as it starts, and focuses it only when it ends.
    stackNavigation.addListener('transitionStart', ({ data }) => {
      if (!data.closing && !isUnselectedTab(screen)) listener();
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
  const routeKey = useContext(NavigationRouteContext)?.key;
  const subscribe = useCallback(
    (listener) =>
      navigation
        ? subscribeWhileVisible(store, { navigation, routeKey }, listener)
        : store.subscribe(listener),
    [store, navigation, routeKey],
  );

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
