import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import Text from '../Text';

function getInitials(name) {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

function Avatar({ name }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="bodyStrong" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const createStyles = (palette) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
  },
});

export default Avatar;
