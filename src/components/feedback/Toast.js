import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { GUTTER, LARGE_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';

const TIMEOUT_MS_BY_TONE = { good: 3000, bad: 12_000 };

function Toast({ toast, onClose }) {
  const { message, tone, action } = toast;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timeoutId = setTimeout(onClose, TIMEOUT_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast, onClose]);

  function runAction() {
    onClose();
    action.onPress();
  }

  // Below the header, it covers neither Back, the pinned buttons nor the keyboard.
  return (
    <View role="alert" style={[styles.toast, { top: insets.top + LARGE_TOUCH_TARGET }]}>
      <Icon name={tone === 'bad' ? 'alert-circle' : 'checkmark-circle'} tone={tone} />
      <Text style={layout.fill}>{message}</Text>
      <View style={styles.actions}>
        {action && <Button variant="link" label={action.label} onPress={runAction} />}
        <IconButton icon="close" tone="subtle" label="Dismiss message" onPress={onClose} />
      </View>
    </View>
  );
}

const createStyles = (palette) => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.control,
    backgroundColor: palette.raised,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    maxWidth: '40%',
  },
});

export default Toast;
