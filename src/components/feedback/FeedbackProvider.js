import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAccountManager } from '../../state/AccountContext';
import { FeedbackContext } from '../../state/FeedbackContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import Dialog from './Dialog';
import Toast from './Toast';
import TouchGuard from '../TouchGuard';

function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  // A queue, so that no caller is left waiting on a dialog that another one replaced.
  const [dialogQueue, setDialogQueue] = useState([]);
  const dialog = dialogQueue[0];
  const [closedDialogId, setClosedDialogId] = useState(null);
  const dialogCountRef = useRef(0);
  const closeToast = useCallback(() => setToast(null), []);
  const accountManager = useAccountManager();
  useAnnouncement(toast?.message);

  // A toast or a dialog must not show one account's data, or act on it, after its sign-out.
  useEffect(
    () =>
      accountManager.subscribe(({ account }, previousState) => {
        if (!previousState.account || account === previousState.account) return;
        setToast(null);
        setDialogQueue([]);
      }),
    [accountManager],
  );

  const feedback = useMemo(() => {
    function showDialog(content) {
      Keyboard.dismiss();
      dialogCountRef.current += 1;
      const id = dialogCountRef.current;
      return new Promise((resolve) =>
        setDialogQueue((queue) => [...queue, { id, content, resolve }]),
      );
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
    setDialogQueue((queue) => queue.filter(({ id }) => id !== dialog.id));
    setClosedDialogId(dialog.id);
    dialog.resolve(value);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast toast={toast} onClose={closeToast} />}
      {closedDialogId && <TouchGuard key={`guard-${closedDialogId}`} />}
      {dialog && <Dialog key={dialog.id} {...dialog.content} onClose={closeDialog} />}
    </FeedbackContext>
  );
}

export default FeedbackProvider;
