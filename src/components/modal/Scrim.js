import { Animated, Pressable, StyleSheet } from 'react-native';
import { layout } from '../../theme/layout';
import { usePalette } from '../../theme/ThemeContext';

/** Dims the screen behind a modal. `opacity` may be animated. */
function Scrim({ opacity = 1, onPress }) {
  const palette = usePalette();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity, backgroundColor: palette.scrim }]}>
      <Pressable role="button" aria-label="Close" style={layout.fill} onPress={() => onPress()} />
    </Animated.View>
  );
}

export default Scrim;
