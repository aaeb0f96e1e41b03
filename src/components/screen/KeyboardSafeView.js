import { useState } from 'react';
import { View } from 'react-native';
import { useKeyboardTop } from '../../hooks/ui/useKeyboardTop';
import { layout } from '../../theme/layout';

/**
 * Fills its parent from the top of the window, and keeps `children` above the keyboard or else
 * `bottomInset`. KeyboardAvoidingView would ignore a keyboard that was open before it mounted.
 */
function KeyboardSafeView({ bottomInset = 0, style, children }) {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const coveredHeight = keyboardTop === null ? 0 : height - keyboardTop;

  return (
    <View
      style={[layout.fill, style, { paddingBottom: Math.max(coveredHeight, bottomInset) }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

export default KeyboardSafeView;
