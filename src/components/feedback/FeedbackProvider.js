import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { FeedbackContext } from '../../state/FeedbackContext';
import Dialog from './Dialog';
import Toast from './Toast';

function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [dialog, setDialog] = useState(null);
  const closeToast = useCallback(() => setToast(null), []);

  const feedback = useMemo(() => {
    function showDialog(content) {
      Keyboard.dismiss();
      return new Promise((resolve) => setDialog({ content, resolve }));
    }

    async function confirmAction({
      confirmLabel,
      cancelLabel = 'Cancel',
      variant = 'danger',
      ...content
    }) {
      const actions = [
        { label: cancelLabel, value: false, variant: 'outline' },
        { label: confirmLabel, value: true, variant },
      ];
      return (await showDialog({ ...content, actions })) === true;
    }

    return { showToast: setToast, showDialog, confirmAction };
  }, []);

  function closeDialog(value) {
    setDialog(null);
    dialog.resolve(value);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast toast={toast} onClose={closeToast} />}
      {dialog && <Dialog {...dialog.content} onClose={closeDialog} />}
    </FeedbackContext>
  );
}

export default FeedbackProvider;
