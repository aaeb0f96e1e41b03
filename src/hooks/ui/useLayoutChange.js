import { Keyboard } from 'react-native';
import { useDoubleTapGuard } from '../../state/DoubleTapContext';
import { useExclusiveAction } from './useExclusiveAction';

/** Returns `changeLayout(action)`, which runs an action that moves the controls on a screen. */
export function useLayoutChange() {
  const guardLastTouch = useDoubleTapGuard();

  // Guarded before and after, because the layout can change at any point of a slow disk write.
  return useExclusiveAction(async (action) => {
    Keyboard.dismiss();
    guardLastTouch();
    await action();
    guardLastTouch();
  });
}
