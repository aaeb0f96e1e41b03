import { useEffect, useEffectEvent } from 'react';
import { formatCount } from '../../../functions/domain/formatting';
import { readLinkRecipient } from '../../services/signInLinks';
import { useAccount, useAccountManager } from '../../state/AccountContext';
import { useFeedback } from '../../state/FeedbackContext';
import { useServices } from '../../state/ServicesContext';
import { countLocalEntries } from '../../state/useSyncState';
import { joinSentences } from '../../utils/commonText';
import { useExclusiveAction } from '../ui/useExclusiveAction';
import { useSignInLink } from './useSignInLink';

function describeSwitch(account, recipient) {
  const entryCount = countLocalEntries(account);
  return {
    title: 'Switch account?',
    message: joinSentences([
      recipient ? `This link is for ${recipient}.` : 'This link doesn’t say whose it is.',
      `You’re signed in as ${account.email}.`,
      entryCount > 0 &&
        `This phone keeps your ${formatCount(entryCount, 'unsynced entry', 'unsynced entries')} until you next sign in here.`,
    ]),
    cancelLabel: 'Stay signed in',
    confirmLabel: 'Switch',
    variant: 'primary',
  };
}

/** Says whose sign-in link opened the app, and offers to switch. Waits until `isAccountLoaded`. */
export function useLinkWhileSignedIn(isAccountLoaded) {
  const { auth } = useServices();
  const account = useAccount();
  const { links, signOut } = useAccountManager();
  const { confirmAction, showToast } = useFeedback();
  const link = useSignInLink();

  const offerSwitch = useExclusiveAction(async ({ url }) => {
    const recipient = readLinkRecipient(url);
    if (recipient === account.email) {
      showToast({ message: `You’re already signed in as ${recipient}`, tone: 'good' });
    } else if (await confirmAction(describeSwitch(account, recipient))) {
      // An expired link, or no connection, must not leave the phone signed out.
      await auth.checkLink(url);
      await signOut();
      links.receiveUrl(url);
    }
  });

  const handleLink = useEffectEvent(() => {
    links.clearLink();
    offerSwitch(link);
  });
  useEffect(() => {
    if (link && isAccountLoaded) handleLink();
  }, [link, isAccountLoaded]);
}
