import { countDaysBetween } from '../../../functions/domain/dates';
import { WEEKDAY_NAMES } from '../../../functions/domain/labels';
import { useToday } from '../../state/ClockContext';
import BarChart from './BarChart';

function DailyLoadChart({ monday, dailyLoads, ...chartProps }) {
  const todayIndex = countDaysBetween(monday, useToday());
  const bars = WEEKDAY_NAMES.map((name, index) => ({
    label: name[0],
    spokenLabel: name,
    value: dailyLoads[index],
    isHighlighted: index === todayIndex,
  }));
  return <BarChart title="Load per day" bars={bars} {...chartProps} />;
}

export default DailyLoadChart;
