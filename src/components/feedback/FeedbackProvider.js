import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { FeedbackContext } from '../../state/FeedbackContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import Dialog from './Dialog';
import Toast from './Toast';

function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  // A queue, so that no caller is left waiting on a dialog that another one replaced.
  const [[dialog], setDialogs] = useState([]);
  const closeToast = useCallback(() => setToast(null), []);
  useAnnouncement(toast?.message);

  const feedback = useMemo(() => {
    function showDialog(content) {
      Keyboard.dismiss();
      return new Promise((resolve) => setDialogs((dialogs) => [...dialogs, { content, resolve }]));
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
    setDialogs((dialogs) => dialogs.slice(1));
    dialog.resolve(value);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast toast={toast} onClose={closeToast} />}
      {dialog && <Dialog key={dialog.content.title} {...dialog.content} onClose={closeDialog} />}
    </FeedbackContext>
  );
}

export default FeedbackProvider;
