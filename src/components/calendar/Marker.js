import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeContext';

export const MARKER_LABELS = {
  training: 'Training',
  conditioning: 'Gym or cardio',
  competition: 'Competition',
  injury: 'Injury start',
};

const CIRCLE = 'M6 1a5 5 0 1 0 0 10A5 5 0 0 0 6 1z';
const SQUARE = 'M1.5 1.5h9v9h-9z';
const TRIANGLE = 'M6 .5l5.8 10.5H.2z';
const CROSS = 'M2.5.5L6 4 9.5.5l2 2L8 6l3.5 3.5-2 2L6 8l-3.5 3.5-2-2L4 6 .5 2.5z';
const MARKER_PATHS = {
  training: CIRCLE,
  conditioning: SQUARE,
  competition: TRIANGLE,
  injury: CROSS,
};

function Marker({ type, size = 10 }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 12 12">
      <Path d={MARKER_PATHS[type]} fill={palette.marker[type]} />
    </Svg>
  );
}

export default memo(Marker);
