import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/ui/useHasLargeText';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useFeedback } from '../../state/FeedbackContext';
import { layout } from '../../theme/layout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';

function Toast({ toast: { message, tone, action } }) {
  const styles = useStyles(createStyles);
  const { closeToast } = useFeedback();
  const isNarrow = useIsNarrow();
  const isStacked = useHasLargeText() && Boolean(action);

  function runAction() {
    closeToast();
    action.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, isStacked ? styles.stacked : styles.inline]}>
      {!isNarrow && (
        <Icon name={tone === 'bad' ? 'alert-circle' : 'checkmark-circle'} tone={tone} />
      )}
      <Text style={!isStacked && layout.fill}>{message}</Text>
      <View style={styles.actions}>
        {action && <Button variant="link" label={action.label} onPress={runAction} />}
        <IconButton icon="close" tone="subtle" label="Dismiss message" onPress={closeToast} />
      </View>
    </View>
  );
}

const createStyles = (palette) => ({
  toast: {
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.control,
    backgroundColor: palette.raised,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stacked: { paddingRight: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});

export default Toast;
