import { startTransition, useRef, useState } from 'react';
import { describeError } from '../../utils/errorMessages';
import { useFeedback } from '../../state/FeedbackContext';

/**
 * Returns [runAction, isRunning]. Calls made while `action` runs are ignored. If it throws, the
 * user-facing message goes to `onError`, or to a toast by default.
 */
export function useAsyncAction(action, onError) {
  const { showToast } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let through a second tap that lands before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    // Low priority: a local save ends before the busy state would be worth rendering.
    startTransition(() => setIsRunning(true));
    try {
      await action(...args);
    } catch (error) {
      const message = describeError(error);
      if (onError) onError(message);
      else showToast({ message, tone: 'bad' });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
