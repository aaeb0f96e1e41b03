import { usePalette } from '../../theme/ThemeContext';
import Icon from '../Icon';

function PlacingIcon({ placing, size = 26 }) {
  const medalColor = usePalette().medal[placing];
  return (
    <Icon
      name={medalColor ? 'medal' : 'podium-outline'}
      size={size}
      tone="subtle"
      color={medalColor}
    />
  );
}

export default PlacingIcon;
