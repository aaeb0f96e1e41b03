import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoubleTapContext } from '../state/DoubleTapContext';
import { layout } from '../theme/layout';
import TouchGuard from './TouchGuard';

// How far above or below the first tap of a double tap the second one can land, in points.
const DOUBLE_TAP_SLOP = 50;

/** Provides useDoubleTapGuard. It covers a strip around the last touch, so the rest stays usable. */
function DoubleTapHost({ children }) {
  const touchPageYRef = useRef(0);
  const [guard, setGuard] = useState({ startCount: 0, pageY: 0 });

  const guardLastTouch = useCallback(() => {
    const pageY = touchPageYRef.current;
    setGuard(({ startCount }) => ({ startCount: startCount + 1, pageY }));
  }, []);

  function recordTouch({ nativeEvent }) {
    touchPageYRef.current = nativeEvent.pageY;
    return false;
  }

  const stripStyle = { top: guard.pageY - DOUBLE_TAP_SLOP, height: 2 * DOUBLE_TAP_SLOP };
  return (
    <View style={[layout.fill, styles.host]} onStartShouldSetResponderCapture={recordTouch}>
      <DoubleTapContext value={guardLastTouch}>{children}</DoubleTapContext>
      {guard.startCount > 0 && <TouchGuard key={guard.startCount} style={stripStyle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { overflow: 'hidden' },
});

export default DoubleTapHost;
