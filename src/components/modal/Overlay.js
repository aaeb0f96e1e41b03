import { NavigationContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { AccountContext, useAccount } from '../../state/AccountContext';
import { FeedbackContext, useFeedback } from '../../state/FeedbackContext';
import { useModalQueue } from './ModalHost';

/**
 * Queues `children` in ModalHost while mounted, with the contexts that the host is outside of.
 * They stay for `exitMs` after it unmounts. Back and the escape gesture call `onClose`.
 */
function Overlay({ label, exitMs = 0, onClose, children }) {
  const id = useId();
  const { putModal, closeModal } = useModalQueue();
  const feedback = useFeedback();
  const account = useAccount();
  const navigation = useContext(NavigationContext);

  useLayoutEffect(() => {
    const content = (
      <FeedbackContext value={feedback}>
        <AccountContext value={account}>
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </AccountContext>
      </FeedbackContext>
    );
    putModal({ id, label, content, exitMs, onClose });
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => closeModal(id);
  }, [closeModal, id]);

  return null;
}

export default Overlay;
