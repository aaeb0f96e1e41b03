import { ScrollView, View } from 'react-native';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import Button from '../Button';
import ModalTitle from '../modal/ModalTitle';
import Overlay from '../modal/Overlay';
import Scrim from '../modal/Scrim';
import Text from '../Text';

/** `onClose` receives the `value` of the chosen action, or undefined if dismissed. */
function Dialog({ illustration, title, message, actions, hasStackedActions, onClose }) {
  const styles = useStyles(createStyles);
  const isCentered = Boolean(illustration);
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.overlay}>
        <Scrim onPress={onClose} />
        <ScrollView bounces={false} style={styles.dialog} contentContainerStyle={styles.content}>
          {illustration}
          <ModalTitle isCentered={isCentered}>{title}</ModalTitle>
          <Text tone="subtle" isCentered={isCentered}>
            {message}
          </Text>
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
        </ScrollView>
      </View>
    </Overlay>
  );
}

const createStyles = (palette) => ({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    maxHeight: '88%',
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  actions: { marginTop: SPACING.md },
});

export default Dialog;
