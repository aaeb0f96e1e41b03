import { useRef } from 'react';
import { useFeedback } from '../../state/FeedbackContext';
import { describeError } from '../../utils/errorMessages';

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
