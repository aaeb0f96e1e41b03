import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useAccountManager } from '../state/AccountContext';

// Looser than the SDK's own check, so that a truncated link gets an error message.
const SIGN_IN_URL_PATTERN = /\/__\/auth\/links|mode=signIn/;

/** Returns { url, receivedAt } for the sign-in link that opened the app, or null. */
export function useSignInLink() {
  const accountManager = useAccountManager();
  const [link, setLink] = useState(null);

  useEffect(() => {
    function handleUrl({ url }) {
      if (SIGN_IN_URL_PATTERN.test(url)) setLink({ url, receivedAt: Date.now() });
    }
    Linking.getInitialURL().then((url) => handleUrl({ url }));
    const subscription = Linking.addEventListener('url', handleUrl);
    return () => subscription.remove();
  }, []);

  // A link must not be replayed after sign-out.
  useEffect(
    () =>
      accountManager.subscribe((_, previousState) => {
        if (previousState.account) setLink(null);
      }),
    [accountManager],
  );

  return link;
}
