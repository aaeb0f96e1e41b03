import { startTransition, useRef, useState } from 'react';
import { describeError } from '../../utils/errorMessages';
import { useFeedback } from '../../state/FeedbackContext';

/**
 * Returns a function that runs `action`, and ignores calls made while it runs. If it throws, the
 * user-facing message goes to `onError`, or to a toast by default.
 */
export function useExclusiveAction(action, onError) {
  const { showToast } = useFeedback();
  // State would let through a second tap that lands before the next render.
  const isRunningRef = useRef(false);

  return async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action(...args);
    } catch (error) {
      const message = describeError(error);
      if (onError) onError(message);
      else showToast({ message, tone: 'bad' });
    } finally {
      isRunningRef.current = false;
    }
  };
}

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
