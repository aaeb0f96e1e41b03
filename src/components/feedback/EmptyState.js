import { ActivityIndicator, View } from 'react-native';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette, useStyles } from '../../theme/ThemeContext';
import Button from '../Button';
import Icon from '../Icon';
import Text from '../Text';

/** `isBusy` shows a spinner instead of `icon`. `children` follow the action. */
function EmptyState({ icon, isBusy, title, message, actionLabel, onAction, children }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  return (
    <View style={[layout.centeredStack, styles.container]}>
      <View style={styles.badge}>
        {isBusy ? (
          <ActivityIndicator aria-hidden size="large" color={palette.brand} />
        ) : (
          <Icon name={icon} size={32} />
        )}
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text tone="subtle" isCentered style={styles.message}>
        {message}
      </Text>
      {onAction && <Button label={actionLabel} style={styles.action} onPress={onAction} />}
      {children}
    </View>
  );
}

const createStyles = (palette) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.raised,
  },
  message: { alignSelf: 'stretch' },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});

export default EmptyState;
