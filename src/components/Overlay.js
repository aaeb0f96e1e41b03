import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { layout } from '../theme/layout';
import { useStyles } from '../theme/ThemeContext';
import TouchGuard from './TouchGuard';

/** A modal layer over a scrim. An Android modal is a separate window, with its own gesture root. */
function Overlay({ label, style, onClose, children }) {
  const styles = useStyles(createStyles);
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        collapsable={false}
        style={[layout.fill, style]}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          role="button"
          aria-label="Close"
          style={[StyleSheet.absoluteFill, styles.scrim]}
          onPress={() => onClose()}
        />
        {children}
        <TouchGuard />
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = (palette) => ({
  scrim: { backgroundColor: palette.scrim },
});

export default Overlay;
