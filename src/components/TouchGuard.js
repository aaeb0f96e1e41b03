import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// Longer than the double-tap interval of iOS and Android.
const GUARD_MS = 400;

/**
 * Covers its parent for a moment after it mounts, so that the second tap of a double tap does not
 * hit what the first one brought up. Render it last, and change its key to start it again.
 */
function TouchGuard({ style }) {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), GUARD_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isActive) return null;
  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, style]}
      onStartShouldSetResponder={() => true}
    />
  );
}

export default TouchGuard;
