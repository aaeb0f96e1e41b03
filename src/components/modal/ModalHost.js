import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDoubleTapGuard } from '../../state/DoubleTapContext';
import { useServices } from '../../state/ServicesContext';
import { layout } from '../../theme/layout';
import TouchGuard from '../TouchGuard';

const ModalQueueContext = createContext(null);
const IsClosingContext = createContext(false);

/** Returns { putModal, closeModal }. A modal is { id, label, content, exitMs, onClose }. */
export function useModalQueue() {
  return useContext(ModalQueueContext);
}

/** Returns true inside a modal that has been closed, for its last `exitMs` on the screen. */
export function useIsModalClosing() {
  return useContext(IsClosingContext);
}

function ModalLayer({ label, content, isClosing = false, onClose }) {
  const { subscribeToBack } = useServices();
  useEffect(() => {
    if (!isClosing) return subscribeToBack(onClose);
  }, [isClosing, onClose, subscribeToBack]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={!isClosing}
      aria-hidden={isClosing}
      style={[StyleSheet.absoluteFill, styles.layer, isClosing && styles.closing]}
      onAccessibilityEscape={() => onClose()}
    >
      <IsClosingContext value={isClosing}>{content}</IsClosingContext>
      <TouchGuard />
    </View>
  );
}

/**
 * Shows every dialog and sheet above `children`, one at a time, in the order of opening. It uses no
 * native Modal: iOS drops one that is presented while another closes, and then blocks all touches.
 */
function ModalHost({ children }) {
  const [queue, setQueue] = useState([]);
  const modal = queue[0];
  const guardLastTouch = useDoubleTapGuard();

  const queueControls = useMemo(() => {
    // A new modal does not wait for a closing one, because the screen beneath that takes touches.
    function putModal(nextModal) {
      setQueue((modals) =>
        modals.some(({ id }) => id === nextModal.id)
          ? modals.map((queued) => (queued.id === nextModal.id ? nextModal : queued))
          : [...modals.filter(({ isClosing }) => !isClosing), nextModal],
      );
    }

    function closeModal(modalId) {
      guardLastTouch();
      setQueue((modals) => {
        const [shownModal, ...waitingModals] = modals;
        return shownModal?.id === modalId && shownModal.exitMs > 0
          ? [{ ...shownModal, isClosing: true }, ...waitingModals]
          : modals.filter(({ id }) => id !== modalId);
      });
    }

    return { putModal, closeModal };
  }, [guardLastTouch]);

  useEffect(() => {
    if (!modal?.isClosing) return;
    const timeoutId = setTimeout(() => setQueue((modals) => modals.slice(1)), modal.exitMs);
    return () => clearTimeout(timeoutId);
  }, [modal]);

  // aria-modal confines VoiceOver to the layer. TalkBack needs the screens hidden from it.
  return (
    <ModalQueueContext value={queueControls}>
      <View
        collapsable={false}
        importantForAccessibility={modal && !modal.isClosing ? 'no-hide-descendants' : 'auto'}
        style={layout.fill}
      >
        {children}
      </View>
      {modal && <ModalLayer key={modal.id} {...modal} />}
    </ModalQueueContext>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
});

export default ModalHost;
