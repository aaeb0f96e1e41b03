import { memo } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeContext';

export const MARKER_LABELS = {
  training: 'Training',
  conditioning: 'Gym or cardio',
  competition: 'Competition',
  injury: 'Injury start',
  upcoming: 'Upcoming competition',
  awaitingResult: 'Competition with no result',
};

const TRIANGLE_PATH = 'M6 .5L11.8 11L.2 11z';
// Inset by half the stroke, so that it has the size of the filled one.
const HOLLOW_TRIANGLE_PATH = 'M6 2L10.5 10.25L1.5 10.25z';
const CROSS_PATH = 'M2.5.5L6 4 9.5.5l2 2L8 6l3.5 3.5-2 2L6 8l-3.5 3.5-2-2L4 6 .5 2.5z';

function renderHollowTriangle(colors) {
  return (
    <Path d={HOLLOW_TRIANGLE_PATH} fill="none" stroke={colors.competition} strokeWidth={1.5} />
  );
}

const SHAPES = {
  training: (colors) => <Circle cx={6} cy={6} r={5} fill={colors.training} />,
  conditioning: (colors) => (
    <Rect x={1.5} y={1.5} width={9} height={9} fill={colors.conditioning} />
  ),
  competition: (colors) => <Path d={TRIANGLE_PATH} fill={colors.competition} />,
  injury: (colors) => <Path d={CROSS_PATH} fill={colors.injury} />,
  upcoming: renderHollowTriangle,
  awaitingResult: renderHollowTriangle,
};

function Marker({ type, size = 10 }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 12 12">
      {SHAPES[type](palette.marker)}
    </Svg>
  );
}

export default memo(Marker);
