import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from '../../state/FeedbackContext';

/**
 * Asks before the screen is left with unsaved input, and calls `onDiscard` if the user agrees.
 * Returns a function that turns the guard off.
 */
export function useDiscardGuard(isDirty, onDiscard) {
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isDisabledRef.current) {
      const isConfirmed = await confirmAction({
        title: 'Leave without saving?',
        message: 'What you entered here will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
