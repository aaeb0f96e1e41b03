import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

/** Returns an Animated.Value that runs from 0 to 1 on mount. With reduced motion it jumps to 1. */
export function useEntranceAnimation(duration, easing) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced) progress.setValue(1);
      else
        Animated.timing(progress, { toValue: 1, duration, easing, useNativeDriver: true }).start();
    });
  }, [progress, duration, easing]);

  return progress;
}
