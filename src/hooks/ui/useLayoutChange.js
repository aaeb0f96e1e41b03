import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAsyncAction } from './useAsyncAction';

/**
 * `changeLayout(action)` runs an action that moves the controls on a screen. `layoutChangeCount` is
 * the key of that screen's TouchGuard.
 */
export function useLayoutChange() {
  const [layoutChangeCount, setLayoutChangeCount] = useState(0);
  const countLayoutChange = () => setLayoutChangeCount((count) => count + 1);

  // Counted before and after, because the layout can change at any point of a slow disk write.
  const [changeLayout] = useAsyncAction(async (action) => {
    Keyboard.dismiss();
    countLayoutChange();
    await action();
    countLayoutChange();
  });

  return { changeLayout, layoutChangeCount };
}
