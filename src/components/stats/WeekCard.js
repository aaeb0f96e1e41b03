import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonday } from '../../../functions/domain/dates';
import { summarizeWeek } from '../../../functions/domain/load';
import { useToday } from '../../state/ClockContext';
import { useIsDownloadingHistory, useSessions } from '../../state/useRecords';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import Card from '../Card';
import Skeleton from '../feedback/Skeleton';
import DailyLoadChart from './DailyLoadChart';
import LoadFigure from './LoadFigure';

/** `isHalfWidth` leaves out the chart, for a row that it shares with another card. */
function WeekCard({ isHalfWidth, onPress }) {
  const sessions = useSessions();
  const monday = getMonday(useToday());
  const summary = useMemo(() => summarizeWeek(sessions, monday), [sessions, monday]);
  if (useIsDownloadingHistory()) return <Skeleton rowCount={1} />;

  const figure = <LoadFigure title="This week" summary={summary} />;
  if (isHalfWidth) {
    return (
      <Card isCompact style={styles.halfCard} onPress={onPress}>
        {figure}
      </Card>
    );
  }
  return (
    <Card style={[layout.row, styles.card]} onPress={onPress}>
      {figure}
      <View style={styles.chart}>
        <DailyLoadChart monday={monday} dailyLoads={summary.dailyLoads} barHeight={48} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexWrap: 'wrap', justifyContent: 'flex-start' },
  // Takes nearly all the spare width, which the other card needs only when it is alone in a row.
  halfCard: { flexGrow: 20, flexBasis: 130, paddingHorizontal: SPACING.md },
  chart: { flexGrow: 1, flexBasis: 105 },
});

export default WeekCard;
