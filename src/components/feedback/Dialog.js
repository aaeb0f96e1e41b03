import { ScrollView, View } from 'react-native';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import Button from '../Button';
import ModalTitle from '../modal/ModalTitle';
import Overlay from '../modal/Overlay';
import Scrim from '../modal/Scrim';
import Text from '../Text';

/** Only the text scrolls. `onClose` receives the chosen action's `value`, or undefined. */
function Dialog({ illustration, title, message, actions, hasStackedActions, onClose }) {
  const styles = useStyles(createStyles);
  const isCentered = Boolean(illustration);
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.overlay}>
        <Scrim onPress={onClose} />
        <View style={styles.dialog}>
          <ScrollView
            tabIndex={0}
            bounces={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {illustration}
            <ModalTitle isCentered={isCentered}>{title}</ModalTitle>
            <Text tone="subtle" isCentered={isCentered}>
              {message}
            </Text>
          </ScrollView>
          <View style={[hasStackedActions ? layout.stack : layout.wrappingRow, styles.actions]}>
            {actions.map(({ label, value, variant }) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                style={layout.grow}
                onPress={() => onClose(value)}
              />
            ))}
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const createStyles = (palette) => ({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '88%',
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  // A ScrollView grows by default, which can stretch the dialog to its maxHeight.
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.sm },
  actions: { padding: SPACING.xl, paddingTop: SPACING.md },
});

export default Dialog;
