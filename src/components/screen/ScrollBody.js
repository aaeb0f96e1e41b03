import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView } from 'react-native';
import { layout } from '../../theme/layout';

const ScrollAnchorContext = createContext(null);

/**
 * Returns setAnchoredToEnd(boolean). While anchored, the end of the content stays in view as the
 * keyboard opens or the content grows, which keeps the caret of a last, multiline field visible.
 */
export function useScrollAnchor() {
  return useContext(ScrollAnchorContext);
}

function ScrollBody({ children }) {
  const scrollRef = useRef(null);
  const isAnchoredRef = useRef(false);

  const applyAnchor = useCallback(() => {
    if (isAnchoredRef.current) scrollRef.current?.scrollToEnd({ animated: false });
  }, []);

  const setAnchoredToEnd = useCallback(
    (isAnchored) => {
      isAnchoredRef.current = isAnchored;
      applyAnchor();
    },
    [applyAnchor],
  );

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.scrollContent}
      onLayout={applyAnchor}
      onContentSizeChange={applyAnchor}
    >
      <ScrollAnchorContext value={setAnchoredToEnd}>{children}</ScrollAnchorContext>
    </ScrollView>
  );
}

export default ScrollBody;
