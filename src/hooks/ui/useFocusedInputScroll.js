import { useRef } from 'react';
import { TextInput } from 'react-native';
import { useKeyboardTop } from './useKeyboardTop';

// Room for a field's label above its input, and for its hint or error below.
const FIELD_MARGIN = 40;

/**
 * `revealFocusedInput` scrolls the ScrollView of `scrollRef` just enough to show its focused input
 * while the keyboard is open. `updateViewport({ offset, height })` records the visible part.
 */
export function useFocusedInputScroll(scrollRef) {
  const isKeyboardOpen = useKeyboardTop() !== null;
  const viewportRef = useRef({ offset: 0, height: 0 });

  function scrollToInput(_left, top, _width, height) {
    const viewport = viewportRef.current;
    const minOffset = top + height + FIELD_MARGIN - viewport.height;
    const maxOffset = Math.max(0, top - FIELD_MARGIN);
    const offset = Math.min(Math.max(viewport.offset, minOffset), maxOffset);
    if (offset !== viewport.offset) scrollRef.current.scrollTo({ y: offset });
  }

  function revealFocusedInput() {
    if (!isKeyboardOpen) return;
    // The measurement does not call back for an input of another screen.
    const contentView = scrollRef.current.getInnerViewRef();
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentView, scrollToInput);
  }

  return {
    revealFocusedInput,
    updateViewport: (changes) => Object.assign(viewportRef.current, changes),
  };
}
