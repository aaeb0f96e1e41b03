import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonday } from '../../../functions/domain/dates';
import { summarizeWeek } from '../../../functions/domain/load';
import { useToday } from '../../state/ClockContext';
import { useIsDownloadingHistory, useSessions } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import Card from '../Card';
import Skeleton from '../feedback/Skeleton';
import DailyLoadChart from './DailyLoadChart';
import LoadFigure from './LoadFigure';

function WeekCard(cardProps) {
  const sessions = useSessions();
  const monday = getMonday(useToday());
  const summary = useMemo(() => summarizeWeek(sessions, monday), [sessions, monday]);
  if (useIsDownloadingHistory()) return <Skeleton rowCount={1} />;

  return (
    <Card style={[layout.row, styles.card]} {...cardProps}>
      <LoadFigure title="This week" summary={summary} />
      <View style={styles.chart}>
        <DailyLoadChart monday={monday} dailyLoads={summary.dailyLoads} barHeight={48} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexWrap: 'wrap', justifyContent: 'flex-start' },
  chart: { flexGrow: 1, flexBasis: 105 },
});

export default WeekCard;
