import { startTransition, useState } from 'react';
import { useExclusiveAction } from './useExclusiveAction';

/** Like useExclusiveAction, but returns [runAction, isRunning]. */
export function useAsyncAction(action, onError) {
  const [isRunning, setIsRunning] = useState(false);

  const runAction = useExclusiveAction(async (...args) => {
    // Low priority: a local save ends before the busy state would be worth rendering.
    startTransition(() => setIsRunning(true));
    try {
      await action(...args);
    } finally {
      setIsRunning(false);
    }
  }, onError);

  return [runAction, isRunning];
}
