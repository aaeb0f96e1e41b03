import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useAccountManager } from '../../state/AccountContext';
import { FeedbackContext } from '../../state/FeedbackContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import Dialog from './Dialog';
import Toast from './Toast';

function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [dialogs, setDialogs] = useState([]);
  const dialogCountRef = useRef(0);
  const closeToast = useCallback(() => setToast(null), []);
  const accountManager = useAccountManager();
  useAnnouncement(toast?.message);

  // A toast or a dialog must not show one account's data, or act on it, after its sign-out.
  useEffect(
    () =>
      accountManager.subscribe(({ account }, previousState) => {
        if (!previousState.account || account?.uid === previousState.account.uid) return;
        setToast(null);
        setDialogs([]);
      }),
    [accountManager],
  );

  const feedback = useMemo(() => {
    function showDialog(content) {
      dialogCountRef.current += 1;
      const id = dialogCountRef.current;
      return new Promise((resolve) =>
        setDialogs((openDialogs) => [...openDialogs, { id, content, resolve }]),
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

  function closeDialog(dialog, value) {
    setDialogs((openDialogs) => openDialogs.filter(({ id }) => id !== dialog.id));
    dialog.resolve(value);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast toast={toast} onClose={closeToast} />}
      {dialogs.map((dialog) => (
        <Dialog
          key={dialog.id}
          {...dialog.content}
          onClose={(value) => closeDialog(dialog, value)}
        />
      ))}
    </FeedbackContext>
  );
}

export default FeedbackProvider;
