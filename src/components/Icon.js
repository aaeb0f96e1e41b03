import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../theme/ThemeContext';

/** Decorative: the control or the text beside it carries the accessible name. */
function Icon({ name, size = 22, tone = 'brand', color }) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}

export default Icon;
