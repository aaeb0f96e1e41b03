import { Path } from 'react-native-svg';
import ChartFrame from './ChartFrame';
import { buildLinePath, createValueScale, listPoints, VALUE_AXIS_WIDTH } from './plot';
import ReferenceLine from './ReferenceLine';

const HEIGHT = 68;
// Dots show where a sparse line has its values.
const MAX_DOT_COUNT = 13;

/**
 * `values` has a number or null for each column, within the { min, max } of `range`.
 * `reference` is the { value, label } of a dashed line, or null.
 */
function LineChart({ title, description, columns, values, range, color, reference }) {
  const getY = createValueScale(range, HEIGHT);
  const points = listPoints(values, columns, getY).filter(Boolean);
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
      <Path d={buildLinePath(points)} strokeWidth={2} {...strokeProps} />
      {points.length <= MAX_DOT_COUNT && (
        <Path
          d={points.map((point) => `M${point}h0.1`).join('')}
          strokeWidth={6}
          {...strokeProps}
        />
      )}
    </ChartFrame>
  );
}

export default LineChart;
