import { useEffect, useState } from 'react';
import { Dimensions, Keyboard, Platform } from 'react-native';

/** iOS reports a `screenY` of 0 with Prefer Cross-Fade Transitions on. */
function getKeyboardTop({ screenY, height }) {
  return Platform.OS === 'ios' ? Dimensions.get('window').height - height : screenY;
}

/** Returns the y of the keyboard's top edge in the window, or null while the keyboard is closed. */
export function useKeyboardTop() {
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? getKeyboardTop(Keyboard.metrics()) : null,
  );

  useEffect(() => {
    const handleShow = ({ endCoordinates }) => setKeyboardTop(getKeyboardTop(endCoordinates));
    const handleHide = () => setKeyboardTop(null);
    const withAnimation = (handleEvent) => (event) => {
      Keyboard.scheduleLayoutAnimation(event);
      handleEvent(event);
    };
    // Only iOS has the two events that precede the keyboard's animation.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', withAnimation(handleShow)),
      Keyboard.addListener('keyboardWillHide', withAnimation(handleHide)),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return keyboardTop;
}
