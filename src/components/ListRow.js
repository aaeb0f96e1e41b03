import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import { SPACING } from '../theme/metrics';
import Caption from './Caption';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

/** A card with an `icon` or `leading` element and two lines. A pressable row ends in a chevron. */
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
  return (
    <Card isCompact style={layout.row} {...props}>
      {icon ? <Icon name={icon} /> : leading}
      <View style={layout.fill}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong">{title}</Text>
          {badge}
        </View>
        {subtitle ? <Caption numberOfLines={subtitleLineCount}>{subtitle}</Caption> : null}
        {children}
      </View>
      {trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} tone="subtle" />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});

export default ListRow;
