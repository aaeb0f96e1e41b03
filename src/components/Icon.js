import { Text } from 'react-native';
import CODE_POINTS from '../../assets/fonts/Ionicons.json';
import { usePalette } from '../theme/ThemeContext';

/** Decorative: the control or the text beside it carries the accessible name. */
function Icon({ name, size = 22, tone = 'brand', color }) {
  const palette = usePalette();
  if (!(name in CODE_POINTS)) {
    console.error(`The icon font has no "${name}". Check the name, and run "npm run fonts".`);
    return null;
  }

  const style = { fontFamily: 'ionicons', fontSize: size, color: color ?? palette[tone] };
  return (
    <Text aria-hidden allowFontScaling={false} style={style}>
      {String.fromCodePoint(CODE_POINTS[name])}
    </Text>
  );
}

export default Icon;
