import { createContext, useContext, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFocusedInputScroll } from '../../hooks/ui/useFocusedInputScroll';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { useToastInsetStyle } from '../feedback/ToastHost';
import { KEYBOARD_PROPS } from './keyboardProps';

const ScrollControlsContext = createContext(null);

/**
 * Returns { scrollToEnd, setAnchoredToEnd }. While anchored, the end of the content stays in view as
 * the keyboard opens or the content grows, which keeps the caret of a last, multiline field visible.
 */
export function useScrollControls() {
  return useContext(ScrollControlsContext);
}

function ScrollBody({ isDense, children }) {
  const scrollRef = useRef(null);
  const toastInsetStyle = useToastInsetStyle();
  const isAnchoredRef = useRef(false);
  const { revealFocusedInput, updateViewport } = useFocusedInputScroll(scrollRef);

  const controls = useMemo(() => {
    const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });
    function setAnchoredToEnd(isAnchored) {
      isAnchoredRef.current = isAnchored;
      if (isAnchored) scrollToEnd();
    }
    return { scrollToEnd, setAnchoredToEnd };
  }, []);

  function keepInputInView() {
    if (isAnchoredRef.current) controls.scrollToEnd();
    else revealFocusedInput();
  }

  function handleLayout({ nativeEvent }) {
    updateViewport({ height: nativeEvent.layout.height });
    keepInputInView();
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      {...KEYBOARD_PROPS}
      contentContainerStyle={[layout.scrollContent, isDense && styles.dense, toastInsetStyle]}
      onLayout={handleLayout}
      onContentSizeChange={keepInputInView}
      onFocus={keepInputInView}
      onScroll={({ nativeEvent }) => updateViewport({ offset: nativeEvent.contentOffset.y })}
    >
      <ScrollControlsContext value={controls}>{children}</ScrollControlsContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dense: { gap: SPACING.sm, paddingTop: 0, paddingBottom: 0 },
});

export default ScrollBody;
