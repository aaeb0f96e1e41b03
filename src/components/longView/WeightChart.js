import { formatDecimal } from '../../../functions/domain/formatting';
import { convertFromKg, UNITS_BY_SYSTEM } from '../../../functions/domain/units';
import { findNextClassLimit } from '../../domain/weightClasses';
import { usePalette } from '../../theme/ThemeContext';
import { describeSeries } from '../../utils/longViewText';
import { formatWeight } from '../../utils/weightText';
import LineChart from './LineChart';

/** The dashed line is the class limit of the next competition that has one. */
function WeightChart({ summary, columns, competitions, today, units }) {
  const palette = usePalette();
  const unit = UNITS_BY_SYSTEM[units].weight;
  const weights = summary.periods.map(({ weightKg }) => weightKg && convertFromKg(weightKg, unit));
  const latestWeightKg = summary.periods.findLast(({ weightKg }) => weightKg).weightKg;
  const classLimit = findNextClassLimit(competitions, today, latestWeightKg);
  const limit = classLimit && {
    value: convertFromKg(classLimit.limitKg, unit),
    label: `class limit, ${formatWeight(classLimit.limitKg, units)}`,
  };
  const plottedValues = [...weights, limit?.value].filter(Boolean);
  const min = Math.floor(Math.min(...plottedValues));
  const max = Math.max(min + 1, Math.ceil(Math.max(...plottedValues)));
  const seriesText = describeSeries(summary, weights, (value) => `${formatDecimal(value)} ${unit}`);
  const limitText = limit ? ` ${classLimit.name}: ${limit.label}.` : '';

  return (
    <LineChart
      title={`Weight, ${unit}`}
      description={`Average of each ${summary.unit}. ${seriesText}${limitText}`}
      columns={columns}
      values={weights}
      range={{ min, max }}
      color={palette.marker.training}
      reference={limit}
    />
  );
}

export default WeightChart;
