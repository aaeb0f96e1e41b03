import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from '../../state/FeedbackContext';

/** Asks before the screen is left with unsaved input. Returns a function that turns the guard off. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isDisabledRef.current ||
      (await confirmAction({
        title: 'Leave without saving?',
        message: 'What you entered here will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
