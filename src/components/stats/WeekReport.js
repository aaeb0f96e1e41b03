import { getWeekEnd } from '../../../functions/domain/dates';
import { formatCount, formatDecimal, formatInteger } from '../../../functions/domain/formatting';
import {
  countEstimatedRpes,
  filterSessionsBetween,
  summarizeWeek,
} from '../../../functions/domain/load';
import {
  compareWithPreviousWeek,
  findLastComparedDate,
} from '../../../functions/domain/weekComparison';
import { usePronouns } from '../../state/PronounContext';
import { formatWeek } from '../../utils/dateText';
import { describeComparison } from '../../utils/weekText';
import Caption from '../Caption';
import Card from '../Card';
import Skeleton from '../feedback/Skeleton';
import StatTiles from '../StatTiles';
import Text from '../Text';
import DailyLoadChart from './DailyLoadChart';
import LoadFigure from './LoadFigure';
import LoadPatternCard from './LoadPatternCard';
import SessionTypesCard from './SessionTypesCard';
import TrendCard from './TrendCard';

/** Stats for the week of `monday`, from any athlete's records. */
function WeekReport({ monday, today, sessions, injuries, isBaselineLoaded = true }) {
  const { possessive } = usePronouns();
  const sunday = getWeekEnd(monday);
  const isWeekInProgress = today <= sunday;
  const lastDate = findLastComparedDate(sessions, monday, today);
  const summary = summarizeWeek(sessions, monday);
  const weekSessions = filterSessionsBetween(sessions, monday, sunday);
  const estimatedCount = countEstimatedRpes(weekSessions);
  const comparison = compareWithPreviousWeek({ sessions, injuries, monday, lastDate });

  return (
    <>
      <Card>
        <LoadFigure title={formatWeek(monday, today)} summary={summary} />
        {comparison && (
          <Text>{describeComparison(comparison, { lastDate, isWeekInProgress, possessive })}</Text>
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
      {estimatedCount > 0 && (
        <Caption
          isCentered
        >{`The RPE of ${formatCount(estimatedCount, 'session')} is estimated.`}</Caption>
      )}
      {summary.sessionCount > 0 && <SessionTypesCard sessions={weekSessions} />}
      <TrendCard sessions={sessions} monday={monday} />
      {isBaselineLoaded ? (
        <LoadPatternCard
          sessions={sessions}
          summary={summary}
          lastDate={lastDate}
          isWeekInProgress={isWeekInProgress}
        />
      ) : (
        <Skeleton rowCount={1} />
      )}
    </>
  );
}

export default WeekReport;
