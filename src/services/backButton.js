import { BackHandler } from 'react-native';

/** Gives Android's Back to `listener` instead of the navigator. Returns the unsubscribe function. */
export function subscribeToBack(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
