import { usePalette } from '../../theme/ThemeContext';
import Icon from '../Icon';

function MilestoneIcon({ isReached = true, size = 26 }) {
  const palette = usePalette();
  return isReached ? (
    <Icon name="ribbon" size={size} color={palette.medal[1]} />
  ) : (
    <Icon name="ribbon-outline" size={size} tone="control" />
  );
}

export default MilestoneIcon;
