import { useState } from 'react';
import { DAYS_PER_WEEK, getMonday, shiftDate } from '../../../functions/domain/dates';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import PeriodPager from '../../components/PeriodPager';
import Screen from '../../components/screen/Screen';
import TabHeader from '../../components/screen/TabHeader';
import WeekReport from '../../components/stats/WeekReport';
import HistoryEmptyState from '../../components/sync/HistoryEmptyState';
import SyncNotice from '../../components/sync/SyncNotice';
import { useToday } from '../../state/ClockContext';
import { useSessions } from '../../state/useRecords';
import { formatWeekRange } from '../../utils/dateText';

function WeeklyStatsScreen({ navigation }) {
  const today = useToday();
  const hasSessions = useSessions().length > 0;
  const [weekOffset, setWeekOffset] = useState(0);
  const monday = shiftDate(getMonday(today), weekOffset * DAYS_PER_WEEK);

  const header = (
    <TabHeader title="Stats">
      {weekOffset < 0 && (
        <Button variant="link" label="This week" onPress={() => setWeekOffset(0)} />
      )}
    </TabHeader>
  );

  if (!hasSessions) {
    return (
      <Screen header={header}>
        <HistoryEmptyState
          icon="stats-chart-outline"
          title="No figures yet"
          message="Your weekly load, minutes and effort build up here as you log."
          actionLabel="Add first session"
          onAction={() => navigation.navigate('SessionForm')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <SyncNotice />
      <PeriodPager
        title={formatWeekRange(monday, today)}
        unit="week"
        hasNext={weekOffset < 0}
        onStep={(step) => setWeekOffset(weekOffset + step)}
      />
      <WeekReport monday={monday} />
      <ListRow
        icon="barbell-outline"
        title="Focus balance"
        subtitle="How your gym work divides"
        onPress={() => navigation.navigate('FocusBalance')}
      />
    </Screen>
  );
}

export default WeeklyStatsScreen;
