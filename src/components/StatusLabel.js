import { StyleSheet, View } from 'react-native';
import { layout } from '../theme/layout';
import Icon from './Icon';
import Text from './Text';

function StatusLabel({ icon, tone = 'subtle', children }) {
  return (
    <View style={[layout.tightRow, styles.label]}>
      <Icon name={icon} size={15} tone={tone} />
      <Text variant={tone === 'subtle' ? 'caption' : 'captionStrong'} tone={tone}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%' },
});

export default StatusLabel;
