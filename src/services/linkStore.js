import { Linking } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { isSignInUrl } from './signInLinks';

/** Holds the sign-in link that opened the app as `link`: { url, receivedAt }, or null. */
export function createLinkStore() {
  const store = createStore(() => ({ link: null }));
  let interceptor = null;

  function receiveUrl(url) {
    if (!isSignInUrl(url)) return;
    if (interceptor) interceptor(url);
    else store.setState({ link: { url, receivedAt: Date.now() } });
  }

  /** Sends links to `listener(url)` instead of the state. Returns the unsubscribe function. */
  function interceptUrls(listener) {
    interceptor = listener;
    return () => {
      interceptor = null;
    };
  }

  /** Returns the stop function. */
  function startWatching() {
    Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }

  const clearLink = () => store.setState({ link: null });
  return { ...store, startWatching, receiveUrl, interceptUrls, clearLink };
}
