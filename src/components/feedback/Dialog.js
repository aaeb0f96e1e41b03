import { ScrollView, View } from 'react-native';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import Button from '../Button';
import Overlay from '../Overlay';
import Text from '../Text';

/** `onClose` receives the `value` of the chosen action, or undefined if dismissed. */
function Dialog({ illustration, title, message, actions, hasStackedActions, onClose }) {
  const styles = useStyles(createStyles);
  const isCentered = Boolean(illustration);
  return (
    <Overlay label={title} style={styles.overlay} onClose={onClose}>
      <ScrollView bounces={false} style={styles.dialog} contentContainerStyle={styles.content}>
        {illustration}
        <Text role="heading" variant="title" isCentered={isCentered}>
          {title}
        </Text>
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
    </Overlay>
  );
}

const createStyles = (palette) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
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
