import { RADIUS, TOUCH_TARGET } from '../theme/metrics';
import { useStyles } from '../theme/ThemeContext';
import Icon from './Icon';
import Touchable from './Touchable';

/** `variant` is 'plain', 'raised' or 'active'. */
function IconButton({
  icon,
  variant = 'plain',
  tone = 'text',
  size = TOUCH_TARGET,
  iconSize = 24,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable style={[styles.base, styles[variant], { width: size, height: size }]} {...props}>
      <Icon name={icon} size={iconSize} tone={variant === 'active' ? 'onBrand' : tone} />
    </Touchable>
  );
}

const createStyles = (palette) => ({
  base: { alignItems: 'center', borderRadius: RADIUS.pill },
  raised: { borderWidth: 1, borderColor: palette.line, backgroundColor: palette.raised },
  active: { backgroundColor: palette.brand },
});

export default IconButton;
