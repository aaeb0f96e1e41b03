import { StyleSheet, View } from 'react-native';
import BeltIcon from '../belt/BeltIcon';
import Icon from '../Icon';

const ICON_NAMES = { gym: 'barbell', cardio: 'pulse' };

function KindIcon({ kind, width = 32 }) {
  return (
    <View style={[styles.frame, { width }]}>
      {kind === 'training' ? (
        <BeltIcon width={width} />
      ) : (
        <Icon name={ICON_NAMES[kind]} size={width * 0.78} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
});

export default KindIcon;
