import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../hooks/ui/useHasLargeText';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/metrics';
import Caption from './Caption';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

/**
 * A card with an `icon` or `leading` element and two lines. A pressable row ends in a chevron.
 * Large text goes below both ends, at the card's full width.
 */
function ListRow({
  icon,
  leading,
  title,
  badge,
  subtitle,
  subtitleLineCount,
  trailing,
  children,
  ...props
}) {
  const hasLargeText = useHasLargeText();
  const leadingElement = icon ? <Icon name={icon} /> : leading;
  const trailingElement =
    trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} tone="subtle" />);
  const lines = (
    <>
      <View style={styles.titleLine}>
        <Text variant="bodyStrong">{title}</Text>
        {badge}
      </View>
      {subtitle ? <Caption numberOfLines={subtitleLineCount}>{subtitle}</Caption> : null}
      {children}
    </>
  );

  if (hasLargeText && leadingElement) {
    return (
      <Card isCompact style={styles.stacked} {...props}>
        <View>{lines}</View>
        <View style={layout.spacedRow}>
          {leadingElement}
          {trailingElement}
        </View>
      </Card>
    );
  }
  return (
    <Card isCompact style={layout.row} {...props}>
      {leadingElement}
      <View style={layout.fill}>{lines}</View>
      {trailingElement}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that a screen reader still starts with the title.
  stacked: { flexDirection: 'column-reverse', gap: SPACING.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});

export default ListRow;
