import { useState } from 'react';
import { Animated, Easing, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceAnimation } from '../hooks/ui/useEntranceAnimation';
import { layout } from '../theme/layout';
import { GUTTER, RADIUS, SPACING } from '../theme/metrics';
import { useStyles } from '../theme/ThemeContext';
import Overlay from './Overlay';
import Text from './Text';

const ENTRANCE_MS = 160;
const ENTRANCE_EASING = Easing.out(Easing.cubic);
const ENTRANCE_OFFSET = 80;
const DISMISS_DISTANCE = 80;

/** A bottom sheet, mounted only while open. Dragging its header down closes it. */
function Sheet({ title, onClose, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const entrance = useEntranceAnimation(ENTRANCE_MS, ENTRANCE_EASING);
  const [dragOffset] = useState(() => new Animated.Value(0));
  const entranceOffset = entrance.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTRANCE_OFFSET, 0],
  });
  const transform = [{ translateY: Animated.add(entranceOffset, dragOffset) }];

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      else dragOffset.setValue(0);
    });

  return (
    <Overlay label={title} style={styles.overlay} onClose={onClose}>
      <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom, transform }]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Text role="heading" variant="title">
              {title}
            </Text>
          </View>
        </GestureDetector>
        <ScrollView bounces={false} contentContainerStyle={layout.scrollContent}>
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const createStyles = (palette) => ({
  overlay: { justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '90%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.surface,
  },
  header: { gap: SPACING.md, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.control,
  },
});

export default Sheet;
