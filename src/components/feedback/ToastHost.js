import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastContext } from '../../state/FeedbackContext';
import { layout } from '../../theme/layout';
import { GUTTER, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import Toast from './Toast';

const ToastInsetContext = createContext(0);

/**
 * Returns the content style that lets a scrolling body's end clear the toast. The margin cancels
 * the padding, so that centred content does not move.
 */
export function useToastInsetStyle() {
  const inset = useContext(ToastInsetContext);
  return inset > 0 ? { paddingBottom: GUTTER + inset, marginBottom: -inset } : null;
}

/** Unlike useIsFocused, this also works on the screens that are outside a navigator. */
function WhileFocused({ children }) {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const unsubscribeFunctions = ['focus', 'blur'].map((eventName) =>
        navigation?.addListener(eventName, listener),
      );
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true) ? children : null;
}

/**
 * Sits at the bottom or, if it would cover the control that was pressed last, over the header's
 * title. Back stays in reach.
 */
function ToastFrame({ pressPageYRef, onInsetChange, children }) {
  const frameRef = useRef(null);
  const [isOverHeader, setIsOverHeader] = useState(false);
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const headerStyle = isTabScreen ? styles.top : styles.besideBack;

  useLayoutEffect(() => {
    frameRef.current.measure((_x, _y, _width, height, _pageX, pageY) => {
      if (pressPageYRef.current > pageY - TOUCH_TARGET) setIsOverHeader(true);
      else onInsetChange(height);
    });
  }, [pressPageYRef, onInsetChange]);

  return (
    <View ref={frameRef} style={[styles.frame, isOverHeader ? headerStyle : styles.bottom]}>
      {children}
    </View>
  );
}

/**
 * Wraps a screen's header and body, and shows the toast within them. It therefore never covers the
 * footer, the tab bar or the keyboard.
 */
function ToastHost({ children }) {
  const navigation = useContext(NavigationContext);
  const toast = useContext(ToastContext);
  const pressPageYRef = useRef(0);
  // Outlasts the toast, because removing it would move a body that is scrolled to its end.
  const [inset, setInset] = useState(0);

  useEffect(
    () =>
      navigation?.addListener('blur', () => {
        pressPageYRef.current = 0;
        setInset(0);
      }),
    [navigation],
  );

  function recordPress({ nativeEvent }) {
    pressPageYRef.current = nativeEvent.pageY;
    return false;
  }

  // A touch is cancelled when it becomes a scroll.
  function clearPress() {
    pressPageYRef.current = 0;
  }

  return (
    <View
      style={layout.fill}
      onStartShouldSetResponderCapture={recordPress}
      onTouchCancel={clearPress}
    >
      <ToastInsetContext value={inset}>{children}</ToastInsetContext>
      {toast && (
        <WhileFocused>
          <ToastFrame key={toast.id} pressPageYRef={pressPageYRef} onInsetChange={setInset}>
            <Toast toast={toast} />
          </ToastFrame>
        </WhileFocused>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: SPACING.sm, right: SPACING.sm },
  top: { top: 0 },
  besideBack: { top: 0, left: SPACING.sm + TOUCH_TARGET },
  bottom: { bottom: SPACING.xs },
});

export default ToastHost;
