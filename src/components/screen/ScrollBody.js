import { createContext, useContext, useMemo, useRef } from 'react';
import { ScrollView } from 'react-native';
import { layout } from '../../theme/layout';

const ScrollControlsContext = createContext(null);

/**
 * Returns { scrollToEnd, setAnchoredToEnd }. While anchored, the end of the content stays in view as
 * the keyboard opens or the content grows, which keeps the caret of a last, multiline field visible.
 */
export function useScrollControls() {
  return useContext(ScrollControlsContext);
}

function ScrollBody({ children }) {
  const scrollRef = useRef(null);
  const isAnchoredRef = useRef(false);

  const controls = useMemo(() => {
    const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: false });
    function setAnchoredToEnd(isAnchored) {
      isAnchoredRef.current = isAnchored;
      if (isAnchored) scrollToEnd();
    }
    return { scrollToEnd, setAnchoredToEnd };
  }, []);

  function handleResize() {
    if (isAnchoredRef.current) controls.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.scrollContent}
      onLayout={handleResize}
      onContentSizeChange={handleResize}
    >
      <ScrollControlsContext value={controls}>{children}</ScrollControlsContext>
    </ScrollView>
  );
}

export default ScrollBody;
