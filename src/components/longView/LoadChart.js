import { Path } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeContext';
import { listLoadTicks } from '../../utils/chartAxes';
import { describeLoadChart } from '../../utils/longViewText';
import ChartFrame from './ChartFrame';
import ColumnPicker from './ColumnPicker';
import { buildLinePath, createValueScale, listPoints } from './plot';
import ReferenceLine from './ReferenceLine';

const HEIGHT = 124;
const BAR_WIDTH_RATIO = 0.74;
const MIN_BAR_SIZE = 1;
const TITLES = { week: 'Weekly load', month: 'Weekly load, monthly average' };

/** All bars are one path, so that their number adds no views. */
function buildBarPath(loads, columns, getY) {
  const width = Math.max(MIN_BAR_SIZE, columns.columnWidth * BAR_WIDTH_RATIO);
  const buildBar = (load, index) => {
    const height = Math.max(MIN_BAR_SIZE, getY(0) - getY(load));
    return `M${columns.getCenterX(index) - width / 2} ${getY(0)}v${-height}h${width}v${height}z`;
  };
  return loads.map((load, index) => (load > 0 ? buildBar(load, index) : '')).join('');
}

function LoadChart({ summary, columns, onOpenPeriod }) {
  const palette = usePalette();
  const { unit, periods } = summary;
  const loads = periods.map(({ weeklyLoad }) => weeklyLoad);
  const usualLoads = periods.map(({ usualLoad }) => usualLoad);
  const hasUsualWeek = usualLoads.some(Boolean);
  const maxLoad = Math.max(...loads, ...usualLoads.filter(Boolean));
  const getY = createValueScale({ min: 0, max: maxLoad }, HEIGHT);

  return (
    <ChartFrame
      title={TITLES[unit]}
      referenceLabel={hasUsualWeek && 'usual week'}
      description={describeLoadChart(summary)}
      width={columns.width}
      height={HEIGHT}
      ticks={listLoadTicks(maxLoad)}
      getY={getY}
      overlay={
        <ColumnPicker
          columns={columns}
          barIndexes={[...loads.keys()].filter((index) => loads[index] > 0)}
          onPick={(index) => onOpenPeriod(periods[index])}
        />
      }
    >
      <Path d={buildBarPath(loads, columns, getY)} fill={palette.brand} />
      {hasUsualWeek && (
        <ReferenceLine path={buildLinePath(listPoints(usualLoads, columns, getY))} />
      )}
    </ChartFrame>
  );
}

export default LoadChart;
