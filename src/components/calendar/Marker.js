import { memo } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeContext';

export const MARKER_LABELS = {
  training: 'Training',
  conditioning: 'Gym or cardio',
  competition: 'Competition',
  injury: 'Injury start',
};

const TRIANGLE_PATH = 'M6 .5L11.8 11L.2 11z';
const CROSS_PATH = 'M2.5.5L6 4 9.5.5l2 2L8 6l3.5 3.5-2 2L6 8l-3.5 3.5-2-2L4 6 .5 2.5z';
const SHAPES = {
  training: (fill) => <Circle cx={6} cy={6} r={5} fill={fill} />,
  conditioning: (fill) => <Rect x={1.5} y={1.5} width={9} height={9} fill={fill} />,
  competition: (fill) => <Path d={TRIANGLE_PATH} fill={fill} />,
  injury: (fill) => <Path d={CROSS_PATH} fill={fill} />,
};

function Marker({ type, size = 10 }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 12 12">
      {SHAPES[type](palette.marker[type])}
    </Svg>
  );
}

export default memo(Marker);
