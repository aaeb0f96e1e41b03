import { Path } from 'react-native-svg';
import ChartFrame from './ChartFrame';
import {
  buildLinePath,
  createValueScale,
  listIsolatedPoints,
  listPoints,
  VALUE_AXIS_WIDTH,
} from './plot';
import ReferenceLine from './ReferenceLine';

const HEIGHT = 68;
const GAP_OPACITY = 0.25;

/**
 * `values` has a number or null for each column, within the { min, max } of `range`.
 * The line is faint across a null. `reference` is the optional { value, label } of a dashed line.
 */
function LineChart({ title, description, columns, values, range, color, reference }) {
  const getY = createValueScale(range, HEIGHT);
  const points = listPoints(values, columns, getY);
  const dots = listIsolatedPoints(points).map((point) => `M${point}h0.1`);
  const strokeProps = {
    fill: 'none',
    stroke: color,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };

  return (
    <ChartFrame
      title={title}
      referenceLabel={reference?.label}
      description={description}
      width={columns.width}
      height={HEIGHT}
      ticks={[range.min, range.max].map((value) => ({ value, label: String(value) }))}
      getY={getY}
    >
      {reference && (
        <ReferenceLine path={`M${VALUE_AXIS_WIDTH} ${getY(reference.value)}H${columns.width}`} />
      )}
      <Path
        d={buildLinePath(points.filter(Boolean))}
        strokeOpacity={GAP_OPACITY}
        {...strokeProps}
      />
      <Path d={buildLinePath(points)} strokeWidth={2} {...strokeProps} />
      {dots.length > 0 && <Path d={dots.join('')} strokeWidth={5} {...strokeProps} />}
    </ChartFrame>
  );
}

export default LineChart;
