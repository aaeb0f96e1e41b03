import { useEffect, useEffectEvent } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_EXIT_MS, useSheetMotion } from '../hooks/ui/useSheetMotion';
import { layout } from '../theme/layout';
import { GUTTER, RADIUS, SPACING } from '../theme/metrics';
import { useStyles } from '../theme/ThemeContext';
import { useIsModalClosing } from './modal/ModalHost';
import ModalTitle from './modal/ModalTitle';
import Overlay from './modal/Overlay';
import Scrim from './modal/Scrim';
import { KEYBOARD_PROPS } from './screen/keyboardProps';
import KeyboardSafeView from './screen/KeyboardSafeView';

/** Apart from SheetPanel, so that closing does not re-render the panel along with the next screen. */
function SlideEffect({ startSlide }) {
  const isClosing = useIsModalClosing();
  const handleChange = useEffectEvent(startSlide);
  useEffect(() => handleChange(isClosing), [isClosing]);
  return null;
}

function SheetPanel({ title, hasDraggableContent, onClose, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { translateY, scrimOpacity, startSlide, createDragGesture, handleLayout } =
    useSheetMotion(onClose);

  return (
    <KeyboardSafeView style={styles.overlay}>
      <SlideEffect startSlide={startSlide} />
      <Scrim opacity={scrimOpacity} onPress={onClose} />
      <Animated.View
        style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
        onLayout={handleLayout}
      >
        <GestureDetector gesture={createDragGesture()}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <ModalTitle>{title}</ModalTitle>
          </View>
        </GestureDetector>
        <GestureDetector gesture={createDragGesture().enabled(!hasDraggableContent)}>
          <View collapsable={false} style={styles.body}>
            <ScrollView
              bounces={false}
              contentContainerStyle={layout.scrollContent}
              {...KEYBOARD_PROPS}
            >
              {children}
            </ScrollView>
          </View>
        </GestureDetector>
      </Animated.View>
    </KeyboardSafeView>
  );
}

/**
 * A bottom sheet, mounted only while open. A drag or a flick down closes it. With
 * `hasDraggableContent`, such as a picker's wheels, only its header takes that gesture.
 */
function Sheet(props) {
  return (
    <Overlay label={props.title} exitMs={SHEET_EXIT_MS} onClose={props.onClose}>
      <SheetPanel {...props} />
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
  body: { flexShrink: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.control,
  },
});

export default Sheet;
