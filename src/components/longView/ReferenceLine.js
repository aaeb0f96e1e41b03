import { Path } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeContext';

/** The dashed line that a chart's values are read against. Its outline keeps it visible on a bar. */
function ReferenceLine({ path }) {
  const palette = usePalette();
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={palette.surface}
        strokeWidth={3.5}
        strokeLinejoin="round"
      />
      <Path d={path} fill="none" stroke={palette.text} strokeWidth={1.5} strokeDasharray="4 3" />
    </>
  );
}

export default ReferenceLine;
