import { useState } from 'react';
import { AccessibilityInfo, Animated, useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

export const SHEET_EXIT_MS = 250;

// Critically damped. Its last fraction of a point is skipped before the sheet takes touches.
const SPRING = { stiffness: 600, damping: 49, overshootClamping: true, useNativeDriver: true };
const SETTLE_MS = 380;
// In points per second.
const FLICK_VELOCITY = 500;
// Beyond the touch slop of a ScrollView, so that content that overflows scrolls instead.
const DRAG_START_OFFSET = 15;

/**
 * `startSlide(isClosing)` slides a sheet in or out, and returns a cleanup function. A gesture of
 * `createDragGesture` moves it with the finger, and calls `onClose` after a flick down or a drag past
 * half its height.
 */
export function useSheetMotion(onClose) {
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [hiddenFraction] = useState(() => new Animated.Value(1));
  const [exitVelocityY, setExitVelocityY] = useState(0);

  async function springTo(toValue, velocityY) {
    if (await AccessibilityInfo.isReduceMotionEnabled()) hiddenFraction.setValue(toValue);
    else
      Animated.spring(hiddenFraction, { ...SPRING, toValue, velocity: velocityY / height }).start();
  }

  function startSlide(isClosing) {
    const toValue = isClosing ? 1 : 0;
    springTo(toValue, exitVelocityY);
    const timeoutId = setTimeout(() => hiddenFraction.setValue(toValue), SETTLE_MS);
    return () => clearTimeout(timeoutId);
  }

  function handleRelease({ translationY, velocityY }, wasCompleted) {
    const isFlick = Math.abs(velocityY) > FLICK_VELOCITY;
    const isDismissal = isFlick ? velocityY > 0 : translationY > height / 2;
    if (wasCompleted && isDismissal) {
      setExitVelocityY(velocityY);
      onClose();
    } else {
      springTo(0, velocityY);
    }
  }

  function createDragGesture() {
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetY(DRAG_START_OFFSET)
      .onUpdate(({ translationY }) => hiddenFraction.setValue(Math.max(0, translationY) / height))
      .onEnd(handleRelease);
  }

  const interpolateFraction = (outputRange) =>
    hiddenFraction.interpolate({ inputRange: [0, 1], outputRange, extrapolate: 'clamp' });

  return {
    translateY: interpolateFraction([0, height]),
    scrimOpacity: interpolateFraction([1, 0]),
    startSlide,
    createDragGesture,
    handleLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
  };
}
