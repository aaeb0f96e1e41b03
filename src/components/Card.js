import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { useStyles } from '../theme/ThemeContext';
import Overline from './Overline';
import Touchable from './Touchable';

/** With `onPress`, the whole card is one button. */
function Card({ title, isCompact, isInvalid, style, children, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isCompact && styles.compact, isInvalid && styles.invalid, style]}
      {...props}
    >
      {title && <Overline role="heading">{title}</Overline>}
      {children}
    </Container>
  );
}

const createStyles = (palette) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  compact: { paddingVertical: SPACING.md },
  invalid: { borderColor: palette.bad },
});

export default Card;
