import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { LARGE_TOUCH_TARGET, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { getTitleVariant } from '../../theme/typography';
import IconButton from '../IconButton';
import Text from '../Text';

function StackHeader({ title, action, backIcon = 'chevron-back' }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {backIcon && <IconButton icon={backIcon} label="Back" onPress={navigation.goBack} />}
      </View>
      <Text
        role="heading"
        variant={getTitleVariant(title, isNarrow)}
        tone="brand"
        isCentered
        numberOfLines={2}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: LARGE_TOUCH_TARGET,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: TOUCH_TARGET },
  trailing: { alignItems: 'flex-end' },
});

export default StackHeader;
