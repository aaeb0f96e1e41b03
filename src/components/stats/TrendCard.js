import { groupSessionsByWeek, sumLoad } from '../../../functions/domain/load';
import { formatDate } from '../../utils/dateText';
import Card from '../Card';
import BarChart from './BarChart';

const WEEK_COUNT = 8;

function TrendCard({ sessions, monday }) {
  const bars = groupSessionsByWeek(sessions, monday, WEEK_COUNT).map((week, index) => ({
    // A date under every bar would overlap on a narrow screen.
    label: index % 2 === 1 ? formatDate(week.monday, 'd MMM') : '',
    spokenLabel: `week of ${formatDate(week.monday, 'd MMMM')}`,
    value: sumLoad(week.sessions),
    isHighlighted: week.monday === monday,
  }));
  return (
    <Card title={`${WEEK_COUNT}-week trend`}>
      <BarChart title="Load per week" bars={bars} barHeight={88} showsValues />
    </Card>
  );
}

export default TrendCard;
