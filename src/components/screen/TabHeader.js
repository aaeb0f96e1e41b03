import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { layout } from '../../theme/layout';
import { GUTTER, LARGE_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { getTitleVariant } from '../../theme/typography';
import Text from '../Text';

/** `children` are the icon buttons after the title. */
function TabHeader({ title, leading, children }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.header}>
      <View style={[layout.row, layout.fill]}>
        {leading}
        <Text role="heading" variant={getTitleVariant(title, isNarrow)} numberOfLines={2}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: LARGE_TOUCH_TARGET,
    paddingVertical: SPACING.xs,
    paddingLeft: GUTTER,
    paddingRight: SPACING.sm,
  },
});

export default TabHeader;
