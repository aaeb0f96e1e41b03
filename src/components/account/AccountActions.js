import { useAccount, useAccountManager } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { useIsOnline } from '../../state/ServicesContext';
import { useAsyncAction } from '../../hooks/ui/useAsyncAction';
import { useServerAction } from '../../hooks/ui/useServerAction';
import { countLocalEntries } from '../../state/useSyncState';
import { formatEntryCount, joinSentences } from '../../utils/commonText';
import Button from '../Button';

function describeDeletion(isCoach) {
  return {
    title: 'Delete your account?',
    message: joinSentences([
      'This deletes your sign-in, sessions, check-ins, injuries, competitions, insights and coach notes, here and on the server.',
      isCoach &&
        'Teams you coach are deleted too: their athletes keep their own logs, and lose your notes.',
      'You can’t undo it.',
    ]),
    confirmLabel: 'Delete everything',
  };
}

/** Returns the question to ask before signing out, or null if there is nothing to warn of. */
function describeSignOut({ unsyncedCount, isReachable }) {
  if (unsyncedCount === 0 && isReachable) return null;
  return {
    title: unsyncedCount > 0 ? `${formatEntryCount(unsyncedCount)} not synced` : 'Sign out now?',
    message: joinSentences([
      unsyncedCount > 0 &&
        'Anything unsynced or still running stays on this phone, for your account only, until you next sign in here.',
      !isReachable && 'You can’t open your log again, or add to it, until Matside can be reached.',
    ]),
    confirmLabel: 'Sign out',
  };
}

export function SignOutButton({ variant = 'outline' }) {
  const account = useAccount();
  const { confirmAction } = useFeedback();
  const isOnline = useIsOnline();
  const [signOut, isSigningOut] = useAsyncAction(useAccountManager().signOut);

  async function confirmSignOut() {
    const confirmation = describeSignOut({
      unsyncedCount: countLocalEntries(account),
      isReachable: isOnline && !account.records.getState().isUnreachable,
    });
    if (!confirmation || (await confirmAction(confirmation))) await signOut();
  }

  return (
    <Button variant={variant} label="Sign out" isBusy={isSigningOut} onPress={confirmSignOut} />
  );
}

/** With `onExport`, the confirmation offers the export first. */
export function DeleteAccountButton({ variant = 'danger', isCoach, onExport }) {
  const alternative = onExport && { label: 'Export first', onPress: onExport };
  const [deleteAccount] = useServerAction(
    { ...describeDeletion(isCoach), alternative },
    useAccountManager().deleteAccount,
  );
  return <Button variant={variant} label="Delete account" onPress={deleteAccount} />;
}
