import { shiftDate } from '../../../functions/domain/dates';
import { formatDecimal, formatInteger } from '../../../functions/domain/formatting';
import { filterSessionsBetween, summarizeWeek } from '../../../functions/domain/load';
import {
  compareWithPreviousWeek,
  findLastComparedDate,
} from '../../../functions/domain/weekComparison';
import { useToday } from '../../state/ClockContext';
import { useRecords, useSessions } from '../../state/useRecords';
import { formatWeek } from '../../utils/dateText';
import { describeComparison } from '../../utils/weekText';
import Card from '../Card';
import StatTiles from '../StatTiles';
import Text from '../Text';
import DailyLoadChart from './DailyLoadChart';
import LoadFigure from './LoadFigure';
import LoadPatternCard from './LoadPatternCard';
import SessionTypesCard from './SessionTypesCard';
import TrendCard from './TrendCard';

function WeekReport({ monday }) {
  const today = useToday();
  const sessions = useSessions();
  const injuries = useRecords('injuries');
  const sunday = shiftDate(monday, 6);
  const isWeekInProgress = today <= sunday;
  const lastDate = findLastComparedDate(sessions, monday, today);
  const summary = summarizeWeek(sessions, monday);
  const comparison = compareWithPreviousWeek({ sessions, injuries, monday, lastDate });

  return (
    <>
      <Card>
        <LoadFigure title={formatWeek(monday, today)} summary={summary} />
        {comparison && (
          <Text>{describeComparison(comparison, { lastDate, isWeekInProgress })}</Text>
        )}
        <DailyLoadChart
          monday={monday}
          dailyLoads={summary.dailyLoads}
          barHeight={96}
          showsValues
        />
      </Card>
      <StatTiles
        stats={[
          { label: 'Minutes', value: formatInteger(summary.minutes) },
          {
            label: 'Average RPE',
            value: summary.avgRpe === null ? '–' : formatDecimal(summary.avgRpe),
          },
          { label: 'Sessions', value: summary.sessionCount },
        ]}
      />
      {summary.sessionCount > 0 && (
        <SessionTypesCard sessions={filterSessionsBetween(sessions, monday, sunday)} />
      )}
      <TrendCard sessions={sessions} monday={monday} />
      <LoadPatternCard summary={summary} lastDate={lastDate} isWeekInProgress={isWeekInProgress} />
    </>
  );
}

export default WeekReport;
