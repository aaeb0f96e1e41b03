import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useExclusiveAction } from './useExclusiveAction';

/**
 * `changeLayout(action)` runs an action that moves the controls on a screen. `guardRef` is the ref of
 * that screen's LayoutChangeGuard.
 */
export function useLayoutChange() {
  const guardRef = useRef(null);

  // Guarded before and after, because the layout can change at any point of a slow disk write.
  const changeLayout = useExclusiveAction(async (action) => {
    Keyboard.dismiss();
    guardRef.current.restartGuard();
    await action();
    guardRef.current?.restartGuard();
  });

  return { changeLayout, guardRef };
}
