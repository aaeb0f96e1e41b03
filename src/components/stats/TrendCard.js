import { groupSessionsByWeek, sumLoad } from '../../../functions/domain/load';
import { formatDate } from '../../utils/dateText';
import Caption from '../Caption';
import Card from '../Card';
import BarChart from './BarChart';

export const TREND_WEEK_COUNT = 8;

function TrendCard({ sessions, monday }) {
  const weeks = groupSessionsByWeek(sessions, monday, TREND_WEEK_COUNT);
  const bars = weeks.map((week) => ({
    label: formatDate(week.monday, 'd'),
    spokenLabel: `week of ${formatDate(week.monday, 'd MMMM')}`,
    value: sumLoad(week.sessions),
    isHighlighted: week.monday === monday,
  }));
  return (
    <Card title={`${TREND_WEEK_COUNT}-week trend`}>
      <BarChart title="Load per week" bars={bars} barHeight={88} showsValues />
      <Caption isCentered>
        Weeks starting {formatDate(weeks[0].monday, 'd MMM')} to {formatDate(monday, 'd MMM')}
      </Caption>
    </Card>
  );
}

export default TrendCard;
