import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/** The open toast, or null. The focused screen's ToastHost renders it. */
export const ToastContext = createContext(null);

/**
 * Returns:
 * - showToast({ message, tone: 'good' | 'bad', action?: { label, onPress } }) and closeToast()
 * - showDialog({ title, message, actions: [{ label, value, variant }], hasStackedActions? }), which
 *   resolves to the chosen `value`, or to undefined if dismissed
 * - confirmAction({ title, message, confirmLabel, cancelLabel?, variant? }), which resolves to a boolean
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
