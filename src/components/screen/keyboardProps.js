import { Platform } from 'react-native';

/** For every scrolling body: a drag closes the keyboard, and a button works while it is open. */
export const KEYBOARD_PROPS = {
  // react-native-web would also dismiss it on the app's own scrolling.
  keyboardDismissMode: Platform.select({ native: 'on-drag' }),
  keyboardShouldPersistTaps: 'handled',
};
