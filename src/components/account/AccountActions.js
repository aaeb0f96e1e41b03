import { formatCount } from '../../../functions/domain/formatting';
import { useAccount, useAccountManager } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { useServices } from '../../state/ServicesContext';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { useServerAction } from '../../hooks/ui/useServerAction';
import Button from '../Button';

const DELETE_CONFIRMATION = {
  title: 'Delete your account?',
  message:
    'This deletes your sign-in, sessions, check-ins, injuries, competitions, insights and coach notes, here and on the server. Teams you coach are deleted too, and their athletes keep their own logs. You can’t undo it.',
  confirmLabel: 'Delete everything',
};

export function SignOutButton({ variant = 'outline' }) {
  const { auth } = useServices();
  const { records, live } = useAccount();
  const { confirmAction } = useFeedback();
  const [signOut, isSigningOut] = useAsyncAction(auth.signOut);

  async function confirmSignOut() {
    const unsyncedCount = records.getState().outboxItems.length + (live.getValue().session ? 1 : 0);
    const canSignOut =
      unsyncedCount === 0 ||
      (await confirmAction({
        title: `${formatCount(unsyncedCount, 'entry', 'entries')} not synced`,
        message:
          'Anything unsynced or still running stays on this phone, for your account only, until you next sign in here.',
        confirmLabel: 'Sign out',
      }));
    if (canSignOut) await signOut();
  }

  return (
    <Button variant={variant} label="Sign out" isBusy={isSigningOut} onPress={confirmSignOut} />
  );
}

export function DeleteAccountButton({ variant = 'danger' }) {
  const [deleteAccount] = useServerAction(DELETE_CONFIRMATION, useAccountManager().deleteAccount);
  return <Button variant={variant} label="Delete account" onPress={deleteAccount} />;
}
