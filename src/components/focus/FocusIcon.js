import { usePalette } from '../../theme/ThemeContext';
import Icon from '../Icon';

const ICON_NAMES = {
  hypertrophy: 'body',
  explosivity: 'flash',
  maxStrength: 'barbell',
  cardio: 'heart',
  mobility: 'infinite',
};

function FocusIcon({ focus, size = 20 }) {
  return <Icon name={ICON_NAMES[focus]} size={size} color={usePalette().focus[focus]} />;
}

export default FocusIcon;
