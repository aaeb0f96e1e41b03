import { useEffect, useMemo, useRef, useState } from 'react';
import { useAccountManager } from '../../state/AccountContext';
import { FeedbackContext, ToastContext } from '../../state/FeedbackContext';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import Dialog from './Dialog';

const TOAST_TIMEOUT_MS_BY_TONE = { good: 3000, bad: 12_000 };

function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [dialogs, setDialogs] = useState([]);
  const dialogCountRef = useRef(0);
  const toastCountRef = useRef(0);
  const accountManager = useAccountManager();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_TIMEOUT_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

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
    function showToast(content) {
      toastCountRef.current += 1;
      setToast({ ...content, id: toastCountRef.current });
    }

    function showDialog(content) {
      dialogCountRef.current += 1;
      const id = dialogCountRef.current;
      return new Promise((resolve) =>
        setDialogs((openDialogs) => [...openDialogs, { id, content, resolve }]),
      );
    }

    /** `alternative` is an optional third action, { label, onPress }, which does not confirm. */
    async function confirmAction({
      confirmLabel,
      cancelLabel = 'Cancel',
      variant = 'danger',
      alternative,
      ...content
    }) {
      const cancelButton = { label: cancelLabel, value: 'cancel', variant: 'outline' };
      const confirmButton = { label: confirmLabel, value: 'confirm', variant };
      const actions = alternative
        ? [{ label: alternative.label, value: 'alternative' }, confirmButton, cancelButton]
        : [cancelButton, confirmButton];
      const choice = await showDialog({
        hasStackedActions: Boolean(alternative),
        ...content,
        actions,
      });
      if (choice === 'alternative') alternative.onPress();
      return choice === 'confirm';
    }

    return { showToast, closeToast: () => setToast(null), showDialog, confirmAction };
  }, []);

  function closeDialog(dialog, value) {
    setDialogs((openDialogs) => openDialogs.filter(({ id }) => id !== dialog.id));
    dialog.resolve(value);
  }

  return (
    <FeedbackContext value={feedback}>
      <ToastContext value={toast}>{children}</ToastContext>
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
